import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PERSON_DEFAULTS, type Person } from '../../../../domain/crew/rows';
import {
  Banner,
  Button,
  RowGroup,
  Screen,
  ScrollContent,
  SwitchRow,
  Text,
  TimeRow,
} from '../../../components';
import type { DeliveryStatus } from '../hooks/useDeliveryStatus';

type ReminderSettings = Pick<Person, 'quietStart' | 'quietEnd' | 'allowImportant'>;

interface ReminderSettingsViewProps {
  settings: ReminderSettings;
  status: DeliveryStatus;
  onChange: (changes: Partial<ReminderSettings>) => void;
  onResolve: () => void;
}

export function ReminderSettingsView({
  settings: { quietStart, quietEnd, allowImportant },
  status,
  onChange,
  onResolve,
}: ReminderSettingsViewProps): ReactElement {
  const { t } = useTranslation('reminders');
  const hasQuietHours = quietStart !== quietEnd;

  function setQuietHoursEnabled(isEnabled: boolean): void {
    onChange({
      quietStart: isEnabled ? PERSON_DEFAULTS.quietStart : PERSON_DEFAULTS.quietEnd,
      quietEnd: PERSON_DEFAULTS.quietEnd,
    });
  }

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        {status === 'ready' ? (
          <Banner tone="success" icon={faBell} message={t('settings.status.ready')} />
        ) : (
          <>
            <Banner tone="warning" icon={faBellSlash} message={t(`settings.status.${status}`)} />
            <Button label={t(`settings.resolve.${status}`)} onPress={onResolve} />
          </>
        )}
        <RowGroup>
          <SwitchRow
            icon={faBellSlash}
            label={t('settings.quietHours')}
            description={t(hasQuietHours ? 'settings.quietHoursOn' : 'settings.quietHoursOff')}
            value={hasQuietHours}
            onChange={setQuietHoursEnabled}
          />
          {hasQuietHours && (
            <TimeRow
              icon={faMoon}
              label={t('settings.quietStart')}
              value={quietStart}
              onChange={time => onChange({ quietStart: time })}
            />
          )}
          {hasQuietHours && (
            <TimeRow
              icon={faMugHot}
              label={t('settings.quietEnd')}
              value={quietEnd}
              onChange={time => onChange({ quietEnd: time })}
            />
          )}
          {hasQuietHours && (
            <SwitchRow
              icon={faCircleExclamation}
              label={t('settings.allowImportant')}
              description={t(
                allowImportant ? 'settings.allowImportantOn' : 'settings.allowImportantOff',
              )}
              value={allowImportant}
              onChange={isAllowed => onChange({ allowImportant: isAllowed })}
            />
          )}
        </RowGroup>
        <Text variant="supporting">{t('settings.lateChanges')}</Text>
      </ScrollContent>
    </Screen>
  );
}

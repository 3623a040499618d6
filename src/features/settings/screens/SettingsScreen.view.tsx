import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faCreditCard } from '@fortawesome/free-solid-svg-icons/faCreditCard';
import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faDoorOpen } from '@fortawesome/free-solid-svg-icons/faDoorOpen';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faPeopleRoof } from '@fortawesome/free-solid-svg-icons/faPeopleRoof';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../../../domain/crew/rows';
import type { SubscriptionStatus } from '../../../../domain/subscription/status';
import {
  Avatar,
  Button,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  SelectRow,
} from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { Preferences } from '../../../store/preferences';
import type { SettingsRouteParams } from '..';
import { ExportRow } from '../components/ExportRow';

const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;

interface SettingsViewProps {
  person: Person;
  /** `null` if there is none, or while it cannot be loaded. */
  email: string | null;
  householdName: string;
  subscriptionStatus: SubscriptionStatus;
  isAlone: boolean;
  colorScheme: Preferences['colorScheme'];
  onColorSchemeChange: (colorScheme: Preferences['colorScheme']) => void;
  onOpen: (
    routeName: Exclude<keyof SettingsRouteParams, 'AccountCode'> | 'Paywall' | 'ReminderSettings',
  ) => void;
  onExport: () => Promise<void>;
  onSignOut: () => void;
}

export function SettingsView({
  person,
  email,
  householdName,
  subscriptionStatus,
  isAlone,
  colorScheme,
  onColorSchemeChange,
  onOpen,
  onExport,
  onSignOut,
}: SettingsViewProps): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'reminders']);
  const isReadOnly = useIsReadOnly();
  const isOwner = person.role === 'owner';
  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <RowGroup>
          <Row
            leading={<Avatar person={person} size={56} />}
            title={person.displayName}
            subtitle={t(isOwner ? 'roles.owner' : 'roles.member', { householdName })}
            onPress={isReadOnly ? undefined : () => onOpen('NameEditor')}
          />
        </RowGroup>
        <Section title={t('groups.you')}>
          <RowGroup>
            <Row
              icon={faEnvelope}
              title={t('email.title')}
              subtitle={person.hasEmail ? (email ?? t('email.added')) : null}
              badges={person.hasEmail ? [] : [{ label: t('email.missing'), tone: 'warning' }]}
              onPress={() => onOpen('AccountEmail')}
            />
            <Row
              icon={faMobileScreen}
              title={t('devices.title')}
              onPress={() => onOpen('Devices')}
            />
            <Row
              icon={faBell}
              title={t('reminders:settings.title')}
              onPress={() => onOpen('ReminderSettings')}
            />
            <SelectRow
              icon={faCircleHalfStroke}
              label={t('theme.title')}
              options={COLOR_SCHEMES.map(value => ({ value, label: t(`theme.${value}`) }))}
              value={colorScheme}
              onChange={onColorSchemeChange}
            />
          </RowGroup>
        </Section>
        <Section title={t('groups.household')}>
          <RowGroup>
            {isOwner && !isReadOnly && (
              <Row
                icon={faHouse}
                title={t('household.title')}
                subtitle={householdName}
                onPress={() => onOpen('HouseholdEditor')}
              />
            )}
            {isOwner && (
              <Row
                icon={faCreditCard}
                title={t('subscription.title')}
                subtitle={t(`subscription.${subscriptionStatus}`)}
                onPress={() => onOpen('Paywall')}
              />
            )}
            {isOwner && !isAlone && (
              <Row
                icon={faCrown}
                title={t('transfer.title')}
                onPress={() => onOpen('TransferOwnership')}
              />
            )}
            {isAlone && (
              <Row
                icon={faPeopleRoof}
                title={t('switch.title')}
                onPress={() => onOpen('SwitchHousehold')}
              />
            )}
            {!isOwner && (
              <Row
                icon={faDoorOpen}
                iconTone="danger"
                title={t('leave.title')}
                onPress={() => onOpen('LeaveHousehold')}
              />
            )}
          </RowGroup>
        </Section>
        <Section title={t('groups.data')}>
          <RowGroup>
            <ExportRow onExport={onExport} />
            <Row
              icon={faTrash}
              iconTone="danger"
              title={t('delete.title')}
              onPress={() => onOpen('DeleteAccount')}
            />
          </RowGroup>
        </Section>
        <RowGroup>
          <Row icon={faCircleInfo} title={t('about.title')} onPress={() => onOpen('About')} />
        </RowGroup>
        <Button
          variant="secondary"
          icon={faRightFromBracket}
          label={t('common:signOut.action')}
          onPress={onSignOut}
        />
      </ScrollContent>
    </Screen>
  );
}

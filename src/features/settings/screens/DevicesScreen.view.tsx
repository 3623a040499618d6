import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignedInDevice } from '../../../../domain/accounts/account';
import { getLocalDate } from '../../../../domain/dates/zonedTime';
import {
  Button,
  ErrorBanner,
  IconButton,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Skeleton,
  Text,
} from '../../../components';
import { formatDateWithYear } from '../../../i18n/format';

interface DevicesViewProps {
  /** `null` until they have loaded. */
  devices: SignedInDevice[] | null;
  errorMessage: string | null;
  timezone: string;
  onRetry: () => void;
  onRevoke: (device: SignedInDevice) => void;
}

export function DevicesView({
  devices,
  errorMessage,
  timezone,
  onRetry,
  onRevoke,
}: DevicesViewProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Screen title={t('devices.title')}>
      <ScrollContent>
        <Text color="secondaryText">{t('devices.description')}</Text>
        <ErrorBanner message={errorMessage} />
        {errorMessage !== null && <Button label={t('common:actions.retry')} onPress={onRetry} />}
        {devices === null && errorMessage === null && <Skeleton rowCount={2} />}
        {devices !== null && (
          <RowGroup>
            {devices.map(device => (
              <Row
                key={device.id}
                icon={faMobileScreen}
                title={device.deviceName}
                subtitle={t('devices.signedInOn', {
                  date: formatDateWithYear(getLocalDate(device.createdAt, timezone)),
                })}
                badges={device.isCurrent ? [{ label: t('devices.current'), tone: 'success' }] : []}
                trailing={
                  !device.isCurrent && (
                    <IconButton
                      icon={faRightFromBracket}
                      color="danger"
                      label={t('devices.revoke', { name: device.deviceName })}
                      onPress={() => onRevoke(device)}
                    />
                  )
                }
              />
            ))}
          </RowGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}

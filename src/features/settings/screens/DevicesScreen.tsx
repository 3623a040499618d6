import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignedInDevice } from '../../../../domain/accounts/account';
import { requestConfirmation, showErrorToast } from '../../../components';
import { describeError } from '../../../i18n/errorMessages';
import { usePersonSession } from '../../../session/sessionContexts';
import { useActor } from '../../../sync/hooks';
import { useAccount } from '../hooks/useAccount';
import { DevicesView } from './DevicesScreen.view';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { api } = usePersonSession();
  const account = useAccount();

  async function revokeDevice({ id, deviceName }: SignedInDevice): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('devices.revokeTitle', { name: deviceName }),
      message: t('devices.revokeMessage'),
      confirmLabel: t('common:signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await api.sendRequest({ method: 'DELETE', path: `/account/sessions/${id}` });
      await account.refetch();
    }
  }

  return (
    <DevicesView
      devices={account.data?.sessions ?? null}
      errorMessage={account.error && describeError(account.error)}
      timezone={useActor().timezone}
      onRetry={() => void account.refetch()}
      onRevoke={device => void revokeDevice(device).catch(showErrorToast)}
    />
  );
}

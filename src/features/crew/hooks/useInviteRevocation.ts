import { useTranslation } from 'react-i18next';
import { requestConfirmation, showErrorToast } from '../../../components';
import { usePersonSession } from '../../../session/sessionContexts';

export function useInviteRevocation(): (inviteId: string) => void {
  const { t } = useTranslation('crew', { keyPrefix: 'invite' });
  const { api } = usePersonSession();

  async function revokeInvite(inviteId: string): Promise<void> {
    if (
      await requestConfirmation({
        title: t('revokeTitle'),
        message: t('revokeMessage'),
        confirmLabel: t('revoke'),
        isDestructive: true,
      })
    ) {
      await api.sendRequest({ method: 'DELETE', path: `/invites/${inviteId}` });
    }
  }

  return inviteId => void revokeInvite(inviteId).catch(showErrorToast);
}

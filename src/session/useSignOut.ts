import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation, showErrorToast } from '../components';
import { PersonSessionContext, useSessionManager } from './sessionContexts';

/** Returns a function that signs out after a confirmation, which warns of unsent edits. */
export function useSignOut(): (additionalWarning?: string) => void {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const session = useContext(PersonSessionContext);

  async function signOut(additionalWarning?: string): Promise<void> {
    const count = session?.countUnsentEdits() ?? 0;
    const warnings = [additionalWarning, count > 0 && t('signOut.unsentEdits', { count })].filter(
      Boolean,
    );
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: warnings.length > 0 ? warnings.join('\n\n') : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: warnings.length > 0,
    });
    if (isConfirmed) {
      await sessionManager.signOut();
    }
  }

  return additionalWarning => void signOut(additionalWarning).catch(showErrorToast);
}

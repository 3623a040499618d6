import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeErrorCode } from '../../../i18n/errorMessages';
import { usePersonSession, useSessionManager } from '../../../session/sessionContexts';
import { useSignOut } from '../../../session/useSignOut';
import { useSyncStatus } from '../../../sync/hooks';
import { StartupView } from './StartupScreen.view';

export function FirstSyncScreen(): ReactElement {
  const { syncLoop } = usePersonSession();
  const status = useSyncStatus();
  const errorCode = status.isOffline ? 'network' : status.errorCode;
  return (
    <StartupView
      errorMessage={errorCode && describeErrorCode(errorCode)}
      onRetry={() => syncLoop.requestSync()}
      onSignOut={useSignOut()}
    />
  );
}

export function StorageFailureScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const sessionManager = useSessionManager();
  return (
    <StartupView
      errorMessage={t('startup.storageUnreadable')}
      onRetry={() => sessionManager.restoreSession()}
      onSignOut={useSignOut()}
    />
  );
}

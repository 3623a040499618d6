import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';
import { createQueryClient } from '../sync/queryCache';
import { PersonSessionContext, SessionManagerContext } from './sessionContexts';
import type { SessionManager } from './SessionManager';

interface SessionProviderProps {
  sessionManager: SessionManager;
  children: ReactNode;
}

export function SessionProvider({ sessionManager, children }: SessionProviderProps): ReactElement {
  const { appLifecycle } = useServices();
  const [signedOutQueryClient] = useState(createQueryClient);
  const session = useStore(sessionManager.store, state =>
    state.status === 'signedIn' ? state.session : null,
  );

  useEffect(() => {
    void sessionManager.restoreSession();
    // iOS can launch the app for a background sync while the phone, and so the keychain, is locked.
    return appLifecycle.onChange(isForeground => {
      if (isForeground) {
        void sessionManager.restoreSession();
      }
    });
  }, [appLifecycle, sessionManager]);

  return (
    <SessionManagerContext value={sessionManager}>
      <PersonSessionContext value={session}>
        {/* The key discards every screen and query observer of the previous session. */}
        <QueryClientProvider
          key={session?.instanceId}
          client={session?.queryClient ?? signedOutQueryClient}
        >
          {children}
        </QueryClientProvider>
      </PersonSessionContext>
    </SessionManagerContext>
  );
}

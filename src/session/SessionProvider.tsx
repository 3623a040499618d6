import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';
import { createQueryClient } from '../sync/queryCache';
import { PersonSessionContext, SessionManagerContext } from './sessionContexts';
import { SessionManager } from './SessionManager';

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [sessionManager] = useState(() => new SessionManager(services));
  const [signedOutQueryClient] = useState(createQueryClient);
  const session = useStore(sessionManager.store, state =>
    state.status === 'signedIn' ? state.session : null,
  );

  useEffect(() => {
    void sessionManager.restoreSession();
    return () => void sessionManager.close();
  }, [sessionManager]);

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

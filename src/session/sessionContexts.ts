import { createContext, useContext } from 'react';
import type { PersonSession } from './PersonSession';
import type { SessionManager } from './SessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);

/** `null` while nobody is signed in to a household. */
export const PersonSessionContext = createContext<PersonSession | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = useContext(SessionManagerContext);
  if (sessionManager === null) {
    throw new Error('useSessionManager requires a SessionProvider');
  }
  return sessionManager;
}

export function usePersonSession(): PersonSession {
  const session = useContext(PersonSessionContext);
  if (session === null) {
    throw new Error('usePersonSession requires a signed-in person');
  }
  return session;
}

import type { Services } from '../services/services';
import { SessionManager } from './SessionManager';

/** An entry point calls it once. The screens and the background task share it, and so one outbox. */
export function createSessionManager(services: Services): SessionManager {
  const sessionManager = new SessionManager(services);
  services.backgroundSync.registerTask(() => sessionManager.syncInBackground());
  return sessionManager;
}

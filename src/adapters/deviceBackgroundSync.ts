import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import type { BackgroundSync } from '../services/backgroundSync';

// No network is required: without one, a run still replaces the reminders that have fired.
const CONFIG: BackgroundFetchConfig = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export const deviceBackgroundSync: BackgroundSync = {
  registerTask(task) {
    async function handleEvent(taskId: string, hasTimedOut: boolean): Promise<void> {
      try {
        if (!hasTimedOut) {
          await task();
        }
      } finally {
        // The system grants less background time to an app that does not report the end of a task.
        BackgroundFetch.finish(taskId);
      }
    }
    BackgroundFetch.registerHeadlessTask(({ taskId, timeout }) => handleEvent(taskId, timeout));
    // Rejects when the user has switched Background App Refresh off. The app then syncs while open.
    BackgroundFetch.configure(
      CONFIG,
      taskId => void handleEvent(taskId, false),
      taskId => void handleEvent(taskId, true),
    ).catch(() => undefined);
  },
};

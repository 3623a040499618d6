import { Platform } from 'react-native';
import {
  canScheduleExactAlarms,
  checkNotifications,
  openSettings,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import type { Push, PushPermission, PushReminder } from '../services/push';
import { readValues, writeValues } from '../sync/personStorage';
import { deviceKeyValueStorage } from './deviceStorage';
import NativeReminders from './specs/NativeReminders';

const PROMPT_SHOWN_KEY = 'v1/wasNotificationPromptShown';

async function getPermission(): Promise<PushPermission> {
  const { status } = await checkNotifications();
  if (status === RESULTS.GRANTED || status === RESULTS.LIMITED) {
    return 'granted';
  }
  if (Platform.OS === 'ios') {
    return status === RESULTS.DENIED ? 'undetermined' : 'denied';
  }
  // Android reports DENIED both before the prompt and after a refusal.
  const [wasPromptShown] = await readValues(deviceKeyValueStorage, [PROMPT_SHOWN_KEY]);
  return wasPromptShown ? 'denied' : 'undetermined';
}

export const devicePush: Push = {
  getPermission,
  async requestPermission() {
    await requestNotifications(['alert', 'sound']);
    await writeValues(deviceKeyValueStorage, { [PROMPT_SHOWN_KEY]: 'true' });
    return getPermission();
  },
  // Local notifications involve neither APNs nor FCM, which issue the tokens.
  getToken: () => Promise.resolve(null),
  canScheduleExactReminders: async () =>
    Platform.OS !== 'android' || (await canScheduleExactAlarms()),
  openAlarmSettings: () => openSettings('alarms'),
  scheduleReminder: reminder =>
    NativeReminders.scheduleReminder(
      reminder.reminderId,
      Date.parse(reminder.at),
      reminder.title,
      reminder.body,
      reminder.important,
      JSON.stringify(reminder),
    ),
  cancelReminder: reminderId => NativeReminders.cancelReminder(reminderId),
  cancelAllReminders: () => NativeReminders.cancelAllReminders(),
  onReceive(listener) {
    async function reportTap(): Promise<void> {
      const payload = await NativeReminders.takeTappedPayload();
      if (payload) {
        listener(JSON.parse(payload) as PushReminder);
      }
    }
    const subscription = NativeReminders.onTap(reportTap);
    void reportTap();
    return () => subscription.remove();
  },
};

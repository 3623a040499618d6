import type { ReminderSource } from '../../domain/reminders/reminder';

export type PushPermission = 'undetermined' | 'granted' | 'denied';

export interface PushReminder {
  reminderId: string;
  personId: string;
  /** The instant at which it fires. An instant in the past fires at once. */
  at: string;
  important: boolean;
  /** `title` and `body` appear on the lock screen. */
  title: string;
  body: string;
  source: ReminderSource;
}

/** Notifications that the phone raises itself, without a connection and while the app is closed. */
export interface Push {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Resolves with the phone's address at a remote push service, or null if it uses none. */
  getToken: () => Promise<string | null>;
  /** False while Android may delay reminders because "Alarms & reminders" is off for the app. */
  canScheduleExactReminders: () => Promise<boolean>;
  openAlarmSettings: () => Promise<void>;
  /** Replaces a scheduled reminder that has the same `reminderId`. */
  scheduleReminder: (reminder: PushReminder) => Promise<void>;
  /** Also dismisses the notification of a reminder that has fired. */
  cancelReminder: (reminderId: string) => Promise<void>;
  cancelAllReminders: () => Promise<void>;
  /**
   * Calls `listener` when the user taps a reminder, including the tap that launched the app.
   * Returns the unsubscribe function.
   */
  onReceive: (listener: (reminder: PushReminder) => void) => () => void;
}

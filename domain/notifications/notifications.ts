import { deleteMatchingRows, type Store } from '../core/store';
import { DAY_MS } from '../dates/durations';
import type { Reminder, ReminderSource } from '../reminders/reminder';
import type { Notification } from './rows';

const RETENTION_DURATION_MS = 30 * DAY_MS;

export type ReminderNotification = Notification & ReminderSource & { dueAt: string };

export function isReminderNotification(row: Notification): row is ReminderNotification {
  return row.dueAt !== null;
}

/** `deliveredAt` is the time of the local notification, even if the server inserts the row later. */
export function buildReminderNotification({
  deliverAt,
  important,
  ...fields
}: Reminder): ReminderNotification {
  return { ...fields, deliveredAt: deliverAt, readAt: null };
}

/** A notification that was delivered at or before this instant has expired. */
export function getNotificationExpiry(now: Date): string {
  return new Date(now.getTime() - RETENTION_DURATION_MS).toISOString();
}

export function deleteExpiredNotifications(store: Store, now: Date): Promise<void> {
  return deleteMatchingRows(store, 'notifications', {
    deliveredAt: { lte: getNotificationExpiry(now) },
  });
}

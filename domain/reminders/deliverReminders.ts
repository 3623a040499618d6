import type { Store } from '../core/store';
import type { Household } from '../crew/rows';
import { addDays, getEarlierDate, getLaterDate } from '../dates/calendarDates';
import { getLocalDate, toInstant } from '../dates/zonedTime';
import { buildReminderNotification, getNotificationExpiry } from '../notifications/notifications';
import { getCatchUpStart, listReminders } from './listReminders';
import { loadReminderTables } from './loadReminderTables';
import type { Reminder } from './reminder';

async function insertMissingNotifications(store: Store, reminders: Reminder[]): Promise<void> {
  if (reminders.length === 0) {
    return;
  }
  const storedRows = await store.listRows('notifications', {
    id: { in: reminders.map(({ id }) => id) },
  });
  const deliveredIds = new Set(storedRows.map(({ id }) => id));
  await store.insertRows(
    'notifications',
    reminders.filter(({ id }) => !deliveredIds.has(id)).map(buildReminderNotification),
  );
}

/**
 * Inserts a notification for each reminder that is due and has none. Returns when to run again: at
 * the next reminder, or at midnight. The caller holds the household's lock.
 */
export async function deliverReminders(
  store: Store,
  household: Household,
  now: Date,
  previousRunAt: string,
): Promise<Date> {
  const tomorrow = addDays(getLocalDate(now, household.timezone), 1);
  const midnightTime = Date.parse(toInstant(tomorrow, '00:00', household.timezone));
  // After an outage, the window reaches back to the previous run.
  const catchUpStart = getEarlierDate(previousRunAt, getCatchUpStart(now));
  const window = {
    after: getLaterDate(catchUpStart, getNotificationExpiry(now)),
    until: new Date(midnightTime - 1).toISOString(),
  };
  const tables = await loadReminderTables(store, household, window);
  const reminders = [...tables.persons.keys()].flatMap(id => listReminders(tables, id, window));

  const nowInstant = now.toISOString();
  await insertMissingNotifications(
    store,
    reminders.filter(({ deliverAt }) => deliverAt <= nowInstant),
  );
  const upcomingTimes = reminders
    .filter(({ deliverAt }) => deliverAt > nowInstant)
    .map(({ deliverAt }) => Date.parse(deliverAt));
  return new Date(Math.min(midnightTime, ...upcomingTimes));
}

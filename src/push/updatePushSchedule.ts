import type { Tables } from '../../domain/core/tables';
import type { Person } from '../../domain/crew/rows';
import type { ReminderPlan } from '../../domain/reminders/planReminders';
import { applyQuietHours } from '../../domain/reminders/quietHours';
import type { Reminder } from '../../domain/reminders/reminder';
import { buildPushReminder } from './describeReminder';
import type { PushSchedule } from './PushSchedule';

// The Inbox holds any others.
const MAX_LATE_REMINDER_COUNT = 4;

interface ScheduleContext {
  tables: Tables;
  person: Person;
  timezone: string;
  now: Date;
  /** iOS refuses to schedule a notification without permission. */
  isPermitted: boolean;
}

/** Makes `schedule` match `plan`. */
export async function updatePushSchedule(
  schedule: PushSchedule,
  { due, upcoming }: ReminderPlan,
  { tables, person, timezone, now, isPermitted }: ScheduleContext,
): Promise<void> {
  const hasHistory = await schedule.loadEntries();
  const isUnknown = ({ id }: Reminder): boolean => schedule.getStatus(id, now) === 'unknown';
  const isScheduled = ({ id }: Reminder): boolean => schedule.getStatus(id, now) === 'scheduled';

  // A due reminder is kept because Android can fire its alarm late.
  const keptReminders = isPermitted ? [...due, ...upcoming] : [];
  await schedule.cancelRemindersExcept(new Set(keptReminders.map(({ id }) => id)), now);

  if (isPermitted) {
    // A change of zone or of quiet hours can move a delivered reminder into the future.
    const undelivered = upcoming.filter(
      reminder =>
        isScheduled(reminder) || (isUnknown(reminder) && !tables.notifications.has(reminder.id)),
    );
    for (const reminder of undelivered) {
      await schedule.scheduleReminder(
        buildPushReminder(reminder, reminder.deliverAt, tables, timezone),
      );
    }

    // The server delivered these before this phone synced their source.
    const missed = due
      .filter(
        reminder =>
          hasHistory &&
          isUnknown(reminder) &&
          tables.notifications.get(reminder.id)?.readAt === null,
      )
      .slice(-MAX_LATE_REMINDER_COUNT);
    for (const reminder of [...due.filter(isScheduled), ...missed]) {
      const at = applyQuietHours(now.toISOString(), {
        ...person,
        timezone,
        important: reminder.important,
      });
      await schedule.scheduleReminder(buildPushReminder(reminder, at, tables, timezone));
    }
  }

  due.filter(isUnknown).forEach(({ id }) => schedule.suppressReminder(id, now));
  await schedule.saveEntries();
}

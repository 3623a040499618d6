import { findEventOccurrence } from '../../domain/calendar/occurrences';
import type { Tables } from '../../domain/core/tables';
import { getLocalDate } from '../../domain/dates/zonedTime';
import {
  buildReminderNotification,
  type ReminderNotification,
} from '../../domain/notifications/notifications';
import type { Reminder } from '../../domain/reminders/reminder';
import { getVersionOn, listVersions } from '../../domain/tasks/series';
import { i18n } from '../i18n';
import {
  formatDay,
  formatInstantTime,
  formatList,
  formatShortDate,
  joinDetails,
} from '../i18n/format';
import type { PushReminder } from '../services/push';

export interface ReminderTextContext {
  tables: Pick<Tables, 'events' | 'persons' | 'records' | 'tasks'>;
  timezone: string;
  /** The date on which the text is read. */
  today: string;
}

interface SourceText {
  title: string;
  detail: string;
  isPrivate: boolean;
}

function formatDayAndTime(instant: string, context: ReminderTextContext): string {
  return i18n.t('reminders:dayAndTime', {
    day: formatDay(getLocalDate(instant, context.timezone), context.today),
    time: formatInstantTime(instant, context.timezone),
  });
}

function describeTask(
  reminder: ReminderNotification,
  context: ReminderTextContext,
): SourceText | null {
  const versions = listVersions(context.tables.tasks, reminder.sourceId);
  if (versions.length === 0) {
    return null;
  }
  const { title } = getVersionOn(versions, reminder.sourceDate);
  return { title, detail: formatDayAndTime(reminder.dueAt, context), isPrivate: false };
}

function describeEvent(
  reminder: ReminderNotification,
  context: ReminderTextContext,
): SourceText | null {
  const event = context.tables.events.get(reminder.sourceId);
  const occurrence = event && findEventOccurrence(event, reminder.sourceDate, context.timezone);
  if (!event || !occurrence) {
    return null;
  }
  return {
    title: event.title,
    detail: event.allDay
      ? formatDay(occurrence.start, context.today)
      : formatDayAndTime(occurrence.start, context),
    isPrivate: event.visibility !== 'all',
  };
}

function describeRecord(
  reminder: ReminderNotification,
  context: ReminderTextContext,
): SourceText | null {
  const record = context.tables.records.get(reminder.sourceId);
  if (record === undefined) {
    return null;
  }
  return {
    title: record.title,
    detail:
      reminder.kind === 'renewal'
        ? i18n.t('reminders:renewalDue', {
            date: formatShortDate(reminder.sourceDate, context.today),
          })
        : joinDetails(formatDayAndTime(reminder.dueAt, context), record.dose),
    isPrivate: record.area !== 'records' || !record.isSharedWithHousehold,
  };
}

const SOURCE_DESCRIBERS = {
  task: describeTask,
  event: describeEvent,
  renewal: describeRecord,
  medication: describeRecord,
};

export function describeSubjects(
  { recipientId, subjectIds }: ReminderNotification,
  { tables }: ReminderTextContext,
): string | null {
  if (subjectIds.every(id => id === recipientId)) {
    return null;
  }
  const names = subjectIds.flatMap(id =>
    id === recipientId ? i18n.t('reminders:you') : (tables.persons.get(id)?.displayName ?? []),
  );
  return i18n.t('reminders:forPersons', { names: formatList(names) });
}

/** Returns null when the source has been deleted or is no longer readable. */
export function describeReminder(
  reminder: ReminderNotification,
  context: ReminderTextContext,
): SourceText | null {
  return SOURCE_DESCRIBERS[reminder.kind](reminder, context);
}

export function describeHold(
  { kind, dueAt, deliveredAt }: ReminderNotification,
  timezone: string,
  isDetailShown: boolean,
): string | null {
  if (deliveredAt <= dueAt) {
    return null;
  }
  // The detail of a task or a dose already states the original time.
  return isDetailShown && (kind === 'task' || kind === 'medication')
    ? i18n.t('reminders:held')
    : i18n.t('reminders:heldFrom', { time: formatInstantTime(dueAt, timezone) });
}

/** The text is for the lock screen at the instant `at`, so it says nothing of a private source. */
export function buildPushReminder(
  reminder: Reminder,
  at: string,
  tables: Tables,
  timezone: string,
): PushReminder {
  const { id, recipientId, important, kind, sourceId, sourceDate } = reminder;
  const notification = buildReminderNotification(reminder);
  const context = { tables, timezone, today: getLocalDate(at, timezone) };
  const text = describeReminder(notification, context);
  const isShown = text !== null && !text.isPrivate;
  const details = isShown
    ? [text.detail, describeSubjects(notification, context)]
    : [i18n.t('reminders:privateDetail')];
  return {
    reminderId: id,
    personId: recipientId,
    at,
    important,
    title: isShown ? text.title : i18n.t(`reminders:kinds.${kind}`),
    body: joinDetails(...details, describeHold(notification, timezone, isShown)),
    source: { kind, sourceId, sourceDate },
  };
}

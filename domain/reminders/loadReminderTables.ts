import { MAX_REMINDER_MINUTES } from '../calendar/rows';
import type { Store } from '../core/store';
import { createTables, type RowsByCollection, type Tables } from '../core/tables';
import { isAppUser } from '../crew/persons';
import type { Household } from '../crew/rows';
import { addDays, getEarlierDate, getLaterDate, listDates } from '../dates/calendarDates';
import type { DateRange } from '../tasks/schedule';
import { countLeadDays } from './eventCandidates';
import { getDueDateRange, type DeliveryWindow } from './listReminders';
import { RENEWAL_LEAD_DAY_COUNTS } from './recordCandidates';

// `null` is within no bound, so these match every other value.
const ANY_TEXT = { gte: '' };
const ANY_LEAD_TIME = { gte: 0 };

async function loadTaskRows(
  store: Store,
  { fromDate, toDate }: DateRange,
): Promise<RowsByCollection> {
  const taskOccurrences = await store.listRows('taskOccurrences', {
    dueDate: { gte: fromDate, lte: toDate },
    status: 'pending',
  });
  if (taskOccurrences.length === 0) {
    return {};
  }
  const tasks = await store.listRows('tasks', {
    id: { in: [...new Set(taskOccurrences.map(occurrence => occurrence.taskId))] },
    reminderTime: ANY_TEXT,
  });
  return { tasks, taskOccurrences };
}

async function loadEventRows(
  store: Store,
  { fromDate, toDate }: DateRange,
): Promise<RowsByCollection> {
  // `start` is a UTC instant, whose date can differ from the local one by a day.
  const latestStart = addDays(toDate, countLeadDays(MAX_REMINDER_MINUTES) + 2);
  const singleEvents = await store.listRows('events', {
    reminderMinutes: ANY_LEAD_TIME,
    rrule: null,
    start: { gte: addDays(fromDate, -1), lte: latestStart },
  });
  const repeatingEvents = await store.listRows('events', {
    reminderMinutes: ANY_LEAD_TIME,
    rrule: ANY_TEXT,
    start: { lte: latestStart },
  });
  return { events: [...singleEvents, ...repeatingEvents] };
}

async function loadRecordRows(
  store: Store,
  { fromDate, toDate }: DateRange,
): Promise<RowsByCollection> {
  const renewalDates = RENEWAL_LEAD_DAY_COUNTS.flatMap(dayCount =>
    listDates(addDays(fromDate, dayCount), addDays(toDate, dayCount)),
  );
  const renewals = await store.listRows('records', { renewalDate: { in: renewalDates } });
  const medications = await store.listRows('records', { category: 'medication' });
  const medicationDoses =
    medications.length > 0
      ? await store.listRows('medicationDoses', { dueDate: { gte: fromDate, lte: toDate } })
      : [];
  return { records: [...renewals, ...medications], medicationDoses };
}

/** Loads only the rows that can cause a reminder during `window`. Each filter has an index. */
export async function loadReminderTables(
  store: Store,
  household: Household,
  window: DeliveryWindow,
): Promise<Tables> {
  const persons = await store.listRows('persons', { removedAt: null });
  const ranges = persons
    .filter(isAppUser)
    .map(person => getDueDateRange(person, household, window));
  if (ranges.length === 0) {
    return createTables();
  }
  const range = {
    fromDate: ranges.map(({ fromDate }) => fromDate).reduce(getEarlierDate),
    toDate: ranges.map(({ toDate }) => toDate).reduce(getLaterDate),
  };
  return createTables({
    households: [household],
    persons,
    ...(await loadTaskRows(store, range)),
    ...(await loadEventRows(store, range)),
    ...(await loadRecordRows(store, range)),
  });
}

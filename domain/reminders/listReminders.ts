import { deriveId } from '../core/ids';
import { compareStrings, groupBy } from '../core/lists';
import type { Tables } from '../core/tables';
import { getPersonTimezone, isAppUser } from '../crew/persons';
import type { Household, Person } from '../crew/rows';
import { addDays } from '../dates/calendarDates';
import { DAY_MS } from '../dates/durations';
import { getLocalDate, getLocalTime } from '../dates/zonedTime';
import { listEventCandidates } from './eventCandidates';
import { applyQuietHours } from './quietHours';
import { listRecordCandidates } from './recordCandidates';
import type { CandidateScope, Reminder } from './reminder';
import { listTaskCandidates } from './taskCandidates';

const CATCH_UP_DURATION_MS = DAY_MS;

/** The collections that `listReminders` reads. */
export const REMINDER_COLLECTIONS = [
  'events',
  'households',
  'medicationDoses',
  'persons',
  'records',
  'taskOccurrences',
  'tasks',
] as const;

/** Delivery instants. It excludes `after` and includes `until`. */
export interface DeliveryWindow {
  after: string;
  until: string;
}

/** A reminder that was missed, by a stopped server or a late sync, is delivered if it follows this. */
export function getCatchUpStart(now: Date): string {
  return new Date(now.getTime() - CATCH_UP_DURATION_MS).toISOString();
}

/** The local dates on which the reminders that `person` receives during `window` can fall due. */
export function getDueDateRange(
  person: Person,
  household: Household,
  window: DeliveryWindow,
): Pick<CandidateScope, 'timezone' | 'fromDate' | 'toDate'> {
  const timezone = getPersonTimezone(person, household);
  const firstDate = getLocalDate(window.after, timezone);
  const holdsPreviousDate =
    person.quietStart > person.quietEnd && getLocalTime(window.after, timezone) < person.quietEnd;
  return {
    timezone,
    fromDate: holdsPreviousDate ? addDays(firstDate, -1) : firstDate,
    toDate: getLocalDate(window.until, timezone),
  };
}

/** Lists what one person is reminded of during `window`, soonest first. */
export function listReminders(
  tables: Tables,
  recipientId: string,
  window: DeliveryWindow,
): Reminder[] {
  const recipient = tables.persons.get(recipientId);
  const household = recipient && tables.households.get(recipient.householdId);
  if (!recipient || !household || !isAppUser(recipient)) {
    return [];
  }
  const managedIds = [...tables.persons.values()]
    .filter(person => person.carerId === recipientId && person.removedAt === null)
    .map(person => person.id);
  const scope: CandidateScope = {
    ...getDueDateRange(recipient, household, window),
    subjectIds: [recipientId, ...managedIds.sort()],
  };
  const candidates = [
    ...listTaskCandidates(tables, scope),
    ...listEventCandidates(tables, scope),
    ...listRecordCandidates(tables, scope),
  ];

  const reminders: Reminder[] = [];
  for (const [key, group] of groupBy(candidates, ({ kind, key }) => `${kind}/${key}`)) {
    const [candidate] = group;
    if (candidate === undefined || candidate.dueAt > window.until) {
      continue;
    }
    const { kind, sourceId, sourceDate, important, dueAt } = candidate;
    const deliverAt = applyQuietHours(dueAt, { ...recipient, timezone: scope.timezone, important });
    if (deliverAt > window.after && deliverAt <= window.until) {
      reminders.push({
        id: deriveId('reminder', recipientId, key),
        householdId: household.id,
        recipientId,
        subjectIds: scope.subjectIds.filter(id => group.some(({ subjectId }) => subjectId === id)),
        kind,
        sourceId,
        sourceDate,
        important,
        dueAt,
        deliverAt,
      });
    }
  }
  return reminders.sort(
    (left, right) =>
      compareStrings(left.deliverAt, right.deliverAt) || compareStrings(left.id, right.id),
  );
}

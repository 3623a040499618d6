import { listEventOccurrences, type EventOccurrence } from '../calendar/occurrences';
import { canReadEvent } from '../calendar/permissions';
import type { CalendarEvent } from '../calendar/rows';
import { groupBy } from '../core/lists';
import type { Table, Tables } from '../core/tables';
import { addDays } from '../dates/calendarDates';
import { DAY_MINUTES, MINUTE_MS } from '../dates/durations';
import { toInstant } from '../dates/zonedTime';
import type { CandidateScope, ReminderCandidate } from './reminder';

const ALL_DAY_START_TIME = '09:00';

type EventsByLeadMinutes = Map<number | null, CalendarEvent[]>;

// Most edits leave the table of events unchanged, and most events have no reminder.
const groupsByTable = new WeakMap<Table<'events'>, EventsByLeadMinutes>();

function groupByLeadMinutes(events: Table<'events'>): EventsByLeadMinutes {
  const groups =
    groupsByTable.get(events) ?? groupBy(events.values(), event => event.reminderMinutes);
  groupsByTable.set(events, groups);
  return groups;
}

export function countLeadDays(leadMinutes: number): number {
  return Math.ceil(leadMinutes / DAY_MINUTES);
}

/** The named persons whose reminder reaches someone who can read the event, or else its owner. */
function listRemindedPersonIds(event: CalendarEvent, persons: Table<'persons'>): string[] {
  const personIds = event.personIds.filter(id => {
    const person = persons.get(id);
    return person?.removedAt === null && canReadEvent(event, person.carerId ?? id);
  });
  return personIds.length > 0 ? personIds : [event.ownerId];
}

function subtractMinutes(instant: string, minuteCount: number): string {
  return new Date(Date.parse(instant) - minuteCount * MINUTE_MS).toISOString();
}

function calculateDueAt(
  { event, start }: EventOccurrence,
  leadMinutes: number,
  timezone: string,
): string {
  if (!event.allDay) {
    return subtractMinutes(start, leadMinutes);
  }
  // Whole days are calendar days, so that the reminder stays at 09:00 across a daylight-saving change.
  const date = addDays(start, -Math.floor(leadMinutes / DAY_MINUTES));
  return subtractMinutes(toInstant(date, ALL_DAY_START_TIME, timezone), leadMinutes % DAY_MINUTES);
}

export function listEventCandidates(tables: Tables, scope: CandidateScope): ReminderCandidate[] {
  return [...groupByLeadMinutes(tables.events)].flatMap(([leadMinutes, events]) => {
    if (leadMinutes === null) {
      return [];
    }
    // The further day covers a lead time that spans the start of daylight saving.
    const toDate = addDays(scope.toDate, countLeadDays(leadMinutes) + 1);
    const ownEvents = events.filter(event =>
      scope.subjectIds.some(id => id === event.ownerId || event.personIds.includes(id)),
    );
    return listEventOccurrences(ownEvents, { ...scope, toDate }).flatMap(occurrence => {
      const { event, date, start } = occurrence;
      return listRemindedPersonIds(event, tables.persons)
        .filter(personId => scope.subjectIds.includes(personId))
        .map((subjectId): ReminderCandidate => ({
          kind: 'event',
          sourceId: event.id,
          sourceDate: date,
          // Renaming one date of a series replaces it with a new row, which must not fire again.
          key: `${event.seriesId ?? event.id}/${start}/${leadMinutes}`,
          subjectId,
          important: event.important,
          dueAt: calculateDueAt(occurrence, leadMinutes, scope.timezone),
        }));
    });
  });
}

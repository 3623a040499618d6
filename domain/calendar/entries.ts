import type { Absence } from '../absences/rows';
import { compareStrings } from '../core/lists';
import type { Tables } from '../core/tables';
import { listDates } from '../dates/calendarDates';
import { listPublicHolidays, type HolidayArea } from '../holidays/publicHolidays';
import type { RecordRow } from '../records/rows';
import type { Trip } from '../travel/rows';
import {
  listEventOccurrences,
  listEventPersonIds,
  type EventOccurrence,
  type ViewedRange,
} from './occurrences';

type EntrySource =
  | { kind: 'holiday'; name: string }
  | { kind: 'trip'; trip: Trip }
  | { kind: 'absence'; absence: Absence }
  | { kind: 'renewal'; record: RecordRow }
  | { kind: 'event'; occurrence: EventOccurrence };

/** Anything that is listed under a date. */
export type CalendarEntry = EntrySource & {
  key: string;
  firstDate: string;
  lastDate: string;
  /** Empty when it concerns the whole household. */
  personIds: readonly string[];
};

/** Every date of a range in order, each with its entries in display order. */
export type EntriesByDate = ReadonlyMap<string, readonly CalendarEntry[]>;

interface EntryQuery extends ViewedRange {
  /** `null` selects everyone. */
  personId: string | null;
}

const KIND_ORDER = { holiday: 0, trip: 1, absence: 2, renewal: 3, event: 4 };

function listEventEntries({ events }: Pick<Tables, 'events'>, range: ViewedRange): CalendarEntry[] {
  return listEventOccurrences(events.values(), range).map(occurrence => ({
    kind: 'event',
    occurrence,
    key: `${occurrence.event.id}/${occurrence.date}`,
    firstDate: occurrence.firstDate,
    lastDate: occurrence.lastDate,
    personIds: listEventPersonIds(occurrence.event),
  }));
}

function listHolidayEntries(area: HolidayArea, { fromDate, toDate }: ViewedRange): CalendarEntry[] {
  const entries: CalendarEntry[] = [];
  for (let year = Number(fromDate.slice(0, 4)); year <= Number(toDate.slice(0, 4)); year++) {
    for (const { date, name } of listPublicHolidays({ ...area, year })) {
      entries.push({
        kind: 'holiday',
        name,
        key: date,
        firstDate: date,
        lastDate: date,
        personIds: [],
      });
    }
  }
  return entries;
}

function buildTripEntry(trip: Trip, lastDate: string): CalendarEntry {
  return {
    kind: 'trip',
    trip,
    key: trip.id,
    firstDate: trip.startDate,
    lastDate,
    personIds: trip.travellerIds,
  };
}

function buildAbsenceEntry(absence: Absence): CalendarEntry {
  const { id, from, to, personId } = absence;
  return {
    kind: 'absence',
    absence,
    key: id,
    firstDate: from,
    lastDate: to,
    personIds: [personId],
  };
}

function listRenewalEntries(record: RecordRow): CalendarEntry[] {
  const { id, renewalDate: date, subjectId } = record;
  return date === null
    ? []
    : [
        {
          kind: 'renewal',
          record,
          key: id,
          firstDate: date,
          lastDate: date,
          personIds: [subjectId],
        },
      ];
}

/** Empty for an entry without a time, which therefore sorts first. */
function getStartInstant(entry: CalendarEntry): string {
  return entry.kind === 'event' && !entry.occurrence.event.allDay ? entry.occurrence.start : '';
}

function compareEntries(left: CalendarEntry, right: CalendarEntry): number {
  return (
    KIND_ORDER[left.kind] - KIND_ORDER[right.kind] ||
    compareStrings(getStartInstant(left), getStartInstant(right)) ||
    compareStrings(left.key, right.key)
  );
}

function groupEntriesByDate(
  entries: CalendarEntry[],
  { fromDate, toDate, personId }: EntryQuery,
): EntriesByDate {
  const shownEntries = entries
    .filter(({ firstDate, lastDate }) => firstDate <= toDate && lastDate >= fromDate)
    .filter(
      ({ personIds }) =>
        personId === null || personIds.length === 0 || personIds.includes(personId),
    )
    .sort(compareEntries);
  const dates = listDates(fromDate, toDate);
  const entriesByDate = new Map<string, CalendarEntry[]>(dates.map(date => [date, []]));
  for (const entry of shownEntries) {
    const { firstDate, lastDate } = entry;
    const coveredDates =
      firstDate === lastDate
        ? [firstDate]
        : dates.filter(date => date >= firstDate && date <= lastDate);
    coveredDates.forEach(date => entriesByDate.get(date)?.push(entry));
  }
  return entriesByDate;
}

/** What the calendar shows: events, trips, absences and the holidays of `holidayArea`. */
export function buildCalendarEntries(
  tables: Pick<Tables, 'events' | 'trips' | 'absences'>,
  query: EntryQuery,
  holidayArea: HolidayArea | null,
): EntriesByDate {
  const entries = [
    ...(holidayArea === null ? [] : listHolidayEntries(holidayArea, query)),
    ...[...tables.trips.values()].map(trip => buildTripEntry(trip, trip.endDate)),
    ...[...tables.absences.values()].map(buildAbsenceEntry),
    ...listEventEntries(tables, query),
  ];
  return groupEntriesByDate(entries, query);
}

/** What This Week shows beside its tasks: events, renewals and trip departures. */
export function buildWeekEntries(
  tables: Pick<Tables, 'events' | 'trips' | 'records'>,
  query: EntryQuery,
): EntriesByDate {
  const entries = [
    ...[...tables.trips.values()].map(trip => buildTripEntry(trip, trip.startDate)),
    ...[...tables.records.values()].flatMap(listRenewalEntries),
    ...listEventEntries(tables, query),
  ];
  return groupEntriesByDate(entries, query);
}

import { addDays, countDaysBetween } from '../dates/calendarDates';
import { getLocalDate } from '../dates/zonedTime';
import { expandRecurrence, listNextDates } from '../recurrence/expandRecurrence';
import { canRuleMatchRange } from '../recurrence/ruleParts';
import type { CalendarEvent } from './rows';
import {
  createPeriodCalculator,
  getEventRecurrence,
  getLastLocalDate,
  type EventPeriod,
} from './schedule';

// The dates of one instant in two zones differ by at most this.
const ZONE_MARGIN_DAY_COUNT = 2;

/** `start` and `end` are instants, or dates for an all-day event. */
export interface EventOccurrence extends EventPeriod {
  event: CalendarEvent;
  /** The start date in the event's zone. It identifies the occurrence within its event. */
  date: string;
  /** The first date that it covers in the viewer's zone. */
  firstDate: string;
  /** The last date that it covers in the viewer's zone. */
  lastDate: string;
}

/** Inclusive dates in the viewer's `timezone`. */
export interface ViewedRange {
  fromDate: string;
  toDate: string;
  timezone: string;
}

/** An event that names nobody is for its owner. */
export function listEventPersonIds(event: CalendarEvent): string[] {
  return event.personIds.length > 0 ? event.personIds : [event.ownerId];
}

function buildOccurrence(
  event: CalendarEvent,
  date: string,
  period: EventPeriod,
  timezone: string,
): EventOccurrence {
  const { start, end } = period;
  const firstDate =
    event.allDay || timezone === event.timezone ? date : getLocalDate(start, timezone);
  const lastDate = event.allDay ? end : getLastLocalDate(period, timezone);
  return { event, date, start, end, firstDate, lastDate };
}

/** The start dates, in the event's zone, of the occurrences that can overlap the range. */
function listCandidateDates(event: CalendarEvent, fromDate: string, toDate: string): string[] {
  const { rrule, startDate } = getEventRecurrence(event);
  if (rrule === null) {
    return [startDate];
  }
  const earliestDate = addDays(fromDate, -countDaysBetween(startDate, event.end.slice(0, 10)));
  if (!canRuleMatchRange(rrule, startDate, earliestDate, toDate)) {
    return [];
  }
  return expandRecurrence({ rrule, startDate, fromDate: earliestDate, toDate }).filter(
    date => !event.excludedDates.includes(date),
  );
}

function expandEvent(
  event: CalendarEvent,
  { fromDate, toDate, timezone }: ViewedRange,
): EventOccurrence[] {
  const dates = listCandidateDates(event, fromDate, toDate);
  if (event.rrule === null || dates.length === 0) {
    return dates.map(date => buildOccurrence(event, date, event, timezone));
  }
  const calculatePeriod = createPeriodCalculator(event);
  return dates.map(date => buildOccurrence(event, date, calculatePeriod(date), timezone));
}

/** Lists the occurrences that cover any date of `range`, in no particular order. */
export function listEventOccurrences(
  events: Iterable<CalendarEvent>,
  range: ViewedRange,
): EventOccurrence[] {
  const fromDate = addDays(range.fromDate, -ZONE_MARGIN_DAY_COUNT);
  const toDate = addDays(range.toDate, ZONE_MARGIN_DAY_COUNT);
  const candidates: EventOccurrence[] = [];
  for (const event of events) {
    // Comparing strings rejects most events without a zone conversion.
    if (event.start <= toDate && (event.rrule !== null || event.end >= fromDate)) {
      candidates.push(...expandEvent(event, { fromDate, toDate, timezone: range.timezone }));
    }
  }
  return candidates.filter(
    ({ firstDate, lastDate }) => firstDate <= range.toDate && lastDate >= range.fromDate,
  );
}

/** Returns the first date from `fromDate` onward that is not excluded. */
export function findNextEventDate(event: CalendarEvent, fromDate: string): string | undefined {
  const { excludedDates } = event;
  const dates = listNextDates({ ...getEventRecurrence(event), fromDate }, excludedDates.length + 1);
  return dates.find(date => !excludedDates.includes(date));
}

/** Falls back to the next occurrence, then the first, because a link can outlive its `date`. */
export function findEventOccurrence(
  event: CalendarEvent,
  date: string,
  timezone: string,
): EventOccurrence | null {
  const foundDate =
    findNextEventDate(event, date) ?? findNextEventDate(event, getEventRecurrence(event).startDate);
  return foundDate === undefined
    ? null
    : buildOccurrence(event, foundDate, createPeriodCalculator(event)(foundDate), timezone);
}

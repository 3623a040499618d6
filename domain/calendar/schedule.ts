import { createInvalidInputError, RequestError } from '../core/errors';
import { assertRangeOrder } from '../core/validation';
import { addDays, countDaysBetween } from '../dates/calendarDates';
import { getLocalDate, getLocalTime, toInstant } from '../dates/zonedTime';
import { alignStartDate, buildRecurrenceRule, type Recurrence } from '../recurrence/recurrenceRule';
import { getUntilDate } from '../recurrence/ruleParts';
import type { EventSchedule } from './rows';

const MAX_EVENT_DAY_COUNT = 366;

export type EventPeriod = Pick<EventSchedule, 'start' | 'end'>;

/** A period as the clocks of one zone show it. An all-day event has no times. */
interface LocalPeriod {
  startDate: string;
  endDate: string;
  times: { startTime: string; endTime: string } | null;
}

export function toLocalPeriod({
  allDay,
  start,
  end,
  timezone,
}: Omit<EventSchedule, 'rrule'>): LocalPeriod {
  if (allDay) {
    return { startDate: start, endDate: end, times: null };
  }
  return {
    startDate: getLocalDate(start, timezone),
    endDate: getLocalDate(end, timezone),
    times: { startTime: getLocalTime(start, timezone), endTime: getLocalTime(end, timezone) },
  };
}

export function toEventPeriod(
  { startDate, endDate, times }: LocalPeriod,
  timezone: string,
): EventPeriod {
  if (times === null) {
    return { start: startDate, end: endDate };
  }
  const start = toInstant(startDate, times.startTime, timezone);
  const end = toInstant(endDate, times.endTime, timezone);
  // A start inside the daylight-saving gap moves forward, possibly past the end.
  return { start, end: end < start ? start : end };
}

/** Returns a function that gives the period on any start date, with the same local times. */
export function createPeriodCalculator(schedule: EventSchedule): (date: string) => EventPeriod {
  const { startDate, endDate, times } = toLocalPeriod(schedule);
  const dayCount = countDaysBetween(startDate, endDate);
  return date => {
    if (date === startDate) {
      return { start: schedule.start, end: schedule.end };
    }
    const lastDate = dayCount === 0 ? date : addDays(date, dayCount);
    return toEventPeriod({ startDate: date, endDate: lastDate, times }, schedule.timezone);
  };
}

export function getEventRecurrence(schedule: EventSchedule): Recurrence {
  const { rrule, allDay, start, timezone } = schedule;
  return { rrule, startDate: allDay ? start : getLocalDate(start, timezone) };
}

/** A period that ends at midnight does not reach the date that starts then. */
export function getLastLocalDate({ start, end }: EventPeriod, timezone: string): string {
  return getLocalDate(end > start ? new Date(Date.parse(end) - 1) : end, timezone);
}

export function buildYearlyRule(startDate: string): string {
  return buildRecurrenceRule(
    {
      frequency: 'yearly',
      interval: 1,
      weekdays: [],
      monthlyMode: 'dayOfMonth',
      end: { type: 'never' },
    },
    startDate,
  ).rrule;
}

function isInstant(dateOrInstant: string): boolean {
  return dateOrInstant.includes('T');
}

/** Converts the instants of an all-day event to dates. */
function resolvePeriod({ allDay, start, end, timezone }: EventSchedule): EventPeriod {
  if (allDay) {
    // Midnight UTC is the usual way to write a date as an instant.
    const dateTimezone = start.endsWith('T00:00:00.000Z') ? 'UTC' : timezone;
    return {
      start: isInstant(start) ? getLocalDate(start, dateTimezone) : start,
      end: isInstant(end) ? getLastLocalDate({ start, end }, dateTimezone) : end,
    };
  }
  if (!isInstant(start) || !isInstant(end)) {
    const message = `start (${start}) and end (${end}) must be instants unless allDay is true`;
    throw createInvalidInputError(message);
  }
  return { start, end };
}

/** Validates `requested` and returns its stored form, in which a weekly event starts on a matching date. */
export function resolveSchedule(requested: EventSchedule): EventSchedule {
  const { allDay, timezone, rrule } = requested;
  const schedule = { allDay, timezone, rrule, ...resolvePeriod(requested) };
  assertRangeOrder({ name: 'start', value: schedule.start }, { name: 'end', value: schedule.end });
  const { startDate, endDate } = toLocalPeriod(schedule);
  if (countDaysBetween(startDate, endDate) > MAX_EVENT_DAY_COUNT) {
    const message = `end (${schedule.end}) must be within ${MAX_EVENT_DAY_COUNT} days of start (${schedule.start})`;
    throw new RequestError(400, 'event_too_long', message);
  }
  const firstDate = alignStartDate({ rrule, startDate });
  const untilDate = rrule === null ? null : getUntilDate(rrule);
  if (untilDate !== null) {
    assertRangeOrder({ name: 'start', value: firstDate }, { name: 'UNTIL', value: untilDate });
  }
  return { ...schedule, ...createPeriodCalculator(schedule)(firstDate) };
}

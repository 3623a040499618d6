import moment from 'moment';
import { DAY_MS } from './durations';

// Calendar dates are `YYYY-MM-DD` strings. Arithmetic runs in UTC, which has no daylight saving.

// A month of events parses and formats the same few dates thousands of times.
const epochMsByDate = new Map<string, number>();
const datesByDayNumber = new Map<number, string>();

/** The epoch time of midnight UTC on `date`. */
export function toEpochMs(date: string): number {
  let epochMs = epochMsByDate.get(date);
  if (epochMs === undefined) {
    epochMs = Date.parse(`${date}T00:00:00Z`);
    epochMsByDate.set(date, epochMs);
  }
  return epochMs;
}

export function toUtcMidnight(date: string): Date {
  return new Date(toEpochMs(date));
}

export function toUtcDate(instant: Date | number): string {
  const dayNumber = Math.floor(Number(instant) / DAY_MS);
  let date = datesByDayNumber.get(dayNumber);
  if (date === undefined) {
    date = new Date(instant).toISOString().slice(0, 10);
    datesByDayNumber.set(dayNumber, date);
  }
  return date;
}

export function toUtcMoment(date: string): moment.Moment {
  return moment.utc(toUtcMidnight(date));
}

export function addDays(date: string, dayCount: number): string {
  return toUtcDate(toEpochMs(date) + dayCount * DAY_MS);
}

/** Clamps to the end of a shorter month. */
export function addMonths(date: string, monthCount: number): string {
  return toUtcDate(toUtcMoment(date).add(monthCount, 'months').toDate());
}

/** Negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (toEpochMs(toDate) - toEpochMs(fromDate)) / DAY_MS;
}

/** 1 is Monday and 7 is Sunday. */
export function getIsoWeekday(date: string): number {
  return toUtcMidnight(date).getUTCDay() || 7;
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

/** Both bounds are inclusive. */
export function listDates(fromDate: string, toDate: string): string[] {
  const dateCount = Math.max(0, countDaysBetween(fromDate, toDate) + 1);
  return Array.from({ length: dateCount }, (_, index) => addDays(fromDate, index));
}

export function getLaterDate(left: string, right: string): string {
  return left > right ? left : right;
}

export function getEarlierDate(left: string, right: string): string {
  return left < right ? left : right;
}

import moment from 'moment';

// Calendar dates are `YYYY-MM-DD` strings. Arithmetic runs in UTC, which has no daylight saving.

const DAY_MS = 24 * 60 * 60 * 1000;

export function toUtcMidnight(date: string): Date {
  return new Date(`${date}T00:00:00Z`);
}

export function toUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

export function toUtcMoment(date: string): moment.Moment {
  return moment.utc(toUtcMidnight(date));
}

export function addDays(date: string, dayCount: number): string {
  return toUtcDate(new Date(toUtcMidnight(date).getTime() + dayCount * DAY_MS));
}

/** Clamps to the end of a shorter month. */
export function addMonths(date: string, monthCount: number): string {
  return toUtcDate(toUtcMoment(date).add(monthCount, 'months').toDate());
}

/** Negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (toUtcMidnight(toDate).getTime() - toUtcMidnight(fromDate).getTime()) / DAY_MS;
}

/** 1 is Monday and 7 is Sunday. */
export function getIsoWeekday(date: string): number {
  return toUtcMoment(date).isoWeekday();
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

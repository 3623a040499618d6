import {
  addDays,
  addMonths,
  countDaysBetween,
  getIsoWeekday,
  getMonthStart,
} from '../dates/calendarDates';
import type { Budget } from './rows';

/** Both dates are inclusive. */
export interface PeriodRange {
  startDate: string;
  endDate: string;
}

const FORTNIGHT_DAY_COUNT = 14;

/** Returns the budget's period that contains `date`. */
export function getPeriodRange(
  { period, anchorDate }: Pick<Budget, 'period' | 'anchorDate'>,
  date: string,
): PeriodRange {
  switch (period) {
    case 'week': {
      const startDate = addDays(date, 1 - getIsoWeekday(date));
      return { startDate, endDate: addDays(startDate, 6) };
    }
    case 'fortnight': {
      const periodIndex = Math.floor(countDaysBetween(anchorDate, date) / FORTNIGHT_DAY_COUNT);
      const startDate = addDays(anchorDate, periodIndex * FORTNIGHT_DAY_COUNT);
      return { startDate, endDate: addDays(startDate, FORTNIGHT_DAY_COUNT - 1) };
    }
    case 'month': {
      const startDate = getMonthStart(date);
      return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
    }
  }
}

export function isInPeriod(date: string, { startDate, endDate }: PeriodRange): boolean {
  return date >= startDate && date <= endDate;
}

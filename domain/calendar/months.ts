import {
  addDays,
  addMonths,
  getIsoWeekday,
  getMonthStart,
  listDates,
} from '../dates/calendarDates';

export function getMonthRange(date: string): { fromDate: string; toDate: string } {
  const fromDate = getMonthStart(date);
  return { fromDate, toDate: addDays(addMonths(fromDate, 1), -1) };
}

/** The weeks of the month of `date`, from Monday to Sunday, with `null` for a day of another month. */
export function listMonthWeeks(date: string): (string | null)[][] {
  const { fromDate, toDate } = getMonthRange(date);
  const dates = listDates(fromDate, toDate);
  const offset = getIsoWeekday(fromDate) - 1;
  return Array.from({ length: Math.ceil((offset + dates.length) / 7) }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => dates[weekIndex * 7 + dayIndex - offset] ?? null),
  );
}

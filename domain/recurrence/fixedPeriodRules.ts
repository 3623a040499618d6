import { addDays, countDaysBetween, getEarlierDate, getIsoWeekday } from '../dates/calendarDates';
import { parseRecurrenceRule } from './recurrenceRule';
import { isSupportedRule } from './supportedRules';

/** Whether the rule's dates repeat after a fixed number of days. */
export function isFixedPeriodRule(rrule: string): boolean {
  return /FREQ=(DAILY|WEEKLY)/.test(rrule) && isSupportedRule(rrule);
}

/** Gives the same dates as the rrule library, which builds a table of a whole year for each call. */
export function expandFixedPeriodRule(
  rrule: string,
  startDate: string,
  fromDate: string,
  toDate: string,
): string[] {
  const { frequency, interval, weekdays, end } = parseRecurrenceRule(rrule);
  const periodDayCount = interval * (frequency === 'weekly' ? 7 : 1);
  const maxDateCount = end.type === 'afterCount' ? end.count : Infinity;
  // Offsets count days from startDate. A negative one is a weekday that the first week omits.
  const offsets = weekdays.length > 0 ? weekdays.map(day => day - getIsoWeekday(startDate)) : [0];
  const fromOffset = Math.max(0, countDaysBetween(startDate, fromDate));
  const toOffset = countDaysBetween(
    startDate,
    end.type === 'onDate' ? getEarlierDate(end.date, toDate) : toDate,
  );

  const dates: string[] = [];
  const firstPeriod = Math.floor(fromOffset / periodDayCount);
  let dateIndex = firstPeriod * offsets.length - offsets.filter(offset => offset < 0).length;
  for (let period = firstPeriod; period <= Math.ceil(toOffset / periodDayCount); period++) {
    for (const offsetInPeriod of offsets) {
      const offset = period * periodDayCount + offsetInPeriod;
      if (offset >= fromOffset && offset <= toOffset && dateIndex < maxDateCount) {
        dates.push(addDays(startDate, offset));
      }
      dateIndex++;
    }
  }
  return dates;
}

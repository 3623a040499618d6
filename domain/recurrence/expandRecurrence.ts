import { Frequency, RRule, type Options } from 'rrule';
import {
  addDays,
  countDaysBetween,
  toUtcDate,
  toUtcMidnight,
  toUtcMoment,
} from '../dates/calendarDates';
import { expandFixedPeriodRule, isFixedPeriodRule } from './fixedPeriodRules';
import { parseRecurrenceRule, type Recurrence } from './recurrenceRule';

interface RecurrenceRange extends Recurrence {
  fromDate: string;
  toDate: string;
}

const INTERVAL_UNITS: Partial<Record<Frequency, 'day' | 'week' | 'month' | 'year'>> = {
  [Frequency.DAILY]: 'day',
  [Frequency.WEEKLY]: 'week',
  [Frequency.MONTHLY]: 'month',
  [Frequency.YEARLY]: 'year',
};

/**
 * rrule iterates from `dtstart`, so its cost grows with the rule's age. Advancing `dtstart` by
 * whole intervals gives the same dates, unless COUNT depends on the earlier ones.
 */
function advanceStart(
  options: Partial<Options>,
  startDate: string,
  fromDate: string,
): Partial<Options> {
  const unit = options.freq === undefined ? undefined : INTERVAL_UNITS[options.freq];
  const start = toUtcMoment(startDate);
  if (unit === undefined || options.count) {
    return { ...options, dtstart: start.toDate() };
  }
  const interval = options.interval ?? 1;
  // One interval is left as a margin, so that the period that contains fromDate is complete.
  const skippedIntervalCount = Math.floor(toUtcMoment(fromDate).diff(start, unit) / interval) - 1;
  if (skippedIntervalCount <= 0) {
    return { ...options, dtstart: start.toDate() };
  }
  const advancedStart = start.clone().add(skippedIntervalCount * interval, unit);
  const advancedOptions = { ...options, dtstart: advancedStart.toDate() };
  const hasDayPart =
    options.bymonthday ?? options.byweekday ?? options.byyearday ?? options.byweekno;
  if ((unit === 'month' || unit === 'year') && !hasDayPart) {
    // The rule takes its day from dtstart, which adding months can clamp.
    advancedOptions.bymonthday = start.date();
    advancedOptions.bymonth ??= unit === 'year' ? start.month() + 1 : null;
  }
  return advancedOptions;
}

/** Lists the dates of an RFC 5545 rule from `fromDate` to `toDate`, both inclusive. */
export function expandRecurrence({
  rrule,
  startDate,
  fromDate,
  toDate,
}: RecurrenceRange): string[] {
  if (toDate < fromDate || toDate < startDate) {
    return [];
  }
  if (rrule === null) {
    return startDate >= fromDate ? [startDate] : [];
  }
  if (isFixedPeriodRule(rrule)) {
    return expandFixedPeriodRule(rrule, startDate, fromDate, toDate);
  }
  const rule = new RRule(advanceStart(RRule.parseString(rrule), startDate, fromDate), true);
  return rule.between(toUtcMidnight(fromDate), toUtcMidnight(toDate), true).map(toUtcDate);
}

/** Lists at most `dateCount` dates of a rule, starting at `fromDate`. */
export function listNextDates(
  { rrule, startDate, fromDate }: Omit<RecurrenceRange, 'toDate'>,
  dateCount: number,
): string[] {
  if (rrule === null) {
    return startDate >= fromDate ? [startDate] : [];
  }
  const dates: string[] = [];
  new RRule(advanceStart(RRule.parseString(rrule), startDate, fromDate), true).all(instant => {
    const date = toUtcDate(instant);
    if (date >= fromDate) {
      dates.push(date);
    }
    return dates.length < dateCount;
  });
  return dates;
}

/** Returns the zero-based index of `date`, which must be one of the rule's dates. */
export function getDateIndex({ rrule, startDate }: Recurrence, date: string): number {
  const countDatesFrom = (fromDate: string): number =>
    expandRecurrence({ rrule, startDate, fromDate, toDate: addDays(date, -1) }).length;
  const pattern = rrule === null ? null : parseRecurrenceRule(rrule);
  if (pattern?.frequency !== 'daily' && pattern?.frequency !== 'weekly') {
    return countDatesFrom(startDate);
  }
  // Every whole period holds the same number of dates, so only the last one needs expansion.
  const periodDayCount = pattern.interval * (pattern.frequency === 'weekly' ? 7 : 1);
  const periodCount = Math.floor(countDaysBetween(startDate, date) / periodDayCount);
  return (
    periodCount * Math.max(1, pattern.weekdays.length) +
    countDatesFrom(addDays(startDate, periodCount * periodDayCount))
  );
}

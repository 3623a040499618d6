import { addDays, getDayOfMonth, getIsoWeekday, listDates } from '../dates/calendarDates';
import { getRulePart, getUntilDate, WEEKDAY_CODES } from './ruleParts';

export const MAX_RECURRENCE_INTERVAL = 99;
export const MAX_RECURRENCE_COUNT = 999;

export type RecurrenceFrequency = 'daily' | 'weekly' | 'monthly' | 'yearly';

export type RecurrenceEnd =
  { type: 'never' } | { type: 'onDate'; date: string } | { type: 'afterCount'; count: number };

/** A repeat rule as the editor presents it. The start date supplies the day of the month. */
export interface RecurrencePattern {
  frequency: RecurrenceFrequency;
  interval: number;
  /** ISO weekdays of a weekly rule. Empty means the start date's weekday. */
  weekdays: number[];
  monthlyMode: 'dayOfMonth' | 'nthWeekday' | 'lastWeekday';
  end: RecurrenceEnd;
}

/** A rule with the date from which it counts. An `rrule` of `null` occurs once. */
export interface Recurrence {
  rrule: string | null;
  startDate: string;
}

function getWeekdayCode(isoWeekday: number): string {
  return WEEKDAY_CODES[isoWeekday - 1] ?? '';
}

function buildMonthlyPart(mode: RecurrencePattern['monthlyMode'], startDate: string): string {
  const day = getDayOfMonth(startDate);
  if (mode !== 'dayOfMonth') {
    const weekIndex = mode === 'lastWeekday' || day > 28 ? -1 : Math.ceil(day / 7);
    return `BYDAY=${weekIndex}${getWeekdayCode(getIsoWeekday(startDate))}`;
  }
  // RFC 5545 skips a month that lacks the day. These forms clamp to the month's end instead.
  switch (day) {
    case 31:
      return 'BYMONTHDAY=-1';
    case 30:
      return 'BYMONTHDAY=28,29,30;BYSETPOS=-1';
    case 29:
      return 'BYMONTHDAY=28,29;BYSETPOS=-1';
    default:
      return `BYMONTHDAY=${day}`;
  }
}

/**
 * Returns the rule and the start date to store with it. A weekly rule starts on its first matching
 * date, because RFC 5545 counts intervals from the week that contains the start.
 */
export function buildRecurrenceRule(
  pattern: RecurrencePattern,
  chosenStartDate: string,
): { rrule: string; startDate: string } {
  const parts = [`FREQ=${pattern.frequency.toUpperCase()}`];
  let startDate = chosenStartDate;
  if (pattern.interval !== 1) {
    parts.push(`INTERVAL=${pattern.interval}`);
  }
  if (pattern.frequency === 'weekly') {
    const weekdays =
      pattern.weekdays.length > 0 ? [...pattern.weekdays].sort() : [getIsoWeekday(startDate)];
    const firstWeek = listDates(startDate, addDays(startDate, 6));
    startDate = firstWeek.find(date => weekdays.includes(getIsoWeekday(date))) ?? startDate;
    parts.push(`BYDAY=${weekdays.map(getWeekdayCode).join(',')}`);
  }
  if (pattern.frequency === 'monthly') {
    parts.push(buildMonthlyPart(pattern.monthlyMode, startDate));
  }
  if (pattern.frequency === 'yearly' && startDate.endsWith('-02-29')) {
    parts.push('BYMONTH=2;BYMONTHDAY=-1');
  }
  if (pattern.end.type === 'onDate') {
    parts.push(`UNTIL=${pattern.end.date.replaceAll('-', '')}`);
  }
  if (pattern.end.type === 'afterCount') {
    parts.push(`COUNT=${pattern.end.count}`);
  }
  return { rrule: parts.join(';'), startDate };
}

function parseEnd(rrule: string): RecurrenceEnd {
  const untilDate = getUntilDate(rrule);
  if (untilDate !== null) {
    return { type: 'onDate', date: untilDate };
  }
  const count = getRulePart(rrule, 'COUNT');
  return count === undefined ? { type: 'never' } : { type: 'afterCount', count: Number(count) };
}

/** The inverse of `buildRecurrenceRule`, for a rule that `recurrenceRuleSchema` accepts. */
export function parseRecurrenceRule(rrule: string): RecurrencePattern {
  const frequency = getRulePart(rrule, 'FREQ')?.toLowerCase() as RecurrenceFrequency;
  const byDay = getRulePart(rrule, 'BYDAY');
  const pattern: RecurrencePattern = {
    frequency,
    interval: Number(getRulePart(rrule, 'INTERVAL') ?? 1),
    weekdays: [],
    monthlyMode: 'dayOfMonth',
    end: parseEnd(rrule),
  };
  if (byDay !== undefined && frequency === 'weekly') {
    const codes = new Set(byDay.split(','));
    pattern.weekdays = [...codes].map(code => WEEKDAY_CODES.indexOf(code) + 1).sort();
  }
  if (byDay !== undefined && frequency === 'monthly') {
    pattern.monthlyMode = byDay.startsWith('-') ? 'lastWeekday' : 'nthWeekday';
  }
  return pattern;
}

/** Moves the start of a weekly rule to its first matching date. Other rules keep `startDate`. */
export function alignStartDate({ rrule, startDate }: Recurrence): string {
  return rrule === null
    ? startDate
    : buildRecurrenceRule(parseRecurrenceRule(rrule), startDate).startDate;
}

/** Monthly and yearly rules take their day from the start date, so a new start rewrites them. */
export function moveRecurrenceStart(rrule: string | null, startDate: string): Recurrence {
  const pattern = rrule === null ? null : parseRecurrenceRule(rrule);
  return pattern?.frequency === 'monthly' || pattern?.frequency === 'yearly'
    ? buildRecurrenceRule(pattern, startDate)
    : { rrule, startDate };
}

export function isEndBeforeStart(recurrence: Recurrence): boolean {
  const untilDate = recurrence.rrule === null ? null : getUntilDate(recurrence.rrule);
  return untilDate !== null && untilDate < alignStartDate(recurrence);
}

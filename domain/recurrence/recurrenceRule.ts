import { z } from 'zod';
import { dateSchema } from '../core/fields';
import { describeRule } from '../core/validation';
import { addDays, getDayOfMonth, getIsoWeekday, listDates } from '../dates/calendarDates';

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

const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const WEEKDAY = `(${WEEKDAY_CODES.join('|')})`;
const DAY_IN_EVERY_MONTH = '(-1|[1-9]|1\\d|2[0-8])';

// Each expression matches the BY parts in alphabetical order. A rule outside these shapes can
// match no date at all, and rrule then blocks the process for seconds.
const SUPPORTED_DAY_PARTS = new Map([
  ['DAILY', /^$/],
  ['WEEKLY', new RegExp(`^(BYDAY=${WEEKDAY}(,${WEEKDAY}){0,6})?$`)],
  [
    'MONTHLY',
    new RegExp(
      `^(BYDAY=(-1|\\+?[1-4])${WEEKDAY}|BYMONTHDAY=${DAY_IN_EVERY_MONTH}|BYMONTHDAY=28,29(,30)?;BYSETPOS=-1)?$`,
    ),
  ],
  ['YEARLY', new RegExp(`^(BYMONTH=([1-9]|1[0-2]);BYMONTHDAY=${DAY_IN_EVERY_MONTH})?$`)],
]);

const SUPPORTED_OTHER_PART =
  /^(FREQ=[A-Z]+|INTERVAL=[1-9]\d?|COUNT=[1-9]\d{0,2}|UNTIL=\d{8}(T(000000|235959)Z)?|WKST=MO)$/;

function getRulePart(rrule: string, partName: string): string | undefined {
  const part = rrule.split(';').find(candidate => candidate.startsWith(`${partName}=`));
  return part?.slice(partName.length + 1);
}

export function getUntilDate(rrule: string): string | null {
  const until = getRulePart(rrule, 'UNTIL');
  return until === undefined
    ? null
    : `${until.slice(0, 4)}-${until.slice(4, 6)}-${until.slice(6, 8)}`;
}

export function isSupportedRule(rrule: string): boolean {
  const parts = rrule.split(';');
  const partNames = new Set(parts.map(part => part.split('=')[0]));
  const dayParts = parts.filter(part => part.startsWith('BY')).sort();
  const otherParts = parts.filter(part => !part.startsWith('BY'));
  const supportedDayParts = SUPPORTED_DAY_PARTS.get(getRulePart(rrule, 'FREQ') ?? '');
  const untilDate = getUntilDate(rrule);
  return (
    partNames.size === parts.length &&
    supportedDayParts?.test(dayParts.join(';')) === true &&
    otherParts.every(part => SUPPORTED_OTHER_PART.test(part)) &&
    (untilDate === null || (dateSchema.safeParse(untilDate).success && !partNames.has('COUNT')))
  );
}

export const recurrenceRuleSchema = z.string().refine(
  isSupportedRule,
  describeRule({
    code: 'unsupported_repeat_rule',
    description: 'must be a supported DAILY, WEEKLY, MONTHLY or YEARLY rule',
  }),
);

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

/** The day that BYMONTHDAY aims at, where -1 is the month's last. */
export function getRuleMonthDay(rrule: string): number | null {
  const day = getRulePart(rrule, 'BYMONTHDAY')?.split(',').at(-1);
  return day === undefined ? null : Number(day);
}

/** False for a rule that has ended, and for a yearly rule whose month is outside the range. */
export function canRuleMatchRange(
  rrule: string,
  startDate: string,
  fromDate: string,
  toDate: string,
): boolean {
  if ((getUntilDate(rrule) ?? toDate) < fromDate) {
    return false;
  }
  if (getRulePart(rrule, 'FREQ') !== 'YEARLY') {
    return true;
  }
  const month = getRulePart(rrule, 'BYMONTH')?.padStart(2, '0') ?? startDate.slice(5, 7);
  const year = Number(fromDate.slice(0, 4)) + (month < fromDate.slice(5, 7) ? 1 : 0);
  return `${year}-${month}-01` <= toDate;
}

export function removeRuleEnd(rrule: string): string {
  return rrule
    .split(';')
    .filter(part => !/^(UNTIL|COUNT)=/.test(part))
    .join(';');
}

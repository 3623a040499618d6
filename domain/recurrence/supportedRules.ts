import { z } from 'zod';
import { dateSchema } from '../core/fields';
import { describeRule } from '../core/validation';
import { getRulePart, getUntilDate, WEEKDAY_CODES } from './ruleParts';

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

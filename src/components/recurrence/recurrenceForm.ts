import { z } from 'zod';
import { dateSchema } from '../../../domain/core/fields';
import { describeRule } from '../../../domain/core/validation';
import { addMonths, getIsoWeekday, getLaterDate } from '../../../domain/dates/calendarDates';
import {
  buildRecurrenceRule,
  isEndBeforeStart,
  MAX_RECURRENCE_COUNT,
  MAX_RECURRENCE_INTERVAL,
  parseRecurrenceRule,
  type Recurrence,
  type RecurrenceEnd,
  type RecurrenceFrequency,
  type RecurrencePattern,
} from '../../../domain/recurrence/recurrenceRule';

/** Holds the inputs of every frequency and ending, so that switching between them loses nothing. */
export interface RecurrenceFormValues extends Pick<RecurrencePattern, 'weekdays' | 'monthlyMode'> {
  frequency: RecurrenceFrequency | 'none';
  startDate: string;
  intervalText: string;
  endType: RecurrenceEnd['type'];
  endDate: string;
  countText: string;
}

const SUGGESTED_COUNT = 10;
const SUGGESTED_MONTH_COUNT = 3;

export function buildFormValues(
  { rrule, startDate }: Recurrence,
  today: string,
): RecurrenceFormValues {
  const pattern = rrule === null ? null : parseRecurrenceRule(rrule);
  const end = pattern?.end ?? { type: 'never' };
  return {
    frequency: pattern?.frequency ?? 'none',
    startDate,
    intervalText: String(pattern?.interval ?? 1),
    weekdays: pattern?.weekdays.length ? pattern.weekdays : [getIsoWeekday(startDate)],
    monthlyMode: pattern?.monthlyMode ?? 'dayOfMonth',
    endType: end.type,
    endDate:
      end.type === 'onDate'
        ? end.date
        : addMonths(getLaterDate(startDate, today), SUGGESTED_MONTH_COUNT),
    countText: String(end.type === 'afterCount' ? end.count : SUGGESTED_COUNT),
  };
}

function buildEnd({ endType, endDate, countText }: RecurrenceFormValues): RecurrenceEnd {
  switch (endType) {
    case 'never':
      return { type: endType };
    case 'onDate':
      return { type: endType, date: endDate };
    case 'afterCount':
      return { type: endType, count: Number(countText) };
  }
}

function buildRecurrence(values: RecurrenceFormValues): Recurrence {
  const { frequency, startDate, weekdays, monthlyMode } = values;
  if (frequency === 'none') {
    return { rrule: null, startDate };
  }
  const pattern = {
    frequency,
    weekdays,
    monthlyMode,
    interval: Number(values.intervalText),
    end: buildEnd(values),
  };
  return { rrule: buildRecurrenceRule(pattern, startDate).rrule, startDate };
}

function isNumberInRange(text: string, maximum: number): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= maximum;
}

function describeNumberRule(fieldName: string, maximum: number): ReturnType<typeof describeRule> {
  const description = `must be an integer from 1 to ${maximum}`;
  return describeRule({ code: 'repeat_number_out_of_range', description, maximum }, fieldName);
}

/** Checks only the inputs that the chosen frequency and ending show. */
export const recurrenceFormSchema = z
  .custom<RecurrenceFormValues>()
  .transform(values =>
    values.frequency === 'none' ? { ...values, endType: 'never' as const } : values,
  )
  .refine(
    values =>
      values.frequency === 'none' || isNumberInRange(values.intervalText, MAX_RECURRENCE_INTERVAL),
    describeNumberRule('intervalText', MAX_RECURRENCE_INTERVAL),
  )
  .refine(
    values => values.frequency !== 'weekly' || values.weekdays.length > 0,
    describeRule({ code: 'weekday_required', description: 'must not be empty' }, 'weekdays'),
  )
  .refine(
    values =>
      values.endType !== 'afterCount' || isNumberInRange(values.countText, MAX_RECURRENCE_COUNT),
    describeNumberRule('countText', MAX_RECURRENCE_COUNT),
  )
  .refine(
    values => values.endType !== 'onDate' || dateSchema.safeParse(values.endDate).success,
    describeRule({ code: 'date_out_of_range', description: 'must be a supported date' }, 'endDate'),
  )
  .transform(buildRecurrence)
  .refine(
    recurrence => !isEndBeforeStart(recurrence),
    describeRule(
      { code: 'end_before_start', description: 'must not precede the first date' },
      'endDate',
    ),
  );

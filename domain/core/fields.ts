import { z } from 'zod';
import { isKnownTimezone } from '../dates/zonedTime';
import {
  MAX_DATE,
  MAX_ID_LIST_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_DATE,
} from './limits';
import { describeRule } from './validation';

// PostgreSQL can store neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

const DATE_RANGE_RULE = describeRule({
  code: 'date_out_of_range',
  description: `must be between ${MIN_DATE} and ${MAX_DATE}`,
});

function isInDateRange(dateOrInstant: string): boolean {
  const date = dateOrInstant.slice(0, 10);
  return date >= MIN_DATE && date <= MAX_DATE;
}

export const idSchema = z.guid().toLowerCase();

export const idListSchema = z
  .array(idSchema)
  .max(MAX_ID_LIST_LENGTH)
  .overwrite(ids => [...new Set(ids)]);

/** `YYYY-MM-DD` */
export const dateSchema = z.iso.date({ abort: true }).refine(isInDateRange, DATE_RANGE_RULE);

/** `HH:mm` */
export const timeSchema = z.iso.time({ precision: -1 });

/** Normalised to UTC with milliseconds, so that instants compare correctly as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInDateRange, DATE_RANGE_RULE)
  .transform(instant => new Date(instant).toISOString());

export const timezoneSchema = z
  .string()
  .refine(
    isKnownTimezone,
    describeRule({ code: 'invalid_input', description: 'must be an IANA time zone' }),
  );

/** Trimmed text, possibly empty, of at most `maximum` code points. */
export function createTextSchema(maximum: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      describeRule({
        code: 'text_unsupported_character',
        description: 'must not contain NUL or an unpaired surrogate',
      }),
    )
    .refine(
      text => [...text].length <= maximum,
      describeRule({
        code: 'text_too_long',
        description: `must not exceed ${maximum} code points`,
        maximum,
      }),
    );
}

export const titleSchema = createTextSchema(MAX_TITLE_LENGTH).refine(
  text => text !== '',
  describeRule({ code: 'text_required', description: 'must not be empty' }),
);

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

/** A row field that a create request cannot set. A value is refused instead of being dropped. */
export const unsetFieldSchema = z.null().default(null);

/** The fields with which every row schema starts. */
export const rowKeyFields = { id: idSchema, householdId: idSchema };

/** The input of a mutation that only names its row. */
export const rowIdInputSchema = z.object({ id: idSchema });
export type RowIdInput = z.output<typeof rowIdInputSchema>;

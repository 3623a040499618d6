import { z } from 'zod';
import { dateSchema, idSchema, rowKeyFields } from '../core/fields';
import { describeRule } from '../core/validation';

const MAX_COVER_OVERRIDE_COUNT = 1_000;

export const ABSENCE_STATES = ['active', 'planned', 'ended'] as const;

/** Names its occurrence by series and date, so that it can precede generation and outlast edits. */
const coverOverrideSchema = z.object({
  seriesId: idSchema,
  dueDate: dateSchema,
  /** `null` skips the occurrence. */
  coverPersonId: idSchema.nullable(),
});
export type CoverOverride = z.output<typeof coverOverrideSchema>;

export const coverPlanFields = {
  defaultCoverPersonId: idSchema.nullable(),
  /** Skips the occurrences that have neither an override nor a default cover person. */
  isSkippedByDefault: z.boolean(),
  coverOverrides: z.array(coverOverrideSchema).refine(
    overrides => overrides.length <= MAX_COVER_OVERRIDE_COUNT,
    describeRule({
      code: 'too_many_cover_choices',
      description: `must not exceed ${MAX_COVER_OVERRIDE_COUNT} entries`,
      maximum: MAX_COVER_OVERRIDE_COUNT,
    }),
  ),
};

const absenceSchema = z.object({
  ...rowKeyFields,
  personId: idSchema,
  from: dateSchema,
  /** The last day away. */
  to: dateSchema,
  state: z.enum(ABSENCE_STATES),
  ...coverPlanFields,
});
export type Absence = z.output<typeof absenceSchema>;
export type AbsencePeriod = Pick<Absence, 'personId' | 'from' | 'to'>;
export type CoverPlan = Pick<Absence, keyof typeof coverPlanFields>;

export const absenceRowSchemas = { absences: absenceSchema };

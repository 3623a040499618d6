import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idListSchema,
  idSchema,
  instantSchema,
  rowKeyFields,
  timeSchema,
  titleSchema,
} from '../core/fields';
import { MAX_TITLE_LENGTH } from '../core/limits';
import { phoneNumberSchema } from './phoneNumber';

// JSON takes up to 6 bytes for a code point, and a stored row must stay below 60 kB.
const MAX_BODY_LENGTH = 9_000;

export const MAX_MEDICATION_TIME_COUNT = 12;

export const recordAreaSchema = z.enum(['records', 'health', 'note', 'lifeplan']);
export type RecordArea = z.output<typeof recordAreaSchema>;

/** The fields that a person edits, apart from the audience. */
export const recordContentFields = {
  category: createTextSchema(MAX_TITLE_LENGTH),
  title: titleSchema,
  /** For a medication, its instructions. */
  body: createTextSchema(MAX_BODY_LENGTH),
  renewalDate: dateSchema.nullable(),
  dose: createTextSchema(MAX_TITLE_LENGTH),
  medicationTimes: z
    .array(timeSchema)
    .max(MAX_MEDICATION_TIME_COUNT)
    .overwrite(times => [...new Set(times)].sort()),
  relationship: createTextSchema(MAX_TITLE_LENGTH),
  phoneNumber: phoneNumberSchema,
};

/** Who reads a record besides its owner and a managed owner's carer. */
export const audienceSchema = z.object({
  sharedWith: idListSchema,
  /** Includes the persons who join later. */
  isSharedWithHousehold: z.boolean(),
});
export type Audience = z.output<typeof audienceSchema>;

const recordSchema = z.object({
  ...rowKeyFields,
  ownerId: idSchema,
  subjectId: idSchema,
  area: recordAreaSchema,
  ...recordContentFields,
  ...audienceSchema.shape,
  /** The ids of the photos that the server holds, oldest first. */
  attachments: z.array(idSchema),
  /** The instant of the latest edit of the content fields. */
  updatedAt: instantSchema,
});
export type RecordRow = z.output<typeof recordSchema>;

const medicationDoseSchema = z.object({
  ...rowKeyFields,
  recordId: idSchema,
  dueDate: dateSchema,
  /** `null` for a dose outside the daily times. */
  dueTime: timeSchema.nullable(),
  loggedBy: idSchema,
  takenAt: instantSchema,
});
export type MedicationDose = z.output<typeof medicationDoseSchema>;

export const recordRowSchemas = { records: recordSchema, medicationDoses: medicationDoseSchema };

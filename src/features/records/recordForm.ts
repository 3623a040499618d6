import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { idSchema } from '../../../domain/core/fields';
import { describeRule } from '../../../domain/core/validation';
import { PRIVATE_AUDIENCE } from '../../../domain/records/audience';
import type { Category, RecordKind } from '../../../domain/records/categories';
import type { Photo } from '../../../domain/records/photos/photo';
import { audienceSchema, recordContentFields, type RecordRow } from '../../../domain/records/rows';
import type { VisiblePhoto } from '../../sync/photos/photoState';

interface DraftPhoto extends VisiblePhoto {
  /** A function, because the form clones and compares every plain value on each change. */
  getPhoto: () => Photo;
}

const contentSchema = z.object(recordContentFields);

/** `subjectId`, `audience` and `photos` apply only to a new record. */
export const recordFormSchema = contentSchema
  .extend({
    subjectId: idSchema,
    audience: audienceSchema,
    photos: z.array(z.custom<DraftPhoto>()),
  })
  .refine(
    ({ category, phoneNumber }) => category !== 'emergencyContact' || phoneNumber !== '',
    describeRule({ code: 'text_required', description: 'must not be empty' }, 'phoneNumber'),
  );
export type RecordFormValues = z.output<typeof recordFormSchema>;
export type RecordFormControl = Control<RecordFormValues, unknown, RecordFormValues>;

export function buildNewRecordValues(
  kind: RecordKind,
  subjectId: string,
  category: Category = 'other',
): RecordFormValues {
  return {
    category: kind === 'medication' || kind === 'emergencyContact' ? kind : category,
    title: '',
    body: '',
    renewalDate: null,
    dose: '',
    medicationTimes: [],
    relationship: '',
    phoneNumber: '',
    subjectId,
    audience: PRIVATE_AUDIENCE,
    photos: [],
  };
}

export function buildExistingRecordValues(record: RecordRow): RecordFormValues {
  return { ...buildNewRecordValues(record.area, record.subjectId), ...contentSchema.parse(record) };
}

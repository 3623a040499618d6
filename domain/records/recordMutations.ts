import { z } from 'zod';
import { hasFields } from '../core/changedFields';
import { createForbiddenError } from '../core/errors';
import { idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { defineMutation, type MutationContext } from '../core/mutation';
import { deleteMatchingRows, requireRow, type Store } from '../core/store';
import { assertKnownPersons } from '../crew/personIds';
import { isAudienceSubset, isShareableArea, resolveAudience } from './audience';
import { requireEditableRecord } from './permissions';
import {
  audienceSchema,
  recordAreaSchema,
  recordContentFields,
  type Audience,
  type RecordArea,
} from './rows';

const createRecordInputSchema = z.object({
  id: idSchema,
  area: recordAreaSchema,
  /** Defaults to the author. */
  subjectId: idSchema.nullable().default(null),
  title: recordContentFields.title,
  category: recordContentFields.category.default('other'),
  body: recordContentFields.body.default(''),
  renewalDate: recordContentFields.renewalDate.default(null),
  dose: recordContentFields.dose.default(''),
  medicationTimes: recordContentFields.medicationTimes.default([]),
  relationship: recordContentFields.relationship.default(''),
  phoneNumber: recordContentFields.phoneNumber.default(''),
  sharedWith: audienceSchema.shape.sharedWith.default([]),
  isSharedWithHousehold: audienceSchema.shape.isSharedWithHousehold.default(false),
  /** Only an upload adds one. */
  attachments: z.array(idSchema).max(0).default([]),
});

const updateRecordInputSchema = z
  .strictObject({ ...recordContentFields, ...audienceSchema.shape })
  .partial()
  .extend({ id: idSchema });
type UpdateRecordInput = z.output<typeof updateRecordInputSchema>;

/** A managed person owns the shareable records about them, so that access follows their carer. */
async function resolveOwnerId(
  store: Store,
  authorId: string,
  area: RecordArea,
  subjectId: string,
): Promise<string> {
  await assertKnownPersons(store, { subjectId: [subjectId] });
  const subject = await requireRow(store, 'persons', subjectId);
  if (subject.role !== 'managed' || !isShareableArea(area)) {
    return authorId;
  }
  if (subject.carerId !== authorId) {
    throw createForbiddenError(`subjectId (${subjectId}) must be in the caller's care`);
  }
  return subjectId;
}

async function createRecord(
  store: Store,
  context: MutationContext,
  input: z.output<typeof createRecordInputSchema>,
): Promise<void> {
  const subjectId = input.subjectId ?? context.personId;
  await store.insertRows('records', [
    {
      ...input,
      ...(await resolveAudience(store, input.area, input)),
      householdId: context.householdId,
      ownerId: await resolveOwnerId(store, context.personId, input.area, subjectId),
      subjectId,
      updatedAt: context.editedAt,
    },
  ]);
}

/** Either audience field replaces the whole audience, so `sharedWith: []` always means private. */
function getRequestedAudience({
  sharedWith,
  isSharedWithHousehold,
}: UpdateRecordInput): Audience | null {
  if (sharedWith === undefined && isSharedWithHousehold === undefined) {
    return null;
  }
  return { sharedWith: sharedWith ?? [], isSharedWithHousehold: isSharedWithHousehold ?? false };
}

async function updateRecord(
  store: Store,
  context: MutationContext,
  input: UpdateRecordInput,
): Promise<void> {
  const { id, sharedWith, isSharedWithHousehold, ...content } = input;
  const { area } = await requireEditableRecord(store, context, id);
  const audience = getRequestedAudience(input);
  await store.updateRow('records', id, {
    ...content,
    ...(audience && (await resolveAudience(store, area, audience))),
    updatedAt: hasFields(content) ? context.editedAt : undefined,
  });
}

async function isUnsharingUpdate(store: Store, input: UpdateRecordInput): Promise<boolean> {
  const { id, sharedWith, isSharedWithHousehold, ...content } = input;
  const audience = getRequestedAudience(input);
  if (audience === null || hasFields(content)) {
    return false;
  }
  const record = await requireRow(store, 'records', id);
  return isAudienceSubset(await resolveAudience(store, record.area, audience), record);
}

async function deleteRecord(
  store: Store,
  context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  await requireEditableRecord(store, context, id);
  await deleteMatchingRows(store, 'medicationDoses', { recordId: id });
  await store.deleteRows('records', [id]);
}

export const recordMutations = {
  createRecord: defineMutation({
    method: 'POST',
    path: '/records',
    inputSchema: createRecordInputSchema,
    execute: createRecord,
  }),
  updateRecord: defineMutation({
    method: 'PATCH',
    path: '/records/:id',
    inputSchema: updateRecordInputSchema,
    execute: updateRecord,
    isUnsharing: isUnsharingUpdate,
  }),
  deleteRecord: defineMutation({
    method: 'DELETE',
    path: '/records/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteRecord,
  }),
};

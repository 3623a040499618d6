import { z } from 'zod';
import { createInvalidInputError } from '../core/errors';
import {
  dateSchema,
  idSchema,
  rowIdInputSchema,
  timeSchema,
  type RowIdInput,
} from '../core/fields';
import { defineMutation, type MutationContext } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import { getRecordKind } from './categories';
import { requireEditableRecord } from './permissions';

const logDoseInputSchema = z.object({
  id: idSchema,
  recordId: idSchema,
  /** Defaults to the date of the edit. */
  dueDate: dateSchema.optional(),
  dueTime: timeSchema.nullable().default(null),
});

async function logMedicationDose(
  store: Store,
  context: MutationContext,
  input: z.output<typeof logDoseInputSchema>,
): Promise<void> {
  const record = await requireEditableRecord(store, context, input.recordId);
  if (getRecordKind(record) !== 'medication') {
    throw createInvalidInputError(`recordId (${record.id}) must be a medication`);
  }
  // Two phones derive the same id for a scheduled dose. The first entry stays.
  if ((await store.getRow('medicationDoses', input.id))?.recordId === record.id) {
    return;
  }
  await store.insertRows('medicationDoses', [
    {
      ...input,
      householdId: context.householdId,
      dueDate: input.dueDate ?? context.today,
      loggedBy: context.personId,
      takenAt: context.editedAt,
    },
  ]);
}

async function deleteMedicationDose(
  store: Store,
  context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  const { recordId } = await requireRow(store, 'medicationDoses', id);
  await requireEditableRecord(store, context, recordId);
  await store.deleteRows('medicationDoses', [id]);
}

export const doseMutations = {
  logMedicationDose: defineMutation({
    method: 'POST',
    path: '/medication-doses',
    inputSchema: logDoseInputSchema,
    execute: logMedicationDose,
  }),
  deleteMedicationDose: defineMutation({
    method: 'DELETE',
    path: '/medication-doses/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteMedicationDose,
  }),
};

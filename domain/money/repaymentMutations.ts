import { z } from 'zod';
import { createForbiddenError, createInvalidInputError } from '../core/errors';
import { idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { defineMutation, type Actor, type MutationContext } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import { assertKnownPersons } from '../crew/personIds';
import { canEditRepayment, canReadRepayment, loadRepresentedIds } from './permissions';
import { repaymentFields, type Repayment } from './rows';

const createRepaymentInputSchema = z.object({
  id: idSchema,
  /** Defaults to the creator. */
  paidBy: idSchema.optional(),
  paidTo: idSchema,
  amountCents: repaymentFields.amountCents,
  /** Defaults to the day of the edit. */
  date: repaymentFields.date.optional(),
  note: repaymentFields.note.default(''),
});

const updateRepaymentInputSchema = z
  .strictObject(repaymentFields)
  .partial()
  .extend({ id: idSchema });

async function assertEditableRepayment(store: Store, actor: Actor, id: string): Promise<void> {
  if (!canEditRepayment(await requireRow(store, 'repayments', id), actor)) {
    throw createForbiddenError(`repayment ${id} is editable only by its creator or the Owner`);
  }
}

async function createRepayment(
  store: Store,
  context: MutationContext,
  input: z.output<typeof createRepaymentInputSchema>,
): Promise<void> {
  const { paidBy = context.personId, paidTo, date = context.today } = input;
  if (paidBy === paidTo) {
    throw createInvalidInputError(`paidTo (${paidTo}) must differ from paidBy`);
  }
  await assertKnownPersons(store, { paidBy: [paidBy], paidTo: [paidTo] });
  const repayment: Repayment = {
    ...input,
    paidBy,
    date,
    householdId: context.householdId,
    createdBy: context.personId,
  };
  if (!canReadRepayment(repayment, await loadRepresentedIds(store, context.personId))) {
    throw createForbiddenError("paidBy or paidTo must be the caller or in the caller's care");
  }
  await store.insertRows('repayments', [repayment]);
}

async function updateRepayment(
  store: Store,
  context: MutationContext,
  { id, ...changes }: z.output<typeof updateRepaymentInputSchema>,
): Promise<void> {
  await assertEditableRepayment(store, context, id);
  await store.updateRow('repayments', id, changes);
}

async function deleteRepayment(
  store: Store,
  context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  await assertEditableRepayment(store, context, id);
  await store.deleteRows('repayments', [id]);
}

export const repaymentMutations = {
  createRepayment: defineMutation({
    method: 'POST',
    path: '/repayments',
    inputSchema: createRepaymentInputSchema,
    execute: createRepayment,
  }),
  updateRepayment: defineMutation({
    method: 'PATCH',
    path: '/repayments/:id',
    inputSchema: updateRepaymentInputSchema,
    execute: updateRepayment,
  }),
  deleteRepayment: defineMutation({
    method: 'DELETE',
    path: '/repayments/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteRepayment,
  }),
};

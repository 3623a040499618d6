import { z } from 'zod';
import { createForbiddenError, RequestError } from '../core/errors';
import { idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { defineMutation, type Actor, type MutationContext } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import { assertCurrentPersons } from '../crew/persons';
import { DEFAULT_CATEGORY, transactionFields, type Transaction } from './rows';

const createTransactionInputSchema = z.object({
  id: idSchema,
  budgetId: z.null().default(null),
  tripId: idSchema.nullable().default(null),
  amountCents: transactionFields.amountCents,
  category: transactionFields.category.default(DEFAULT_CATEGORY),
  /** Defaults to the day of the edit. */
  date: transactionFields.date.optional(),
  note: transactionFields.note.default(''),
  sharedWith: transactionFields.sharedWith.default([]),
  /** Defaults to the creator. */
  paidBy: transactionFields.paidBy.optional(),
});

const updateTransactionInputSchema = z
  .strictObject(transactionFields)
  .partial()
  .extend({ id: idSchema });

async function assertKnownPersons(
  store: Store,
  { paidBy, sharedWith = [] }: Partial<Transaction>,
): Promise<void> {
  await assertCurrentPersons(store, 'paidBy', paidBy ? [paidBy] : []);
  await assertCurrentPersons(store, 'sharedWith', sharedWith);
}

async function assertEditableTransaction(store: Store, actor: Actor, id: string): Promise<void> {
  const { tripId, createdBy } = await requireRow(store, 'transactions', id);
  if (tripId === null && createdBy !== actor.personId && actor.role !== 'owner') {
    throw createForbiddenError(`transaction ${id} is editable only by its creator or the Owner`);
  }
  const [stay] = await store.listRows('tripStays', { transactionId: id });
  if (stay) {
    const message = `transaction ${id} changes only through trip stay ${stay.id}`;
    throw new RequestError(409, 'transaction_belongs_to_stay', message);
  }
}

async function createTransaction(
  store: Store,
  context: MutationContext,
  input: z.output<typeof createTransactionInputSchema>,
): Promise<void> {
  if (input.tripId !== null) {
    await requireRow(store, 'trips', input.tripId);
  }
  await assertKnownPersons(store, input);
  await store.insertRows('transactions', [
    {
      ...input,
      householdId: context.householdId,
      date: input.date ?? context.today,
      paidBy: input.paidBy ?? context.personId,
      createdBy: context.personId,
    },
  ]);
}

async function updateTransaction(
  store: Store,
  context: MutationContext,
  { id, ...changes }: z.output<typeof updateTransactionInputSchema>,
): Promise<void> {
  await assertEditableTransaction(store, context, id);
  await assertKnownPersons(store, changes);
  await store.updateRow('transactions', id, changes);
}

async function deleteTransaction(
  store: Store,
  context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  await assertEditableTransaction(store, context, id);
  await store.deleteRows('transactions', [id]);
}

export const transactionMutations = {
  createTransaction: defineMutation({
    method: 'POST',
    path: '/transactions',
    inputSchema: createTransactionInputSchema,
    execute: createTransaction,
  }),
  updateTransaction: defineMutation({
    method: 'PATCH',
    path: '/transactions/:id',
    inputSchema: updateTransactionInputSchema,
    execute: updateTransaction,
  }),
  deleteTransaction: defineMutation({
    method: 'DELETE',
    path: '/transactions/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteTransaction,
  }),
};

import { z } from 'zod';
import { hasFields } from '../core/changedFields';
import { createForbiddenError, createInvalidInputError, RequestError } from '../core/errors';
import { idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { defineMutation, type Actor, type MutationContext } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import { assertKnownPersons } from '../crew/personIds';
import {
  canEditTransaction,
  canReadTransaction,
  isHouseholdTransaction,
  loadRepresentedIds,
} from './permissions';
import {
  DEFAULT_CATEGORY,
  shareCentsSchema,
  transactionFields,
  type Budget,
  type Transaction,
} from './rows';
import { hasEqualShares, resolveShares } from './shares';

const createTransactionInputSchema = z.object({
  id: idSchema,
  budgetId: idSchema.nullable().default(null),
  tripId: idSchema.nullable().default(null),
  amountCents: transactionFields.amountCents,
  category: transactionFields.category.default(DEFAULT_CATEGORY),
  /** Defaults to the day of the edit. */
  date: transactionFields.date.optional(),
  note: transactionFields.note.default(''),
  sharedWith: transactionFields.sharedWith.default([]),
  /** Empty for equal shares. */
  shareCents: shareCentsSchema.default([]),
  /** Defaults to the creator. */
  paidBy: transactionFields.paidBy.optional(),
});

const updateTransactionInputSchema = z
  .strictObject({
    ...transactionFields,
    shareCents: shareCentsSchema,
    budgetId: idSchema.nullable(),
  })
  .partial()
  .extend({ id: idSchema });
type UpdateTransactionInput = z.output<typeof updateTransactionInputSchema>;

async function findBudget(store: Store, { budgetId }: Transaction): Promise<Budget | null> {
  return budgetId === null ? null : store.getRow('budgets', budgetId);
}

async function assertValidReferences(
  store: Store,
  { budgetId, tripId, paidBy, sharedWith }: Transaction,
): Promise<void> {
  if (tripId !== null && budgetId !== null) {
    const message = `budgetId (${budgetId}) must be null when tripId (${tripId}) is set`;
    throw createInvalidInputError(message);
  }
  if (tripId !== null) {
    await requireRow(store, 'trips', tripId);
  }
  if (budgetId !== null) {
    await requireRow(store, 'budgets', budgetId);
  }
  await assertKnownPersons(store, { paidBy: [paidBy], sharedWith });
}

async function requireEditableTransaction(
  store: Store,
  actor: Actor,
  id: string,
): Promise<Transaction> {
  const transaction = await requireRow(store, 'transactions', id);
  if (!canEditTransaction(transaction, actor, await findBudget(store, transaction))) {
    throw createForbiddenError(
      `transaction ${id} is editable only by its creator or, outside a personal budget, the Owner`,
    );
  }
  const [stay] = await store.listRows('tripStays', { transactionId: id });
  if (stay) {
    const message = `transaction ${id} changes only through trip stay ${stay.id}`;
    throw new RequestError(409, 'transaction_belongs_to_stay', message);
  }
  return transaction;
}

async function createTransaction(
  store: Store,
  context: MutationContext,
  input: z.output<typeof createTransactionInputSchema>,
): Promise<void> {
  const paidBy = input.paidBy ?? context.personId;
  const transaction: Transaction = {
    ...input,
    householdId: context.householdId,
    date: input.date ?? context.today,
    paidBy,
    shareCents: resolveShares({ ...input, paidBy }, input.shareCents),
    createdBy: context.personId,
  };
  await assertValidReferences(store, transaction);
  await store.insertRows('transactions', [transaction]);
}

/** An editor who is not the creator can neither move the row nor hide it from themselves. */
async function assertPermittedChange(
  store: Store,
  actor: Actor,
  previous: Transaction,
  next: Transaction,
): Promise<void> {
  if (previous.createdBy === actor.personId) {
    return;
  }
  const representedIds = await loadRepresentedIds(store, actor.personId);
  if (
    next.budgetId !== previous.budgetId ||
    !canReadTransaction(next, representedIds, await findBudget(store, next))
  ) {
    const message = `only the creator of transaction ${next.id} changes budgetId or removes the caller`;
    throw new RequestError(403, 'transaction_creator_required', message);
  }
}

async function updateTransaction(
  store: Store,
  context: MutationContext,
  { id, ...changes }: UpdateTransactionInput,
): Promise<void> {
  const previous = await requireEditableTransaction(store, context, id);
  const next = { ...previous, ...changes };
  await assertValidReferences(store, next);
  await assertPermittedChange(store, context, previous, next);
  const keepsExactShares = changes.sharedWith === undefined && !hasEqualShares(previous);
  const exactCents = changes.shareCents ?? (keepsExactShares ? previous.shareCents : []);
  await store.updateRow('transactions', id, {
    ...changes,
    shareCents: resolveShares(next, exactCents),
  });
}

async function isUnsharingUpdate(
  store: Store,
  { id, sharedWith, shareCents = [], ...otherChanges }: UpdateTransactionInput,
): Promise<boolean> {
  if (sharedWith === undefined || shareCents.length > 0 || hasFields(otherChanges)) {
    return false;
  }
  const transaction = await requireRow(store, 'transactions', id);
  const removesParticipants =
    sharedWith.length < transaction.sharedWith.length &&
    sharedWith.every(personId => transaction.sharedWith.includes(personId));
  return (
    (sharedWith.length === 0 || removesParticipants) &&
    !isHouseholdTransaction(transaction, await findBudget(store, transaction))
  );
}

async function deleteTransaction(
  store: Store,
  context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  await requireEditableTransaction(store, context, id);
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
    isUnsharing: isUnsharingUpdate,
  }),
  deleteTransaction: defineMutation({
    method: 'DELETE',
    path: '/transactions/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteTransaction,
  }),
};

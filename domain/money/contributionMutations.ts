import { z } from 'zod';
import { createForbiddenError } from '../core/errors';
import { idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { defineMutation, type Actor, type MutationContext } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import { sumCents } from './amount';
import { getSignedCents } from './goals';
import { canEditContribution } from './permissions';
import { contributionFields, type SavingsContribution } from './rows';

const createSavingsContributionInputSchema = z.object({
  id: idSchema,
  goalId: idSchema,
  amountCents: contributionFields.amountCents,
  isWithdrawal: contributionFields.isWithdrawal.default(false),
  /** Defaults to the day of the edit. */
  date: contributionFields.date.optional(),
  note: contributionFields.note.default(''),
});

const updateSavingsContributionInputSchema = z
  .strictObject(contributionFields)
  .partial()
  .extend({ id: idSchema });

/** Sums the rows instead of incrementing, so that contributions from every phone count once. */
async function recalculateSavedCents(store: Store, goalId: string): Promise<void> {
  const contributions = await store.listRows('savingsContributions', { goalId });
  await store.updateRow('savingsGoals', goalId, {
    savedCents: sumCents(contributions.map(getSignedCents)),
  });
}

async function requireEditableContribution(
  store: Store,
  actor: Actor,
  id: string,
): Promise<SavingsContribution> {
  const contribution = await requireRow(store, 'savingsContributions', id);
  const goal = await requireRow(store, 'savingsGoals', contribution.goalId);
  if (!canEditContribution(contribution, actor, goal)) {
    throw createForbiddenError(
      `contribution ${id} is editable only by its creator or an editor of its goal`,
    );
  }
  return contribution;
}

export async function createSavingsContribution(
  store: Store,
  { householdId, personId, today }: MutationContext,
  input: z.output<typeof createSavingsContributionInputSchema>,
): Promise<void> {
  await requireRow(store, 'savingsGoals', input.goalId);
  await store.insertRows('savingsContributions', [
    { ...input, householdId, date: input.date ?? today, createdBy: personId },
  ]);
  await recalculateSavedCents(store, input.goalId);
}

async function updateSavingsContribution(
  store: Store,
  context: MutationContext,
  { id, ...changes }: z.output<typeof updateSavingsContributionInputSchema>,
): Promise<void> {
  const { goalId } = await requireEditableContribution(store, context, id);
  await store.updateRow('savingsContributions', id, changes);
  await recalculateSavedCents(store, goalId);
}

async function deleteSavingsContribution(
  store: Store,
  context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  const { goalId } = await requireEditableContribution(store, context, id);
  await store.deleteRows('savingsContributions', [id]);
  await recalculateSavedCents(store, goalId);
}

export const contributionMutations = {
  createSavingsContribution: defineMutation({
    method: 'POST',
    path: '/savings-contributions',
    inputSchema: createSavingsContributionInputSchema,
    execute: createSavingsContribution,
  }),
  updateSavingsContribution: defineMutation({
    method: 'PATCH',
    path: '/savings-contributions/:id',
    inputSchema: updateSavingsContributionInputSchema,
    execute: updateSavingsContribution,
  }),
  deleteSavingsContribution: defineMutation({
    method: 'DELETE',
    path: '/savings-contributions/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteSavingsContribution,
  }),
};

import { z } from 'zod';
import { createForbiddenError } from '../core/errors';
import { idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { deriveId } from '../core/ids';
import { defineMutation, type Actor, type MutationContext } from '../core/mutation';
import { deleteMatchingRows, requireRow, type Store } from '../core/store';
import { amountCentsSchema } from './amount';
import { createSavingsContribution } from './contributionMutations';
import { canEditGoal } from './permissions';
import { savingsGoalFields, scopeSchema } from './rows';

const createSavingsGoalInputSchema = z.object({
  id: idSchema,
  ...savingsGoalFields,
  scope: scopeSchema.default('personal'),
  targetDate: savingsGoalFields.targetDate.default(null),
  /** Becomes the first contribution. */
  savedCents: amountCentsSchema.default(0),
});

const updateSavingsGoalInputSchema = z
  .strictObject(savingsGoalFields)
  .partial()
  .extend({ id: idSchema });

async function assertEditableGoal(store: Store, actor: Actor, id: string): Promise<void> {
  if (!canEditGoal(await requireRow(store, 'savingsGoals', id), actor)) {
    throw createForbiddenError(`savings goal ${id} is editable only by its creator or the Owner`);
  }
}

async function createSavingsGoal(
  store: Store,
  context: MutationContext,
  { savedCents, ...fields }: z.output<typeof createSavingsGoalInputSchema>,
): Promise<void> {
  await store.insertRows('savingsGoals', [
    { ...fields, householdId: context.householdId, ownerId: context.personId, savedCents: 0 },
  ]);
  if (savedCents > 0) {
    await createSavingsContribution(store, context, {
      id: deriveId('firstContribution', fields.id),
      goalId: fields.id,
      amountCents: savedCents,
      isWithdrawal: false,
      note: '',
    });
  }
}

async function updateSavingsGoal(
  store: Store,
  context: MutationContext,
  { id, ...changes }: z.output<typeof updateSavingsGoalInputSchema>,
): Promise<void> {
  await assertEditableGoal(store, context, id);
  await store.updateRow('savingsGoals', id, changes);
}

async function deleteSavingsGoal(
  store: Store,
  context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  await assertEditableGoal(store, context, id);
  await deleteMatchingRows(store, 'savingsContributions', { goalId: id });
  await store.deleteRows('savingsGoals', [id]);
}

export const goalMutations = {
  createSavingsGoal: defineMutation({
    method: 'POST',
    path: '/savings-goals',
    inputSchema: createSavingsGoalInputSchema,
    execute: createSavingsGoal,
  }),
  updateSavingsGoal: defineMutation({
    method: 'PATCH',
    path: '/savings-goals/:id',
    inputSchema: updateSavingsGoalInputSchema,
    execute: updateSavingsGoal,
  }),
  deleteSavingsGoal: defineMutation({
    method: 'DELETE',
    path: '/savings-goals/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteSavingsGoal,
  }),
};

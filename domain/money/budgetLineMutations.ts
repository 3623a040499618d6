import { z } from 'zod';
import { createForbiddenError, createLimitReachedError, RequestError } from '../core/errors';
import { idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { defineMutation, type Actor, type MutationContext } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import { isSameCategory } from './budgets';
import { canEditBudget } from './permissions';
import { budgetLineFields, MAX_BUDGET_LINE_COUNT, type BudgetLine } from './rows';

const MAX_FORMER_CATEGORY_COUNT = 50;

const setBudgetLineInputSchema = z.object({
  id: idSchema,
  budgetId: idSchema,
  ...budgetLineFields,
});

const updateBudgetLineInputSchema = z
  .strictObject(budgetLineFields)
  .partial()
  .extend({ id: idSchema });

export async function assertEditableBudget(store: Store, actor: Actor, id: string): Promise<void> {
  if (!canEditBudget(await requireRow(store, 'budgets', id), actor)) {
    throw createForbiddenError(`budget ${id} is editable only by the Owner`);
  }
}

/** Sets the limit of the category's line if one exists, so two phones cannot add it twice. */
export async function setBudgetLine(
  store: Store,
  context: MutationContext,
  input: z.output<typeof setBudgetLineInputSchema>,
): Promise<void> {
  await assertEditableBudget(store, context, input.budgetId);
  const lines = await store.listRows('budgetLines', { budgetId: input.budgetId });
  const existingLine = lines.find(line => isSameCategory(line.category, input.category));
  if (existingLine) {
    await store.updateRow('budgetLines', existingLine.id, { limitCents: input.limitCents });
    return;
  }
  if (lines.length >= MAX_BUDGET_LINE_COUNT) {
    const message = `budget ${input.budgetId} already has ${MAX_BUDGET_LINE_COUNT} lines`;
    throw createLimitReachedError(message);
  }
  await store.insertRows('budgetLines', [
    { ...input, householdId: context.householdId, formerCategories: [] },
  ]);
}

async function renameBudgetLine(store: Store, line: BudgetLine, category: string): Promise<void> {
  const lines = await store.listRows('budgetLines', { budgetId: line.budgetId });
  if (lines.some(other => other.id !== line.id && isSameCategory(other.category, category))) {
    throw new RequestError(409, 'category_exists', `category (${category}) already has a line`);
  }
  const formerCategories = [...line.formerCategories, line.category]
    .filter(formerCategory => !isSameCategory(formerCategory, category))
    .slice(-MAX_FORMER_CATEGORY_COUNT);
  await store.updateRow('budgetLines', line.id, { category, formerCategories });
}

async function updateBudgetLine(
  store: Store,
  context: MutationContext,
  { id, category, limitCents }: z.output<typeof updateBudgetLineInputSchema>,
): Promise<void> {
  const line = await requireRow(store, 'budgetLines', id);
  await assertEditableBudget(store, context, line.budgetId);
  if (category !== undefined) {
    await renameBudgetLine(store, line, category);
  }
  await store.updateRow('budgetLines', id, { limitCents });
}

async function deleteBudgetLine(
  store: Store,
  context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  const { budgetId } = await requireRow(store, 'budgetLines', id);
  await assertEditableBudget(store, context, budgetId);
  await store.deleteRows('budgetLines', [id]);
}

export const budgetLineMutations = {
  setBudgetLine: defineMutation({
    method: 'POST',
    path: '/budget-lines',
    inputSchema: setBudgetLineInputSchema,
    execute: setBudgetLine,
  }),
  updateBudgetLine: defineMutation({
    method: 'PATCH',
    path: '/budget-lines/:id',
    inputSchema: updateBudgetLineInputSchema,
    execute: updateBudgetLine,
  }),
  deleteBudgetLine: defineMutation({
    method: 'DELETE',
    path: '/budget-lines/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteBudgetLine,
  }),
};

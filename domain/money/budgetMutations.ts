import { z } from 'zod';
import { createForbiddenError, RequestError } from '../core/errors';
import { idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { createId } from '../core/ids';
import { defineMutation, type Actor, type MutationContext } from '../core/mutation';
import { deleteMatchingRows, type Store } from '../core/store';
import { assertOwner } from '../crew/persons';
import { assertEditableBudget, setBudgetLine } from './budgetLineMutations';
import { deriveBudgetId } from './budgets';
import { canReadTransaction, isSharedCost, loadRepresentedIds } from './permissions';
import { budgetFields, budgetLineFields, MAX_BUDGET_LINE_COUNT, scopeSchema } from './rows';

// A phone supplies each line's id. It is never derived from the category, because the whole
// household receives the id of a deleted row and could test guesses against it.
const newLineSchema = z.object({ id: idSchema.optional(), ...budgetLineFields });

const createBudgetInputSchema = z.object({
  id: idSchema,
  scope: scopeSchema,
  period: budgetFields.period.default('month'),
  /** Defaults to the day of the edit. */
  anchorDate: budgetFields.anchorDate.nullish(),
  lines: z.array(newLineSchema).max(MAX_BUDGET_LINE_COUNT).default([]),
});

const updateBudgetInputSchema = z.strictObject(budgetFields).partial().extend({ id: idSchema });

/** Otherwise a caller could test whether another person has a budget, or take its id first. */
async function assertUnreservedId(store: Store, actor: Actor, id: string): Promise<void> {
  const reservedIds = (await store.listRows('persons'))
    .filter(person => person.id !== actor.personId)
    .map(person => deriveBudgetId('personal', { ...actor, personId: person.id }));
  if (reservedIds.includes(id)) {
    throw createForbiddenError(`id (${id}) is reserved for another person's budget`);
  }
}

/** Repeating the id of an existing budget merges into it. See `deriveBudgetId`. */
async function createBudget(
  store: Store,
  context: MutationContext,
  { id, scope, period, anchorDate, lines }: z.output<typeof createBudgetInputSchema>,
): Promise<void> {
  if (scope === 'household') {
    assertOwner(context);
  }
  await assertUnreservedId(store, context, id);
  const schedule = { period, anchorDate: anchorDate ?? context.today };
  const [existingBudget] = await store.listRows('budgets', { scope });
  if (existingBudget === undefined) {
    await store.insertRows('budgets', [
      { ...schedule, id, scope, householdId: context.householdId, ownerId: context.personId },
    ]);
  } else if (existingBudget.id === id) {
    await store.updateRow('budgets', id, schedule);
  } else {
    const message = `scope (${scope}) already has budget ${existingBudget.id}`;
    throw new RequestError(409, 'already_exists', message);
  }
  for (const line of lines) {
    await setBudgetLine(store, context, { ...line, id: line.id ?? createId(), budgetId: id });
  }
}

async function updateBudget(
  store: Store,
  context: MutationContext,
  { id, ...changes }: z.output<typeof updateBudgetInputSchema>,
): Promise<void> {
  await assertEditableBudget(store, context, id);
  await store.updateRow('budgets', id, changes);
}

/** Shared costs outlive the budget, so that no balance changes. */
async function deleteBudget(
  store: Store,
  context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  await assertEditableBudget(store, context, id);
  const representedIds = await loadRepresentedIds(store, context.personId);
  const transactions = await store.listRows('transactions', { budgetId: id });
  for (const cost of transactions.filter(isSharedCost)) {
    if (!canReadTransaction({ ...cost, budgetId: null }, representedIds)) {
      const message = `budget ${id} holds transaction ${cost.id}, which other persons share`;
      throw new RequestError(409, 'budget_has_shared_costs', message);
    }
    await store.updateRow('transactions', cost.id, { budgetId: null });
  }
  await deleteMatchingRows(store, 'transactions', { budgetId: id });
  await deleteMatchingRows(store, 'budgetLines', { budgetId: id });
  await store.deleteRows('budgets', [id]);
}

export const budgetMutations = {
  createBudget: defineMutation({
    method: 'POST',
    path: '/budgets',
    inputSchema: createBudgetInputSchema,
    execute: createBudget,
  }),
  updateBudget: defineMutation({
    method: 'PATCH',
    path: '/budgets/:id',
    inputSchema: updateBudgetInputSchema,
    execute: updateBudget,
  }),
  deleteBudget: defineMutation({
    method: 'DELETE',
    path: '/budgets/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteBudget,
  }),
};

import { createId } from '../../domain/core/ids';
import type { MoneyScope } from '../../domain/money/rows';
import type { Mutate, MutationInput } from '../../domain/mutations';

// Each function returns the id of the row that it creates.

interface Author {
  mutate: Mutate;
}

/** A monthly budget with $500 for Groceries. */
export async function addBudget(
  author: Author,
  scope: MoneyScope,
  overrides: Partial<MutationInput<'createBudget'>> = {},
): Promise<string> {
  const lines = [{ id: createId(), category: 'Groceries', limitCents: 50_000 }];
  const input = { id: createId(), scope, lines, ...overrides };
  await author.mutate('createBudget', input);
  return input.id;
}

/** $120, paid by `author`. */
export async function addTransaction(
  author: Author,
  overrides: Partial<MutationInput<'createTransaction'>> = {},
): Promise<string> {
  const input = { id: createId(), amountCents: 12_000, ...overrides };
  await author.mutate('createTransaction', input);
  return input.id;
}

/** $100 saved of $1,000. */
export async function addGoal(
  author: Author,
  scope: MoneyScope,
  overrides: Partial<MutationInput<'createSavingsGoal'>> = {},
): Promise<string> {
  const input = {
    id: createId(),
    scope,
    name: 'Holiday',
    targetCents: 100_000,
    savedCents: 10_000,
    ...overrides,
  };
  await author.mutate('createSavingsGoal', input);
  return input.id;
}

export async function addContribution(
  author: Author,
  fields: Omit<MutationInput<'createSavingsContribution'>, 'id'>,
): Promise<string> {
  const id = createId();
  await author.mutate('createSavingsContribution', { id, ...fields });
  return id;
}

export async function addRepayment(
  author: Author,
  fields: Omit<MutationInput<'createRepayment'>, 'id'>,
): Promise<string> {
  const id = createId();
  await author.mutate('createRepayment', { id, ...fields });
  return id;
}

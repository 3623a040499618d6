import { deriveId } from '../core/ids';
import type { Actor } from '../core/mutation';
import type { BudgetLine, MoneyScope } from './rows';

/** Two offline phones give a budget the same id, so their set-ups and spending merge. */
export function deriveBudgetId(
  scope: MoneyScope,
  { householdId, personId }: Pick<Actor, 'householdId' | 'personId'>,
): string {
  return deriveId('budget', scope, scope === 'household' ? householdId : personId);
}

/** Categories match without regard to case. */
export function getCategoryKey(category: string): string {
  return category.toLowerCase();
}

export function isSameCategory(left: string, right: string): boolean {
  return getCategoryKey(left) === getCategoryKey(right);
}

/** Returns a function that finds a category's line. A current name takes precedence over a former one. */
export function createLineFinder(
  lines: readonly BudgetLine[],
): (category: string) => BudgetLine | undefined {
  const linesByKey = new Map<string, BudgetLine>();
  for (const line of lines) {
    line.formerCategories.forEach(category => linesByKey.set(getCategoryKey(category), line));
  }
  lines.forEach(line => linesByKey.set(getCategoryKey(line.category), line));
  return category => linesByKey.get(getCategoryKey(category));
}

/** Largest limit first. */
export function listBudgetLines(
  lines: Iterable<BudgetLine>,
  budgetId: string | null,
): BudgetLine[] {
  return [...lines]
    .filter(line => line.budgetId === budgetId)
    .sort(
      (left, right) =>
        right.limitCents - left.limitCents || left.category.localeCompare(right.category),
    );
}

import { groupBy } from '../core/lists';
import { sumCents } from './amount';
import { createLineFinder } from './budgets';
import { isInPeriod, type PeriodRange } from './periods';
import { isSharedCost } from './permissions';
import { DEFAULT_CATEGORY, type Budget, type BudgetLine, type Transaction } from './rows';
import { getShareCents } from './shares';

export interface CategoryTotal {
  category: string;
  /** Null for spending without a budget line. */
  limitCents: number | null;
  spentCents: number;
  transactions: Transaction[];
}

export interface PeriodTotals {
  limitCents: number;
  spentCents: number;
  /** Negative when the period is over budget. */
  remainingCents: number;
  categories: CategoryTotal[];
  transactions: Transaction[];
}

/** A personal budget counts only its owner's share of a shared cost. */
export function getSpentCents(transaction: Transaction, budget: Budget): number {
  return budget.scope === 'personal' && isSharedCost(transaction)
    ? getShareCents(transaction, budget.ownerId)
    : transaction.amountCents;
}

/** `lines` are the budget's own. Spending that matches none counts as `DEFAULT_CATEGORY`. */
export function calculatePeriodTotals(
  budget: Budget,
  lines: readonly BudgetLine[],
  allTransactions: readonly Transaction[],
  range: PeriodRange,
): PeriodTotals {
  const transactions = allTransactions.filter(
    transaction => isInPeriod(transaction.date, range) && transaction.budgetId === budget.id,
  );
  const findLine = createLineFinder(lines);
  const transactionsByLine = groupBy(
    transactions,
    transaction => findLine(transaction.category) ?? findLine(DEFAULT_CATEGORY) ?? null,
  );
  const listedLines = transactionsByLine.has(null) ? [...lines, null] : lines;
  const categories = listedLines.map((line): CategoryTotal => {
    const lineTransactions = transactionsByLine.get(line) ?? [];
    return {
      category: line?.category ?? DEFAULT_CATEGORY,
      limitCents: line?.limitCents ?? null,
      spentCents: sumCents(lineTransactions.map(row => getSpentCents(row, budget))),
      transactions: lineTransactions,
    };
  });
  const limitCents = sumCents(lines.map(line => line.limitCents));
  const spentCents = sumCents(categories.map(total => total.spentCents));
  return {
    limitCents,
    spentCents,
    remainingCents: limitCents - spentCents,
    categories,
    transactions,
  };
}

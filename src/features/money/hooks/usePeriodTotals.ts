import { useMemo } from 'react';
import { listBudgetLines } from '../../../../domain/money/budgets';
import { getPeriodRange } from '../../../../domain/money/periods';
import { calculatePeriodTotals, type PeriodTotals } from '../../../../domain/money/periodTotals';
import type { Budget, BudgetLine, Transaction } from '../../../../domain/money/rows';

export interface SpendingRows {
  budgetLines: readonly BudgetLine[];
  transactions: readonly Transaction[];
}

/** The totals of the budget's period that contains `date`. */
export function usePeriodTotals(
  budget: Budget,
  { budgetLines, transactions }: SpendingRows,
  date: string,
): PeriodTotals {
  return useMemo(() => {
    const lines = listBudgetLines(budgetLines, budget.id);
    return calculatePeriodTotals(budget, lines, transactions, getPeriodRange(budget, date));
  }, [budget, budgetLines, transactions, date]);
}

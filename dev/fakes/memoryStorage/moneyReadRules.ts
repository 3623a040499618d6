import type { Actor } from '../../../domain/core/mutation';
import {
  canReadRepayment,
  canReadScopedRow,
  canReadTransaction,
  listRepresentedIds,
} from '../../../domain/money/permissions';
import type { Budget, SavingsGoal } from '../../../domain/money/rows';
import type { ReadRules } from './readRules';

function isScopedRowReadable(row: Budget | SavingsGoal | undefined, actor: Actor): boolean {
  return row !== undefined && canReadScopedRow(row, actor.personId);
}

export const MONEY_READ_RULES: ReadRules = {
  budgets: isScopedRowReadable,
  budgetLines: (line, actor, tables) =>
    isScopedRowReadable(tables.budgets.get(line.budgetId), actor),
  transactions: (transaction, actor, { persons, budgets }) =>
    canReadTransaction(
      transaction,
      listRepresentedIds(actor.personId, persons.values()),
      transaction.budgetId === null ? null : budgets.get(transaction.budgetId),
    ),
  repayments: (repayment, actor, { persons }) =>
    canReadRepayment(repayment, listRepresentedIds(actor.personId, persons.values())),
  savingsGoals: isScopedRowReadable,
  savingsContributions: (contribution, actor, tables) =>
    isScopedRowReadable(tables.savingsGoals.get(contribution.goalId), actor),
};

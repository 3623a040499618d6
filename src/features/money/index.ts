import type { Debt } from '../../../domain/money/balances';
import type { MoneyScope } from '../../../domain/money/rows';
import { BudgetCategoryScreen } from './screens/BudgetCategoryScreen';
import { BudgetEditorScreen } from './screens/BudgetEditorScreen';
import { ContributionEditorScreen } from './screens/ContributionEditorScreen';
import { MoneyScreen } from './screens/MoneyScreen';
import { RepaymentEditorScreen } from './screens/RepaymentEditorScreen';
import { SavingsGoalEditorScreen } from './screens/SavingsGoalEditorScreen';
import { SavingsGoalScreen } from './screens/SavingsGoalScreen';
import { TransactionDetailScreen } from './screens/TransactionDetailScreen';
import { TransactionEditorScreen } from './screens/TransactionEditorScreen';

export { CategoryPicker } from './components/CategoryPicker';
export { getCategoryIcon } from './categories';
export { buildDaySections } from './sections';

export type MoneyRouteParams = {
  Money: undefined;
  BudgetEditor: { scope: MoneyScope };
  /** `date` is any day of the period to show. */
  BudgetCategory: { budgetId: string; category: string; date: string };
  /** A new transaction is spending in `budgetId`, or else a shared cost. */
  TransactionEditor: {
    transactionId?: string;
    budgetId?: string;
    category?: string;
    date?: string;
  };
  TransactionDetail: { transactionId: string };
  /** `debt` names the two persons, and the amount of a new repayment. */
  RepaymentEditor: { debt: Debt; repaymentId?: string };
  SavingsGoal: { goalId: string };
  /** An existing goal's editor sits above the goal's screen. */
  SavingsGoalEditor: { goalId?: string };
  ContributionEditor: { goalId: string; isWithdrawal: boolean; contributionId?: string };
};

export const moneyScreens = {
  Money: MoneyScreen,
  BudgetEditor: BudgetEditorScreen,
  BudgetCategory: BudgetCategoryScreen,
  TransactionEditor: TransactionEditorScreen,
  TransactionDetail: TransactionDetailScreen,
  RepaymentEditor: RepaymentEditorScreen,
  SavingsGoal: SavingsGoalScreen,
  SavingsGoalEditor: SavingsGoalEditorScreen,
  ContributionEditor: ContributionEditorScreen,
};

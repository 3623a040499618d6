import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { CREW, ignoreSubmission, TODAY } from '../../../../dev/storybook/fixtures';
import {
  HOUSEHOLD_BUDGET,
  MONEY_ROWS,
  MONEY_VIEWER,
  SHARED_DINNER,
  SHARED_TICKETS,
  WEEKLY_SHOP,
} from '../../../../dev/storybook/moneyFixtures';
import type { Transaction } from '../../../../domain/money/rows';
import { buildNewTransactionInput, buildTransactionInput } from '../transactionForm';
import { TransactionEditorView } from './TransactionEditorScreen.view';

export default {
  title: 'Money/TransactionEditor',
  component: TransactionEditorView,
  args: {
    initialValues: buildNewTransactionInput(MONEY_VIEWER, { budgetId: HOUSEHOLD_BUDGET.id }),
    budgets: MONEY_ROWS.budgets,
    budgetLines: MONEY_ROWS.budgetLines,
    canChooseBudget: true,
    persons: CREW,
    today: TODAY,
    onSubmit: ignoreSubmission,
  },
} satisfies Meta<typeof TransactionEditorView>;

type Story = StoryObj<typeof TransactionEditorView>;

function buildEditArgs(transaction: Transaction): Story['args'] {
  return {
    initialValues: buildTransactionInput(MONEY_VIEWER, transaction),
    onDelete: ignoreSubmission,
  };
}

export const NewSpending: Story = {};
export const ExistingSpending: Story = { args: buildEditArgs(WEEKLY_SHOP) };
export const NewSharedCost: Story = {
  args: { initialValues: buildNewTransactionInput(MONEY_VIEWER) },
};
export const EqualShares: Story = { args: buildEditArgs(SHARED_DINNER) };
export const ExactShares: Story = { args: buildEditArgs(SHARED_TICKETS) };

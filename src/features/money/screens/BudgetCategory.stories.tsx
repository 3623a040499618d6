import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, TODAY } from '../../../../dev/storybook/fixtures';
import {
  HOUSEHOLD_BUDGET,
  MONEY_ROWS,
  MONEY_VIEWER,
  PERSONAL_BUDGET,
} from '../../../../dev/storybook/moneyFixtures';
import { BudgetCategoryView } from './BudgetCategoryScreen.view';

export default {
  title: 'Money/BudgetCategory',
  component: BudgetCategoryView,
  args: {
    budget: HOUSEHOLD_BUDGET,
    category: 'Groceries',
    date: TODAY,
    rows: MONEY_ROWS,
    viewer: MONEY_VIEWER,
    onAddSpending: ignoreEvent,
    onOpenTransaction: ignoreEvent,
  },
} satisfies Meta<typeof BudgetCategoryView>;

type Story = StoryObj<typeof BudgetCategoryView>;

export const Filled: Story = {};
export const PersonalWithSharedCost: Story = {
  args: { budget: PERSONAL_BUDGET, category: 'Eating out' },
};
export const Empty: Story = { args: { date: '2026-12-01' } };

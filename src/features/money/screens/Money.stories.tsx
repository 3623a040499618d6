import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  ignoreEvent,
  LONG_NAMED_PERSON,
  LONG_TITLE,
  MIA,
  TODAY,
} from '../../../../dev/storybook/fixtures';
import {
  buildBudgetLine,
  buildGoal,
  buildTransaction,
  HOUSEHOLD_LINES,
  MEMBER_VIEWER,
  MONEY_ROWS,
  MONEY_VIEWER,
} from '../../../../dev/storybook/moneyFixtures';
import { MoneyView, type MoneyRows } from './MoneyScreen.view';

export default {
  title: 'Money/Money',
  component: MoneyView,
  parameters: { tab: 'Money' },
  args: {
    tab: 'household',
    date: TODAY,
    rows: MONEY_ROWS,
    viewer: MONEY_VIEWER,
    onSelectTab: ignoreEvent,
    onSelectDate: ignoreEvent,
    onEditBudget: ignoreEvent,
    onAddSpending: ignoreEvent,
    onOpenCategory: ignoreEvent,
    onOpenTransaction: ignoreEvent,
    onAddGoal: ignoreEvent,
    onOpenGoal: ignoreEvent,
    onAddSharedCost: ignoreEvent,
    onRepay: ignoreEvent,
    onOpenRepayment: ignoreEvent,
  },
} satisfies Meta<typeof MoneyView>;

type Story = StoryObj<typeof MoneyView>;

const NO_ROWS: MoneyRows = {
  budgets: [],
  budgetLines: [],
  transactions: [],
  repayments: [],
  savingsGoals: [],
};

const LONG_ROWS: MoneyRows = {
  ...MONEY_ROWS,
  budgetLines: [buildBudgetLine(LONG_TITLE, 150_000)],
  transactions: [
    buildTransaction(LONG_TITLE, 9_999_999, {
      sharedWith: [LONG_NAMED_PERSON.id],
      shareCents: [9_999_999],
    }),
    buildTransaction('Vet', 1_824_050),
  ],
  savingsGoals: [buildGoal(LONG_TITLE, 9_876_543, 10_000_000, { targetDate: '2026-12-25' })],
};

const SETTLED_ROWS: MoneyRows = {
  ...MONEY_ROWS,
  transactions: [buildTransaction('Coffee', 1_000, { sharedWith: [MIA.id], shareCents: [1_000] })],
};

export const HouseholdBudget: Story = {};
export const EarlierPeriod: Story = { args: { date: '2026-12-31' } };
export const MyBudget: Story = { args: { tab: 'personal' } };
export const Goals: Story = { args: { tab: 'goals' } };
export const SharedCosts: Story = { args: { tab: 'shared' } };
export const Settled: Story = { args: { tab: 'shared', rows: SETTLED_ROWS } };
export const NoSpending: Story = {
  args: { rows: { ...MONEY_ROWS, budgetLines: HOUSEHOLD_LINES.slice(0, 1), transactions: [] } },
};
export const NoBudget: Story = { args: { rows: NO_ROWS } };
export const NoBudgetAsMember: Story = { args: { rows: NO_ROWS, viewer: MEMBER_VIEWER } };
export const NoPersonalBudget: Story = { args: { tab: 'personal', rows: NO_ROWS } };
export const NoGoals: Story = { args: { tab: 'goals', rows: NO_ROWS } };
export const NoSharedCosts: Story = { args: { tab: 'shared', rows: NO_ROWS } };
export const OverBudgetLongText: Story = { args: { rows: LONG_ROWS } };
export const GoalsLongText: Story = { args: { tab: 'goals', rows: LONG_ROWS } };
export const SharedCostsLongText: Story = { args: { tab: 'shared', rows: LONG_ROWS } };
export const Refreshing: Story = { parameters: { isRefreshing: true } };
export const Offline: Story = { parameters: { isOffline: true } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };
export const TravelMode: Story = { parameters: { mode: 'travel', tab: undefined } };

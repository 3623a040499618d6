import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreSubmission, TODAY } from '../../../../dev/storybook/fixtures';
import {
  buildBudgetLine,
  HOUSEHOLD_BUDGET,
  HOUSEHOLD_LINES,
  PERSONAL_BUDGET,
} from '../../../../dev/storybook/moneyFixtures';
import { buildBudgetFormInput } from '../budgetForm';
import { BudgetEditorView } from './BudgetEditorScreen.view';

export default {
  title: 'Money/BudgetEditor',
  component: BudgetEditorView,
  args: {
    scope: 'household',
    initialValues: buildBudgetFormInput(HOUSEHOLD_BUDGET, []),
    today: TODAY,
    onSubmit: ignoreSubmission,
  },
} satisfies Meta<typeof BudgetEditorView>;

type Story = StoryObj<typeof BudgetEditorView>;

export const New: Story = {};
export const FortnightWithOwnCategory: Story = {
  args: {
    scope: 'personal',
    initialValues: buildBudgetFormInput(PERSONAL_BUDGET, [buildBudgetLine('', 4_000)]),
  },
};
export const Existing: Story = {
  args: {
    initialValues: buildBudgetFormInput(HOUSEHOLD_BUDGET, HOUSEHOLD_LINES),
    onDelete: ignoreSubmission,
  },
};

import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, LONG_TITLE } from '../../../../dev/storybook/fixtures';
import {
  buildGoal,
  CONTRIBUTIONS,
  HOLIDAY_GOAL,
  MONEY_VIEWER,
} from '../../../../dev/storybook/moneyFixtures';
import { SavingsGoalView } from './SavingsGoalScreen.view';

export default {
  title: 'Money/SavingsGoal',
  component: SavingsGoalView,
  args: {
    goal: HOLIDAY_GOAL,
    contributions: CONTRIBUTIONS,
    viewer: MONEY_VIEWER,
    onEdit: ignoreEvent,
    onContribute: ignoreEvent,
    onWithdraw: ignoreEvent,
    onOpenContribution: ignoreEvent,
  },
} satisfies Meta<typeof SavingsGoalView>;

type Story = StoryObj<typeof SavingsGoalView>;

export const Filled: Story = {};
export const EmptyPersonal: Story = {
  args: { goal: buildGoal('Surfboard', 0, 90_000, { scope: 'personal' }), contributions: [] },
};
export const ReachedLongText: Story = { args: { goal: buildGoal(LONG_TITLE, 215_000, 200_000) } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };

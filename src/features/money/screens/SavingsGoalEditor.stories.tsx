import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreSubmission, TODAY } from '../../../../dev/storybook/fixtures';
import { HOLIDAY_GOAL } from '../../../../dev/storybook/moneyFixtures';
import { SavingsGoalEditorView } from './SavingsGoalEditorScreen.view';

export default {
  title: 'Money/SavingsGoalEditor',
  component: SavingsGoalEditorView,
  args: { today: TODAY, onSubmit: ignoreSubmission },
} satisfies Meta<typeof SavingsGoalEditorView>;

type Story = StoryObj<typeof SavingsGoalEditorView>;

export const New: Story = {};
export const Existing: Story = { args: { goal: HOLIDAY_GOAL, onDelete: ignoreSubmission } };

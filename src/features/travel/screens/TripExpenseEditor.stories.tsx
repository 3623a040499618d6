import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { CREW, ignoreSubmission, SAM, TODAY } from '../../../../dev/storybook/fixtures';
import { TripExpenseEditorView } from './TripExpenseEditorScreen.view';

const VALUES = {
  amountCents: '186.40',
  category: 'Fuel',
  date: TODAY,
  note: 'Diesel at Hawker',
  paidBy: SAM.id,
};

export default {
  title: 'Travel/TripExpenseEditor',
  component: TripExpenseEditorView,
  args: {
    initialValues: VALUES,
    today: TODAY,
    crew: CREW,
    onSubmit: ignoreSubmission,
  },
  parameters: { mode: 'travel' },
} satisfies Meta<typeof TripExpenseEditorView>;

type Story = StoryObj<typeof TripExpenseEditorView>;

export const New: Story = { args: { initialValues: { ...VALUES, amountCents: '', note: '' } } };
export const Existing: Story = { args: { onDelete: ignoreSubmission } };

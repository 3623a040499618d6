import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreSubmission, TODAY } from '../../../../dev/storybook/fixtures';
import { HOLIDAY_GOAL, REPAYMENT } from '../../../../dev/storybook/moneyFixtures';
import { PaymentEditorView } from './PaymentEditor.view';

export default {
  title: 'Money/PaymentEditor',
  component: PaymentEditorView,
  args: {
    kind: 'contribution',
    subject: HOLIDAY_GOAL.name,
    today: TODAY,
    onSubmit: ignoreSubmission,
  },
} satisfies Meta<typeof PaymentEditorView>;

type Story = StoryObj<typeof PaymentEditorView>;

export const NewContribution: Story = {};
export const NewWithdrawal: Story = {
  args: { kind: 'withdrawal', availableCents: HOLIDAY_GOAL.savedCents },
};
export const ExistingRepayment: Story = {
  args: {
    kind: 'repayment',
    subject: 'Mia repaid you',
    initialValues: REPAYMENT,
    onDelete: ignoreSubmission,
  },
};

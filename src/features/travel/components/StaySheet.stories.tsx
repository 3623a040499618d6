import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, TODAY } from '../../../../dev/storybook/fixtures';
import { buildStay, PAID_STAY } from '../../../../dev/storybook/travelFixtures';
import { StaySheet } from './StaySheet';

export default {
  title: 'Travel/StaySheet',
  component: StaySheet,
  args: {
    stay: PAID_STAY,
    today: TODAY,
    actions: { onPaidChange: ignoreEvent, onEdit: ignoreEvent },
    onClose: ignoreEvent,
  },
  parameters: { mode: 'travel' },
} satisfies Meta<typeof StaySheet>;

type Story = StoryObj<typeof StaySheet>;

export const Paid: Story = {};
export const Unpaid: Story = { args: { stay: buildStay('Rawnsley Park') } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };

import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, LONG_TITLE } from '../../../../dev/storybook/fixtures';
import { MONEY_VIEWER, SHARED_DINNER, WEEKLY_SHOP } from '../../../../dev/storybook/moneyFixtures';
import { TransactionDetailView } from './TransactionDetailScreen.view';

export default {
  title: 'Money/TransactionDetail',
  component: TransactionDetailView,
  args: { transaction: SHARED_DINNER, viewer: MONEY_VIEWER },
} satisfies Meta<typeof TransactionDetailView>;

type Story = StoryObj<typeof TransactionDetailView>;

export const SharedCost: Story = {};
export const LongText: Story = { args: { transaction: { ...WEEKLY_SHOP, note: LONG_TITLE } } };
export const ReadOnly: Story = {
  args: { onStopSharing: ignoreEvent },
  parameters: { isReadOnly: true },
};

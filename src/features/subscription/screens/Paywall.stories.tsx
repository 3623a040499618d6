import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent } from '../../../../dev/storybook/fixtures';
import { describeErrorCode } from '../../../i18n/errorMessages';
import { ActivationCodeSheet } from '../components/ActivationCodeSheet';
import { AskOwnerView, PaywallView } from './PaywallScreen.view';

export default {
  title: 'Subscription/Paywall',
  component: PaywallView,
  args: {
    status: 'none',
    expiryDate: null,
    plan: { period: 'year', priceCents: 5_900 },
    pendingAction: null,
    errorMessage: null,
    onAction: ignoreEvent,
    onRetry: ignoreEvent,
    onOpen: ignoreEvent,
  },
} satisfies Meta<typeof PaywallView>;

type Story = StoryObj<typeof PaywallView>;

const FIRST_SCREEN = { isFirstScreen: true, isSignedOut: true };

export const Unsubscribed: Story = { parameters: FIRST_SCREEN };
export const FirstLoad: Story = { args: { plan: null }, parameters: FIRST_SCREEN };
export const Failed: Story = {
  args: { errorMessage: describeErrorCode('billing_failed') },
  parameters: FIRST_SCREEN,
};
export const Active: Story = { args: { status: 'active', expiryDate: '2028-01-11' } };
export const Grace: Story = {
  args: { status: 'grace', expiryDate: '2027-01-08' },
  parameters: { graceEndText: 'Fri 22 Jan' },
};
export const Expired: Story = {
  args: { status: 'expired' },
  parameters: { isReadOnly: true, isOwner: true },
};
export const Member: Story = {
  render: () => <AskOwnerView ownerName="Sam" isReadOnly onClose={ignoreEvent} />,
  parameters: { isReadOnly: true },
};
export const MemberInGrace: Story = {
  render: () => <AskOwnerView ownerName="Sam" isReadOnly={false} onClose={ignoreEvent} />,
  parameters: { graceEndText: 'Fri 22 Jan' },
};
export const ActivationCode: Story = {
  render: () => <ActivationCodeSheet isOpen onAnswer={ignoreEvent} />,
};

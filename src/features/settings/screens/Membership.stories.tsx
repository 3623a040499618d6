import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, ignoreSubmission, JO, MIA } from '../../../../dev/storybook/fixtures';
import { DeleteAccountView } from './DeleteAccountScreen.view';
import { LeaveHouseholdView } from './LeaveHouseholdScreen.view';
import { SwitchHouseholdView } from './SwitchHouseholdScreen.view';
import { TransferOwnershipView } from './TransferOwnershipScreen.view';

export default {
  title: 'Settings/Membership',
  component: DeleteAccountView,
  args: {
    householdName: 'The Taylors',
    isOwner: false,
    isAlone: false,
    onExport: ignoreSubmission,
    onTransferOwnership: ignoreEvent,
    onProceed: ignoreSubmission,
  },
} satisfies Meta<typeof DeleteAccountView>;

type Story = StoryObj<typeof DeleteAccountView>;

export const DeleteAsMember: Story = {};
export const DeleteAsOwner: Story = { args: { isOwner: true } };
export const DeleteAlone: Story = { args: { isOwner: true, isAlone: true } };
export const Leave: Story = { render: args => <LeaveHouseholdView {...args} /> };
export const Switch: Story = { render: args => <SwitchHouseholdView {...args} /> };
export const Transfer: Story = {
  render: () => <TransferOwnershipView candidates={[JO, MIA]} onTransfer={ignoreSubmission} />,
};

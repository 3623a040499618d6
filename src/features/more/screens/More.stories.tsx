import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent } from '../../../../dev/storybook/fixtures';
import { MoreView } from './MoreScreen.view';

export default {
  title: 'More/More',
  component: MoreView,
  args: { householdName: 'The Taylors', isOwner: true, hasEmail: true, onOpen: ignoreEvent },
  parameters: { tab: 'More' },
} satisfies Meta<typeof MoreView>;

type Story = StoryObj<typeof MoreView>;

export const Owner: Story = {};
export const TravellingMember: Story = {
  args: { isOwner: false, hasEmail: false },
  parameters: { mode: 'travel' },
};

import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreSubmission } from '../../../../dev/storybook/fixtures';
import { JoinView } from './JoinScreen.view';

export default {
  title: 'Onboarding/Join',
  component: JoinView,
  args: { onSubmit: ignoreSubmission },
} satisfies Meta<typeof JoinView>;

type Story = StoryObj<typeof JoinView>;

export const Empty: Story = {};

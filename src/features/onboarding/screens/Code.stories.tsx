import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreSubmission } from '../../../../dev/storybook/fixtures';
import { CodeView } from './CodeScreen.view';

export default {
  title: 'Onboarding/Code',
  component: CodeView,
  args: { email: 'sam@example.com', onSubmit: ignoreSubmission, onResend: ignoreSubmission },
} satisfies Meta<typeof CodeView>;

type Story = StoryObj<typeof CodeView>;

export const Empty: Story = {};

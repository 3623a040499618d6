import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, ignoreSubmission } from '../../../../dev/storybook/fixtures';
import { describeErrorCode } from '../../../i18n/errorMessages';
import { StartupView } from './StartupScreen.view';

export default {
  title: 'Onboarding/Startup',
  component: StartupView,
  args: { errorMessage: null, onRetry: ignoreSubmission, onSignOut: ignoreEvent },
  parameters: { isFirstScreen: true, isSignedOut: true },
} satisfies Meta<typeof StartupView>;

type Story = StoryObj<typeof StartupView>;

export const FirstLoad: Story = {};
export const Failed: Story = { args: { errorMessage: describeErrorCode('network') } };

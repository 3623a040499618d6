import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent } from '../../../../dev/storybook/fixtures';
import { WelcomeView } from './WelcomeScreen.view';

export default {
  title: 'Onboarding/Welcome',
  component: WelcomeView,
  args: { wasRevoked: false, onSignIn: ignoreEvent, onJoin: ignoreEvent },
  parameters: { isSignedOut: true },
} satisfies Meta<typeof WelcomeView>;

type Story = StoryObj<typeof WelcomeView>;

export const FirstVisit: Story = {};
export const Revoked: Story = { args: { wasRevoked: true } };

import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, ignoreSubmission } from '../../../../dev/storybook/fixtures';
import { CreateHouseholdView } from './CreateHouseholdScreen.view';

export default {
  title: 'Onboarding/CreateHousehold',
  component: CreateHouseholdView,
  args: { onSubmit: ignoreSubmission, onJoin: ignoreEvent, onSignOut: ignoreEvent },
  parameters: { isFirstScreen: true },
} satisfies Meta<typeof CreateHouseholdView>;

type Story = StoryObj<typeof CreateHouseholdView>;

export const Empty: Story = {};

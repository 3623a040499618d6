import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreSubmission } from '../../../../dev/storybook/fixtures';
import { TravelSetupsView } from './TravelSetupsScreen.view';

export default {
  title: 'Travel/TravelSetups',
  component: TravelSetupsView,
  args: {
    initialSetupTypes: ['caravan', 'tent'],
    onSubmit: ignoreSubmission,
  },
  parameters: { mode: 'travel' },
} satisfies Meta<typeof TravelSetupsView>;

type Story = StoryObj<typeof TravelSetupsView>;

export const FirstVisit: Story = { args: { initialSetupTypes: [] }, parameters: { tab: 'Trips' } };
export const Answered: Story = {};

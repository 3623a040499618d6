import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { CREW, ignoreEvent, TODAY } from '../../../../dev/storybook/fixtures';
import { TRIP } from '../../../../dev/storybook/travelFixtures';
import { TripAwaySheet } from './TripAwaySheet';

export default {
  title: 'Away/TripAwaySheet',
  component: TripAwaySheet,
  args: {
    isOpen: true,
    trip: TRIP,
    travellers: CREW,
    today: TODAY,
    onChooseCover: ignoreEvent,
    onSkipTasks: ignoreEvent,
    onClose: ignoreEvent,
  },
  parameters: { mode: 'travel' },
} satisfies Meta<typeof TripAwaySheet>;

export const Open: StoryObj<typeof TripAwaySheet> = {};

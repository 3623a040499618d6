import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, LONG_TITLE, TIMEZONE, TODAY } from '../../../../dev/storybook/fixtures';
import { buildCheckItems, CHECK_ACTIONS, TRIP } from '../../../../dev/storybook/travelFixtures';
import { ChecksView } from './ChecksScreen.view';

export default {
  title: 'Travel/Checks',
  component: ChecksView,
  args: {
    trips: [TRIP],
    setupTypes: ['caravan', 'tent'],
    checkItems: [...buildCheckItems(TRIP.id, item => item.order < 2), ...buildCheckItems(null)],
    today: TODAY,
    timezone: TIMEZONE,
    actions: CHECK_ACTIONS,
    onChooseSetups: ignoreEvent,
    onOpenStageChecklists: ignoreEvent,
  },
  parameters: { mode: 'travel', tab: 'Checks' },
} satisfies Meta<typeof ChecksView>;

type Story = StoryObj<typeof ChecksView>;

export const Filled: Story = {};
export const TickedYesterday: Story = {
  args: { today: '2027-01-12', checkItems: buildCheckItems(TRIP.id, () => true) },
};
export const WithoutTrip: Story = { args: { trips: [], setupTypes: ['caravan'] } };
export const Empty: Story = { args: { trips: [], setupTypes: [] } };
export const LongText: Story = { args: { trips: [{ ...TRIP, name: LONG_TITLE }] } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };

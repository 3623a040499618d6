import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { CREW, ignoreEvent, LONG_TITLE, TODAY } from '../../../../dev/storybook/fixtures';
import { buildTrip, STAY_EXPENSE, TRIP } from '../../../../dev/storybook/travelFixtures';
import { calculateTripTotals } from '../../../../domain/travel/trips';
import { TripsView } from './TripsScreen.view';

const LATER_TRIP = buildTrip('Easter at the beach', {
  startDate: '2027-03-26',
  endDate: '2027-03-29',
  setupType: 'tent',
});

export default {
  title: 'Travel/Trips',
  component: TripsView,
  args: {
    trips: [TRIP, LATER_TRIP],
    today: TODAY,
    summariseTrip: trip => ({
      trip,
      totals: calculateTripTotals(trip, [STAY_EXPENSE]),
      stageProgress: { checkedCount: 18, itemCount: 42 },
      travellers: CREW,
    }),
    onOpenTrip: ignoreEvent,
    onPlanTrip: ignoreEvent,
  },
  parameters: { mode: 'travel', tab: 'Trips' },
} satisfies Meta<typeof TripsView>;

type Story = StoryObj<typeof TripsView>;

export const Filled: Story = {};
export const UnderWay: Story = {
  args: {
    trips: [
      { ...TRIP, startDate: '2027-01-09', stage: 'enjoy', setupType: 'swag', budgetCents: 10_000 },
      LATER_TRIP,
    ],
  },
};
export const Past: Story = {
  args: {
    trips: [
      buildTrip('New Year at Noosa', {
        startDate: '2026-12-30',
        endDate: '2027-01-04',
        setupType: 'resort',
      }),
      buildTrip('High Country', {
        startDate: '2026-10-02',
        endDate: '2026-10-05',
        setupType: 'rooftopTent',
        completedAt: '2026-10-06T01:00:00.000Z',
      }),
    ],
  },
};
export const Empty: Story = { args: { trips: [] } };
export const LongText: Story = {
  args: {
    trips: [
      { ...TRIP, name: LONG_TITLE, setupType: 'motorhome' },
      { ...LATER_TRIP, name: LONG_TITLE },
    ],
  },
};
export const Refreshing: Story = { parameters: { isRefreshing: true } };
export const Offline: Story = { parameters: { isOffline: true } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };

import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  ignoreEvent,
  LEO,
  LONG_NAMED_PERSON,
  LONG_TITLE,
  PERSONS,
  TODAY,
} from '../../../../dev/storybook/fixtures';
import {
  buildCheckItems,
  buildExpense,
  buildPackingItem,
  buildStay,
  CHECK_ACTIONS,
  PACKING_ACTIONS,
  PAID_STAY,
  STAY_EXPENSE,
  TRIP,
} from '../../../../dev/storybook/travelFixtures';
import { buildItinerary } from '../../../../domain/travel/itinerary';
import type { TripContent } from '../hooks/useTripContent';
import { TripDetailView } from './TripDetailScreen.view';

const ON_TRIP = { permanent: false, tripId: TRIP.id };

const CONTENT: TripContent = {
  itinerary: buildItinerary(TRIP, [
    PAID_STAY,
    buildStay('Rawnsley Park', { checkIn: '2027-01-20', nights: 2, costCents: 9_850 }),
  ]),
  transactions: [STAY_EXPENSE],
  packingItems: [
    buildPackingItem('15 amp power lead', { ...ON_TRIP, packed: true }),
    buildPackingItem('Wheel chocks', { ...ON_TRIP, order: 1, quantity: 4 }),
    buildPackingItem('Toilet chemicals', { ...ON_TRIP, order: 2, isPurchaseRequired: true }),
    buildPackingItem('Teddy', { ...ON_TRIP, category: 'Bedding', personId: LEO.id }),
  ],
  checkItems: buildCheckItems(TRIP.id, item => ['plan', 'beforeYouGo'].includes(item.checklist)),
};

const EXPENSES = [
  STAY_EXPENSE,
  buildExpense('Diesel at Hawker', 'Fuel', 18_640),
  buildExpense('', 'Food', 6_215),
  buildExpense('Scenic flight', 'Activities', 22_000, '2027-01-10'),
];

export default {
  title: 'Travel/TripDetail',
  component: TripDetailView,
  args: {
    trip: TRIP,
    content: CONTENT,
    persons: PERSONS,
    today: TODAY,
    tabName: 'stages',
    stage: 'pack',
    checkActions: CHECK_ACTIONS,
    packingActions: PACKING_ACTIONS,
    stayActions: { onPaidChange: ignoreEvent, onEdit: ignoreEvent },
    onSelectTab: ignoreEvent,
    onSelectStage: ignoreEvent,
    onComplete: ignoreEvent,
    onReopen: ignoreEvent,
    onEditTrip: ignoreEvent,
    onOpenDepartureCheck: ignoreEvent,
    onAddStay: ignoreEvent,
    onShareItinerary: ignoreEvent,
    onAddExpense: ignoreEvent,
    onOpenExpense: ignoreEvent,
  },
  parameters: { mode: 'travel' },
} satisfies Meta<typeof TripDetailView>;

type Story = StoryObj<typeof TripDetailView>;

export const Pack: Story = {};
export const SetUp: Story = { args: { stage: 'setUp', today: TRIP.startDate } };
export const HomeReset: Story = { args: { stage: 'homeReset', trip: { ...TRIP, budgetCents: 0 } } };
export const Completed: Story = {
  args: { stage: 'homeReset', trip: { ...TRIP, completedAt: '2027-01-23T01:00:00.000Z' } },
};
export const Stays: Story = { args: { tabName: 'stays' } };
export const UnbookedTonight: Story = { args: { tabName: 'stays', today: '2027-01-18' } };
export const NoStays: Story = {
  args: { tabName: 'stays', content: { ...CONTENT, itinerary: [] } },
};
export const OverBudget: Story = {
  args: { tabName: 'expenses', content: { ...CONTENT, transactions: EXPENSES } },
};
export const NoExpenses: Story = {
  args: { tabName: 'expenses', content: { ...CONTENT, transactions: [] } },
};
export const LongText: Story = {
  args: {
    trip: { ...TRIP, name: LONG_TITLE, budgetCents: 9_999_999 },
    content: {
      ...CONTENT,
      packingItems: [buildPackingItem(LONG_TITLE, { ...ON_TRIP, personId: LONG_NAMED_PERSON.id })],
    },
  },
};
export const Offline: Story = { parameters: { isOffline: true } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };

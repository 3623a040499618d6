import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  HOUSEHOLD_ID,
  ignoreEvent,
  ignoreSubmission,
  LONG_TITLE,
} from '../../../../dev/storybook/fixtures';
import { TRIP } from '../../../../dev/storybook/travelFixtures';
import { createTables } from '../../../../domain/core/tables';
import type { BuyItem } from '../../../../domain/travel/rows';
import { BuyListView } from './BuyListScreen.view';

function buildItem(text: string, overrides: Partial<BuyItem> = {}): BuyItem {
  return {
    id: text,
    householdId: HOUSEHOLD_ID,
    text,
    done: false,
    sourceTripId: null,
    packingItemId: null,
    order: 0,
    ...overrides,
  };
}

const { trips, packingItems } = createTables({ trips: [TRIP] });

export default {
  title: 'Travel/BuyList',
  component: BuyListView,
  args: {
    items: [
      buildItem('Toilet chemicals', { sourceTripId: TRIP.id }),
      buildItem('Gas refill'),
      buildItem('Long-life milk'),
      buildItem('Sunscreen', { sourceTripId: TRIP.id, done: true }),
    ],
    trips,
    packingItems,
    onAdd: ignoreSubmission,
    onBoughtChange: ignoreEvent,
    onOpen: ignoreEvent,
    onClearBought: ignoreEvent,
  },
  parameters: { mode: 'travel', tab: 'BuyList' },
} satisfies Meta<typeof BuyListView>;

type Story = StoryObj<typeof BuyListView>;

export const Filled: Story = {};
export const InHomeMode: Story = { parameters: { mode: 'home', tab: undefined } };
export const Empty: Story = { args: { items: [] } };
export const LongText: Story = { args: { items: [buildItem(LONG_TITLE)] } };
export const Offline: Story = { parameters: { isOffline: true } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };

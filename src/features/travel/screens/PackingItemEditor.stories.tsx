import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { CREW, ignoreSubmission } from '../../../../dev/storybook/fixtures';
import { buildPackingItem, PERMANENT_ITEMS, TRIP } from '../../../../dev/storybook/travelFixtures';
import { listPackingCategories } from '../../../../domain/travel/packing';
import { PackingItemEditorView } from './PackingItemEditorScreen.view';

const ITEM = buildPackingItem('Wheel chocks', {
  quantity: 4,
  setupTypes: ['caravan', 'motorhome'],
});

export default {
  title: 'Travel/PackingItemEditor',
  component: PackingItemEditorView,
  args: {
    item: ITEM,
    canKeep: false,
    categories: listPackingCategories(PERMANENT_ITEMS),
    crew: CREW,
    onSubmit: ignoreSubmission,
    onDelete: ignoreSubmission,
  },
  parameters: { mode: 'travel' },
} satisfies Meta<typeof PackingItemEditorView>;

type Story = StoryObj<typeof PackingItemEditorView>;

export const Permanent: Story = {};
export const OnTrip: Story = {
  args: { item: { ...ITEM, permanent: false, tripId: TRIP.id }, canKeep: true },
};

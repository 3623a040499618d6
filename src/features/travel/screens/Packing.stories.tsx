import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  ignoreEvent,
  LONG_NAMED_PERSON,
  LONG_TITLE,
  PERSONS,
} from '../../../../dev/storybook/fixtures';
import {
  buildPackingItem,
  PACKING_ACTIONS,
  PERMANENT_ITEMS,
} from '../../../../dev/storybook/travelFixtures';
import { PackingView } from './PackingScreen.view';

export default {
  title: 'Travel/Packing',
  component: PackingView,
  args: {
    items: PERMANENT_ITEMS,
    setupTypes: ['caravan', 'tent'],
    persons: PERSONS,
    actions: PACKING_ACTIONS,
    onChooseSetups: ignoreEvent,
  },
  parameters: { mode: 'travel', tab: 'Packing' },
} satisfies Meta<typeof PackingView>;

type Story = StoryObj<typeof PackingView>;

export const Filled: Story = {};
export const Empty: Story = { args: { items: [], setupTypes: [] } };
export const LongText: Story = {
  args: {
    items: [
      buildPackingItem(LONG_TITLE, { personId: LONG_NAMED_PERSON.id, isPurchaseRequired: true }),
    ],
  },
};
export const ReadOnly: Story = { parameters: { isReadOnly: true } };

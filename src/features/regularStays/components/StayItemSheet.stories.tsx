import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, ignoreSubmission } from '../../../../dev/storybook/fixtures';
import { NAN_STAY_ITEMS } from '../../../../dev/storybook/regularStayFixtures';
import { StayItemSheet } from './StayItemSheet';

export default {
  title: 'RegularStays/Item',
  component: StayItemSheet,
  args: {
    items: NAN_STAY_ITEMS,
    onRename: ignoreSubmission,
    onMove: ignoreEvent,
    onDelete: ignoreSubmission,
    onClose: ignoreEvent,
  },
} satisfies Meta<typeof StayItemSheet>;

export const Open: StoryObj<typeof StayItemSheet> = { args: { itemId: NAN_STAY_ITEMS[0]?.id } };

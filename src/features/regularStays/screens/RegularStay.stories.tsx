import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, ignoreSubmission, LONG_TITLE } from '../../../../dev/storybook/fixtures';
import {
  buildStayItems,
  NAN_STAY,
  NAN_STAY_ITEMS,
} from '../../../../dev/storybook/regularStayFixtures';
import { buildStayLists } from '../../../../domain/regularStays/stayLists';
import { RegularStayView } from './RegularStayScreen.view';

export default {
  title: 'RegularStays/Stay',
  component: RegularStayView,
  args: {
    stay: NAN_STAY,
    lists: buildStayLists(NAN_STAY_ITEMS, NAN_STAY.id),
    direction: 'going',
    onSelectDirection: ignoreEvent,
    onCheckedChange: ignoreEvent,
    onOpenItem: ignoreEvent,
    onAddItems: ignoreSubmission,
    onCopyGoingItems: ignoreEvent,
    onStartNextVisit: ignoreEvent,
    onEditStay: ignoreEvent,
  },
} satisfies Meta<typeof RegularStayView>;

type Story = StoryObj<typeof RegularStayView>;

export const Going: Story = {};
export const Returning: Story = { args: { direction: 'returning' } };
export const Empty: Story = { args: { lists: { going: [], returning: [] } } };
export const LongText: Story = {
  args: {
    stay: { ...NAN_STAY, name: LONG_TITLE, frequency: LONG_TITLE },
    lists: { going: buildStayItems('going', [LONG_TITLE], 1), returning: [] },
  },
};
export const Offline: Story = { parameters: { isOffline: true } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };

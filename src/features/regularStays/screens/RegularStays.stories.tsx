import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, LONG_TITLE } from '../../../../dev/storybook/fixtures';
import { buildStay, NAN_STAY, NAN_STAY_ITEMS } from '../../../../dev/storybook/regularStayFixtures';
import { RegularStaysView } from './RegularStaysScreen.view';

export default {
  title: 'RegularStays/List',
  component: RegularStaysView,
  args: {
    stays: [NAN_STAY, buildStay('Sam on site', 'One week a month')],
    items: NAN_STAY_ITEMS,
    onOpenStay: ignoreEvent,
    onAddStay: ignoreEvent,
  },
} satisfies Meta<typeof RegularStaysView>;

type Story = StoryObj<typeof RegularStaysView>;

export const Filled: Story = {};
export const Empty: Story = { args: { stays: [] } };
export const LongText: Story = { args: { stays: [buildStay(LONG_TITLE, LONG_TITLE)] } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };

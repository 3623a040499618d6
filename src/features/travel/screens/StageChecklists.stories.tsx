import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { buildCheckItems, CHECK_ACTIONS } from '../../../../dev/storybook/travelFixtures';
import { StageChecklistsView } from './StageChecklistsScreen.view';

export default {
  title: 'Travel/StageChecklists',
  component: StageChecklistsView,
  args: {
    setupType: 'caravan',
    checkItems: buildCheckItems(null),
    actions: CHECK_ACTIONS,
  },
  parameters: { mode: 'travel' },
} satisfies Meta<typeof StageChecklistsView>;

type Story = StoryObj<typeof StageChecklistsView>;

export const Filled: Story = {};
export const ReadOnly: Story = { parameters: { isReadOnly: true } };

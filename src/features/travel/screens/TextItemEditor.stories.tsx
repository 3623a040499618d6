import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreSubmission } from '../../../../dev/storybook/fixtures';
import { TextItemEditorView } from './TextItemEditor.view';

export default {
  title: 'Travel/TextItemEditor',
  component: TextItemEditorView,
  args: {
    text: 'Gas refill',
    deleteMessage: 'It will be removed for everyone.',
    onSubmit: ignoreSubmission,
    onDelete: ignoreSubmission,
  },
  parameters: { mode: 'travel' },
} satisfies Meta<typeof TextItemEditorView>;

type Story = StoryObj<typeof TextItemEditorView>;

export const OnBuyList: Story = {};
export const OnTripChecklist: Story = {
  args: { text: 'Bikes locked to the rack', keepLabel: 'Keep for every caravan trip' },
};

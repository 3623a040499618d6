import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { CREW, ignoreSubmission, TODAY } from '../../../../dev/storybook/fixtures';
import { TRIP } from '../../../../dev/storybook/travelFixtures';
import { TripEditorView } from './TripEditorScreen.view';

export default {
  title: 'Travel/TripEditor',
  component: TripEditorView,
  args: {
    initialValues: TRIP,
    isNew: false,
    today: TODAY,
    crew: CREW,
    onSubmit: ignoreSubmission,
  },
  parameters: { mode: 'travel' },
} satisfies Meta<typeof TripEditorView>;

type Story = StoryObj<typeof TripEditorView>;

export const New: Story = {
  args: { isNew: true, initialValues: { ...TRIP, name: '', budgetCents: 0 } },
};
export const Existing: Story = { args: { onDelete: ignoreSubmission } };

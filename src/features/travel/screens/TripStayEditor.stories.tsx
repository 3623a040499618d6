import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreSubmission, TODAY } from '../../../../dev/storybook/fixtures';
import { buildStay, PAID_STAY } from '../../../../dev/storybook/travelFixtures';
import { TripStayEditorView } from './TripStayEditorScreen.view';

export default {
  title: 'Travel/TripStayEditor',
  component: TripStayEditorView,
  args: {
    initialValues: PAID_STAY,
    today: TODAY,
    onSubmit: ignoreSubmission,
  },
  parameters: { mode: 'travel' },
} satisfies Meta<typeof TripStayEditorView>;

type Story = StoryObj<typeof TripStayEditorView>;

export const New: Story = { args: { initialValues: buildStay('', { costCents: 0 }) } };
export const Existing: Story = { args: { onDelete: ignoreSubmission } };

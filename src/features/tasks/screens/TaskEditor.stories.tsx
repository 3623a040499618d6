import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { CREW, ignoreSubmission, JO, MIA, TODAY } from '../../../../dev/storybook/fixtures';
import { TaskEditorView } from './TaskEditorScreen.view';

export default {
  title: 'Tasks/TaskEditor',
  component: TaskEditorView,
  args: {
    initialValues: {
      title: 'Put the bins out',
      kind: 'chore',
      assigneeIds: [JO.id, MIA.id],
      startDate: TODAY,
      rrule: 'FREQ=WEEKLY',
      reminderTime: '18:30',
      important: false,
    },
    today: TODAY,
    crew: CREW,
    onSubmit: ignoreSubmission,
  },
} satisfies Meta<typeof TaskEditorView>;

type Story = StoryObj<typeof TaskEditorView>;

export const New: Story = {};
export const Existing: Story = { args: { onDelete: ignoreSubmission } };

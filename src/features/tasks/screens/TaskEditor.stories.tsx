import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { CREW, ignoreEvent, ignoreSubmission, TODAY } from '../../../../dev/storybook/fixtures';
import { BINS_TASK, OVERDUE_TASK } from '../../../../dev/storybook/taskFixtures';
import { buildStoredTaskValues } from '../taskForm';
import { TaskEditorView, type StoredTaskControls } from './TaskEditorScreen.view';

const STORED_TASK: StoredTaskControls = {
  pause: { pausedFrom: null, pausedUntil: null },
  nextChangeDate: null,
  onOpenNextChange: ignoreEvent,
  onPause: ignoreSubmission,
  onResume: ignoreSubmission,
  onDelete: ignoreSubmission,
};

export default {
  title: 'Tasks/TaskEditor',
  component: TaskEditorView,
  args: {
    initialValues: buildStoredTaskValues(BINS_TASK, null),
    today: TODAY,
    crew: CREW,
    onSubmit: ignoreSubmission,
  },
} satisfies Meta<typeof TaskEditorView>;

type Story = StoryObj<typeof TaskEditorView>;

export const New: Story = {};
export const Existing: Story = { args: { storedTask: STORED_TASK } };
export const OneOff: Story = {
  args: { storedTask: STORED_TASK, initialValues: buildStoredTaskValues(OVERDUE_TASK, null) },
};
export const PausedWithLaterChange: Story = {
  args: {
    storedTask: {
      ...STORED_TASK,
      pause: { pausedFrom: TODAY, pausedUntil: '2027-01-24' },
      nextChangeDate: '2027-02-01',
    },
  },
};

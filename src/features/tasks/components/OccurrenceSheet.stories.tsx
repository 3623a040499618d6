import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { CREW, ignoreEvent, TODAY } from '../../../../dev/storybook/fixtures';
import { BINS_TASK, buildTaskTables, TASKS } from '../../../../dev/storybook/taskFixtures';
import { buildWeek } from '../../../../domain/tasks/week';
import { OccurrenceSheet } from './OccurrenceSheet';

export default {
  title: 'Tasks/Occurrence',
  component: OccurrenceSheet,
  args: {
    item: buildWeek(buildTaskTables([BINS_TASK]), TODAY, null).days[0]?.items[0],
    today: TODAY,
    crew: CREW,
    canEditTask: true,
    onComplete: ignoreEvent,
    onSkip: ignoreEvent,
    onRestore: ignoreEvent,
    onReassign: ignoreEvent,
    onEditTask: ignoreEvent,
    onClose: ignoreEvent,
  },
} satisfies Meta<typeof OccurrenceSheet>;

type Story = StoryObj<typeof OccurrenceSheet>;

export const Editable: Story = {};
export const NotEditable: Story = { args: { canEditTask: false } };
export const Done: Story = {
  args: { item: buildWeek(buildTaskTables(TASKS), TODAY, null).days[0]?.items[0] },
};

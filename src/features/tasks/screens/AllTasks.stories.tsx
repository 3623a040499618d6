import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ignoreEvent, PERSONS, TIMEZONE, TODAY } from '../../../../dev/storybook/fixtures';
import {
  buildTaskTables,
  LONG_TEXT_TABLES,
  OVERDUE_TASK,
  TASKS,
} from '../../../../dev/storybook/taskFixtures';
import { listRecentCompletions, listTaskSummaries } from '../../../../domain/tasks/taskSummaries';
import { AllTasksView } from './AllTasksScreen.view';

const TABLES = buildTaskTables([OVERDUE_TASK, ...TASKS]);
const SUMMARIES = listTaskSummaries(TABLES, TODAY);

export default {
  title: 'Tasks/AllTasks',
  component: AllTasksView,
  args: {
    tab: 'tasks',
    summaries: SUMMARIES,
    completions: listRecentCompletions(TABLES, TODAY),
    persons: PERSONS,
    today: TODAY,
    timezone: TIMEZONE,
    canEditTask: () => true,
    onSelectTab: ignoreEvent,
    onEditTask: ignoreEvent,
  },
} satisfies Meta<typeof AllTasksView>;

type Story = StoryObj<typeof AllTasksView>;

export const Filled: Story = {};
export const Paused: Story = { args: { summaries: SUMMARIES.slice(2, 5) } };
export const RecentlyDone: Story = { args: { tab: 'completions' } };
export const Empty: Story = { args: { summaries: [] } };
export const NothingDone: Story = { args: { tab: 'completions', completions: [] } };
export const LongText: Story = { args: { summaries: listTaskSummaries(LONG_TEXT_TABLES, TODAY) } };
export const Offline: Story = { parameters: { isOffline: true } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };

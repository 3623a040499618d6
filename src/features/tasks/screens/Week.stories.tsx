import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { EVENTS } from '../../../../dev/storybook/calendarFixtures';
import {
  CREW,
  ignoreEvent,
  JO,
  LEO,
  PERSONS,
  SAM,
  TIMEZONE,
  TODAY,
} from '../../../../dev/storybook/fixtures';
import { CAR_INSURANCE } from '../../../../dev/storybook/recordFixtures';
import {
  buildAbsence,
  buildTaskTables,
  LONG_TEXT_TABLES,
  OVERDUE_TASK,
  TASKS,
} from '../../../../dev/storybook/taskFixtures';
import { TRIP } from '../../../../dev/storybook/travelFixtures';
import { buildWeekEntries } from '../../../../domain/calendar/entries';
import { createTables, type Tables } from '../../../../domain/core/tables';
import { buildWeek } from '../../../../domain/tasks/week';
import { ReminderBannerView } from '../../reminders/components/ReminderBanner';
import { WeekView } from './WeekScreen.view';

export default {
  title: 'Tasks/Week',
  component: WeekView,
  args: {
    week: buildWeek(buildTaskTables(TASKS), TODAY, null),
    entriesByDate: new Map(),
    today: TODAY,
    timezone: TIMEZONE,
    crew: CREW,
    persons: PERSONS,
    selectedPersonId: null,
    onSelectPerson: ignoreEvent,
    onCheckedChange: ignoreEvent,
    onOpenItem: ignoreEvent,
    onOpenEntry: ignoreEvent,
    onAddTask: ignoreEvent,
    onOpenAway: ignoreEvent,
    onOpenAllTasks: ignoreEvent,
  },
  parameters: { tab: 'Week' },
} satisfies Meta<typeof WeekView>;

type Story = StoryObj<typeof WeekView>;

function buildStory(tables: Tables): Story {
  return { args: { week: buildWeek(tables, TODAY, null) } };
}

export const Filled: Story = {};
export const WithEvents: Story = {
  args: {
    week: buildWeek(buildTaskTables(TASKS.slice(0, 1)), TODAY, null),
    entriesByDate: buildWeekEntries(
      createTables({
        events: EVENTS,
        trips: [TRIP],
        records: [{ ...CAR_INSURANCE, renewalDate: '2027-01-12' }],
      }),
      { fromDate: TODAY, toDate: '2027-01-17', timezone: TIMEZONE, personId: null },
    ),
  },
};
export const Overdue = buildStory(buildTaskTables([OVERDUE_TASK, ...TASKS]));
export const Covered = buildStory(
  buildTaskTables(TASKS, [buildAbsence(JO, TODAY, '2027-01-14', { defaultCoverPersonId: SAM.id })]),
);
export const NeedsCover = buildStory(
  buildTaskTables(TASKS, [
    buildAbsence(JO, TODAY, '2027-01-14'),
    buildAbsence(LEO, TODAY, '2027-01-14', { isSkippedByDefault: true }),
  ]),
);
export const Empty = buildStory(buildTaskTables([]));
export const Refreshing: Story = { parameters: { isRefreshing: true, unreadCount: 3 } };
export const LongText = buildStory(LONG_TEXT_TABLES);
export const Offline: Story = { parameters: { isOffline: true } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };
export const NotificationsDenied: Story = {
  args: { banners: <ReminderBannerView status="denied" onResolve={ignoreEvent} /> },
};

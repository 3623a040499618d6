import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  CREW,
  HOUSEHOLD_ID,
  ignoreEvent,
  LEO,
  LONG_TITLE,
  MIA,
  PERSONS,
  SAM,
  TIMEZONE,
  TODAY,
} from '../../../../dev/storybook/fixtures';
import { buildOccurrence } from '../../../../domain/tasks/generateOccurrences';
import type { Task } from '../../../../domain/tasks/rows';
import type { WeekItem } from '../../../../domain/tasks/week';
import { WeekView } from './WeekScreen.view';

function buildItem(title: string, assigneeId: string, overrides: Partial<Task> = {}): WeekItem {
  const task: Task = {
    id: title,
    householdId: HOUSEHOLD_ID,
    title,
    kind: 'chore',
    assigneeIds: [assigneeId],
    startDate: TODAY,
    rrule: null,
    reminderTime: null,
    important: false,
    seriesId: title,
    createdBy: SAM.id,
    generatedThroughDate: TODAY,
    ...overrides,
  };
  return { task, occurrence: buildOccurrence(task, TODAY, assigneeId) };
}

const DONE_ITEM = buildItem('Feed the dog', MIA.id);
Object.assign(DONE_ITEM.occurrence, {
  status: 'done',
  doneBy: MIA.id,
  doneAt: '2027-01-10T20:12:00.000Z',
});

export default {
  title: 'Tasks/Week',
  component: WeekView,
  args: {
    days: [
      {
        date: TODAY,
        items: [
          DONE_ITEM,
          buildItem('Put the bins out', SAM.id, { reminderTime: '18:30' }),
          buildItem('Pack swimming bag', LEO.id, { reminderTime: '19:00', important: true }),
        ],
      },
      {
        date: '2027-01-12',
        items: [
          buildItem('Water the garden', MIA.id),
          buildItem('Book car service', SAM.id, { kind: 'oneoff' }),
        ],
      },
    ],
    today: TODAY,
    timezone: TIMEZONE,
    crew: CREW,
    persons: PERSONS,
    selectedPersonId: null,
    onSelectPerson: ignoreEvent,
    onCheckedChange: ignoreEvent,
    onOpenTask: ignoreEvent,
    onAddTask: ignoreEvent,
  },
  parameters: { tab: 'Week' },
} satisfies Meta<typeof WeekView>;

type Story = StoryObj<typeof WeekView>;

export const Filled: Story = {};
export const Empty: Story = { args: { days: [] } };
export const Refreshing: Story = { parameters: { isRefreshing: true, unreadCount: 3 } };
export const LongText: Story = {
  args: { days: [{ date: TODAY, items: [buildItem(LONG_TITLE, SAM.id)] }] },
};
export const Offline: Story = { parameters: { isOffline: true } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };

import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { EVENTS, LONG_TEXT_EVENT } from '../../../../dev/storybook/calendarFixtures';
import {
  CREW,
  ignoreEvent,
  MIA,
  PERSONS,
  TIMEZONE,
  TODAY,
} from '../../../../dev/storybook/fixtures';
import { buildAbsence } from '../../../../dev/storybook/taskFixtures';
import { TRIP } from '../../../../dev/storybook/travelFixtures';
import { buildCalendarEntries, type EntriesByDate } from '../../../../domain/calendar/entries';
import { getMonthRange } from '../../../../domain/calendar/months';
import { createTables, type RowsByCollection } from '../../../../domain/core/tables';
import { CalendarView } from './CalendarScreen.view';

const ROWS = {
  events: EVENTS,
  trips: [TRIP],
  absences: [buildAbsence(MIA, '2027-01-26', '2027-01-27')],
};

function buildEntries(rows: RowsByCollection, range = getMonthRange(TODAY)): EntriesByDate {
  const query = { ...range, timezone: TIMEZONE, personId: null };
  return buildCalendarEntries(createTables(rows), query, { country: 'AU', region: 'NSW' });
}

export default {
  title: 'Calendar/Calendar',
  component: CalendarView,
  args: {
    layout: 'month',
    selectedDate: TODAY,
    entriesByDate: buildEntries(ROWS),
    today: TODAY,
    timezone: TIMEZONE,
    crew: CREW,
    persons: PERSONS,
    selectedPersonId: null,
    holidays: { region: 'NSW', isShown: true, onChange: ignoreEvent },
    onSelectLayout: ignoreEvent,
    onSelectDate: ignoreEvent,
    onSelectPerson: ignoreEvent,
    onExtendAgenda: ignoreEvent,
    onOpenEntry: ignoreEvent,
    onAddEvent: ignoreEvent,
  },
  parameters: { tab: 'Calendar' },
} satisfies Meta<typeof CalendarView>;

type Story = StoryObj<typeof CalendarView>;

export const Month: Story = {};
export const Holiday: Story = { args: { selectedDate: '2027-01-26' } };
export const EmptyDay: Story = { args: { selectedDate: '2027-09-01', entriesByDate: new Map() } };
export const Agenda: Story = {
  args: {
    layout: 'agenda',
    entriesByDate: buildEntries(ROWS, { fromDate: TODAY, toDate: '2027-03-31' }),
  },
};
export const EmptyAgenda: Story = {
  args: { layout: 'agenda', entriesByDate: new Map([['2027-03-31', []]]) },
};
export const LongText: Story = {
  args: { layout: 'agenda', entriesByDate: buildEntries({ events: [LONG_TEXT_EVENT] }) },
};
export const Refreshing: Story = { parameters: { isRefreshing: true } };
export const Offline: Story = { parameters: { isOffline: true } };
export const ReadOnly: Story = { parameters: { isReadOnly: true } };

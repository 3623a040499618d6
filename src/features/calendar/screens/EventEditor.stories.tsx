import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  BIRTHDAY,
  LONG_TEXT_EVENT,
  WEEKLY_EVENT,
} from '../../../../dev/storybook/calendarFixtures';
import { CREW, ignoreSubmission, SAM, TIMEZONE, TODAY } from '../../../../dev/storybook/fixtures';
import type { CalendarEvent } from '../../../../domain/calendar/rows';
import { getScopedEvent } from '../editScope';
import { buildNewEventValues, buildStoredEventValues } from '../eventForm';
import { EventEditorView } from './EventEditorScreen.view';

export default {
  title: 'Calendar/EventEditor',
  component: EventEditorView,
  args: {
    initialValues: buildNewEventValues(TODAY, TIMEZONE),
    today: TODAY,
    timezone: TIMEZONE,
    crew: CREW,
    currentPersonId: SAM.id,
    onSubmit: ignoreSubmission,
  },
} satisfies Meta<typeof EventEditorView>;

type Story = StoryObj<typeof EventEditorView>;

function buildStory(storedEvent: CalendarEvent, args: Story['args']): Story {
  return { args: { storedEvent, initialValues: buildStoredEventValues(storedEvent), ...args } };
}

export const New: Story = {};
export const OneDate = buildStory(getScopedEvent(WEEKLY_EVENT, '2027-01-18', 'date'), {
  scope: 'date',
});
export const Birthday = buildStory(BIRTHDAY, { scope: 'all' });
export const LongTextInAnotherZone = buildStory(LONG_TEXT_EVENT, { timezone: 'Australia/Perth' });

import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  BIRTHDAY,
  LONG_TEXT_EVENT,
  NIGHT_SHIFT,
  PRIVATE_EVENT,
  WEEKLY_EVENT,
} from '../../../../dev/storybook/calendarFixtures';
import { CREW, ignoreEvent, SAM, TIMEZONE, TODAY } from '../../../../dev/storybook/fixtures';
import { findEventOccurrence } from '../../../../domain/calendar/occurrences';
import type { CalendarEvent } from '../../../../domain/calendar/rows';
import { ScopeSheet } from '../components/ScopeSheet';
import { EventDetailView } from './EventDetailScreen.view';

export default {
  title: 'Calendar/EventDetail',
  component: EventDetailView,
  args: {
    today: TODAY,
    crew: CREW,
    currentPersonId: SAM.id,
    onEdit: ignoreEvent,
    onDelete: ignoreEvent,
    onChangeAudience: ignoreEvent,
  },
} satisfies Meta<typeof EventDetailView>;

type Story = StoryObj<typeof EventDetailView>;

function buildStory(event: CalendarEvent, timezone = TIMEZONE): Story {
  return {
    args: { timezone, occurrence: findEventOccurrence(event, TODAY, timezone) ?? undefined },
  };
}

export const Repeating = buildStory(WEEKLY_EVENT);
export const PrivateInAnotherZone = buildStory(PRIVATE_EVENT, 'Australia/Perth');
export const SharedWithMe = buildStory(NIGHT_SHIFT);
export const LongText = buildStory(LONG_TEXT_EVENT);
export const ReadOnly: Story = { ...buildStory(BIRTHDAY), parameters: { isReadOnly: true } };
export const Scope: Story = {
  render: () => (
    <ScopeSheet
      isOpen
      action="edit"
      scopes={['date', 'following', 'all']}
      onSelect={ignoreEvent}
      onClose={ignoreEvent}
    />
  ),
};

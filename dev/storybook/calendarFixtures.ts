import { EVENT_DEFAULTS } from '../../domain/calendar/eventMutations';
import type { CalendarEvent } from '../../domain/calendar/rows';
import { deriveId } from '../../domain/core/ids';
import { buildAllDayPeriod, buildTimedPeriod } from '../harness/events';
import {
  HOUSEHOLD_ID,
  JO,
  LEO,
  LONG_NAMED_PERSON,
  LONG_TITLE,
  MIA,
  SAM,
  TIMEZONE,
  TODAY,
} from './fixtures';

export function buildEvent(title: string, overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    ...EVENT_DEFAULTS,
    ...buildTimedPeriod(TODAY, '10:00', '10:45'),
    id: deriveId('event', title),
    householdId: HOUSEHOLD_ID,
    ownerId: SAM.id,
    title,
    timezone: TIMEZONE,
    ...overrides,
  };
}

export const PRIVATE_EVENT = buildEvent('Dentist', { visibility: 'private', reminderMinutes: 60 });

export const WEEKLY_EVENT = buildEvent('Swimming lesson', {
  ...buildTimedPeriod(TODAY, '16:00', '16:30'),
  type: 'activity',
  rrule: 'FREQ=WEEKLY;BYDAY=MO',
  personIds: [LEO.id],
  location: 'Lambton Pool',
  note: 'Bring goggles and a dry towel.',
  reminderMinutes: 30,
});

export const NIGHT_SHIFT = buildEvent('Night shift', {
  ...buildTimedPeriod('2027-01-12', '22:00', '06:00'),
  type: 'shift',
  rrule: 'FREQ=DAILY;COUNT=2',
  ownerId: JO.id,
  personIds: [JO.id],
  visibility: 'chosen',
  viewerIds: [SAM.id],
});

export const BIRTHDAY = buildEvent('Nan’s birthday', {
  ...buildAllDayPeriod('2027-01-23'),
  type: 'birthday',
  rrule: 'FREQ=YEARLY',
  reminderMinutes: 10_080,
});

export const LONG_TEXT_EVENT = buildEvent(LONG_TITLE, {
  end: '2027-01-14T05:00:00.000Z',
  personIds: [SAM.id, JO.id, MIA.id, LONG_NAMED_PERSON.id],
  location: LONG_TITLE,
  note: `${LONG_TITLE}. ${LONG_TITLE}.`,
  important: true,
  visibility: 'chosen',
  viewerIds: [JO.id, MIA.id],
});

export const EVENTS = [
  PRIVATE_EVENT,
  WEEKLY_EVENT,
  NIGHT_SHIFT,
  BIRTHDAY,
  buildEvent('Car service', buildTimedPeriod('2027-01-05', '08:00', '12:30')),
];

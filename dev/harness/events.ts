import { toEventPeriod, type EventPeriod } from '../../domain/calendar/schedule';
import { createId } from '../../domain/core/ids';
import { addDays } from '../../domain/dates/calendarDates';
import type { MutationInput } from '../../domain/mutations';
import type { TestClient } from './TestClient';

/** Creates an event on Monday 11 January 2027, 10:00 to 10:45 in Sydney, and returns its id. */
export async function addEvent(
  author: Pick<TestClient, 'mutate'>,
  overrides: Partial<MutationInput<'createEvent'>> = {},
): Promise<string> {
  const id = createId();
  await author.mutate('createEvent', {
    title: 'Dentist',
    type: 'appointment',
    start: '2027-01-10T23:00:00Z',
    end: '2027-01-10T23:45:00Z',
    ...overrides,
    id,
  });
  return id;
}

/** Sydney times. An `endTime` before `startTime` falls on the next day. */
export function buildTimedPeriod(
  startDate: string,
  startTime: string,
  endTime: string,
): EventPeriod {
  const endDate = endTime < startTime ? addDays(startDate, 1) : startDate;
  return toEventPeriod({ startDate, endDate, times: { startTime, endTime } }, 'Australia/Sydney');
}

export function buildAllDayPeriod(start: string, end = start): EventPeriod & { allDay: true } {
  return { allDay: true, start, end };
}

import { createId } from '../../domain/core/ids';
import { addDays } from '../../domain/dates/calendarDates';
import { toInstant } from '../../domain/dates/zonedTime';
import { addRecord } from '../harness/records';
import { DEMO_TIMEZONE, type DemoHousehold } from './demoHousehold';

/** Adds sources whose reminders fell due within the last day, which the server then delivers. */
export async function seedInbox({ sam, today }: DemoHousehold, now: Date): Promise<void> {
  const startDate = addDays(today, -2);
  await sam.mutate(
    'createTask',
    {
      id: createId(),
      title: 'Run the dishwasher',
      kind: 'routine',
      startDate,
      rrule: 'FREQ=DAILY;COUNT=2',
      reminderTime: '22:30',
    },
    toInstant(startDate, '06:00', DEMO_TIMEZONE),
  );
  const isPastNine = now.toISOString() >= toInstant(today, '09:00', DEMO_TIMEZONE);
  await addRecord(sam, {
    area: 'records',
    category: 'renewal',
    title: 'Roadside assistance',
    renewalDate: addDays(today, isPastNine ? 30 : 29),
  });
}

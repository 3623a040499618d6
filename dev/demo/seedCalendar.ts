import { addDays, getIsoWeekday } from '../../domain/dates/calendarDates';
import { DAY_MINUTES } from '../../domain/dates/durations';
import { addEvent, buildAllDayPeriod, buildTimedPeriod } from '../harness/events';
import type { DemoHousehold } from './demoHousehold';

async function seedRepeatingEvents({ sam, jo, mia, leoId, today }: DemoHousehold): Promise<void> {
  const lastSunday = addDays(today, -getIsoWeekday(today));
  const lessonId = await addEvent(jo, {
    ...buildTimedPeriod(addDays(today, -14), '16:00', '16:30'),
    title: 'Swimming lesson',
    type: 'activity',
    rrule: 'FREQ=WEEKLY',
    personIds: [leoId],
    location: 'Lambton Pool',
    reminderMinutes: 60,
  });
  await jo.mutate('changeEventOnDate', {
    id: lessonId,
    date: addDays(today, 14),
    changedFields: { title: 'Swimming assessment', note: 'Parents can watch from the stand.' },
  });
  await addEvent(mia, {
    ...buildTimedPeriod(addDays(lastSunday, -1), '09:30', '11:00'),
    title: 'Netball',
    type: 'activity',
    rrule: 'FREQ=WEEKLY;BYDAY=SA;COUNT=12',
    personIds: [mia.personId],
    location: 'National Park courts',
  });
  await addEvent(jo, {
    ...buildTimedPeriod(addDays(lastSunday, 2), '22:00', '06:30'),
    title: 'Night shift',
    type: 'shift',
    rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,WE',
    personIds: [jo.personId],
    reminderMinutes: 60,
    important: true,
  });
  await addEvent(sam, {
    ...buildAllDayPeriod(addDays(today, 12)),
    title: 'Nan’s birthday',
    type: 'birthday',
    reminderMinutes: 7 * DAY_MINUTES,
  });
}

async function seedSingleEvents({ sam, jo, mia, today }: DemoHousehold): Promise<void> {
  await addEvent(sam, {
    ...buildTimedPeriod(today, '10:00', '10:45'),
    title: 'Dentist',
    visibility: 'private',
    reminderMinutes: 60,
  });
  await addEvent(jo, {
    ...buildTimedPeriod(addDays(today, 3), '13:15', '14:00'),
    title: 'Physio',
    visibility: 'private',
  });
  await addEvent(jo, {
    ...buildTimedPeriod(addDays(today, 2), '12:00', '13:00'),
    title: 'Pick up Mia’s surprise present',
    visibility: 'chosen',
    viewerIds: [sam.personId],
    personIds: [sam.personId],
  });
  await addEvent(sam, {
    ...buildTimedPeriod(addDays(today, -3), '15:30', '16:15'),
    title: 'Orthodontist',
    personIds: [mia.personId, sam.personId],
    note: 'Take the health fund card.',
  });
  await addEvent(mia, {
    ...buildAllDayPeriod(addDays(today, 19), addDays(today, 21)),
    title: 'Band camp',
    type: 'activity',
    personIds: [mia.personId],
  });
}

export async function seedCalendar(household: DemoHousehold): Promise<void> {
  await seedRepeatingEvents(household);
  await seedSingleEvents(household);
}

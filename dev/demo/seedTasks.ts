import { createId } from '../../domain/core/ids';
import { addDays } from '../../domain/dates/calendarDates';
import { toInstant } from '../../domain/dates/zonedTime';
import type { MutationInput } from '../../domain/mutations';
import { DEMO_TIMEZONE, type DemoHousehold } from './demoHousehold';

export async function seedTasks({ sam, jo, mia, leoId, today }: DemoHousehold): Promise<void> {
  const firstDate = addDays(today, -3);

  /** Creates a weekly chore that starts today, unless `overrides` say otherwise. */
  async function createTask(
    title: string,
    assigneeIds: string[],
    overrides: Partial<MutationInput<'createTask'>>,
  ): Promise<string> {
    const id = createId();
    await sam.mutate(
      'createTask',
      {
        id,
        title,
        assigneeIds,
        kind: 'chore',
        startDate: today,
        rrule: 'FREQ=WEEKLY',
        ...overrides,
      },
      toInstant(firstDate, '06:00', DEMO_TIMEZONE),
    );
    return id;
  }

  const feedDogId = await createTask('Feed the dog', [mia.personId], {
    kind: 'routine',
    startDate: firstDate,
    rrule: 'FREQ=DAILY',
    reminderTime: '07:00',
  });
  await createTask('Put the bins out', [jo.personId, mia.personId], {
    assignmentMode: 'rotation',
    reminderTime: '18:30',
  });
  await createTask('Pack swimming bag', [leoId], {
    kind: 'routine',
    reminderTime: '15:00',
    important: true,
  });
  await createTask('Water the garden', [sam.personId, mia.personId], {
    startDate: addDays(today, 1),
    rrule: 'FREQ=DAILY;INTERVAL=2',
  });
  await createTask('Book car service', [sam.personId], {
    kind: 'oneoff',
    rrule: null,
    startDate: addDays(today, 1),
  });
  await createTask('Mow the lawn', [sam.personId], { startDate: addDays(today, -2) });
  await createTask('Tidy your room', [mia.personId, leoId], {
    assignmentMode: 'each',
    startDate: addDays(today, 3),
  });
  await createTask('Practise piano', [mia.personId], {
    kind: 'routine',
    pausedFrom: today,
    pausedUntil: addDays(today, 20),
  });

  for (const { id, taskId, dueDate } of await mia.listRows('taskOccurrences')) {
    if (taskId === feedDogId && dueDate <= today) {
      await mia.mutate('completeOccurrence', { id }, toInstant(dueDate, '07:12', DEMO_TIMEZONE));
    }
  }

  await jo.mutate('createAbsence', {
    id: createId(),
    personId: jo.personId,
    from: today,
    to: addDays(today, 2),
    defaultCoverPersonId: sam.personId,
  });
}

import { createId } from '../../domain/core/ids';
import { addDays } from '../../domain/dates/calendarDates';
import { toInstant } from '../../domain/dates/zonedTime';
import type { MutationInput } from '../../domain/mutations';
import { DEMO_TIMEZONE, type DemoHousehold } from './demoHousehold';

export async function seedTasks({ sam, jo, mia, leoId, today }: DemoHousehold): Promise<void> {
  const feedDogId = createId();
  const tasks: MutationInput<'createTask'>[] = [
    {
      id: feedDogId,
      title: 'Feed the dog',
      kind: 'routine',
      assigneeIds: [mia.personId],
      startDate: today,
      rrule: 'FREQ=DAILY',
      reminderTime: '07:00',
    },
    {
      id: createId(),
      title: 'Put the bins out',
      kind: 'chore',
      assigneeIds: [jo.personId],
      startDate: today,
      rrule: 'FREQ=WEEKLY',
      reminderTime: '18:30',
    },
    {
      id: createId(),
      title: 'Pack swimming bag',
      kind: 'routine',
      assigneeIds: [leoId],
      startDate: today,
      rrule: 'FREQ=WEEKLY',
      reminderTime: '19:00',
      important: true,
    },
    {
      id: createId(),
      title: 'Water the garden',
      kind: 'chore',
      assigneeIds: [mia.personId],
      startDate: addDays(today, 1),
      rrule: 'FREQ=DAILY;INTERVAL=2',
    },
    { id: createId(), title: 'Book car service', kind: 'oneoff', startDate: addDays(today, 1) },
  ];
  for (const task of tasks) {
    await sam.mutate('createTask', task);
  }
  const occurrences = await mia.listRows('taskOccurrences');
  for (const { id } of occurrences.filter(
    row => row.taskId === feedDogId && row.dueDate === today,
  )) {
    await mia.mutate('completeOccurrence', { id }, toInstant(today, '07:12', DEMO_TIMEZONE));
  }
}

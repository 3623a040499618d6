import { deriveId } from '../core/ids';
import type { Store } from '../core/store';
import { addDays } from '../dates/calendarDates';
import { expandRecurrence } from '../recurrence/expandRecurrence';
import type { Task, TaskOccurrence } from './rows';

export const GENERATION_HORIZON_DAYS = 30;

export function buildOccurrence(task: Task, dueDate: string, assigneeId: string): TaskOccurrence {
  return {
    id: deriveId('occurrence', task.seriesId, dueDate, assigneeId),
    householdId: task.householdId,
    taskId: task.id,
    seriesId: task.seriesId,
    dueDate,
    assigneeId,
    originalAssigneeId: assigneeId,
    coverForId: null,
    status: 'pending',
    doneBy: null,
    doneAt: null,
  };
}

export async function generateTaskOccurrences(
  store: Store,
  task: Task,
  today: string,
): Promise<void> {
  const fromDate = addDays(task.generatedThroughDate, 1);
  const toDate = addDays(today, GENERATION_HORIZON_DAYS);
  const dueDates = expandRecurrence({
    rrule: task.rrule,
    startDate: task.startDate,
    fromDate,
    toDate,
  });
  if (dueDates.length === 0) {
    return;
  }
  // A completion from a phone can insert an occurrence before generation reaches its date.
  const storedOccurrences = await store.listRows('taskOccurrences', {
    seriesId: task.seriesId,
    dueDate: { gte: fromDate },
  });
  const storedIds = new Set(storedOccurrences.map(occurrence => occurrence.id));
  const missingOccurrences = dueDates
    .flatMap(dueDate =>
      task.assigneeIds.map(assigneeId => buildOccurrence(task, dueDate, assigneeId)),
    )
    .filter(occurrence => !storedIds.has(occurrence.id));
  await store.insertRows('taskOccurrences', missingOccurrences);
  await store.updateRow('tasks', task.id, { generatedThroughDate: toDate });
}

/** Extends every task to the horizon. The server stores the result; the phone only displays it. */
export async function generateOccurrences(store: Store, today: string): Promise<void> {
  const lastIncompleteDate = addDays(today, GENERATION_HORIZON_DAYS - 1);
  for (const task of await store.listRows('tasks', {
    generatedThroughDate: { lte: lastIncompleteDate },
  })) {
    await generateTaskOccurrences(store, task, today);
  }
}

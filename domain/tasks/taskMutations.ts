import { z } from 'zod';
import { idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { RequestError } from '../core/errors';
import { defineMutation, type MutationContext } from '../core/mutation';
import { deleteMatchingRows, type Store } from '../core/store';
import { assertRangeOrder } from '../core/validation';
import { assertCurrentPersons } from '../crew/persons';
import { addDays, getLaterDate } from '../dates/calendarDates';
import { getUntilDate } from '../recurrence/recurrenceRule';
import { generateTaskOccurrences } from './generateOccurrences';
import { requireEditableTask } from './permissions';
import { taskFields, type Task } from './rows';

export const createTaskInputSchema = z.object({
  id: idSchema,
  ...taskFields,
  /** Defaults to the creator. */
  assigneeIds: taskFields.assigneeIds.optional(),
  rrule: taskFields.rrule.default(null),
  reminderTime: taskFields.reminderTime.default(null),
  important: taskFields.important.default(false),
});

const updateTaskInputSchema = z.strictObject(taskFields).partial().extend({ id: idSchema });

type Schedule = Pick<Task, 'kind' | 'rrule' | 'startDate'>;

function assertValidSchedule({ kind, rrule, startDate }: Schedule): void {
  if (rrule === null) {
    return;
  }
  if (kind === 'oneoff') {
    throw new RequestError(
      400,
      'invalid_input',
      `rrule (${rrule}) must be null when kind is oneoff`,
    );
  }
  assertRangeOrder(
    { name: 'startDate', value: startDate },
    { name: 'UNTIL', value: getUntilDate(rrule) ?? startDate },
  );
}

/** A repeating task has no occurrences before the day on which it was scheduled. */
function getGenerationStartDate({ rrule, startDate }: Schedule, today: string): string {
  return rrule === null ? startDate : getLaterDate(startDate, today);
}

async function createTask(
  store: Store,
  context: MutationContext,
  input: z.output<typeof createTaskInputSchema>,
): Promise<void> {
  const task: Task = {
    ...input,
    householdId: context.householdId,
    assigneeIds: input.assigneeIds ?? [context.personId],
    seriesId: input.id,
    createdBy: context.personId,
    generatedThroughDate: addDays(getGenerationStartDate(input, context.today), -1),
  };
  assertValidSchedule(task);
  await assertCurrentPersons(store, 'assigneeIds', task.assigneeIds);
  await store.insertRows('tasks', [task]);
  await generateTaskOccurrences(store, task, context.today);
}

async function updateTask(
  store: Store,
  context: MutationContext,
  { id, ...changes }: z.output<typeof updateTaskInputSchema>,
): Promise<void> {
  const task = { ...(await requireEditableTask(store, context, id)), ...changes };
  assertValidSchedule(task);
  await assertCurrentPersons(store, 'assigneeIds', changes.assigneeIds ?? []);
  const isRescheduled = 'startDate' in changes || 'rrule' in changes || 'assigneeIds' in changes;
  if (!isRescheduled) {
    await store.updateRow('tasks', id, changes);
    return;
  }
  const generatedThroughDate = addDays(getGenerationStartDate(task, context.today), -1);
  await store.updateRow('tasks', id, { ...changes, generatedThroughDate });
  await deleteMatchingRows(store, 'taskOccurrences', {
    taskId: id,
    status: 'pending',
    dueDate: { gte: context.today },
  });
  await generateTaskOccurrences(store, { ...task, generatedThroughDate }, context.today);
}

async function deleteTask(
  store: Store,
  context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  await requireEditableTask(store, context, id);
  await deleteMatchingRows(store, 'taskOccurrences', { taskId: id });
  await store.deleteRows('tasks', [id]);
}

export const taskMutations = {
  createTask: defineMutation({
    method: 'POST',
    path: '/tasks',
    inputSchema: createTaskInputSchema,
    execute: createTask,
  }),
  updateTask: defineMutation({
    method: 'PATCH',
    path: '/tasks/:id',
    inputSchema: updateTaskInputSchema,
    execute: updateTask,
  }),
  deleteTask: defineMutation({
    method: 'DELETE',
    path: '/tasks/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteTask,
  }),
};

import { z } from 'zod';
import { RequestError } from '../core/errors';
import { dateSchema, idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { defineMutation, type MutationContext } from '../core/mutation';
import type { Store } from '../core/store';
import { assertCurrentPersons } from '../crew/persons';
import { alignStartDate } from '../recurrence/recurrenceRule';
import { requireEditableSeries } from './permissions';
import { taskFields, type Task } from './rows';
import { deleteSeries, saveSeries } from './saveSeries';
import { changeVersions, splitVersions } from './seriesChanges';

const MAX_VERSION_COUNT = 200;

const createTaskInputSchema = z.object({
  id: idSchema,
  ...taskFields,
  /** Defaults to the creator. */
  assigneeIds: taskFields.assigneeIds.optional(),
  assignmentMode: taskFields.assignmentMode.default('any'),
  rrule: taskFields.rrule.default(null),
  reminderTime: taskFields.reminderTime.default(null),
  important: taskFields.important.default(false),
  pausedFrom: dateSchema.nullable().default(null),
  pausedUntil: dateSchema.nullable().default(null),
});

const changedFieldsSchema = z.strictObject(taskFields).partial();

const updateTaskInputSchema = changedFieldsSchema.extend({ id: idSchema });

const changeFromDateInputSchema = z.object({
  id: idSchema,
  nextVersionId: idSchema,
  effectiveDate: dateSchema,
  changedFields: changedFieldsSchema,
});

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
    anchorDate: alignStartDate(input),
    supersededOn: null,
    nextVersionId: null,
    deletedOn: null,
    rescheduledOn: context.today,
    nextGenerationDate: null,
  };
  await assertCurrentPersons(store, 'assigneeIds', task.assigneeIds);
  await saveSeries(store, { versions: [] }, [task], context.today);
}

async function updateTask(
  store: Store,
  context: MutationContext,
  { id, ...changes }: z.output<typeof updateTaskInputSchema>,
): Promise<void> {
  const series = await requireEditableSeries(store, context, id);
  await assertCurrentPersons(store, 'assigneeIds', changes.assigneeIds ?? []);
  const nextVersions = changeVersions(series.versions, changes, context.today);
  await saveSeries(store, series, nextVersions, context.today);
}

async function changeTaskFromDate(
  store: Store,
  context: MutationContext,
  { id, nextVersionId, effectiveDate, changedFields }: z.output<typeof changeFromDateInputSchema>,
): Promise<void> {
  const series = await requireEditableSeries(store, context, id);
  if (series.versions.some(version => version.id === nextVersionId)) {
    throw new RequestError(409, 'already_exists', `nextVersionId (${nextVersionId}) is in use`);
  }
  if (series.versions.length >= MAX_VERSION_COUNT) {
    throw new RequestError(
      409,
      'too_many_task_versions',
      `a task has at most ${MAX_VERSION_COUNT} versions`,
    );
  }
  await assertCurrentPersons(store, 'assigneeIds', changedFields.assigneeIds ?? []);
  const versions = splitVersions(series.versions, effectiveDate, nextVersionId);
  const nextVersions = changeVersions(versions, changedFields, effectiveDate);
  await saveSeries(store, series, nextVersions, context.today);
}

async function deleteTask(
  store: Store,
  context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  await deleteSeries(store, await requireEditableSeries(store, context, id), context.today);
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
  changeTaskFromDate: defineMutation({
    method: 'POST',
    path: '/tasks/:id/change-from-date',
    inputSchema: changeFromDateInputSchema,
    execute: changeTaskFromDate,
  }),
  deleteTask: defineMutation({
    method: 'DELETE',
    path: '/tasks/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteTask,
  }),
};

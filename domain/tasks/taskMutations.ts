import { z } from 'zod';
import { RequestError } from '../core/errors';
import {
  dateSchema,
  idSchema,
  rowIdInputSchema,
  unsetFieldSchema,
  type RowIdInput,
} from '../core/fields';
import { defineMutation, type MutationContext } from '../core/mutation';
import type { Store } from '../core/store';
import { resolvePersonIds } from '../crew/personIds';
import { alignStartDate } from '../recurrence/recurrenceRule';
import { requireEditableSeries } from './permissions';
import { taskFields, type Task, type TaskChanges } from './rows';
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
  supersededOn: unsetFieldSchema,
  nextVersionId: unsetFieldSchema,
});

const changedFieldsSchema = z.strictObject(taskFields).partial();

const updateTaskInputSchema = changedFieldsSchema.extend({ id: idSchema });

const changeFromDateInputSchema = z.object({
  id: idSchema,
  nextVersionId: idSchema,
  effectiveDate: dateSchema,
  changedFields: changedFieldsSchema,
});

/** The assignees stay unchanged if every requested one has since been removed. */
async function resolveChanges(
  store: Store,
  { editedAt }: MutationContext,
  { assigneeIds = [], ...fields }: z.output<typeof changedFieldsSchema>,
): Promise<TaskChanges> {
  const changes: TaskChanges = fields;
  const currentIds = await resolvePersonIds(store, 'assigneeIds', assigneeIds);
  if (currentIds.length > 0) {
    changes.assigneeIds = currentIds;
  }
  if (fields.reminderTime !== undefined) {
    changes.reminderSetAt = editedAt;
  }
  return changes;
}

async function createTask(
  store: Store,
  context: MutationContext,
  input: z.output<typeof createTaskInputSchema>,
): Promise<void> {
  const assigneeIds = await resolvePersonIds(store, 'assigneeIds', input.assigneeIds ?? []);
  const task: Task = {
    ...input,
    householdId: context.householdId,
    assigneeIds: assigneeIds.length > 0 ? assigneeIds : [context.personId],
    seriesId: input.id,
    createdBy: context.personId,
    anchorDate: alignStartDate(input),
    deletedOn: null,
    rescheduledOn: context.today,
    reminderSetAt: input.reminderTime === null ? null : context.editedAt,
    nextGenerationDate: null,
  };
  await saveSeries(store, { versions: [] }, [task], context.today);
}

async function updateTask(
  store: Store,
  context: MutationContext,
  { id, ...changedFields }: z.output<typeof updateTaskInputSchema>,
): Promise<void> {
  const series = await requireEditableSeries(store, context, id);
  const changes = await resolveChanges(store, context, changedFields);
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
  const changes = await resolveChanges(store, context, changedFields);
  const versions = splitVersions(series.versions, effectiveDate, nextVersionId);
  const nextVersions = changeVersions(versions, changes, effectiveDate);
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

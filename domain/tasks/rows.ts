import { z } from 'zod';
import {
  dateSchema,
  idListSchema,
  idSchema,
  instantSchema,
  rowKeyFields,
  timeSchema,
  titleSchema,
} from '../core/fields';
import { describeRule } from '../core/validation';
import { recurrenceRuleSchema } from '../recurrence/supportedRules';

export const TASK_KINDS = ['routine', 'chore', 'oneoff'] as const;

/** How several assignees share a date: any one of them, each of them, or one in turn. */
export const ASSIGNMENT_MODES = ['any', 'each', 'rotation'] as const;

/** The fields that a person edits. */
export const taskFields = {
  title: titleSchema,
  kind: z.enum(TASK_KINDS),
  assigneeIds: idListSchema.refine(
    ids => ids.length > 0,
    describeRule({ code: 'person_required', description: 'must hold at least one id' }),
  ),
  assignmentMode: z.enum(ASSIGNMENT_MODES),
  startDate: dateSchema,
  rrule: recurrenceRuleSchema.nullable(),
  reminderTime: timeSchema.nullable(),
  important: z.boolean(),
};

/** One version of a task. The versions of a series apply to consecutive ranges of dates. */
const taskSchema = z.object({
  ...rowKeyFields,
  ...taskFields,
  /** The id of the task's first version. */
  seriesId: idSchema,
  createdBy: idSchema,
  /** The date from which the rule's phase, count and rotation run. */
  anchorDate: dateSchema,
  pausedFrom: dateSchema.nullable(),
  pausedUntil: dateSchema.nullable(),
  supersededOn: dateSchema.nullable(),
  nextVersionId: idSchema.nullable(),
  /** Set on a deleted task that remains because completions refer to it. */
  deletedOn: dateSchema.nullable(),
  /** The date of the latest schedule edit. An edit that syncs late changes no earlier occurrence. */
  rescheduledOn: dateSchema,
  /** The latest edit of `reminderTime`. An earlier instant causes no reminder. */
  reminderSetAt: instantSchema.nullable(),
  /** The first due date that generation has not reached, or null if none remains. */
  nextGenerationDate: dateSchema.nullable(),
});
export type Task = z.output<typeof taskSchema>;
export type TaskValues = Pick<Task, keyof typeof taskFields>;
export type TaskChanges = Partial<TaskValues & Pick<Task, 'reminderSetAt'>>;

const taskOccurrenceSchema = z.object({
  ...rowKeyFields,
  taskId: idSchema,
  seriesId: idSchema,
  dueDate: dateSchema,
  /** Who is to do it, after reassignment and cover. */
  assigneeId: idSchema,
  originalAssigneeId: idSchema,
  /** Replaces the original assignee for this date. */
  reassignedToId: idSchema.nullable(),
  /** Cover that was chosen on the occurrence. It overrides the absence's choices and ends with it. */
  chosenCoverId: idSchema.nullable(),
  coverForId: idSchema.nullable(),
  status: z.enum(['pending', 'done', 'skipped']),
  isSkippedByAbsence: z.boolean(),
  /** The date's occurrences form one item. Stored here so that a tick need not read the task. */
  isShared: z.boolean(),
  doneBy: idSchema.nullable(),
  doneAt: instantSchema.nullable(),
});
export type TaskOccurrence = z.output<typeof taskOccurrenceSchema>;

export const taskRowSchemas = { tasks: taskSchema, taskOccurrences: taskOccurrenceSchema };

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
import { recurrenceRuleSchema } from '../recurrence/recurrenceRule';

export const TASK_KINDS = ['routine', 'chore', 'oneoff'] as const;

/** The fields that a person edits. */
export const taskFields = {
  title: titleSchema,
  kind: z.enum(TASK_KINDS),
  assigneeIds: idListSchema.refine(
    ids => ids.length > 0,
    describeRule({ code: 'person_required', description: 'must hold at least one id' }),
  ),
  startDate: dateSchema,
  rrule: recurrenceRuleSchema.nullable(),
  reminderTime: timeSchema.nullable(),
  important: z.boolean(),
};

export const taskSchema = z.object({
  ...rowKeyFields,
  ...taskFields,
  /** The id of the task's first version. */
  seriesId: idSchema,
  createdBy: idSchema,
  /** Generation continues after this date, so it never recreates an occurrence. */
  generatedThroughDate: dateSchema,
});
export type Task = z.output<typeof taskSchema>;

export const taskOccurrenceSchema = z.object({
  ...rowKeyFields,
  taskId: idSchema,
  seriesId: idSchema,
  dueDate: dateSchema,
  assigneeId: idSchema,
  originalAssigneeId: idSchema,
  coverForId: idSchema.nullable(),
  status: z.enum(['pending', 'done', 'skipped']),
  doneBy: idSchema.nullable(),
  doneAt: instantSchema.nullable(),
});
export type TaskOccurrence = z.output<typeof taskOccurrenceSchema>;

export const taskRowSchemas = { tasks: taskSchema, taskOccurrences: taskOccurrenceSchema };

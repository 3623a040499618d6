import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { pickChangedFields } from '../../../domain/core/changedFields';
import { dateSchema } from '../../../domain/core/fields';
import { describeRule } from '../../../domain/core/validation';
import { isEndBeforeStart } from '../../../domain/recurrence/recurrenceRule';
import { taskFields, type Task, type TaskValues } from '../../../domain/tasks/rows';

export const taskFormSchema = z
  .object({
    ...taskFields,
    /** `null` edits the task from today. A date leaves it as it is until then. */
    effectiveDate: dateSchema.nullable(),
  })
  .transform(values => ({ ...values, rrule: values.kind === 'oneoff' ? null : values.rrule }))
  .refine(
    values => !isEndBeforeStart(values),
    describeRule(
      { code: 'end_before_start', description: 'UNTIL must not precede startDate' },
      'rrule',
    ),
  );

export type TaskFormValues = z.output<typeof taskFormSchema>;
export type TaskForm = UseFormReturn<TaskFormValues, unknown, TaskFormValues>;

export function buildNewTaskValues(personId: string, today: string): TaskFormValues {
  return {
    title: '',
    kind: 'chore',
    assigneeIds: [personId],
    assignmentMode: 'any',
    startDate: today,
    rrule: 'FREQ=WEEKLY',
    reminderTime: null,
    important: false,
    effectiveDate: null,
  };
}

/** The form starts at `anchorDate`, so that it previews the series' true phase, count and turns. */
export function buildStoredTaskValues(version: Task, effectiveDate: string | null): TaskFormValues {
  return { ...version, startDate: version.anchorDate, effectiveDate };
}

/** A changed rule is sent with its start date, because the form previewed the two together. */
export function pickTaskChanges(
  initialValues: TaskValues,
  values: TaskValues,
): Partial<TaskValues> {
  const changes = pickChangedFields(initialValues, values);
  return changes.rrule === undefined ? changes : { ...changes, startDate: values.startDate };
}

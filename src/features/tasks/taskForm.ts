import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { hasFields, pickChangedFields } from '../../../domain/core/changedFields';
import { dateSchema } from '../../../domain/core/fields';
import { describeRule } from '../../../domain/core/validation';
import { addDays } from '../../../domain/dates/calendarDates';
import { isEndBeforeStart } from '../../../domain/recurrence/recurrenceRule';
import { taskFields, type Task, type TaskValues } from '../../../domain/tasks/rows';
import { getVersionOn } from '../../../domain/tasks/series';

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
function getVersionValues(version: Task): TaskValues {
  return { ...z.object(taskFields).parse(version), startDate: version.anchorDate };
}

export function buildStoredTaskValues(version: Task, effectiveDate: string | null): TaskFormValues {
  return { ...getVersionValues(version), effectiveDate };
}

/** A changed rule is sent with its start date, because the form previewed the two together. */
function pickTaskChanges(previousValues: TaskValues, values: TaskValues): Partial<TaskValues> {
  const changes = pickChangedFields(previousValues, values);
  return changes.rrule === undefined ? changes : { ...changes, startDate: values.startDate };
}

interface TaskEdit {
  effectiveDate: string | null;
  changedFields: Partial<TaskValues>;
}

/**
 * Lists the edits after which the task matches the form from its effective date.
 * `savedChangeDate` is set when the form opened on a change that is still to come.
 */
export function listTaskEdits(
  versions: readonly Task[],
  savedChangeDate: string | null,
  { effectiveDate, ...values }: TaskFormValues,
  today: string,
): TaskEdit[] {
  const getValuesOn = (date: string): TaskValues => getVersionValues(getVersionOn(versions, date));
  const changedFields = pickTaskChanges(getValuesOn(effectiveDate ?? today), values);
  if (hasFields(changedFields)) {
    return [{ effectiveDate, changedFields }];
  }
  if (savedChangeDate === null || effectiveDate === null || effectiveDate <= savedChangeDate) {
    return [];
  }
  // Only the date moved, which postpones the saved change.
  const earlierValues = getValuesOn(addDays(savedChangeDate, -1));
  return [
    { effectiveDate: savedChangeDate, changedFields: pickTaskChanges(values, earlierValues) },
    { effectiveDate, changedFields: pickTaskChanges(earlierValues, values) },
  ];
}

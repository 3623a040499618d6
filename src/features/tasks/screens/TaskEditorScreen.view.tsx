import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Person } from '../../../../domain/crew/rows';
import { TASK_KINDS, taskFields } from '../../../../domain/tasks/rows';
import {
  DateRow,
  FormScreen,
  FormTextField,
  PersonPicker,
  RowGroup,
  Section,
  SegmentedControl,
  SelectRow,
  SwitchRow,
  TimeRow,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';

const formSchema = z
  .object(taskFields)
  .transform(values => ({ ...values, rrule: values.kind === 'oneoff' ? null : values.rrule }));
export type TaskValues = z.output<typeof formSchema>;

interface TaskEditorViewProps {
  initialValues: TaskValues;
  today: string;
  crew: Person[];
  onSubmit: (values: TaskValues) => Promise<void>;
  /** Absent for a new task. */
  onDelete?: () => Promise<void>;
}

export function TaskEditorView({
  initialValues,
  today,
  crew,
  onSubmit,
  onDelete,
}: TaskEditorViewProps): ReactElement {
  const { t } = useTranslation('tasks');
  const form = useValidatedForm(formSchema, initialValues);
  const submission = useFormSubmission(form, { onSubmit });
  const { control } = form;
  const kind = useController({ control, name: 'kind' }).field;
  const assignees = useController({ control, name: 'assigneeIds' });
  const startDate = useController({ control, name: 'startDate' });
  const rrule = useController({ control, name: 'rrule' }).field;
  const reminderTime = useController({ control, name: 'reminderTime' }).field;
  const important = useController({ control, name: 'important' }).field;
  const repeatOptions = [
    { value: 'FREQ=DAILY', label: t('frequencies.daily') },
    { value: 'FREQ=WEEKLY', label: t('frequencies.weekly') },
  ];

  return (
    <FormScreen
      title={t(onDelete ? 'editor.editTitle' : 'editor.newTitle')}
      submission={submission}
      submitLabel={t('editor.save')}
      deleteAction={
        onDelete && {
          label: t('editor.delete'),
          confirmation: { title: t('editor.deleteTitle'), message: t('editor.deleteMessage') },
          onDelete,
        }
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('editor.title')}
        autoFocus={!onDelete}
      />
      <SegmentedControl
        label={t('editor.kind')}
        options={TASK_KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <PersonPicker
        label={t('editor.assignees')}
        persons={crew}
        selectedIds={assignees.field.value}
        error={assignees.fieldState.error?.message}
        onChange={assignees.field.onChange}
      />
      <Section title={t('editor.schedule')}>
        <RowGroup>
          <DateRow
            label={t('editor.startDate')}
            today={today}
            value={startDate.field.value}
            error={startDate.fieldState.error?.message}
            onChange={startDate.field.onChange}
          />
          {kind.value !== 'oneoff' && (
            <SelectRow
              icon={faRepeat}
              label={t('editor.repeat')}
              options={repeatOptions}
              value={rrule.value}
              onChange={rrule.onChange}
            />
          )}
          <TimeRow
            icon={faBell}
            label={t('editor.reminder')}
            placeholder={t('editor.noReminder')}
            value={reminderTime.value}
            onChange={reminderTime.onChange}
            onClear={() => reminderTime.onChange(null)}
          />
          <SwitchRow
            icon={faFlag}
            label={t('editor.important')}
            description={t('editor.importantDescription')}
            value={important.value}
            onChange={important.onChange}
          />
        </RowGroup>
      </Section>
    </FormScreen>
  );
}

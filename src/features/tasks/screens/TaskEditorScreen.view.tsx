import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../../../domain/crew/rows';
import { getLaterDate } from '../../../../domain/dates/calendarDates';
import { TASK_KINDS, type Task } from '../../../../domain/tasks/rows';
import { hasUnfinishedPause } from '../../../../domain/tasks/schedule';
import {
  Banner,
  FormScreen,
  FormTextField,
  SegmentedControl,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { formatLongDate } from '../../../i18n/format';
import { AssigneeFields } from '../components/AssigneeFields';
import { ScheduleFields } from '../components/ScheduleFields';
import { SeriesActions, type PauseControls } from '../components/SeriesActions';
import { taskFormSchema, type TaskFormValues } from '../taskForm';

export interface StoredTaskControls extends PauseControls {
  /** The date on which a change that is already saved takes effect. */
  nextChangeDate: string | null;
  onOpenNextChange: (date: string) => void;
  onDelete: () => Promise<void>;
}

interface TaskEditorViewProps {
  initialValues: TaskFormValues;
  today: string;
  crew: Person[];
  /** Absent for a new task. */
  storedTask?: StoredTaskControls;
  onSubmit: (values: TaskFormValues) => Promise<void>;
}

export function TaskEditorView({
  initialValues,
  today,
  crew,
  storedTask,
  onSubmit,
}: TaskEditorViewProps): ReactElement {
  const { t } = useTranslation('tasks');
  const form = useValidatedForm(taskFormSchema, initialValues);
  const submission = useFormSubmission(form, { onSubmit });
  const kind = useController({ control: form.control, name: 'kind' }).field;
  const nextChangeDate = storedTask?.nextChangeDate;
  const wasRepeating = initialValues.rrule !== null;

  function selectKind(nextKind: Task['kind']): void {
    // The start of a running series would make a one-off overdue at once.
    const dueDate = getLaterDate(initialValues.startDate, form.getValues('effectiveDate') ?? today);
    const startDate = form.getValues('startDate');
    if (wasRepeating && nextKind === 'oneoff' && startDate === initialValues.startDate) {
      form.setValue('startDate', dueDate);
    } else if (
      wasRepeating &&
      kind.value === 'oneoff' &&
      nextKind !== 'oneoff' &&
      startDate === dueDate
    ) {
      form.setValue('startDate', initialValues.startDate);
    }
    kind.onChange(nextKind);
  }

  return (
    <FormScreen
      title={t(storedTask ? 'editor.editTitle' : 'editor.newTitle')}
      submission={submission}
      submitLabel={t('editor.save')}
      deleteAction={
        storedTask && {
          label: t('editor.delete'),
          confirmation: { title: t('editor.deleteTitle'), message: t('editor.deleteMessage') },
          onDelete: storedTask.onDelete,
        }
      }
    >
      {nextChangeDate ? (
        <Banner
          tone="primary"
          icon={faCalendarPlus}
          message={t('editor.nextChange', { date: formatLongDate(nextChangeDate, today) })}
          onPress={() => storedTask.onOpenNextChange(nextChangeDate)}
        />
      ) : null}
      <FormTextField
        control={form.control}
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        autoFocus={!storedTask}
      />
      {storedTask && (wasRepeating || hasUnfinishedPause(storedTask.pause, today)) && (
        <SeriesActions form={form} today={today} {...storedTask} />
      )}
      <SegmentedControl
        label={t('editor.kind')}
        options={TASK_KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
        value={kind.value}
        onChange={selectKind}
      />
      <AssigneeFields form={form} crew={crew} today={today} />
      <ScheduleFields form={form} today={today} pause={storedTask?.pause} />
    </FormScreen>
  );
}

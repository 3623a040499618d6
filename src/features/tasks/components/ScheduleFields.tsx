import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { moveRecurrenceStart, type Recurrence } from '../../../../domain/recurrence/recurrenceRule';
import type { Pause } from '../../../../domain/tasks/schedule';
import { DateRow, RecurrenceRow, RowGroup, Section, SwitchRow, TimeRow } from '../../../components';
import type { TaskForm } from '../taskForm';

export function ScheduleFields({
  form: { control },
  today,
  pause,
}: {
  form: TaskForm;
  today: string;
  pause?: Pause;
}): ReactElement {
  const { t } = useTranslation('tasks');
  const [kind, effectiveDate] = useWatch({ control, name: ['kind', 'effectiveDate'] });
  const startDate = useController({ control, name: 'startDate' });
  const rrule = useController({ control, name: 'rrule' });
  const reminderTime = useController({ control, name: 'reminderTime' }).field;
  const important = useController({ control, name: 'important' }).field;
  const isRepeating = kind !== 'oneoff' && rrule.field.value !== null;

  function setRecurrence(recurrence: Recurrence): void {
    startDate.field.onChange(recurrence.startDate);
    rrule.field.onChange(recurrence.rrule);
  }

  return (
    <Section title={t('editor.schedule')}>
      <RowGroup>
        <DateRow
          label={t(isRepeating ? 'editor.startDate' : 'editor.dueDate')}
          today={today}
          value={startDate.field.value}
          error={startDate.fieldState.error?.message}
          onChange={date => setRecurrence(moveRecurrenceStart(rrule.field.value, date))}
        />
        {kind !== 'oneoff' && (
          <RecurrenceRow
            value={{ rrule: rrule.field.value, startDate: startDate.field.value }}
            today={today}
            effectiveDate={effectiveDate ?? today}
            pause={pause}
            error={rrule.fieldState.error?.message}
            onChange={setRecurrence}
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
  );
}

import { faPeopleArrows } from '@fortawesome/free-solid-svg-icons/faPeopleArrows';
import { faUserCheck } from '@fortawesome/free-solid-svg-icons/faUserCheck';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../../../domain/crew/rows';
import { listNextDates } from '../../../../domain/recurrence/expandRecurrence';
import { alignStartDate } from '../../../../domain/recurrence/recurrenceRule';
import { ASSIGNMENT_MODES, type Task } from '../../../../domain/tasks/rows';
import { listRotationOrder } from '../../../../domain/tasks/schedule';
import { OptionSheet, PersonPicker, Row, RowGroup } from '../../../components';
import { formatList } from '../../../i18n/format';
import type { TaskForm } from '../taskForm';

const MODE_ICONS = { any: faUserCheck, each: faUsers, rotation: faPeopleArrows };

interface AssigneeFieldsProps {
  form: TaskForm;
  crew: Person[];
  today: string;
}

export function AssigneeFields({
  form: { control },
  crew,
  today,
}: AssigneeFieldsProps): ReactElement {
  const { t } = useTranslation('tasks');
  const [isModeSheetOpen, setIsModeSheetOpen] = useState(false);
  const assignees = useController({ control, name: 'assigneeIds' });
  const mode = useController({ control, name: 'assignmentMode' }).field;
  const [kind, rrule, startDate, effectiveDate] = useWatch({
    control,
    name: ['kind', 'rrule', 'startDate', 'effectiveDate'],
  });
  const isRepeating = kind !== 'oneoff' && rrule !== null;
  const modes = ASSIGNMENT_MODES.filter(value => isRepeating || value !== 'rotation');

  function describeRotation(): string {
    const recurrence = {
      rrule: isRepeating ? rrule : null,
      startDate: alignStartDate({ rrule, startDate }),
    };
    const [nextDate = recurrence.startDate] = listNextDates(
      { ...recurrence, fromDate: effectiveDate ?? today },
      1,
    );
    const [firstName, ...laterNames] = listRotationOrder(
      assignees.field.value,
      recurrence,
      nextDate,
    ).flatMap(id => crew.find(person => person.id === id)?.displayName ?? []);
    return t('editor.turnOrder', { firstName, laterNames: formatList(laterNames) });
  }

  function describeMode(value: Task['assignmentMode']): string {
    return value === 'rotation' ? describeRotation() : t(`modeDescriptions.${value}`);
  }

  return (
    <>
      <PersonPicker
        label={t('editor.assignees')}
        persons={crew}
        selectedIds={assignees.field.value}
        error={assignees.fieldState.error?.message}
        onChange={assignees.field.onChange}
      />
      {assignees.field.value.length > 1 && (
        <>
          <RowGroup>
            <Row
              icon={MODE_ICONS[mode.value]}
              title={t(`modes.${mode.value}`)}
              subtitle={describeMode(mode.value)}
              onPress={() => setIsModeSheetOpen(true)}
            />
          </RowGroup>
          <OptionSheet
            isOpen={isModeSheetOpen}
            title={t('editor.mode')}
            options={modes.map(value => ({
              value,
              label: t(`modes.${value}`),
              description: describeMode(value),
              icon: MODE_ICONS[value],
            }))}
            value={mode.value}
            onChange={mode.onChange}
            onClose={() => setIsModeSheetOpen(false)}
          />
        </>
      )}
    </>
  );
}

import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../../../domain/core/tables';
import type { TaskOccurrence } from '../../../../domain/tasks/rows';
import type { WeekItem } from '../../../../domain/tasks/week';
import { Avatar, ChecklistRow } from '../../../components';
import { formatInstantTime, formatTime, formatWeekday } from '../../../i18n/format';

interface WeekItemRowProps extends WeekItem {
  persons: Table<'persons'>;
  timezone: string;
  onCheckedChange: (occurrence: TaskOccurrence, isChecked: boolean) => void;
  onOpenTask: (taskId: string) => void;
}

/** Memoised, and given only props that keep their identity, so that a tick renders one row. */
export const WeekItemRow = memo(function WeekItemRow({
  task,
  occurrence,
  persons,
  timezone,
  onCheckedChange,
  onOpenTask,
}: WeekItemRowProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { doneBy, doneAt } = occurrence;
  const isDone = occurrence.status === 'done';
  const assignee = persons.get(occurrence.assigneeId);
  const scheduleText =
    task.reminderTime === null ? t(`kinds.${task.kind}`) : formatTime(task.reminderTime);
  const completionText =
    doneBy &&
    doneAt &&
    t('week.doneBy', {
      name: persons.get(doneBy)?.displayName,
      time: formatInstantTime(doneAt, timezone),
    });
  return (
    <ChecklistRow
      title={task.title}
      subtitle={completionText ?? scheduleText}
      badges={
        task.important && !isDone
          ? [{ label: t('week.important'), tone: 'warning', icon: faFlag }]
          : []
      }
      checkboxLabel={`${task.title}, ${formatWeekday(occurrence.dueDate)}`}
      isChecked={isDone}
      isStruckThrough={isDone}
      trailing={assignee && <Avatar person={assignee} />}
      onCheckedChange={isChecked => onCheckedChange(occurrence, isChecked)}
      onOpen={() => onOpenTask(task.id)}
    />
  );
});

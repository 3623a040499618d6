import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../../../domain/core/tables';
import { getLocalDate } from '../../../../domain/dates/zonedTime';
import type { TaskSummary } from '../../../../domain/tasks/taskSummaries';
import { AvatarGroup, Row, type BadgeProps } from '../../../components';
import { formatDay, formatShortDate, joinDetails } from '../../../i18n/format';
import { describeFrequency, describePause, formatNames } from '../describeTask';

interface TaskSummaryRowProps {
  summary: TaskSummary;
  persons: Table<'persons'>;
  today: string;
  timezone: string;
  onPress?: () => void;
}

export function TaskSummaryRow({
  summary,
  persons,
  today,
  timezone,
  onPress,
}: TaskSummaryRowProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { task, lastCompletion } = summary;
  const pauseText = describePause(task, today);

  const badges: BadgeProps[] = [];
  if (summary.isOverdue) {
    badges.push({ label: t('week.overdue'), tone: 'danger' });
  }
  if (pauseText !== null) {
    badges.push({ label: pauseText, tone: 'warning', icon: faPause });
  }
  if (task.supersededOn !== null) {
    badges.push({
      label: t('allTasks.changesOn', { date: formatShortDate(task.supersededOn, today) }),
    });
  }
  if (lastCompletion !== null) {
    const label = joinDetails(
      t('allTasks.doneBy', { name: formatNames([lastCompletion.doneBy], persons) }),
      formatDay(getLocalDate(lastCompletion.doneAt, timezone), today),
    );
    badges.push({ label, tone: 'success', icon: faCheck });
  }

  return (
    <Row
      title={task.title}
      subtitle={joinDetails(
        describeFrequency(task),
        task.rrule === null && formatDay(task.anchorDate, today),
        task.assigneeIds.length > 1 &&
          task.assignmentMode !== 'any' &&
          t(`modes.${task.assignmentMode}`),
      )}
      badges={badges}
      trailing={<AvatarGroup personIds={task.assigneeIds} persons={persons} />}
      onPress={onPress}
    />
  );
}

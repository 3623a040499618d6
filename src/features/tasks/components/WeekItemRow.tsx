import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faUserClock } from '@fortawesome/free-solid-svg-icons/faUserClock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import type { Table } from '../../../../domain/core/tables';
import { areWeekItemsEqual, type WeekItem } from '../../../../domain/tasks/week';
import { AvatarGroup, ChecklistRow, type BadgeProps } from '../../../components';
import {
  formatInstantTime,
  formatShortDate,
  formatTime,
  formatWeekday,
  joinDetails,
} from '../../../i18n/format';
import { describeFrequency, formatNames } from '../describeTask';

export interface WeekItemRowProps {
  item: WeekItem;
  persons: Table<'persons'>;
  today: string;
  timezone: string;
  onCheckedChange: (item: WeekItem, isChecked: boolean) => void;
  onOpenItem: (item: WeekItem) => void;
}

function arePropsEqual(
  { item: leftItem, ...leftProps }: WeekItemRowProps,
  { item: rightItem, ...rightProps }: WeekItemRowProps,
): boolean {
  return areWeekItemsEqual(leftItem, rightItem) && shallow(leftProps, rightProps);
}

/** Memoised on the item's rows, which keep their identity, so that a tick renders one row. */
export const WeekItemRow = memo(function WeekItemRow({
  item,
  persons,
  today,
  timezone,
  onCheckedChange,
  onOpenItem,
}: WeekItemRowProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { task, occurrence, occurrences } = item;
  const { status, dueDate, doneBy, doneAt } = occurrence;
  const assigneeIds = occurrences.map(row => row.assigneeId);
  const isOverdue = dueDate < today;

  function describeStatus(): string {
    if (doneBy !== null && doneAt !== null) {
      return t('week.doneBy', {
        name: formatNames([doneBy], persons),
        time: formatInstantTime(doneAt, timezone),
      });
    }
    if (status === 'skipped') {
      return t(occurrence.isSkippedByAbsence ? 'week.skippedWhileAway' : 'week.skipped');
    }
    const coveredNames = formatNames(
      occurrences.flatMap(row => row.coverForId ?? []),
      persons,
    );
    const timeText = task.reminderTime && formatTime(task.reminderTime);
    const coverText = coveredNames && t('week.coveringFor', { names: coveredNames });
    return isOverdue ? coverText : joinDetails(timeText, coverText) || describeFrequency(task);
  }

  const badges: BadgeProps[] = [];
  if (isOverdue) {
    badges.push({
      label: t('week.wasDue', { date: formatShortDate(dueDate, today) }),
      tone: 'danger',
    });
  }
  if (item.isCoverNeeded) {
    badges.push({ label: t('week.needsCover'), tone: 'danger', icon: faUserClock });
  }
  if (task.important && status === 'pending') {
    badges.push({ label: t('week.important'), tone: 'warning', icon: faFlag });
  }

  return (
    <ChecklistRow
      title={task.title}
      subtitle={describeStatus()}
      badges={badges}
      checkboxLabel={[
        task.title,
        isOverdue ? t('week.overdue') : formatWeekday(dueDate),
        formatNames(assigneeIds, persons),
      ].join(', ')}
      isChecked={status === 'done'}
      isStruckThrough={status !== 'pending'}
      trailing={<AvatarGroup personIds={assigneeIds} persons={persons} />}
      onCheckedChange={isChecked => onCheckedChange(item, isChecked)}
      onOpen={() => onOpenItem(item)}
    />
  );
}, arePropsEqual);

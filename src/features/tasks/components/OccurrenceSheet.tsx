import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faForwardStep } from '@fortawesome/free-solid-svg-icons/faForwardStep';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../../../domain/crew/rows';
import type { WeekItem } from '../../../../domain/tasks/week';
import { PersonPicker, Row, RowGroup, Sheet, Text } from '../../../components';
import { formatLongDate } from '../../../i18n/format';

interface OccurrenceActionsProps {
  item: WeekItem;
  crew: Person[];
  canEditTask: boolean;
  onComplete: (item: WeekItem) => void;
  onSkip: (item: WeekItem) => void;
  onRestore: (item: WeekItem) => void;
  /** A `personId` of `null` undoes a reassignment. */
  onReassign: (item: WeekItem, personId: string | null) => void;
  onEditTask: (taskId: string) => void;
  onClose: () => void;
}

function OccurrenceActions({
  item,
  crew,
  canEditTask,
  onComplete,
  onSkip,
  onRestore,
  onReassign,
  onEditTask,
  onClose,
}: OccurrenceActionsProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { task, occurrence, occurrences } = item;
  const { status } = occurrence;
  const isRepeating = task.rrule !== null;
  const isTakenOver = occurrence.isShared && occurrences.some(row => row.reassignedToId !== null);

  function runAndClose(action: () => void): void {
    onClose();
    action();
  }

  return (
    <>
      {status !== 'done' && crew.length > 1 && (
        <PersonPicker
          isSingleChoice
          label={t('occurrence.give')}
          persons={crew}
          selectedIds={occurrences.map(row => row.assigneeId)}
          onChange={([personId = null]) => runAndClose(() => onReassign(item, personId))}
        />
      )}
      <RowGroup>
        {status === 'pending' && (
          <Row
            icon={faCheck}
            title={t('occurrence.complete')}
            trailing={null}
            onPress={() => runAndClose(() => onComplete(item))}
          />
        )}
        {status === 'pending' && isTakenOver && (
          <Row
            icon={faRotateLeft}
            title={t('occurrence.shareAgain')}
            trailing={null}
            onPress={() => runAndClose(() => onReassign(item, null))}
          />
        )}
        <Row
          icon={status === 'pending' ? faForwardStep : faRotateLeft}
          title={t(`occurrence.statusActions.${status}`)}
          subtitle={isRepeating ? t('occurrence.onlyThisDate') : null}
          trailing={null}
          onPress={() => runAndClose(() => (status === 'pending' ? onSkip(item) : onRestore(item)))}
        />
        {canEditTask && (
          <Row
            icon={faPen}
            title={t('editor.editTitle')}
            subtitle={isRepeating ? t('occurrence.editDescription') : null}
            onPress={() => runAndClose(() => onEditTask(task.id))}
          />
        )}
      </RowGroup>
      {!canEditTask && task.deletedOn === null && (
        <Text variant="supporting">{t('occurrence.notEditable')}</Text>
      )}
    </>
  );
}

interface OccurrenceSheetProps extends Omit<OccurrenceActionsProps, 'item'> {
  /** `null` closes the sheet. */
  item: WeekItem | null;
  today: string;
}

export function OccurrenceSheet({ item, today, ...props }: OccurrenceSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={item !== null}
      title={item?.task.title ?? ''}
      subtitle={item ? formatLongDate(item.occurrence.dueDate, today) : undefined}
      onClose={props.onClose}
    >
      {item && <OccurrenceActions item={item} {...props} />}
    </Sheet>
  );
}

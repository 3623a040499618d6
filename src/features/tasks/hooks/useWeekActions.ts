import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listActionTargets, type WeekItem } from '../../../../domain/tasks/week';
import { showErrorToast, showToast } from '../../../components';
import { useActor, useMutate, useToday } from '../../../sync/hooks';

type StatusMutationName = 'completeOccurrence' | 'reopenOccurrence' | 'skipOccurrence';

interface WeekActions {
  setItemChecked: (item: WeekItem, isChecked: boolean) => void;
  skipItem: (item: WeekItem) => void;
  reopenItem: (item: WeekItem) => void;
  reassignItem: (item: WeekItem, assigneeId: string | null) => void;
}

/** The functions keep their identity, so that memoised rows do not render again. */
export function useWeekActions(): WeekActions {
  const { t } = useTranslation(['tasks', 'common']);
  const mutate = useMutate();
  const { personId } = useActor();
  const today = useToday();

  return useMemo(() => {
    async function changeStatus(name: StatusMutationName, item: WeekItem): Promise<void> {
      await Promise.all(listActionTargets(item, personId).map(row => mutate(name, row)));
    }

    function reopenItem(item: WeekItem): void {
      changeStatus('reopenOccurrence', item).catch(showErrorToast);
    }

    function showReopenToast(message: string, item: WeekItem): void {
      showToast(message, { label: t('common:actions.undo'), onPress: () => reopenItem(item) });
    }

    async function completeItem(item: WeekItem): Promise<void> {
      await changeStatus('completeOccurrence', item);
      // A ticked item leaves Overdue, so its checkbox can no longer undo the tick.
      if (item.occurrence.dueDate < today) {
        showReopenToast(t('week.ticked'), item);
      }
    }

    return {
      reopenItem,
      setItemChecked: (item, isChecked) =>
        isChecked ? void completeItem(item).catch(showErrorToast) : reopenItem(item),
      skipItem(item) {
        changeStatus('skipOccurrence', item).then(
          () => showReopenToast(t('week.skipped'), item),
          showErrorToast,
        );
      },
      reassignItem(item, assigneeId) {
        for (const row of listActionTargets(item, personId)) {
          mutate('reassignOccurrence', { ...row, assigneeId }).catch(showErrorToast);
        }
      },
    };
  }, [mutate, personId, today, t]);
}

import { useMemo } from 'react';
import { MAX_MARKED_ID_COUNT } from '../../../../domain/notifications/mutations';
import type { Notification } from '../../../../domain/notifications/rows';
import { showErrorToast } from '../../../components';
import { usePersonSession } from '../../../session/sessionContexts';
import { useTable } from '../../../sync/hooks';
import { useReminderState } from './useReminderState';

/** The server's rows, and the due reminders for which none has arrived yet. */
export function useNotifications(): Notification[] {
  const table = useTable('notifications');
  const dueNotifications = useReminderState(state => state.dueNotifications);
  return useMemo(
    () => [...table.values(), ...dueNotifications.filter(({ id }) => !table.has(id))],
    [table, dueNotifications],
  );
}

export function useUnreadCount(): number {
  const notifications = useNotifications();
  return useMemo(
    () => notifications.filter(({ readAt }) => readAt === null).length,
    [notifications],
  );
}

export function useHasUnreadRemovalNotice(): boolean {
  const table = useTable('notifications');
  return useMemo(
    () =>
      [...table.values()].some(
        ({ kind, readAt }) => kind === 'removedFromHousehold' && readAt === null,
      ),
    [table],
  );
}

export function useMarkNotificationsRead(): (ids: string[]) => void {
  const { mutate, reminders } = usePersonSession();

  async function markNotificationsRead(ids: string[]): Promise<void> {
    for (let index = 0; index < ids.length; index += MAX_MARKED_ID_COUNT) {
      await mutate('markNotificationsRead', { ids: ids.slice(index, index + MAX_MARKED_ID_COUNT) });
    }
    reminders.refreshReadState();
  }

  return ids => void markNotificationsRead(ids).catch(showErrorToast);
}

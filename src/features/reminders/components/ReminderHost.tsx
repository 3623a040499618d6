import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReminderSource } from '../../../../domain/reminders/reminder';
import { closeAllSheets, showErrorToast, showToast } from '../../../components';
import { describeReminder } from '../../../push/describeReminder';
import type { ReminderState } from '../../../push/ReminderScheduler';
import type { PushReminder } from '../../../services/push';
import { useServices } from '../../../services/ServicesContext';
import { usePersonSession } from '../../../session/sessionContexts';
import { useMarkNotificationsRead } from '../hooks/useNotifications';
import { useOpenSource } from '../hooks/useOpenSource';
import { useReminderState } from '../hooks/useReminderState';

const MAX_ANNOUNCED_AGE_MS = 60_000;

/**
 * Asks for permission when the person first has a reminder, and opens a tapped reminder's source.
 * Without permission, it announces a reminder that falls due while the app is open.
 */
export function ReminderHost(): null {
  const { t } = useTranslation('reminders');
  const { clock, push } = useServices();
  const { database, personId, reminders } = usePersonSession();
  const markNotificationsRead = useMarkNotificationsRead();
  const openSource = useOpenSource();
  const isPermissionNeeded = useReminderState(
    state => state.permission === 'undetermined' && state.hasUpcomingReminders,
  );

  function openReminder(id: string, source: ReminderSource): void {
    markNotificationsRead([id]);
    // An open sheet would cover the source, and could not close once its tab is frozen.
    void closeAllSheets().then(() => openSource(source));
  }

  const handleTap = useEffectEvent((reminder: PushReminder) => {
    if (reminder.personId === personId) {
      openReminder(reminder.reminderId, reminder.source);
    }
  });

  const announceNewReminder = useEffectEvent(
    (state: ReminderState, previousState: ReminderState) => {
      const { tables, actor, today } = database.getVisibleData();
      const latest = state.dueNotifications.at(-1);
      if (state.permission !== 'denied' || latest === undefined || actor === null) {
        return;
      }
      const isNew =
        clock.getNow().getTime() - Date.parse(latest.deliveredAt) < MAX_ANNOUNCED_AGE_MS &&
        !previousState.dueNotifications.some(({ id }) => id === latest.id);
      const text = isNew && describeReminder(latest, { tables, today, timezone: actor.timezone });
      if (text) {
        showToast(
          text.title,
          { label: t('open'), onPress: () => openReminder(latest.id, latest) },
          faBell,
        );
      }
    },
  );

  useEffect(() => push.onReceive(reminder => handleTap(reminder)), [push]);

  useEffect(
    () =>
      reminders.store.subscribe((state, previousState) =>
        announceNewReminder(state, previousState),
      ),
    [reminders],
  );

  useEffect(() => {
    if (isPermissionNeeded) {
      reminders.requestPermission().catch(showErrorToast);
    }
  }, [isPermissionNeeded, reminders]);

  return null;
}

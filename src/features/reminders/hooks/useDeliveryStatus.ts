import { showErrorToast } from '../../../components';
import type { ReminderState } from '../../../push/ReminderScheduler';
import { useServices } from '../../../services/ServicesContext';
import { usePersonSession } from '../../../session/sessionContexts';
import { useReminderState } from './useReminderState';

/** Whether reminders ring on this phone, or the most serious reason why they may not. */
export type DeliveryStatus = 'ready' | 'undetermined' | 'denied' | 'failed' | 'inexact';

function getDeliveryStatus({
  permission,
  hasSchedulingFailed,
  canScheduleExactReminders,
}: ReminderState): DeliveryStatus {
  if (permission === 'undetermined' || permission === 'denied') {
    return permission;
  }
  if (hasSchedulingFailed) {
    return 'failed';
  }
  return canScheduleExactReminders ? 'ready' : 'inexact';
}

export function useDeliveryStatus(): { status: DeliveryStatus; onResolve: () => void } {
  const { linking, push } = useServices();
  const { reminders } = usePersonSession();
  const status = useReminderState(getDeliveryStatus);

  function resolveStatus(): Promise<void> {
    switch (status) {
      case 'undetermined':
        return reminders.requestPermission();
      case 'denied':
        return linking.openSettings();
      case 'inexact':
        return push.openAlarmSettings();
      default:
        return reminders.refreshReminders();
    }
  }

  return { status, onResolve: () => void resolveStatus().catch(showErrorToast) };
}

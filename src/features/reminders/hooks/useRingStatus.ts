import { showErrorToast } from '../../../components';
import type { ReminderState } from '../../../push/ReminderScheduler';
import { useServices } from '../../../services/ServicesContext';
import { usePersonSession } from '../../../session/sessionContexts';
import { useReminderState } from './useReminderState';

/** Whether reminders ring on this phone, or the most serious reason why they may not. */
export type RingStatus = 'ready' | 'undetermined' | 'denied' | 'failed' | 'inexact';

function getRingStatus({
  permission,
  hasSchedulingFailed,
  canRingOnTime,
}: ReminderState): RingStatus {
  if (permission === 'undetermined' || permission === 'denied') {
    return permission;
  }
  if (hasSchedulingFailed) {
    return 'failed';
  }
  return canRingOnTime ? 'ready' : 'inexact';
}

export function useRingStatus(): { status: RingStatus; onResolve: () => void } {
  const { linking, push } = useServices();
  const { reminders } = usePersonSession();
  const status = useReminderState(getRingStatus);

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

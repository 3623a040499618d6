import type { StoreApi } from 'zustand';
import { compareStrings } from '../../domain/core/lists';
import type { Push, PushReminder } from '../../src/services/push';
import type { DeviceState } from './deviceState';

function omitReminder(reminders: PushReminder[], reminderId: string): PushReminder[] {
  return reminders.filter(reminder => reminder.reminderId !== reminderId);
}

/** Moves the soonest scheduled reminder to the lock screen. */
export function deliverNextReminder(device: StoreApi<DeviceState>): void {
  device.setState(({ scheduledReminders, shownReminders }) => ({
    scheduledReminders: scheduledReminders.slice(1),
    shownReminders: [...shownReminders, ...scheduledReminders.slice(0, 1)],
  }));
}

export function tapReminder(device: StoreApi<DeviceState>, reminder: PushReminder): void {
  device.setState(state => ({
    shownReminders: omitReminder(state.shownReminders, reminder.reminderId),
    tappedReminder: reminder,
  }));
}

/** Records what is scheduled in `device`. Its permission prompt is always accepted. */
export function createFakePush(device: StoreApi<DeviceState>): Push {
  return {
    getPermission: async () => device.getState().pushPermission,
    async requestPermission() {
      if (device.getState().pushPermission === 'undetermined') {
        device.setState({ pushPermission: 'granted' });
      }
      return device.getState().pushPermission;
    },
    getToken: async () => null,
    canScheduleExactReminders: async () => device.getState().areExactAlarmsAllowed,
    openAlarmSettings: async () => device.setState({ areExactAlarmsAllowed: true }),
    scheduleReminder: async reminder =>
      device.setState(state => ({
        scheduledReminders: [
          ...omitReminder(state.scheduledReminders, reminder.reminderId),
          reminder,
        ].sort((left, right) => compareStrings(left.at, right.at)),
      })),
    cancelReminder: async reminderId =>
      device.setState(state => ({
        scheduledReminders: omitReminder(state.scheduledReminders, reminderId),
        shownReminders: omitReminder(state.shownReminders, reminderId),
      })),
    cancelAllReminders: async () => device.setState({ scheduledReminders: [], shownReminders: [] }),
    onReceive(listener) {
      function reportTap(): void {
        const { tappedReminder } = device.getState();
        if (tappedReminder !== null) {
          device.setState({ tappedReminder: null });
          listener(tappedReminder);
        }
      }
      queueMicrotask(reportTap);
      return device.subscribe(reportTap);
    },
  };
}

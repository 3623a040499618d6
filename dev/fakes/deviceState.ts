import type { PushPermission, PushReminder } from '../../src/services/push';
import type { BillingOutcome } from './fakeBilling';
import type { LocationOutcome } from './fakeGeolocation';

/** What the fake device services read and record. Controls and browser tests set and inspect it. */
export interface DeviceState {
  isOnline: boolean;
  clockOffsetMs: number;
  timezone: string;
  billingOutcome: BillingOutcome;
  isCameraAllowed: boolean;
  locationOutcome: LocationOutcome;
  pushPermission: PushPermission;
  areExactAlarmsAllowed: boolean;
  /** Soonest first. */
  scheduledReminders: PushReminder[];
  shownReminders: PushReminder[];
  /** A tap that the app has not received yet. */
  tappedReminder: PushReminder | null;
  /** The app's calls to the operating system, oldest first. */
  systemCalls: string[];
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  isOnline: true,
  clockOffsetMs: 0,
  timezone: 'Australia/Sydney',
  billingOutcome: 'active',
  isCameraAllowed: true,
  locationOutcome: 'found',
  pushPermission: 'undetermined',
  areExactAlarmsAllowed: true,
  scheduledReminders: [],
  shownReminders: [],
  tappedReminder: null,
  systemCalls: [],
};

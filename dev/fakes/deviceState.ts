import type { BillingOutcome } from './fakeBilling';

/** What the fake device services read and record. Controls and browser tests set and inspect it. */
export interface DeviceState {
  isOnline: boolean;
  clockOffsetMs: number;
  timezone: string;
  billingOutcome: BillingOutcome;
  isCameraAllowed: boolean;
  /** What the app handed to the operating system, oldest first. */
  systemCalls: string[];
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  isOnline: true,
  clockOffsetMs: 0,
  timezone: 'Australia/Sydney',
  billingOutcome: 'active',
  isCameraAllowed: true,
  systemCalls: [],
};

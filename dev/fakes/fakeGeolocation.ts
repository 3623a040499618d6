import type { StoreApi } from 'zustand';
import type { Clock } from '../../src/services/clock';
import type { Geolocation } from '../../src/services/geolocation';
import type { DeviceState } from './deviceState';

export const LOCATION_OUTCOMES = ['found', 'searching', 'denied'] as const;
export type LocationOutcome = (typeof LOCATION_OUTCOMES)[number];

/** Wilpena Pound, in the Flinders Ranges. */
export const FAKE_POSITION = { latitude: -31.52764, longitude: 138.60681, accuracyMetres: 8 };

const FIX_INTERVAL_MS = 500;

export function createFakeGeolocation(device: StoreApi<DeviceState>, clock: Clock): Geolocation {
  return {
    hasPermission: async () => device.getState().locationOutcome !== 'denied',
    requestPermission: () => Promise.resolve(),
    watchPosition(onFix) {
      const timer = setInterval(() => {
        if (device.getState().locationOutcome === 'found') {
          onFix({ ...FAKE_POSITION, measuredAt: clock.getNow().toISOString() });
        }
      }, FIX_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}

import type { StoreApi } from 'zustand';
import { createNetworkError } from '../../src/api/apiErrors';
import { createHttpClient } from '../../src/api/httpClient';
import type { Services } from '../../src/services/services';
import { version } from '../../app.json';
import type { DeviceState } from './deviceState';
import { createFakeBilling } from './fakeBilling';
import { FakeAppLifecycle, FakeConnectivity } from './fakeDeviceEvents';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeFileStorage } from './FakeFileStorage';
import { createFakeGeolocation } from './fakeGeolocation';
import { createFakeImagePicker } from './fakeImagePicker';
import { createFakePush } from './fakePush';
import { FakeStorage } from './FakeStorage';

// On a phone, these change while the app is in the background.
const SYSTEM_SETTING_NAMES = [
  'areExactAlarmsAllowed',
  'clockOffsetMs',
  'locationOutcome',
  'pushPermission',
  'timezone',
] as const;

const BACKGROUND_SYNC_INTERVAL_MS = 15 * 60_000;

/** A fake for each device service, all driven by `device`. */
export function createFakeServices(device: StoreApi<DeviceState>): Services {
  const connectivity = new FakeConnectivity();
  const appLifecycle = new FakeAppLifecycle();
  connectivity.setValue(device.getState().isOnline);
  device.subscribe((state, previousState) => {
    if (state.isOnline !== previousState.isOnline) {
      connectivity.setValue(state.isOnline);
    }
    if (SYSTEM_SETTING_NAMES.some(name => state[name] !== previousState[name])) {
      appLifecycle.setValue(true);
    }
  });

  function requireConnection<Message>(message: Message): Message {
    if (!device.getState().isOnline) {
      throw new Error('the fake device is offline');
    }
    return message;
  }
  const httpClient = createHttpClient('/api');
  httpClient.interceptors.request.use(requireConnection);
  httpClient.interceptors.response.use(requireConnection);

  function recordSystemCall(description: string): void {
    device.setState(state => ({ systemCalls: [...state.systemCalls, description] }));
  }

  const clock = {
    getNow: () => new Date(Date.now() + device.getState().clockOffsetMs),
    getTimezone: () => device.getState().timezone,
  };

  return {
    appLifecycle,
    backgroundSync: {
      registerTask: task => void setInterval(() => void task(), BACKGROUND_SYNC_INTERVAL_MS),
    },
    billing: createFakeBilling(() => device.getState().billingOutcome),
    clipboard: { copyText: text => recordSystemCall(`Copy: ${text}`) },
    clock,
    connectivity,
    DateTimePicker: FakeDateTimePicker,
    deviceInfo: { name: 'Browser preview', appVersion: version },
    fileStorage: new FakeFileStorage(),
    geolocation: createFakeGeolocation(device, clock),
    haptics: { playConfirmation: () => recordSystemCall('Haptic feedback') },
    httpClient,
    imagePicker: createFakeImagePicker(() => device.getState().isCameraAllowed),
    keyValueStorage: new FakeStorage(),
    linking: {
      dialNumber: async phoneNumber => recordSystemCall(`Dial: ${phoneNumber}`),
      openUrl: async url => recordSystemCall(`Open: ${url}`),
      openSettings: async () => recordSystemCall('Open settings'),
    },
    push: createFakePush(device),
    secureStorage: new FakeStorage(),
    sharing: {
      shareContent: async ({ message, imageUris = [] }) =>
        recordSystemCall([`Share: ${message}`, ...imageUris.map(() => '[image]')].join('\n')),
      async shareDownload({ url, headers, fileName }) {
        if (!device.getState().isOnline) {
          throw createNetworkError('the fake device is offline');
        }
        const href = URL.createObjectURL(await (await fetch(url, { headers })).blob());
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
      },
      deleteSharedFiles: () => Promise.resolve(),
    },
  };
}

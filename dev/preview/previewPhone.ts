import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SessionCredentials } from '../../domain/accounts/inputs';
import { createId } from '../../domain/core/ids';
import type { Services } from '../../src/services/services';
import { storeCredentials } from '../../src/session/SessionManager';
import { INITIAL_DEVICE_STATE, type DeviceState } from '../fakes/deviceState';
import { createFakeServices } from '../fakes/fakeServices';
import { createBrowserFileStorage } from './browserFileStorage';
import { createBrowserStorage } from './browserStorage';

export interface PreviewPhone {
  services: Services;
  device: StoreApi<DeviceState>;
  /** These take effect when the page next loads. */
  storeCredentials: (credentials: SessionCredentials) => Promise<void>;
  storeTestLogin: (login: string) => Promise<void>;
}

declare global {
  interface Window {
    /** For the workbench's controls and for browser tests. */
    previewPhone?: PreviewPhone;
  }
}

/** sessionStorage belongs to one tab, so each tab is a phone of its own. */
export function createPreviewPhone(): PreviewPhone {
  const phoneId = sessionStorage.getItem('phoneId') ?? createId();
  sessionStorage.setItem('phoneId', phoneId);
  const device = createStore<DeviceState>()(
    persist(() => INITIAL_DEVICE_STATE, {
      name: 'device',
      storage: createJSONStorage(() => sessionStorage),
    }),
  );
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => device.setState({ isOnline: navigator.onLine }));
  }
  const storage = createBrowserStorage(`phone-${phoneId}`);
  return {
    services: {
      ...createFakeServices(device),
      fileStorage: createBrowserFileStorage(`files-${phoneId}`),
      keyValueStorage: storage,
      secureStorage: storage,
    },
    device,
    storeCredentials: credentials => storeCredentials(storage, credentials),
    async storeTestLogin(login) {
      const response = await fetch('/api/dev/sessions', {
        method: 'POST',
        body: JSON.stringify({ login }),
      });
      if (!response.ok) {
        throw new Error(`test login ${login} failed: ${await response.text()}`);
      }
      await storeCredentials(storage, (await response.json()) as SessionCredentials);
    },
  };
}

import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { AppLifecycle } from './appLifecycle';
import type { BackgroundSync } from './backgroundSync';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DeviceInfo } from './deviceInfo';
import type { FileStorage } from './fileStorage';
import type { Geolocation } from './geolocation';
import type { Haptics } from './haptics';
import type { ImagePicker } from './imagePicker';
import type { Linking } from './linking';
import type { Push } from './push';
import type { Sharing } from './sharing';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Everything outside the app's own code. An entry point constructs it and passes it to `App`. */
export interface Services {
  appLifecycle: AppLifecycle;
  backgroundSync: BackgroundSync;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  connectivity: Connectivity;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  deviceInfo: DeviceInfo;
  fileStorage: FileStorage;
  geolocation: Geolocation;
  haptics: Haptics;
  /** An axios instance whose `baseURL` is the API address. It holds no session token. */
  httpClient: AxiosInstance;
  imagePicker: ImagePicker;
  keyValueStorage: KeyValueStorage;
  linking: Linking;
  push: Push;
  secureStorage: SecureStorage;
  sharing: Sharing;
}

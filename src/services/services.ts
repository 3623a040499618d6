import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Haptics } from './haptics';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Everything outside the app's own code. An entry point constructs it and passes it to `App`. */
export interface Services {
  appLifecycle: AppLifecycle;
  clock: Clock;
  connectivity: Connectivity;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  haptics: Haptics;
  /** An axios instance whose `baseURL` is the API address. It holds no session token. */
  httpClient: AxiosInstance;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
}

export interface DeviceInfo {
  /** Identifies this phone in the list of signed-in devices. */
  name: string;
  appVersion: string;
}

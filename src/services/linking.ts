export interface Linking {
  /** Opens the dialler. `phoneNumber` can hold spaces and punctuation. */
  dialNumber: (phoneNumber: string) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page of the system settings. */
  openSettings: () => Promise<void>;
}

export interface LocationFix {
  latitude: number;
  longitude: number;
  accuracyMetres: number;
  measuredAt: string;
}

export interface Geolocation {
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt if it may still be shown. Resolves when the user has answered. */
  requestPermission: () => Promise<void>;
  /** `onDisabled` reports that location is switched off. Returns the function that stops watching. */
  watchPosition: (onFix: (fix: LocationFix) => void, onDisabled: () => void) => () => void;
}

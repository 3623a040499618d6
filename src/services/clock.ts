export interface Clock {
  getNow: () => Date;
  /** Returns the device's IANA zone, such as `Australia/Perth`. */
  getTimezone: () => string;
}

import type { Clock } from '../../src/services/clock';

/** Runs at the real rate from whichever instant it was last set to. */
export class FakeClock implements Clock {
  offsetMs = 0;
  timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  readonly getNow = (): Date => new Date(Date.now() + this.offsetMs);

  readonly getTimezone = (): string => this.timezone;

  setNow(instant: string): void {
    this.offsetMs = Date.parse(instant) - Date.now();
  }

  advanceMinutes(minuteCount: number): void {
    this.offsetMs += minuteCount * 60_000;
  }

  advanceDays(dayCount: number): void {
    this.advanceMinutes(dayCount * 24 * 60);
  }
}

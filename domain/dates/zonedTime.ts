import moment from 'moment-timezone';
import { toUtcDate } from './calendarDates';

const MINUTE_MS = 60_000;

let knownTimezones: Set<string> | null = null;

export function isKnownTimezone(timezone: string): boolean {
  knownTimezones ??= new Set(moment.tz.names());
  return knownTimezones.has(timezone);
}

// Using a zone's offsets directly costs a fraction of building a moment in that zone.
function getZone(timezone: string): moment.MomentZone {
  const zone = moment.tz.zone(timezone);
  if (zone === null) {
    throw new Error(`timezone (${timezone}) must be an IANA time zone`);
  }
  return zone;
}

/** Returns a `Date` whose UTC fields are what the clocks of `timezone` show at `instant`. */
function toWallClock(instant: string | Date, timezone: string): Date {
  const epochMs = new Date(instant).getTime();
  return new Date(epochMs - getZone(timezone).utcOffset(epochMs) * MINUTE_MS);
}

export function getLocalDate(instant: string | Date, timezone: string): string {
  return toUtcDate(toWallClock(instant, timezone));
}

export function getLocalTime(instant: string | Date, timezone: string): string {
  return toWallClock(instant, timezone).toISOString().slice(11, 16);
}

/**
 * A nonexistent local time moves forward by the daylight-saving gap. An ambiguous one takes the
 * earlier instant.
 */
export function toInstant(date: string, time: string, timezone: string): string {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  return new Date(wallClockMs + getZone(timezone).parse(wallClockMs) * MINUTE_MS).toISOString();
}

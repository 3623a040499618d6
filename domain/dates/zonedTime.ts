import moment from 'moment-timezone';
import { toEpochMs, toUtcDate } from './calendarDates';
import { DAY_MINUTES, MINUTE_MS } from './durations';

const zonesByName = new Map<string, moment.MomentZone>();
let knownTimezones: Set<string> | null = null;

export function isKnownTimezone(timezone: string): boolean {
  knownTimezones ??= new Set(moment.tz.names());
  return knownTimezones.has(timezone);
}

// Using a zone's offsets directly costs a fraction of building a moment in that zone.
function getZone(timezone: string): moment.MomentZone {
  const zone = zonesByName.get(timezone) ?? moment.tz.zone(timezone);
  if (zone === null) {
    throw new Error(`timezone (${timezone}) must be an IANA time zone`);
  }
  zonesByName.set(timezone, zone);
  return zone;
}

/** Shifts `instant` so that its UTC date and time are what the clocks of `timezone` show. */
function toWallClockMs(instant: string | Date, timezone: string): number {
  const epochMs = typeof instant === 'string' ? Date.parse(instant) : instant.getTime();
  return epochMs - getZone(timezone).utcOffset(epochMs) * MINUTE_MS;
}

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

function toUtcTime(epochMs: number): string {
  const minuteCount = Math.floor(epochMs / MINUTE_MS);
  const minuteOfDay = minuteCount - Math.floor(minuteCount / DAY_MINUTES) * DAY_MINUTES;
  return `${padTwoDigits(Math.floor(minuteOfDay / 60))}:${padTwoDigits(minuteOfDay % 60)}`;
}

export function getLocalDate(instant: string | Date, timezone: string): string {
  return toUtcDate(toWallClockMs(instant, timezone));
}

export function getLocalTime(instant: string | Date, timezone: string): string {
  return toUtcTime(toWallClockMs(instant, timezone));
}

/**
 * A nonexistent local time moves forward by the daylight-saving gap. An ambiguous one takes the
 * earlier instant.
 */
export function toInstant(date: string, time: string, timezone: string): string {
  const minuteOfDay = Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
  const wallClockMs = toEpochMs(date) + minuteOfDay * MINUTE_MS;
  const epochMs = wallClockMs + getZone(timezone).parse(wallClockMs) * MINUTE_MS;
  return `${toUtcDate(epochMs)}T${toUtcTime(epochMs)}:00.000Z`;
}

import moment from 'moment-timezone';

let knownTimezones: Set<string> | null = null;

export function isKnownTimezone(timezone: string): boolean {
  knownTimezones ??= new Set(moment.tz.names());
  return knownTimezones.has(timezone);
}

export function getLocalDate(instant: string | Date, timezone: string): string {
  return moment.tz(new Date(instant), timezone).format('YYYY-MM-DD');
}

export function getLocalTime(instant: string | Date, timezone: string): string {
  return moment.tz(new Date(instant), timezone).format('HH:mm');
}

/**
 * A nonexistent local time moves forward by the daylight-saving gap. An ambiguous one takes the
 * earlier instant.
 */
export function toInstant(date: string, time: string, timezone: string): string {
  return moment.tz(`${date}T${time}`, timezone).toISOString();
}

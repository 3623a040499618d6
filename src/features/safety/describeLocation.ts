import { i18n } from '../../i18n';
import type { LocationFix } from '../../services/geolocation';

/** Five decimal places resolve about a metre. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(5);
}

export function countAgeMinutes(fix: LocationFix, now: Date): number {
  return Math.max(0, Math.floor((now.getTime() - Date.parse(fix.measuredAt)) / 60_000));
}

export function describeAge(fix: LocationFix, now: Date): string {
  const minuteCount = countAgeMinutes(fix, now);
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount >= 24) {
    return i18n.t('safety:age.days', { count: Math.floor(hourCount / 24) });
  }
  if (hourCount >= 1) {
    return i18n.t('safety:age.hours', { count: hourCount });
  }
  return minuteCount >= 1
    ? i18n.t('safety:age.minutes', { count: minuteCount })
    : i18n.t('safety:age.now');
}

export function describeAccuracy(fix: LocationFix): string {
  return i18n.t('safety:location.accuracy', { count: Math.max(1, Math.round(fix.accuracyMetres)) });
}

/** A pair that maps apps accept. An old fix says so, because its reader cannot see the screen. */
export function formatCopiedLocation(fix: LocationFix, now: Date): string {
  const coordinates = `${formatDegrees(fix.latitude)}, ${formatDegrees(fix.longitude)}`;
  return countAgeMinutes(fix, now) === 0
    ? coordinates
    : i18n.t('safety:location.copiedWithAge', { coordinates, age: describeAge(fix, now) });
}

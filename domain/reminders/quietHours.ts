import { addDays } from '../dates/calendarDates';
import { getLocalDate, getLocalTime, toInstant } from '../dates/zonedTime';

interface QuietHours {
  quietStart: string;
  quietEnd: string;
}

interface DeliveryRules extends QuietHours {
  timezone: string;
  important: boolean;
  allowImportant: boolean;
}

/** Quiet hours include their start, exclude their end, and are off when both are equal. */
function isQuietTime(time: string, { quietStart, quietEnd }: QuietHours): boolean {
  return quietStart <= quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}

/** Returns `dueAt`, or the end of the quiet hours that contain it. */
export function applyQuietHours(dueAt: string, rules: DeliveryRules): string {
  if (rules.important && rules.allowImportant) {
    return dueAt;
  }
  const time = getLocalTime(dueAt, rules.timezone);
  if (!isQuietTime(time, rules)) {
    return dueAt;
  }
  const date = getLocalDate(dueAt, rules.timezone);
  const endDate = time < rules.quietEnd ? date : addDays(date, 1);
  const endAt = toInstant(endDate, rules.quietEnd, rules.timezone);
  // In the hour that repeats when clocks go back, quietEnd can already have passed once.
  return endAt > dueAt ? endAt : dueAt;
}

/** Returns the instant at which a reminder for the local `date` and `time` is delivered. */
export function calculateDeliveryTime({
  date,
  time,
  ...rules
}: DeliveryRules & { date: string; time: string }): string {
  return applyQuietHours(toInstant(date, time, rules.timezone), rules);
}

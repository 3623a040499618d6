import type { EventOccurrence } from '../../../domain/calendar/occurrences';
import { toLocalPeriod } from '../../../domain/calendar/schedule';
import { countDaysBetween } from '../../../domain/dates/calendarDates';
import { DAY_MINUTES } from '../../../domain/dates/durations';
import { i18n } from '../../i18n';
import {
  formatDateRange,
  formatInstantTime,
  formatLongDate,
  formatShortDate,
  joinDetails,
} from '../../i18n/format';

const t = i18n.getFixedT(null, 'calendar');

/** Day 2 of 8, or null for a single date. */
export function describeDayOfPeriod(
  firstDate: string,
  lastDate: string,
  date: string,
): string | null {
  return firstDate === lastDate
    ? null
    : t('entry.dayOfPeriod', {
        dayNumber: countDaysBetween(firstDate, date) + 1,
        dayCount: countDaysBetween(firstDate, lastDate) + 1,
      });
}

/** 10:00 – 10:45 am, or 11:30 am – 1:00 pm */
function joinTimes(startTime: string, endTime: string): string {
  if (startTime === endTime) {
    return startTime;
  }
  const [startClock, startMeridiem = ''] = startTime.split(' ');
  return `${endTime.endsWith(startMeridiem) ? startClock : startTime} – ${endTime}`;
}

/** The part of `occurrence` that falls on `date`. */
export function describeTimeOnDate(
  occurrence: EventOccurrence,
  date: string,
  timezone: string,
): string {
  const { event, firstDate, lastDate } = occurrence;
  if (event.allDay || (date > firstDate && date < lastDate)) {
    return joinDetails(t('entry.allDay'), describeDayOfPeriod(firstDate, lastDate, date));
  }
  const startTime = formatInstantTime(occurrence.start, timezone);
  const endTime = formatInstantTime(occurrence.end, timezone);
  if (firstDate === lastDate) {
    return joinTimes(startTime, endTime);
  }
  return date === firstDate
    ? t('entry.from', { time: startTime })
    : t('entry.until', { time: endTime });
}

export function describeOccurrenceDates(
  { firstDate, lastDate }: EventOccurrence,
  today: string,
): string {
  return firstDate === lastDate
    ? formatLongDate(firstDate, today)
    : formatDateRange(firstDate, lastDate, today, 'dddd D');
}

export function describeOccurrenceTimes(
  occurrence: EventOccurrence,
  today: string,
  timezone: string,
): string {
  const { event, start, end } = occurrence;
  if (event.allDay) {
    return t('entry.allDay');
  }
  const { startDate, endDate } = toLocalPeriod({ allDay: false, start, end, timezone });
  const startTime = formatInstantTime(start, timezone);
  const endTime = formatInstantTime(end, timezone);
  switch (countDaysBetween(startDate, endDate)) {
    case 0:
      return joinTimes(startTime, endTime);
    case 1:
      return t('entry.overnight', { startTime, endTime });
    default:
      return t('entry.severalDays', { startTime, endTime, date: formatShortDate(endDate, today) });
  }
}

/** Sydney time */
export function describeTimezone(timezone: string): string {
  return t('fields.timezone', { city: timezone.split('/').at(-1)?.replaceAll('_', ' ') });
}

function describeLeadTime(minutes: number): string {
  if (minutes % DAY_MINUTES === 0) {
    return t('reminder.days', { count: minutes / DAY_MINUTES });
  }
  return minutes % 60 === 0
    ? t('reminder.hours', { count: minutes / 60 })
    : t('reminder.minutes', { count: minutes });
}

export function describeReminder(minutes: number | null, allDay: boolean): string {
  if (minutes === null) {
    return t('reminder.none');
  }
  if (minutes === 0) {
    return t(allDay ? 'reminder.onDay' : 'reminder.atStart');
  }
  const leadTime = describeLeadTime(minutes);
  if (!allDay) {
    return leadTime;
  }
  return t(minutes % DAY_MINUTES === 0 ? 'reminder.allDay' : 'reminder.beforeMorning', {
    leadTime,
  });
}

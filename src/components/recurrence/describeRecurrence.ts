import moment from 'moment';
import { getDayOfMonth, getIsoWeekday, toUtcMoment } from '../../../domain/dates/calendarDates';
import { listNextDates } from '../../../domain/recurrence/expandRecurrence';
import {
  alignStartDate,
  parseRecurrenceRule,
  type Recurrence,
} from '../../../domain/recurrence/recurrenceRule';
import { getRuleMonthDay } from '../../../domain/recurrence/ruleParts';
import { listNextUnpausedDates, type Pause } from '../../../domain/tasks/schedule';
import { i18n } from '../../i18n';
import { formatDateWithYear, formatList, formatWeekday } from '../../i18n/format';

const PREVIEW_DATE_COUNT = 3;

const t = i18n.getFixedT(null, 'recurrence');

export function formatIsoWeekday(isoWeekday: number): string {
  return moment.weekdays(isoWeekday % 7);
}

function formatOrdinal(value: number): string {
  return moment.localeData().ordinal(value);
}

/** the 11th, the last day, the 2nd Monday or the last Monday */
export function describeMonthlyDay(rrule: string, startDate: string): string {
  const { monthlyMode } = parseRecurrenceRule(rrule);
  if (monthlyMode === 'dayOfMonth') {
    const day = getRuleMonthDay(rrule) ?? getDayOfMonth(startDate);
    return day === -1
      ? t('words.lastMonthDay')
      : t('words.monthDay', { ordinal: formatOrdinal(day) });
  }
  const firstDate = getFirstDate(rrule, startDate);
  return t(`words.${monthlyMode}`, {
    ordinal: formatOrdinal(Math.ceil(getDayOfMonth(firstDate) / 7)),
    weekday: formatWeekday(firstDate),
  });
}

function getFirstDate(rrule: string, startDate: string): string {
  return listNextDates({ rrule, startDate, fromDate: startDate }, 1)[0] ?? startDate;
}

function describeWeeklyPattern(weekdays: number[], interval: number): string {
  if (interval === 1 && weekdays.length === 7) {
    return t('words.daily', { count: 1 });
  }
  if (interval === 1 && weekdays.join() === '1,2,3,4,5') {
    return t('words.everyWeekday');
  }
  return t('words.weekly', { count: interval, day: formatList(weekdays.map(formatIsoWeekday)) });
}

function describePattern(rrule: string, startDate: string): string {
  const { frequency, interval: count, weekdays } = parseRecurrenceRule(rrule);
  switch (frequency) {
    case 'daily':
      return t('words.daily', { count });
    case 'weekly':
      return describeWeeklyPattern(
        weekdays.length > 0 ? weekdays : [getIsoWeekday(startDate)],
        count,
      );
    case 'monthly':
      return t('words.monthly', { count, day: describeMonthlyDay(rrule, startDate) });
    case 'yearly':
      return t('words.yearly', {
        count,
        day: toUtcMoment(getFirstDate(rrule, startDate)).format('D MMMM'),
      });
  }
}

/** Every 2 weeks on Tuesday and Friday, until 30 June 2027 */
export function describeRecurrence({ rrule, startDate }: Recurrence): string {
  if (rrule === null) {
    return t('words.none');
  }
  const pattern = describePattern(rrule, startDate);
  const { end } = parseRecurrenceRule(rrule);
  switch (end.type) {
    case 'never':
      return pattern;
    case 'onDate':
      return t('words.until', { pattern, date: formatDateWithYear(end.date) });
    case 'afterCount':
      return t('words.times', { pattern, count: end.count });
  }
}

/** Omits the month and the year where the following date, or for the year `today`, implies them. */
function formatListedDate(date: string, followingDate: string | undefined, today: string): string {
  if (date.slice(0, 7) === followingDate?.slice(0, 7)) {
    return toUtcMoment(date).format('D');
  }
  const isYearImplied = date.slice(0, 4) === (followingDate ?? today).slice(0, 4);
  return toUtcMoment(date).format(isYearImplied ? 'D MMM' : 'D MMM YYYY');
}

/** Next: 11, 18 and 25 Jan */
export function describeNextDates(
  recurrence: Recurrence,
  fromDate: string,
  today: string,
  pause: Pause = { pausedFrom: null, pausedUntil: null },
): string {
  const dates = listNextUnpausedDates(
    { rrule: recurrence.rrule, startDate: alignStartDate(recurrence) },
    pause,
    fromDate,
    PREVIEW_DATE_COUNT,
  );
  const texts = dates.map((date, index) => formatListedDate(date, dates[index + 1], today));
  return dates.length === 0 ? t('noDates') : t('nextDates', { dates: formatList(texts) });
}

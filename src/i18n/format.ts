import { countDaysBetween, toUtcMoment } from '../../domain/dates/calendarDates';
import { getLocalTime } from '../../domain/dates/zonedTime';
import { i18n } from '.';

function getYearSuffix(date: string, today: string): string {
  return date.slice(0, 4) === today.slice(0, 4) ? '' : ' YYYY';
}

/** Monday 11 January, with the year if it is not the year of `today`. */
export function formatLongDate(date: string, today: string): string {
  return toUtcMoment(date).format(`dddd D MMMM${getYearSuffix(date, today)}`);
}

/** Mon 11 Jan, with the year if it is not the year of `today`. */
export function formatShortDate(date: string, today: string): string {
  return toUtcMoment(date).format(`ddd D MMM${getYearSuffix(date, today)}`);
}

/** 11 January 2027 */
export function formatDateWithYear(date: string): string {
  return toUtcMoment(date).format('D MMMM YYYY');
}

export function formatWeekday(date: string): string {
  return toUtcMoment(date).format('dddd');
}

/** Returns Yesterday, Today or Tomorrow, or null for any other date. */
export function formatRelativeDay(date: string, today: string): string | null {
  switch (countDaysBetween(today, date)) {
    case -1:
      return i18n.t('dates.yesterday');
    case 0:
      return i18n.t('dates.today');
    case 1:
      return i18n.t('dates.tomorrow');
    default:
      return null;
  }
}

/** Today, or Mon 11 Jan for a date further off. */
export function formatDay(date: string, today: string): string {
  return formatRelativeDay(date, today) ?? formatShortDate(date, today);
}

/** January 2027 */
export function formatMonth(date: string): string {
  return toUtcMoment(date).format('MMMM YYYY');
}

/** 15 – 22 January, or with `dayFormat` 'dddd D', Friday 15 – Friday 22 January. */
export function formatDateRange(
  fromDate: string,
  toDate: string,
  today: string,
  dayFormat: 'D' | 'dddd D' = 'D',
): string {
  const end = toUtcMoment(toDate).format(`${dayFormat} MMMM${getYearSuffix(toDate, today)}`);
  if (fromDate === toDate) {
    return end;
  }
  const isSameMonth = fromDate.slice(0, 7) === toDate.slice(0, 7);
  const startFormat = isSameMonth
    ? dayFormat
    : `${dayFormat} MMMM${getYearSuffix(fromDate, toDate)}`;
  return `${toUtcMoment(fromDate).format(startFormat)} – ${end}`;
}

/** Formats `HH:mm` as 6:30 pm. */
export function formatTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

export function formatInstantTime(instant: string, timezone: string): string {
  return formatTime(getLocalTime(instant, timezone));
}

/** Sam, Jo and Mia */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) {
    return items.join('');
  }
  return i18n.t('list', { leadingItems: items.slice(0, -1).join(', '), lastItem: items.at(-1) });
}

/** Joins the parts of a supporting line, and omits the absent ones. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** $1,265.50, or $380 for whole dollars. */
export function formatAmount(amountCents: number): string {
  const absoluteCents = Math.abs(amountCents);
  const dollars = String(Math.floor(absoluteCents / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  const cents = absoluteCents % 100 === 0 ? '' : `.${String(absoluteCents % 100).padStart(2, '0')}`;
  return `${amountCents < 0 ? '−' : ''}$${dollars}${cents}`;
}

import { deriveId } from '../core/ids';
import { addDays } from '../dates/calendarDates';
import { getDateIndex } from '../recurrence/expandRecurrence';
import { parseRecurrenceRule } from '../recurrence/recurrenceRule';
import { removeRuleEnd } from '../recurrence/ruleParts';
import { findNextEventDate } from './occurrences';
import type { CalendarEvent } from './rows';
import { createPeriodCalculator, getEventRecurrence } from './schedule';

export type EventSeries = CalendarEvent & { rrule: string };

export function isSeries(event: CalendarEvent): event is EventSeries {
  return event.rrule !== null;
}

export function hasDateBefore(series: CalendarEvent, date: string): boolean {
  return (findNextEventDate(series, getEventRecurrence(series).startDate) ?? date) < date;
}

/** The event that replaces one date. Two phones that change the same date derive the same id. */
export function buildException(series: EventSeries, date: string): CalendarEvent {
  return {
    ...series,
    ...createPeriodCalculator(series)(date),
    id: deriveId('eventException', series.id, date),
    rrule: null,
    excludedDates: [],
    seriesId: series.id,
    originalDate: date,
  };
}

/** The part of `series` from `date` onward. `date` must be one of its rule's dates. */
export function buildRemainingSeries(series: EventSeries, date: string): EventSeries {
  const { end } = parseRecurrenceRule(series.rrule);
  const rrule =
    end.type === 'afterCount'
      ? `${removeRuleEnd(series.rrule)};COUNT=${end.count - getDateIndex(getEventRecurrence(series), date)}`
      : series.rrule;
  return {
    ...series,
    ...createPeriodCalculator(series)(date),
    rrule,
    excludedDates: series.excludedDates.filter(excludedDate => excludedDate >= date),
  };
}

export function endRuleBefore(rrule: string, date: string): string {
  return `${removeRuleEnd(rrule)};UNTIL=${addDays(date, -1).replaceAll('-', '')}`;
}

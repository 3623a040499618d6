import type { EventType } from '../../../domain/calendar/rows';
import { buildYearlyRule } from '../../../domain/calendar/schedule';
import { addDays, countDaysBetween } from '../../../domain/dates/calendarDates';
import { getLocalDate, getLocalTime } from '../../../domain/dates/zonedTime';
import {
  alignStartDate,
  buildRecurrenceRule,
  moveRecurrenceStart,
  parseRecurrenceRule,
  type Recurrence,
} from '../../../domain/recurrence/recurrenceRule';
import type { EventFormValues } from './eventForm';

// Each function returns an edited field together with the fields that follow it.

type Changes = Partial<EventFormValues>;

function moveDates(values: EventFormValues, startDate: string): Changes {
  const dayCount = Math.max(0, countDaysBetween(values.startDate, values.endDate));
  return { startDate, endDate: addDays(startDate, dayCount) };
}

export function changeStartDate(values: EventFormValues, startDate: string): Changes {
  const pattern = values.rrule === null ? null : parseRecurrenceRule(values.rrule);
  const { rrule } =
    pattern?.weekdays.length === 1
      ? buildRecurrenceRule({ ...pattern, weekdays: [] }, startDate)
      : moveRecurrenceStart(values.rrule, startDate);
  return { ...moveDates(values, startDate), rrule };
}

export function changeRecurrence(values: EventFormValues, recurrence: Recurrence): Changes {
  return { ...moveDates(values, alignStartDate(recurrence)), rrule: recurrence.rrule };
}

export function changeStartTime(values: EventFormValues, startTime: string): Changes {
  const parseAsUtc = (date: string, time: string): number => Date.parse(`${date}T${time}Z`);
  const durationMs =
    parseAsUtc(values.endDate, values.endTime) - parseAsUtc(values.startDate, values.startTime);
  if (durationMs < 0) {
    return { startTime };
  }
  const end = new Date(parseAsUtc(values.startDate, startTime) + durationMs);
  return { startTime, endDate: getLocalDate(end, 'UTC'), endTime: getLocalTime(end, 'UTC') };
}

/** A shift, or an event that already runs overnight, ends at the first `endTime` after its start. */
export function changeEndTime(values: EventFormValues, endTime: string): Changes {
  const { type, startDate, startTime, endDate } = values;
  const nextDate = addDays(startDate, 1);
  const isOvernight = endDate === nextDate && values.endTime < startTime;
  if (isOvernight || (type === 'shift' && endDate === startDate)) {
    return { endTime, endDate: endTime < startTime ? nextDate : startDate };
  }
  return { endTime };
}

/** A new birthday is all-day and yearly, and choosing another type reverts that. */
export function changeNewEventType(values: EventFormValues, type: EventType): Changes {
  const yearlyRule = buildYearlyRule(values.startDate);
  if (type === 'birthday' && values.rrule === null) {
    return { type, allDay: true, endDate: values.startDate, rrule: yearlyRule };
  }
  if (type !== 'birthday' && values.type === 'birthday' && values.rrule === yearlyRule) {
    return { type, allDay: false, rrule: null };
  }
  return { type, ...changeEndTime({ ...values, type }, values.endTime) };
}

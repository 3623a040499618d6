import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { EVENT_DEFAULTS } from '../../../domain/calendar/eventMutations';
import {
  eventAudienceSchema,
  eventDetailFields,
  eventScheduleSchema,
  type CalendarEvent,
  type EventChanges,
  type EventFields,
} from '../../../domain/calendar/rows';
import { toEventPeriod, toLocalPeriod } from '../../../domain/calendar/schedule';
import { hasFields, pickChangedFields } from '../../../domain/core/changedFields';
import { dateSchema, timeSchema } from '../../../domain/core/fields';
import { describeRule } from '../../../domain/core/validation';
import { isEndBeforeStart } from '../../../domain/recurrence/recurrenceRule';

const DEFAULT_TIMES = { startTime: '09:00', endTime: '10:00' };
const END_RULE = { code: 'end_before_start', description: 'must not precede the start' };

const eventValuesSchema = eventScheduleSchema.omit({ start: true, end: true }).extend({
  ...eventDetailFields,
  ...eventAudienceSchema.shape,
  startDate: dateSchema,
  startTime: timeSchema,
  endDate: dateSchema,
  endTime: timeSchema,
});

export const eventFormSchema = eventValuesSchema
  .refine(({ startDate, endDate }) => endDate >= startDate, describeRule(END_RULE, 'endDate'))
  .refine(
    values =>
      values.allDay || values.endDate !== values.startDate || values.endTime >= values.startTime,
    describeRule(END_RULE, 'endTime'),
  )
  .refine(values => !isEndBeforeStart(values), describeRule(END_RULE, 'rrule'));

/** The dates and times are those of `timezone`. */
export type EventFormValues = z.output<typeof eventFormSchema>;
type EventForm = UseFormReturn<EventFormValues, unknown, EventFormValues>;

export function buildNewEventValues(date: string, timezone: string): EventFormValues {
  const { excludedDates, seriesId, originalDate, ...defaults } = EVENT_DEFAULTS;
  return { ...defaults, ...DEFAULT_TIMES, title: '', startDate: date, endDate: date, timezone };
}

export function buildStoredEventValues(event: CalendarEvent): EventFormValues {
  const { id, householdId, ownerId, excludedDates, seriesId, originalDate, start, end, ...fields } =
    event;
  const { startDate, endDate, times } = toLocalPeriod(event);
  return { ...fields, ...(times ?? DEFAULT_TIMES), startDate, endDate };
}

export function toEventFields({
  startDate,
  startTime,
  endDate,
  endTime,
  ...fields
}: EventFormValues): EventFields {
  const times = fields.allDay ? null : { startTime, endTime };
  return { ...fields, ...toEventPeriod({ startDate, endDate, times }, fields.timezone) };
}

/** A period or an audience is sent whole, because half of one can contradict another phone's edit. */
export function pickEventChanges(
  initialValues: EventFormValues,
  values: EventFormValues,
): EventChanges {
  const initialFields = toEventFields(initialValues);
  const { allDay, start, end, visibility, viewerIds, ...otherFields } = toEventFields(values);
  const pickWhole = (group: EventChanges): EventChanges =>
    hasFields(pickChangedFields(initialFields, group)) ? group : {};
  return {
    ...pickChangedFields(initialFields, otherFields),
    ...pickWhole({ allDay, start, end }),
    ...pickWhole({ visibility, viewerIds }),
  };
}

export function setEventValues(form: EventForm, changes: Partial<EventFormValues>): void {
  const names = Object.keys(changes) as (keyof EventFormValues)[];
  const values = { ...form.getValues(), ...changes };
  names.forEach(name => form.setValue(name, values[name], { shouldDirty: true }));
  void form.trigger(['startDate', 'endDate', 'endTime', 'rrule']);
}

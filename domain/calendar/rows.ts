import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idListSchema,
  idSchema,
  instantSchema,
  noteSchema,
  rowKeyFields,
  timezoneSchema,
  titleSchema,
} from '../core/fields';
import { DAY_MINUTES } from '../dates/durations';
import { recurrenceRuleSchema } from '../recurrence/supportedRules';

const MAX_LOCATION_LENGTH = 240;
export const MAX_REMINDER_MINUTES = 28 * DAY_MINUTES;

export const EVENT_TYPES = ['appointment', 'activity', 'shift', 'birthday'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

const EVENT_VISIBILITIES = ['all', 'chosen', 'private'] as const;

export const eventDetailFields = {
  title: titleSchema,
  type: z.enum(EVENT_TYPES),
  /** The persons whom the event is for. Naming a person does not let them read it. */
  personIds: idListSchema,
  location: createTextSchema(MAX_LOCATION_LENGTH),
  note: noteSchema,
  /** The lead time before the start, or for an all-day event before 09:00 on its first date. */
  reminderMinutes: z.int().min(0).max(MAX_REMINDER_MINUTES).nullable(),
  important: z.boolean(),
};

const dateOrInstantSchema = z.union([dateSchema, instantSchema], {
  error: 'must be a date or an ISO 8601 instant',
});

export const eventScheduleSchema = z.object({
  allDay: z.boolean(),
  /** An instant, or the first date of an all-day event. */
  start: dateOrInstantSchema,
  /** An instant, or the last date of an all-day event. */
  end: dateOrInstantSchema,
  /** The zone in which a repeating event keeps its local times. */
  timezone: timezoneSchema,
  rrule: recurrenceRuleSchema.nullable(),
});
export type EventSchedule = z.output<typeof eventScheduleSchema>;

export const eventAudienceSchema = z.object({
  visibility: z.enum(EVENT_VISIBILITIES),
  /** Empty unless `visibility` is `chosen`. */
  viewerIds: idListSchema,
});
export type EventAudience = z.output<typeof eventAudienceSchema>;

export const eventChangesSchema = z
  .strictObject({
    ...eventDetailFields,
    ...eventScheduleSchema.shape,
    ...eventAudienceSchema.shape,
  })
  .partial();
export type EventChanges = z.output<typeof eventChangesSchema>;
export type EventFields = Required<EventChanges>;

const eventSchema = z.object({
  ...rowKeyFields,
  ownerId: idSchema,
  ...eventDetailFields,
  ...eventScheduleSchema.shape,
  ...eventAudienceSchema.shape,
  /** The dates of `rrule` that were deleted, or replaced by an exception. */
  excludedDates: z.array(dateSchema),
  /** For an exception, the repeating event of which it replaces `originalDate`. */
  seriesId: idSchema.nullable(),
  originalDate: dateSchema.nullable(),
});
export type CalendarEvent = z.output<typeof eventSchema>;

export const calendarRowSchemas = { events: eventSchema };

import type { z } from 'zod';
import { hasFields, omitUndefinedFields, pickChangedFields } from '../core/changedFields';
import { createForbiddenError } from '../core/errors';
import { idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { defineMutation, type Actor } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import { resolvePersonIds } from '../crew/personIds';
import { isEventAudienceSubset, isSameEventAudience, resolveEventAudience } from './audience';
import { listEditableExceptions, updateExceptions } from './exceptions';
import { requireEditableEvent } from './permissions';
import { eventChangesSchema, type CalendarEvent, type EventChanges } from './rows';
import { buildYearlyRule, getEventRecurrence, resolveSchedule } from './schedule';

export const EVENT_DEFAULTS = {
  type: 'appointment',
  personIds: [],
  location: '',
  note: '',
  reminderMinutes: null,
  important: false,
  allDay: false,
  rrule: null,
  visibility: 'all',
  viewerIds: [],
  excludedDates: [],
  seriesId: null,
  originalDate: null,
} satisfies Partial<CalendarEvent>;

const createEventInputSchema = eventChangesSchema
  .required({ title: true, start: true, end: true })
  .extend({ id: idSchema })
  .strip();

const updateEventInputSchema = eventChangesSchema.extend({ id: idSchema });
type UpdateEventInput = z.output<typeof updateEventInputSchema>;

async function resolveEvent(store: Store, event: CalendarEvent): Promise<CalendarEvent> {
  return {
    ...event,
    ...resolveSchedule(event),
    ...(await resolveEventAudience(store, event)),
    personIds: await resolvePersonIds(store, 'personIds', event.personIds),
  };
}

/** Returns the validated result of applying `changes` to `event`, without storing it. */
export async function applyEventChanges(
  store: Store,
  actor: Actor,
  event: CalendarEvent,
  changes: EventChanges,
): Promise<CalendarEvent> {
  const changedEvent = await resolveEvent(store, { ...event, ...omitUndefinedFields(changes) });
  if (event.ownerId !== actor.personId && !isSameEventAudience(changedEvent, event)) {
    throw createForbiddenError(
      `only the event's owner can change visibility (${event.visibility})`,
    );
  }
  return changedEvent;
}

async function createEvent(
  store: Store,
  actor: Actor,
  input: z.output<typeof createEventInputSchema>,
): Promise<void> {
  const event = await resolveEvent(store, {
    ...EVENT_DEFAULTS,
    timezone: actor.timezone,
    visibility: input.viewerIds?.length ? 'chosen' : 'all',
    ...omitUndefinedFields(input),
    householdId: actor.householdId,
    ownerId: actor.personId,
  });
  if (event.type === 'birthday' && input.rrule === undefined) {
    event.rrule = buildYearlyRule(getEventRecurrence(event).startDate);
  }
  await store.insertRows('events', [event]);
}

export async function updateEvent(
  store: Store,
  actor: Actor,
  { id, ...changes }: UpdateEventInput,
): Promise<void> {
  const event = await requireEditableEvent(store, actor, id);
  const changedEvent = await applyEventChanges(store, actor, event, changes);
  await store.updateRow('events', id, pickChangedFields(event, changedEvent));
  await updateExceptions(store, actor, event, changedEvent);
}

async function isUnsharingUpdate(store: Store, input: UpdateEventInput): Promise<boolean> {
  const { id, visibility, viewerIds, ...content } = input;
  if (hasFields(content) || (visibility === undefined && viewerIds === undefined)) {
    return false;
  }
  const event = await requireRow(store, 'events', id);
  const audience = await resolveEventAudience(store, { ...event, ...omitUndefinedFields(input) });
  return isEventAudienceSubset(audience, event);
}

async function deleteEvent(store: Store, actor: Actor, { id }: RowIdInput): Promise<void> {
  await requireEditableEvent(store, actor, id);
  const exceptions = await listEditableExceptions(store, actor, id);
  await store.deleteRows('events', [id, ...exceptions.map(exception => exception.id)]);
}

export const eventMutations = {
  createEvent: defineMutation({
    method: 'POST',
    path: '/events',
    inputSchema: createEventInputSchema,
    execute: createEvent,
  }),
  updateEvent: defineMutation({
    method: 'PATCH',
    path: '/events/:id',
    inputSchema: updateEventInputSchema,
    execute: updateEvent,
    isUnsharing: isUnsharingUpdate,
  }),
  deleteEvent: defineMutation({
    method: 'DELETE',
    path: '/events/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteEvent,
  }),
};

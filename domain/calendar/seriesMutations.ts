import { z } from 'zod';
import { RequestError } from '../core/errors';
import { dateSchema, idSchema } from '../core/fields';
import { defineMutation, type Actor } from '../core/mutation';
import type { Store } from '../core/store';
import { addDays } from '../dates/calendarDates';
import { listNextDates } from '../recurrence/expandRecurrence';
import { applyEventChanges, updateEvent } from './eventMutations';
import { listEditableExceptions, updateExceptions } from './exceptions';
import { findNextEventDate } from './occurrences';
import { requireEditableEvent } from './permissions';
import { eventChangesSchema } from './rows';
import { getEventRecurrence } from './schedule';
import {
  buildException,
  buildRemainingSeries,
  endRuleBefore,
  hasDateBefore,
  isSeries,
  type EventSeries,
} from './series';

const MAX_EXCLUDED_DATE_COUNT = 1_000;

const dateInputSchema = z.object({ id: idSchema, date: dateSchema });
type DateInput = z.output<typeof dateInputSchema>;

const changeOnDateInputSchema = dateInputSchema.extend({ changedFields: eventChangesSchema });
const changeFromDateInputSchema = changeOnDateInputSchema.extend({ nextSeriesId: idSchema });

function createMissingDateError({ id, date }: DateInput): RequestError {
  return new RequestError(
    409,
    'event_date_missing',
    `event ${id} does not repeat on date (${date})`,
  );
}

async function requireEditableSeries(
  store: Store,
  actor: Actor,
  input: DateInput,
): Promise<EventSeries> {
  const event = await requireEditableEvent(store, actor, input.id);
  if (!isSeries(event)) {
    throw createMissingDateError(input);
  }
  return event;
}

/** Unlike `findNextEventDate`, it can return an excluded date. */
function findNextRuleDate(series: EventSeries, fromDate: string): string | undefined {
  return listNextDates({ ...getEventRecurrence(series), fromDate }, 1)[0];
}

/** Deletes a series that would have no date left. */
async function excludeDate(store: Store, series: EventSeries, date: string): Promise<void> {
  if (!hasDateBefore(series, date) && findNextEventDate(series, addDays(date, 1)) === undefined) {
    await store.deleteRows('events', [series.id]);
    return;
  }
  if (series.excludedDates.length >= MAX_EXCLUDED_DATE_COUNT) {
    const message = `excludedDates must not exceed ${MAX_EXCLUDED_DATE_COUNT} entries`;
    throw new RequestError(409, 'too_many_event_exceptions', message);
  }
  await store.updateRow('events', series.id, {
    excludedDates: [...series.excludedDates, date].sort(),
  });
}

/** Deletes a series that would have no date left. */
async function endSeriesBefore(store: Store, series: EventSeries, date: string): Promise<void> {
  if (!hasDateBefore(series, date)) {
    await store.deleteRows('events', [series.id]);
  } else if (findNextRuleDate(series, date) !== undefined) {
    await store.updateRow('events', series.id, {
      rrule: endRuleBefore(series.rrule, date),
      excludedDates: series.excludedDates.filter(excludedDate => excludedDate < date),
    });
  }
}

async function changeEventOnDate(
  store: Store,
  actor: Actor,
  input: z.output<typeof changeOnDateInputSchema>,
): Promise<void> {
  const { date, changedFields } = input;
  const series = await requireEditableSeries(store, actor, input);
  const exception = buildException(series, date);
  const isSeriesDate = findNextEventDate(series, date) === date;
  if ((await store.getRow('events', exception.id)) !== null) {
    await updateEvent(store, actor, { id: exception.id, ...changedFields });
  } else if (isSeriesDate) {
    const changedException = await applyEventChanges(store, actor, exception, changedFields);
    await store.insertRows('events', [{ ...changedException, ownerId: actor.personId }]);
  } else {
    throw createMissingDateError(input);
  }
  if (isSeriesDate) {
    await excludeDate(store, series, date);
  }
}

async function changeEventFromDate(
  store: Store,
  actor: Actor,
  input: z.output<typeof changeFromDateInputSchema>,
): Promise<void> {
  const series = await requireEditableSeries(store, actor, input);
  const firstDate = findNextRuleDate(series, input.date);
  if (firstDate === undefined) {
    throw createMissingDateError(input);
  }
  const remainingSeries = buildRemainingSeries(series, firstDate);
  const nextSeries = {
    ...(await applyEventChanges(store, actor, remainingSeries, input.changedFields)),
    id: input.nextSeriesId,
    ownerId: actor.personId,
  };
  await store.insertRows('events', [nextSeries]);
  await updateExceptions(store, actor, series, nextSeries, input.date);
  await endSeriesBefore(store, series, input.date);
}

async function deleteEventOnDate(store: Store, actor: Actor, input: DateInput): Promise<void> {
  const series = await requireEditableSeries(store, actor, input);
  if (findNextEventDate(series, input.date) === input.date) {
    await excludeDate(store, series, input.date);
  }
}

async function deleteEventFromDate(store: Store, actor: Actor, input: DateInput): Promise<void> {
  const series = await requireEditableSeries(store, actor, input);
  const exceptions = await listEditableExceptions(store, actor, series.id, input.date);
  await store.deleteRows(
    'events',
    exceptions.map(exception => exception.id),
  );
  await endSeriesBefore(store, series, input.date);
}

export const seriesMutations = {
  changeEventOnDate: defineMutation({
    method: 'POST',
    path: '/events/:id/change-on-date',
    inputSchema: changeOnDateInputSchema,
    execute: changeEventOnDate,
  }),
  changeEventFromDate: defineMutation({
    method: 'POST',
    path: '/events/:id/change-from-date',
    inputSchema: changeFromDateInputSchema,
    execute: changeEventFromDate,
  }),
  deleteEventOnDate: defineMutation({
    method: 'POST',
    path: '/events/:id/delete-on-date',
    inputSchema: dateInputSchema,
    execute: deleteEventOnDate,
  }),
  deleteEventFromDate: defineMutation({
    method: 'POST',
    path: '/events/:id/delete-from-date',
    inputSchema: dateInputSchema,
    execute: deleteEventFromDate,
  }),
};

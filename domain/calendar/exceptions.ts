import { pickChangedFields } from '../core/changedFields';
import { MIN_DATE } from '../core/limits';
import type { Actor } from '../core/mutation';
import type { Store } from '../core/store';
import { intersectEventAudiences, isEventAudienceSubset, isSameEventAudience } from './audience';
import { canEditEvent, canReadEvent } from './permissions';
import type { CalendarEvent, EventAudience } from './rows';

export async function listEditableExceptions(
  store: Store,
  actor: Actor,
  seriesId: string,
  fromDate = MIN_DATE,
): Promise<CalendarEvent[]> {
  const exceptions = await store.listRows('events', { seriesId, originalDate: { gte: fromDate } });
  return exceptions.filter(exception => canEditEvent(exception, actor.personId));
}

function pickDetails(event: CalendarEvent): Partial<CalendarEvent> {
  const { title, type, personIds, location, note, reminderMinutes, important } = event;
  return { title, type, personIds, location, note, reminderMinutes, important };
}

function inheritAudience(
  exception: EventAudience,
  previous: EventAudience,
  next: EventAudience,
): EventAudience {
  if (isSameEventAudience(previous, next)) {
    return exception;
  }
  return isSameEventAudience(exception, previous) ? next : intersectEventAudiences(exception, next);
}

/** An exception keeps its schedule and the details in which it differed, and follows its series in the rest. */
function inheritSeriesChanges(
  exception: CalendarEvent,
  previousSeries: CalendarEvent,
  nextSeries: CalendarEvent,
): CalendarEvent {
  const { visibility, viewerIds } =
    exception.ownerId === nextSeries.ownerId
      ? inheritAudience(exception, previousSeries, nextSeries)
      : exception;
  const result = { ...exception, seriesId: nextSeries.id, visibility, viewerIds };
  // New details must not reach a person who reads the exception but not the series.
  if (!canReadEvent(nextSeries, exception.ownerId) || !isEventAudienceSubset(result, nextSeries)) {
    return result;
  }
  return {
    ...result,
    ...pickDetails(nextSeries),
    ...pickChangedFields(previousSeries, pickDetails(exception)),
  };
}

/** Applies a change of a series to its exceptions from `fromDate` onward. */
export async function updateExceptions(
  store: Store,
  actor: Actor,
  previousSeries: CalendarEvent,
  nextSeries: CalendarEvent,
  fromDate?: string,
): Promise<void> {
  for (const exception of await listEditableExceptions(store, actor, previousSeries.id, fromDate)) {
    const changedException = inheritSeriesChanges(exception, previousSeries, nextSeries);
    await store.updateRow('events', exception.id, pickChangedFields(exception, changedException));
  }
}

import { createForbiddenError } from '../core/errors';
import type { Actor } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import type { CalendarEvent } from './rows';

export function canEditEvent(event: CalendarEvent, personId: string): boolean {
  return event.ownerId === personId || event.visibility === 'all';
}

/** The same rule as the `select` policy of the table. The Owner role has no override. */
export function canReadEvent(event: CalendarEvent, personId: string): boolean {
  return canEditEvent(event, personId) || event.viewerIds.includes(personId);
}

export async function requireEditableEvent(
  store: Store,
  actor: Actor,
  id: string,
): Promise<CalendarEvent> {
  const event = await requireRow(store, 'events', id);
  if (!canEditEvent(event, actor.personId)) {
    throw createForbiddenError(`event ${id} is editable only by its owner`);
  }
  return event;
}

import type { CalendarEvent } from '../../../domain/calendar/rows';
import {
  buildException,
  buildRemainingSeries,
  hasDateBefore,
  isSeries,
} from '../../../domain/calendar/series';

/** The dates of a repeating event to which an edit or deletion applies. */
export type EditScope = 'date' | 'following' | 'all';

export function listEditScopes(series: CalendarEvent, date: string): EditScope[] {
  return hasDateBefore(series, date) ? ['date', 'following', 'all'] : ['date', 'all'];
}

/** The part of `event` that an edit replaces. */
export function getScopedEvent(
  event: CalendarEvent,
  date: string,
  scope: EditScope,
): CalendarEvent {
  if (scope === 'all' || !isSeries(event)) {
    return event;
  }
  return scope === 'date' ? buildException(event, date) : buildRemainingSeries(event, date);
}

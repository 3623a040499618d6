import type { EditScope } from './editScope';
import { EventDetailScreen } from './screens/EventDetailScreen';
import { EventEditorScreen } from './screens/EventEditorScreen';

export { CompactEntryRow } from './components/CompactEntryRow';
export { useOpenEntry } from './hooks/useOpenEntry';
export { useWeekEntries } from './hooks/useWeekEntries';
export { CalendarScreen } from './screens/CalendarScreen';

export type CalendarRouteParams = {
  /** `date` is the selected date, by default today. */
  Calendar: { date?: string } | undefined;
  /** `date` is the occurrence's start date in the event's zone. */
  EventDetail: { eventId: string; date: string };
  /** Without `eventId`, a new event on `date` for `personId`. */
  EventEditor: { date: string; personId?: string | null; eventId?: string; scope?: EditScope };
};

export const calendarScreens = { EventDetail: EventDetailScreen, EventEditor: EventEditorScreen };

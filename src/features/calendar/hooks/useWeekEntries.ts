import { useMemo } from 'react';
import { buildWeekEntries, type EntriesByDate } from '../../../../domain/calendar/entries';
import { getWeekEndDate } from '../../../../domain/tasks/week';
import { useActor, useTable, useToday } from '../../../sync/hooks';

/** Depends on no task table, so a tick does not compute it again. */
export function useWeekEntries(personId: string | null): EntriesByDate {
  const { timezone } = useActor();
  const today = useToday();
  const events = useTable('events');
  const trips = useTable('trips');
  const records = useTable('records');
  return useMemo(
    () =>
      buildWeekEntries(
        { events, trips, records },
        { fromDate: today, toDate: getWeekEndDate(today), timezone, personId },
      ),
    [events, trips, records, today, timezone, personId],
  );
}

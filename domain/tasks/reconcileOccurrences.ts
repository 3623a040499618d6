import type { Store } from '../core/store';
import { getLaterDate } from '../dates/calendarDates';
import { planOccurrences } from './planOccurrences';
import type { Task } from './rows';
import { saveRows } from './saveRows';
import type { DateRange } from './schedule';
import { getVersionOn } from './series';

/** Occurrences before this date are history, which the present schedule need not explain. */
export function getReconciliationStartDate(versions: readonly Task[], today: string): string {
  return versions.map(version => version.rescheduledOn).reduce(getLaterDate, today);
}

/** Makes a series' occurrences in `range` match its `versions`. It never removes a completion. */
export async function reconcileOccurrences(
  store: Store,
  versions: readonly Task[],
  range: DateRange,
): Promise<void> {
  const storedRows = await store.listRows('taskOccurrences', {
    seriesId: getVersionOn(versions, range.fromDate).seriesId,
    dueDate: { gte: range.fromDate, lte: range.toDate },
  });
  const absences = await store.listRows('absences', { to: { gte: range.fromDate } });
  const plannedRows = planOccurrences(versions, range, storedRows, absences);
  const plannedIds = new Set(plannedRows.map(row => row.id));
  await store.deleteRows(
    'taskOccurrences',
    storedRows.filter(row => row.status !== 'done' && !plannedIds.has(row.id)).map(row => row.id),
  );
  await saveRows(store, 'taskOccurrences', storedRows, plannedRows);
}

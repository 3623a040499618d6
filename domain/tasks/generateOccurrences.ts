import { groupBy } from '../core/lists';
import type { Store } from '../core/store';
import { addDays, getEarlierDate } from '../dates/calendarDates';
import { planOccurrences } from './planOccurrences';
import type { Task } from './rows';
import { saveRows } from './saveRows';
import { findNextDueDate, getHorizonDate } from './schedule';

/** The earliest date that one of `versions` has still to generate, or `limitDate` if that is earlier. */
export function getGenerationStartDate(versions: readonly Task[], limitDate: string): string {
  return versions.reduce(
    (date, version) => getEarlierDate(date, version.nextGenerationDate ?? date),
    limitDate,
  );
}

/** Extends every task to the horizon. The server stores the result; the phone only displays it. */
export async function generateOccurrences(store: Store, today: string): Promise<void> {
  const toDate = getHorizonDate(today);
  const versions = await store.listRows('tasks', { nextGenerationDate: { lte: toDate } });
  if (versions.length === 0) {
    return;
  }
  const fromDate = getGenerationStartDate(versions, toDate);
  const absences = await store.listRows('absences', { to: { gte: fromDate } });
  // An edit from a phone can insert an occurrence before generation reaches its date.
  const storedRows = await store.listRows('taskOccurrences', { dueDate: { gte: fromDate } });
  const storedRowsBySeries = groupBy(storedRows, row => row.seriesId);
  const plannedRows = versions.flatMap(version =>
    planOccurrences(
      [version],
      { fromDate: getGenerationStartDate([version], toDate), toDate },
      storedRowsBySeries.get(version.seriesId) ?? [],
      absences,
    ),
  );
  await saveRows(store, 'taskOccurrences', storedRows, plannedRows);
  for (const version of versions) {
    const nextGenerationDate = findNextDueDate(version, addDays(toDate, 1));
    await store.updateRow('tasks', version.id, { nextGenerationDate });
  }
}

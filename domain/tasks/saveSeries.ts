import { pickChangedFields } from '../core/changedFields';
import type { Store } from '../core/store';
import { addDays, getLaterDate } from '../dates/calendarDates';
import { getGenerationStartDate } from './generateOccurrences';
import { getReconciliationStartDate, reconcileOccurrences } from './reconcileOccurrences';
import type { Task } from './rows';
import { saveRows } from './saveRows';
import { findNextDueDate, getHorizonDate } from './schedule';
import { getVersionOn } from './series';
import { assertValidVersion } from './seriesChanges';

export interface StoredSeries {
  /** Empty for a new task. */
  versions: Task[];
  /** The version from which the acting person has the right to edit the series. */
  authorisingVersionId?: string;
}

const DESCRIPTIVE_FIELD_NAMES = ['title', 'kind', 'reminderTime', 'reminderSetAt', 'important'];

function hasScheduleChanges(versions: readonly Task[], nextVersions: readonly Task[]): boolean {
  return nextVersions
    .flatMap((version, index) => Object.keys(pickChangedFields(versions[index] ?? {}, version)))
    .some(fieldName => !DESCRIPTIVE_FIELD_NAMES.includes(fieldName));
}

/** A carer loses the right to write once their assignee is replaced, so that version goes last. */
function saveVersions(store: Store, series: StoredSeries, nextVersions: Task[]): Promise<void> {
  return saveRows(store, 'tasks', series.versions, [
    ...nextVersions.filter(version => version.id !== series.authorisingVersionId),
    ...nextVersions.filter(version => version.id === series.authorisingVersionId),
  ]);
}

/** A task that does not repeat can be due in the past, and an edit still moves its occurrence. */
function listPastSingleDates(versions: readonly Task[], fromDate: string): Set<string> {
  const currentVersions = versions.filter(
    ({ supersededOn }) => supersededOn === null || supersededOn > fromDate,
  );
  return new Set(
    currentVersions
      .filter(version => version.rrule === null && version.anchorDate < fromDate)
      .map(version => version.anchorDate),
  );
}

/** Replaces a series' versions with `nextVersions`, and reconciles its occurrences from `today`. */
export async function saveSeries(
  store: Store,
  series: StoredSeries,
  nextVersions: Task[],
  today: string,
): Promise<void> {
  const { versions } = series;
  nextVersions.forEach(assertValidVersion);
  if (!hasScheduleChanges(versions, nextVersions)) {
    await saveVersions(store, series, nextVersions);
    return;
  }
  const fromDate = getReconciliationStartDate(versions, today);

  // After weeks offline, generation can lag behind `today`. Those dates follow the old schedule.
  const lagDate = getGenerationStartDate(versions, fromDate);
  if (lagDate < fromDate) {
    await reconcileOccurrences(store, versions, {
      fromDate: lagDate,
      toDate: addDays(fromDate, -1),
    });
  }

  // When an edit syncs late, the server has generated beyond the horizon of its `today`.
  const laterRows = await store.listRows('taskOccurrences', {
    seriesId: getVersionOn(nextVersions, fromDate).seriesId,
    dueDate: { gte: getHorizonDate(fromDate) },
  });
  const toDate = laterRows.map(row => row.dueDate).reduce(getLaterDate, getHorizonDate(fromDate));

  await saveVersions(
    store,
    series,
    nextVersions.map(version => ({
      ...version,
      rescheduledOn: fromDate,
      nextGenerationDate: findNextDueDate(version, addDays(toDate, 1)),
    })),
  );
  await reconcileOccurrences(store, nextVersions, { fromDate, toDate });
  for (const date of listPastSingleDates([...versions, ...nextVersions], fromDate)) {
    await reconcileOccurrences(store, nextVersions, { fromDate: date, toDate: date });
  }
}

/** A series that was ever completed is only marked as deleted, and keeps its past occurrences. */
export async function deleteSeries(
  store: Store,
  series: StoredSeries,
  today: string,
): Promise<void> {
  const { versions } = series;
  const { seriesId } = getVersionOn(versions, today);
  const occurrences = await store.listRows('taskOccurrences', { seriesId });
  if (occurrences.some(occurrence => occurrence.status === 'done')) {
    const deletedVersions = versions.map(version => ({ ...version, deletedOn: today }));
    await saveSeries(store, series, deletedVersions, today);
    return;
  }
  await store.deleteRows(
    'taskOccurrences',
    occurrences.map(occurrence => occurrence.id),
  );
  await store.deleteRows(
    'tasks',
    versions.map(version => version.id),
  );
}

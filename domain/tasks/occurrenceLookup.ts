import { z } from 'zod';
import { createNotFoundError } from '../core/errors';
import { dateSchema, idSchema } from '../core/fields';
import { deleteMatchingRows, requireRow, type Store } from '../core/store';
import { countDaysBetween } from '../dates/calendarDates';
import { buildOccurrence, deriveOccurrenceId } from './planOccurrences';
import { getReconciliationStartDate, reconcileOccurrences } from './reconcileOccurrences';
import type { TaskOccurrence } from './rows';
import { getVersionOn, loadVersions } from './series';

// Bounds how far ahead a later edit of the task has to reconcile.
const MAX_DAYS_AHEAD = 366;

/** The optional fields let the server insert an occurrence that it does not hold. */
export const occurrenceReferenceSchema = z.object({
  id: idSchema,
  seriesId: idSchema.optional(),
  dueDate: dateSchema.optional(),
  originalAssigneeId: idSchema.optional(),
});
export type OccurrenceReference = z.output<typeof occurrenceReferenceSchema>;

function requireFullReference(
  { id, seriesId, dueDate, originalAssigneeId }: OccurrenceReference,
  today: string,
): Required<OccurrenceReference> {
  if (
    !seriesId ||
    !dueDate ||
    !originalAssigneeId ||
    deriveOccurrenceId(seriesId, dueDate, originalAssigneeId) !== id ||
    countDaysBetween(today, dueDate) > MAX_DAYS_AHEAD
  ) {
    throw createNotFoundError('taskOccurrences', id);
  }
  return { id, seriesId, dueDate, originalAssigneeId };
}

/** Reconciles one date of a series, unless a later edit of the schedule has made it history. */
export async function reconcileDate(
  store: Store,
  { seriesId, dueDate }: Pick<TaskOccurrence, 'seriesId' | 'dueDate'>,
): Promise<void> {
  const versions = await loadVersions(store, seriesId);
  if (versions.length === 0) {
    throw createNotFoundError('tasks', seriesId);
  }
  if (getReconciliationStartDate(versions, dueDate) === dueDate) {
    await reconcileOccurrences(store, versions, { fromDate: dueDate, toDate: dueDate });
  }
}

/**
 * Loads the occurrence with those that share its list item, and generates them if necessary.
 * The result is empty when the schedule no longer includes the occurrence.
 */
export async function loadItemOccurrences(
  store: Store,
  reference: OccurrenceReference,
  today: string,
): Promise<TaskOccurrence[]> {
  let occurrence = await store.getRow('taskOccurrences', reference.id);
  if (occurrence === null) {
    await reconcileDate(store, requireFullReference(reference, today));
    occurrence = await store.getRow('taskOccurrences', reference.id);
  }
  if (occurrence === null) {
    return [];
  }
  const { seriesId, dueDate, isShared } = occurrence;
  return isShared
    ? store.listRows('taskOccurrences', { seriesId, dueDate, isShared })
    : [occurrence];
}

/** Stores the tick of an occurrence that another phone's edit removed before the tick synced. */
export async function insertUnscheduledCompletion(
  store: Store,
  reference: OccurrenceReference,
  completion: Pick<TaskOccurrence, 'status' | 'doneBy' | 'doneAt'>,
  today: string,
): Promise<void> {
  const { seriesId, dueDate, originalAssigneeId } = requireFullReference(reference, today);
  await requireRow(store, 'persons', originalAssigneeId);
  const version = getVersionOn(await loadVersions(store, seriesId), dueDate);
  if (version.assignmentMode !== 'each') {
    const status = { in: ['pending', 'skipped'] };
    await deleteMatchingRows(store, 'taskOccurrences', { seriesId, dueDate, status });
  }
  await store.insertRows('taskOccurrences', [
    { ...buildOccurrence(version, dueDate, originalAssigneeId), ...completion },
  ]);
}

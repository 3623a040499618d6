import type { z } from 'zod';
import { applyCover, getResponsiblePersonId, isAwayOn } from '../absences/cover';
import type { Absence } from '../absences/rows';
import { idSchema } from '../core/fields';
import { defineMutation, type MutationContext } from '../core/mutation';
import type { Store } from '../core/store';
import { assertCurrentPerson } from '../crew/personIds';
import {
  insertUnscheduledCompletion,
  loadItemOccurrences,
  occurrenceReferenceSchema,
  reconcileDate,
  type OccurrenceReference,
} from './occurrenceLookup';
import type { TaskOccurrence } from './rows';
import { saveRows } from './saveRows';

const reassignInputSchema = occurrenceReferenceSchema.extend({
  /** `null` returns the occurrence to its original assignee. */
  assigneeId: idSchema.nullable(),
});

const PENDING_FIELDS = {
  status: 'pending',
  isSkippedByAbsence: false,
  doneBy: null,
  doneAt: null,
} as const;

async function completeOccurrence(
  store: Store,
  { personId, editedAt, today }: MutationContext,
  reference: OccurrenceReference,
): Promise<void> {
  const completion = {
    status: 'done',
    isSkippedByAbsence: false,
    doneBy: personId,
    doneAt: editedAt,
  } as const;
  const occurrences = await loadItemOccurrences(store, reference, today);
  if (occurrences.length === 0) {
    await insertUnscheduledCompletion(store, reference, completion, today);
  }
  for (const { id } of occurrences) {
    await store.updateRow('taskOccurrences', id, completion);
  }
}

/** Undoes a tick or a skip. */
async function reopenOccurrence(
  store: Store,
  context: MutationContext,
  reference: OccurrenceReference,
): Promise<void> {
  const occurrences = await loadItemOccurrences(store, reference, context.today);
  const [firstOccurrence] = occurrences;
  if (firstOccurrence === undefined) {
    return;
  }
  const absences = await store.listRows('absences', { to: { gte: firstOccurrence.dueDate } });
  const reopenedRows = occurrences.map(row => {
    // Without a choice of its own, the absence would skip the occurrence again.
    const chosenCoverId = row.isSkippedByAbsence ? getResponsiblePersonId(row) : row.chosenCoverId;
    return applyCover({ ...row, ...PENDING_FIELDS, chosenCoverId }, absences);
  });
  await saveRows(store, 'taskOccurrences', occurrences, reopenedRows);
  // A pause or an edit does not change a completed occurrence, so it applies on reopening.
  await reconcileDate(store, firstOccurrence);
}

async function skipOccurrence(
  store: Store,
  context: MutationContext,
  reference: OccurrenceReference,
): Promise<void> {
  const occurrences = await loadItemOccurrences(store, reference, context.today);
  for (const { id } of occurrences.filter(row => row.status !== 'done')) {
    await store.updateRow('taskOccurrences', id, { status: 'skipped', isSkippedByAbsence: false });
  }
}

/** Taking over from someone who is away is cover, which ends if they come back early. */
function assignOccurrence(
  occurrence: TaskOccurrence,
  assigneeId: string | null,
  absences: readonly Absence[],
): TaskOccurrence {
  const isCover =
    assigneeId !== null &&
    isAwayOn(absences, getResponsiblePersonId(occurrence), occurrence.dueDate);
  const reassignedToId = assigneeId === occurrence.originalAssigneeId ? null : assigneeId;
  const assignment = isCover
    ? { chosenCoverId: assigneeId }
    : { reassignedToId, chosenCoverId: null };
  return applyCover({ ...occurrence, ...PENDING_FIELDS, ...assignment }, absences);
}

async function reassignOccurrence(
  store: Store,
  context: MutationContext,
  { assigneeId, ...reference }: z.output<typeof reassignInputSchema>,
): Promise<void> {
  if (assigneeId !== null) {
    await assertCurrentPerson(store, 'assigneeId', assigneeId);
  }
  const occurrences = await loadItemOccurrences(store, reference, context.today);
  const absences = await store.listRows('absences');
  const reassignedRows = occurrences
    .filter(row => row.status !== 'done')
    .map(row => assignOccurrence(row, assigneeId, absences));
  await saveRows(store, 'taskOccurrences', occurrences, reassignedRows);
}

export const occurrenceMutations = {
  completeOccurrence: defineMutation({
    method: 'POST',
    path: '/task-occurrences/:id/complete',
    inputSchema: occurrenceReferenceSchema,
    execute: completeOccurrence,
  }),
  reopenOccurrence: defineMutation({
    method: 'POST',
    path: '/task-occurrences/:id/reopen',
    inputSchema: occurrenceReferenceSchema,
    execute: reopenOccurrence,
  }),
  skipOccurrence: defineMutation({
    method: 'POST',
    path: '/task-occurrences/:id/skip',
    inputSchema: occurrenceReferenceSchema,
    execute: skipOccurrence,
  }),
  reassignOccurrence: defineMutation({
    method: 'POST',
    path: '/task-occurrences/:id/reassign',
    inputSchema: reassignInputSchema,
    execute: reassignOccurrence,
  }),
};

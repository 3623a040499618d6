import { z } from 'zod';
import { createNotFoundError } from '../core/errors';
import { dateSchema, idSchema } from '../core/fields';
import { defineMutation, type MutationContext } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import { buildOccurrence } from './generateOccurrences';
import type { TaskOccurrence } from './rows';

/** The optional fields let the server insert an occurrence that so far only the phone derived. */
const occurrenceInputSchema = z.object({
  id: idSchema,
  seriesId: idSchema.optional(),
  dueDate: dateSchema.optional(),
  originalAssigneeId: idSchema.optional(),
});
type OccurrenceInput = z.output<typeof occurrenceInputSchema>;

async function getOrInsertOccurrence(
  store: Store,
  input: OccurrenceInput,
): Promise<TaskOccurrence> {
  const { id, seriesId, dueDate, originalAssigneeId } = input;
  const storedOccurrence = await store.getRow('taskOccurrences', id);
  if (storedOccurrence !== null) {
    return storedOccurrence;
  }
  if (!seriesId || !dueDate || !originalAssigneeId) {
    throw createNotFoundError('taskOccurrences', id);
  }
  const task = await requireRow(store, 'tasks', seriesId);
  const occurrence = buildOccurrence(task, dueDate, originalAssigneeId);
  if (occurrence.id !== id) {
    throw createNotFoundError('taskOccurrences', id);
  }
  await store.insertRows('taskOccurrences', [occurrence]);
  return occurrence;
}

async function completeOccurrence(
  store: Store,
  context: MutationContext,
  input: OccurrenceInput,
): Promise<void> {
  const { id } = await getOrInsertOccurrence(store, input);
  await store.updateRow('taskOccurrences', id, {
    status: 'done',
    doneBy: context.personId,
    doneAt: context.editedAt,
  });
}

async function reopenOccurrence(
  store: Store,
  _context: MutationContext,
  input: OccurrenceInput,
): Promise<void> {
  const { id } = await getOrInsertOccurrence(store, input);
  await store.updateRow('taskOccurrences', id, { status: 'pending', doneBy: null, doneAt: null });
}

export const occurrenceMutations = {
  completeOccurrence: defineMutation({
    method: 'POST',
    path: '/task-occurrences/:id/complete',
    inputSchema: occurrenceInputSchema,
    execute: completeOccurrence,
  }),
  reopenOccurrence: defineMutation({
    method: 'POST',
    path: '/task-occurrences/:id/reopen',
    inputSchema: occurrenceInputSchema,
    execute: reopenOccurrence,
  }),
};

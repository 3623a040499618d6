import { MemoryStore } from '../../domain/core/memoryStore';
import { createMutationContext, type Actor, type Mutation } from '../../domain/core/mutation';
import type { Tables } from '../../domain/core/tables';
import { getLocalDate } from '../../domain/dates/zonedTime';
import { mutations } from '../../domain/mutations';
import { generateOccurrences } from '../../domain/tasks/generateOccurrences';
import { findActor } from '../../domain/crew/persons';
import type { OutboxEntry } from './outboxEntry';

async function replayEntry(store: MemoryStore, actor: Actor, entry: OutboxEntry): Promise<void> {
  const mutation: Mutation = mutations[entry.mutationName];
  try {
    await store.runTransaction(() =>
      mutation.execute(store, createMutationContext(actor, entry.editedAt), entry.input),
    );
  } catch {
    // The entry stays queued. The server either accepts it or supplies the reason for refusing it.
  }
}

/** Replays `pendingEntries` on the replica, then derives the occurrences that it lacks. */
export async function buildVisibleTables(
  replicaTables: Tables,
  pendingEntries: OutboxEntry[],
  personId: string,
  now: Date,
): Promise<Tables> {
  const actor = findActor(replicaTables, personId, now);
  if (actor === null) {
    return replicaTables;
  }
  const store = new MemoryStore(replicaTables);
  for (const entry of pendingEntries) {
    await replayEntry(store, actor, entry);
  }
  await generateOccurrences(store, getLocalDate(now, actor.timezone));
  return store.getTables();
}

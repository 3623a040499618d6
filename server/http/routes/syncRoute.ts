import { z } from 'zod';
import {
  hasChanges,
  MAX_SYNC_WAIT_SECONDS,
  type SyncResponse,
} from '../../../domain/sync/protocol';
import type { ServerDependencies } from '../../dependencies';
import { parseSyncCursor } from '../../syncCursor';
import type { ApiRequest } from '../ApiRequest';
import { LongPoll } from '../LongPoll';
import type { Route } from '../router';

const syncQuerySchema = z.object({
  cursor: z.string().nullable().default(null),
  waitSeconds: z.coerce.number().min(0).default(0),
});

export function createSyncRoute(
  { storage, clock }: ServerDependencies,
  shutdownSignal: AbortSignal,
): Route {
  const openPolls = new Set<LongPoll>();
  shutdownSignal.addEventListener('abort', () => openPolls.forEach(poll => poll.close()));

  async function handle(request: ApiRequest): Promise<SyncResponse> {
    const caller = request.getCaller();
    const { cursor, waitSeconds } = request.parseQuery(syncQuerySchema);
    const householdId = parseSyncCursor(cursor)?.householdId;
    if (waitSeconds === 0 || householdId === undefined || shutdownSignal.aborted) {
      return storage.rows.readChanges(caller, cursor);
    }

    // Subscribe before reading, so that a commit between the two is not missed.
    const poll = new LongPoll(
      Math.min(waitSeconds, MAX_SYNC_WAIT_SECONDS) * 1000,
      request.message.socket,
    );
    const unsubscribe = storage.changes.subscribe(householdId, () => poll.signalChange());
    openPolls.add(poll);
    try {
      let response = await storage.rows.readChanges(caller, cursor);
      // A commit can hold only rows that the caller cannot read.
      while (!hasChanges(response) && (await poll.waitForChange())) {
        response = await storage.rows.readChanges(
          { ...caller, now: clock.getNow() },
          response.cursor,
        );
      }
      return response;
    } finally {
      openPolls.delete(poll);
      unsubscribe();
      poll.close();
    }
  }

  return { method: 'GET', path: '/sync', handle };
}

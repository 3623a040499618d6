import { LRUCache } from 'lru-cache';
import type { ServerDependencies } from '../dependencies';
import { enforceRateLimit } from './rateLimits';

const REQUEST_BATCH_SIZE = 1_000;
const MAX_TRACKED_SESSION_COUNT = 20_000;

/**
 * Returns a function that counts one request of a session, and throws 429 above the limit. Counts
 * reach the storage in batches, so that a read does not cost a write.
 */
export function createSessionRequestLimit(
  dependencies: Pick<ServerDependencies, 'storage' | 'clock'>,
): (tokenHash: string) => Promise<void> {
  const counters = new LRUCache<string, { requestCount: number; isRefused: boolean }>({
    max: MAX_TRACKED_SESSION_COUNT,
    memoMethod: () => ({ requestCount: 0, isRefused: false }),
  });
  return async tokenHash => {
    const counter = counters.memo(tokenHash);
    counter.requestCount++;
    if (!counter.isRefused && counter.requestCount % REQUEST_BATCH_SIZE !== 0) {
      return;
    }
    try {
      await enforceRateLimit(dependencies, 'requestBatchesPerSession', tokenHash);
      counter.isRefused = false;
    } catch (error) {
      counter.isRefused = true;
      throw error;
    }
  };
}

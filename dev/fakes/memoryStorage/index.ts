import type { JobStorage, RateLimitStorage, ServerStorage } from '../../../server/storage';
import { createMemoryAccounts } from './memoryAccounts';
import { createMemoryAttachments } from './memoryAttachments';
import { createMemoryHouseholds } from './memoryHouseholds';
import { createMemoryMembership } from './memoryMembership';
import { createMemoryRows } from './memoryRows';
import { MemoryState } from './MemoryState';

function createMemoryRateLimits(): RateLimitStorage {
  const counters = new Map<string, { count: number; resetTime: number }>();
  return {
    async incrementCount(key, windowMs, now) {
      let counter = counters.get(key);
      if (counter === undefined || counter.resetTime <= now.getTime()) {
        counter = { count: 0, resetTime: now.getTime() + windowMs };
        counters.set(key, counter);
      }
      return ++counter.count;
    },
    async decrementCount(key) {
      const counter = counters.get(key);
      if (counter !== undefined) {
        counter.count--;
      }
    },
  };
}

function createMemoryJobs(state: MemoryState): JobStorage {
  return {
    async runNextDueJob(now, job) {
      const [householdId] =
        [...state.households].find(([, household]) => household.nextJobAt <= now) ?? [];
      if (householdId === undefined) {
        return false;
      }
      await state.writeHousehold(householdId, async store => {
        // This storage does not outlive its process, so no job follows an outage.
        const context = { householdId, store, now, previousJobAt: now.toISOString() };
        state.getHousehold(householdId).nextJobAt = await job(context);
      });
      return true;
    },
    // Expired rows are released when the process ends.
    deleteExpiredRows: () => Promise.resolve(),
  };
}

/** The server's storage in memory. It answers every sync that has a change with a snapshot. */
export function createMemoryStorage(): ServerStorage {
  const state = new MemoryState();
  const rows = createMemoryRows(state);
  return {
    accounts: createMemoryAccounts(state),
    households: createMemoryHouseholds(state),
    membership: createMemoryMembership(state),
    rows,
    attachments: createMemoryAttachments(state, rows),
    rateLimits: createMemoryRateLimits(),
    jobs: createMemoryJobs(state),
    changes: {
      subscribe(householdId, listener) {
        state.changeEmitter.on(householdId, listener);
        return () => state.changeEmitter.off(householdId, listener);
      },
    },
    checkHealth: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}

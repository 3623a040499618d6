import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '../../domain/dates/durations';
import type { ServerDependencies } from '../dependencies';
import { describeErrorForLog } from '../logging';
import { runHouseholdJob } from './householdJobs';

const CONCURRENT_JOB_COUNT = 2;
const POLL_INTERVAL_MS = 1_000;
const CLEANUP_INTERVAL_MS = HOUR_MS;

/** Resolves after `shutdownSignal` aborts and the running jobs finish. */
export async function startJobWorker(
  { storage, clock, logger }: ServerDependencies,
  shutdownSignal: AbortSignal,
): Promise<void> {
  /** `operation` returns whether more work is due at once. */
  async function repeatUntilShutdown(
    operation: () => Promise<boolean>,
    intervalMs: number,
  ): Promise<void> {
    while (!shutdownSignal.aborted) {
      const hasMoreWork = await operation().catch((error: unknown) => {
        logger.error({ error: describeErrorForLog(error) }, 'job failed');
        return false;
      });
      if (!hasMoreWork) {
        // Rejects only on shutdown, which ends the loop.
        await sleep(intervalMs, undefined, { signal: shutdownSignal }).catch(() => undefined);
      }
    }
  }

  function runNextJob(): Promise<boolean> {
    return storage.jobs.runNextDueJob(clock.getNow(), runHouseholdJob);
  }

  async function deleteExpiredRows(): Promise<boolean> {
    await storage.jobs.deleteExpiredRows(clock.getNow());
    return false;
  }

  await Promise.all([
    ...Array.from({ length: CONCURRENT_JOB_COUNT }, () =>
      repeatUntilShutdown(runNextJob, POLL_INTERVAL_MS),
    ),
    repeatUntilShutdown(deleteExpiredRows, CLEANUP_INTERVAL_MS),
  ]);
}

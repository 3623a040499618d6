import { RequestError } from '../../domain/core/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/dates/durations';
import type { ServerDependencies } from '../dependencies';
import { calculateHash } from './secrets';

// Mobile carriers put many customers behind one address, so limits per address are the highest.
const RATE_LIMITS = {
  requestBatchesPerSession: { maxCount: 500, windowMs: HOUR_MS },
  codesPerEmail: { maxCount: 5, windowMs: 15 * MINUTE_MS },
  dailyCodesPerEmail: { maxCount: 20, windowMs: DAY_MS },
  codesPerAddress: { maxCount: 300, windowMs: 15 * MINUTE_MS },
  failedJoinsPerAddress: { maxCount: 20, windowMs: 15 * MINUTE_MS },
  failedJoinsPerServer: { maxCount: 200, windowMs: 15 * MINUTE_MS },
  failedReceiptsPerHousehold: { maxCount: 20, windowMs: 15 * MINUTE_MS },
};

type RateLimitName = keyof typeof RATE_LIMITS;
type Dependencies = Pick<ServerDependencies, 'storage' | 'clock'>;

function getCounterKey(name: RateLimitName, subject: string): string {
  return `${name}:${calculateHash(subject)}`;
}

/** Counts one request by `subject`, and throws 429 above the limit. */
export async function enforceRateLimit(
  { storage, clock }: Dependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const count = await storage.rateLimits.incrementCount(
    getCounterKey(name, subject),
    windowMs,
    clock.getNow(),
  );
  if (count > maxCount) {
    throw new RequestError(
      429,
      'rate_limited',
      `${name} exceeds ${maxCount} in ${windowMs / MINUTE_MS} minutes`,
    );
  }
}

/** Counts before `attempt` and refunds on success, so that concurrent attempts cannot exceed the limit. */
export async function limitFailedAttempts<Result>(
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await enforceRateLimit(dependencies, name, subject);
  const result = await attempt();
  await dependencies.storage.rateLimits.decrementCount(getCounterKey(name, subject));
  return result;
}

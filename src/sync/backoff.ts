const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

/** The jitter spreads the retries of phones that lost the server at the same moment. */
export function calculateRetryDelayMs(retryCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Resolves when `signal` aborts, or after `timeoutMs` if one is given. */
export function waitForAbort(signal: AbortSignal, timeoutMs?: number): Promise<void> {
  return new Promise(resolve => {
    if (signal.aborted) {
      resolve();
      return;
    }
    const timer = timeoutMs === undefined ? undefined : setTimeout(resolve, timeoutMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

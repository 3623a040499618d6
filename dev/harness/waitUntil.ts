import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = 30_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`condition was not met within ${timeoutMs} ms: ${condition.toString()}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

import { hasStatus, isTransientError } from '../api/apiErrors';

const MAX_SERVER_FAULT_COUNT = 3;

/** Decides whether a failed write is sent again or moves to the "Not saved" list. */
export class RetryPolicy {
  private serverFaultCount = 0;

  shouldRetry(error: unknown): boolean {
    if (hasStatus(error, 500)) {
      this.serverFaultCount++;
      return this.serverFaultCount < MAX_SERVER_FAULT_COUNT;
    }
    return isTransientError(error) || hasStatus(error, 401);
  }

  /** Call it before the next write's first attempt. */
  resetFaultCount(): void {
    this.serverFaultCount = 0;
  }
}

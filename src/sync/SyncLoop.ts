import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { MAX_SYNC_WAIT_SECONDS, type SyncResponse } from '../../domain/sync/protocol';
import { REQUEST_TIMEOUT_MS, type ApiClient } from '../api/ApiClient';
import { getErrorCode, hasStatus, isTransientError } from '../api/apiErrors';
import { calculateRetryDelayMs, waitForAbort } from './backoff';
import type { LocalDatabase } from './LocalDatabase';
import { OutboxSender } from './OutboxSender';
import { SYNC_RESPONSE_KEY, SYNC_STATUS_KEY, type SyncStatus } from './queryCache';

/** The only code that sends the outbox or requests `/sync`, so the two never overlap. */
export class SyncLoop {
  private readonly api: ApiClient;
  private readonly database: LocalDatabase;
  private readonly queryClient: QueryClient;
  private readonly sender: OutboxSender;
  private readonly stopController = new AbortController();
  /** Aborting it ends the current long poll or retry delay and starts the next cycle. */
  private idleController = new AbortController();
  private cycleListeners: (() => void)[] = [];
  private status: SyncStatus = { isRefreshing: true, isOffline: false, errorCode: null };
  private isForeground = true;
  private retryCount = 0;

  constructor(api: ApiClient, database: LocalDatabase, queryClient: QueryClient) {
    this.api = api;
    this.database = database;
    this.queryClient = queryClient;
    this.sender = new OutboxSender(api, database);
    this.updateStatus({});
  }

  /** Resolves after `stop`, or when the server no longer accepts the session. */
  async run(): Promise<'stopped' | 'unauthenticated'> {
    while (!this.stopController.signal.aborted) {
      this.idleController = new AbortController();
      const idleSignal = this.idleController.signal;
      try {
        await this.runCycle();
        await this.pollUntilAborted(idleSignal);
      } catch (error) {
        if (hasStatus(error, 401)) {
          this.stop();
          return 'unauthenticated';
        }
        const isOffline = isTransientError(error);
        this.updateStatus({
          isRefreshing: false,
          isOffline,
          errorCode: isOffline ? null : getErrorCode(error),
        });
        await waitForAbort(idleSignal, calculateRetryDelayMs(this.retryCount++));
      }
    }
    return 'stopped';
  }

  stop(): void {
    this.stopController.abort();
    this.idleController.abort();
    this.cycleListeners.splice(0).forEach(listener => listener());
  }

  /** Starts a cycle. Resolves when it has ended, whether or not it succeeded. */
  requestSync(): Promise<void> {
    if (this.stopController.signal.aborted) {
      return Promise.resolve();
    }
    this.idleController.abort();
    return new Promise(resolve => this.cycleListeners.push(resolve));
  }

  getStatus(): SyncStatus {
    return this.status;
  }

  setOnline(isOnline: boolean): void {
    this.retryCount = 0;
    if (!isOnline) {
      this.updateStatus({ isOffline: true });
    }
    void this.requestSync();
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.updateStatus({ isRefreshing: isForeground });
    void this.requestSync();
  }

  private async runCycle(): Promise<void> {
    const listeners = this.cycleListeners.splice(0);
    try {
      await this.sender.sendPendingEntries(this.stopController.signal);
      const response = await this.fetchChanges(0, this.stopController.signal);
      await this.database.commitSync(response, [...this.sender.acknowledgedEntryIds]);
      this.sender.acknowledgedEntryIds.clear();
      this.retryCount = 0;
      this.updateStatus({ isRefreshing: false, isOffline: false, errorCode: null });
    } finally {
      listeners.forEach(listener => listener());
    }
  }

  private async pollUntilAborted(signal: AbortSignal): Promise<void> {
    try {
      while (this.isForeground && !signal.aborted) {
        await this.database.commitSync(await this.fetchChanges(MAX_SYNC_WAIT_SECONDS, signal), []);
      }
      await waitForAbort(signal);
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
  }

  private fetchChanges(waitSeconds: number, signal: AbortSignal): Promise<SyncResponse> {
    const query = { cursor: this.database.getCursor(), waitSeconds };
    const timeoutMs = REQUEST_TIMEOUT_MS + waitSeconds * 1000;
    return this.queryClient.fetchQuery({
      queryKey: SYNC_RESPONSE_KEY,
      queryFn: () =>
        this.api.sendRequest<SyncResponse>({
          method: 'GET',
          path: '/sync',
          query,
          signal,
          timeoutMs,
        }),
      // With the default of 0, a cached response would count as fresh after the clock is set back.
      staleTime: -Infinity,
    });
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    this.status = replaceEqualDeep(this.status, { ...this.status, ...changes });
    this.queryClient.setQueryData(SYNC_STATUS_KEY, this.status);
  }
}

import type { Mutation } from '../../domain/core/mutation';
import { mutations } from '../../domain/mutations';
import { buildMutationRequest } from '../../domain/sync/mutationRequest';
import { EDITED_AT_HEADER, IDEMPOTENCY_KEY_HEADER } from '../../domain/sync/protocol';
import type { ApiClient } from '../api/ApiClient';
import { getErrorCode, hasStatus } from '../api/apiErrors';
import type { LocalDatabase } from './LocalDatabase';
import type { OutboxEntry } from './outboxEntry';
import { RetryPolicy } from './RetryPolicy';

/** Sends the outbox in order, one entry at a time. */
export class OutboxSender {
  /** These stay in the outbox, and so on the screen, until a sync brings their result. */
  readonly acknowledgedEntryIds = new Set<string>();
  private readonly api: ApiClient;
  private readonly database: LocalDatabase;
  private readonly retryPolicy = new RetryPolicy();

  constructor(api: ApiClient, database: LocalDatabase) {
    this.api = api;
    this.database = database;
  }

  /** Rejects when an entry must be sent again later. */
  async sendPendingEntries(signal: AbortSignal): Promise<void> {
    for (const entry of this.database.listPendingEntries()) {
      // An entry leaves the queue during this loop when an earlier one that it depends on fails.
      if (!this.acknowledgedEntryIds.has(entry.id) && !this.hasFailed(entry)) {
        await this.sendEntry(entry, signal);
        this.retryPolicy.resetFaultCount();
      }
    }
  }

  private hasFailed(entry: OutboxEntry): boolean {
    return this.database
      .getVisibleData()
      .failedEntries.some(failedEntry => failedEntry.id === entry.id);
  }

  private async sendEntry(entry: OutboxEntry, signal: AbortSignal): Promise<void> {
    const mutation: Mutation = mutations[entry.mutationName];
    const headers = { [IDEMPOTENCY_KEY_HEADER]: entry.id, [EDITED_AT_HEADER]: entry.editedAt };
    if (entry.isUnsharing) {
      await this.database.applyUnsharing(entry);
    }
    try {
      await this.api.sendRequest({
        ...buildMutationRequest(mutation, entry.input),
        headers,
        signal,
      });
    } catch (error) {
      if (this.retryPolicy.shouldRetry(error)) {
        throw error;
      }
      const isAlreadyDeleted = mutation.method === 'DELETE' && hasStatus(error, 404);
      if (!isAlreadyDeleted) {
        await this.database.failEntry(entry, getErrorCode(error));
        return;
      }
    }
    this.acknowledgedEntryIds.add(entry.id);
  }
}

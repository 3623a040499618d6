import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { createId } from '../../domain/core/ids';
import { MemoryStore } from '../../domain/core/memoryStore';
import { applyMutation, createMutationContext, type Mutation } from '../../domain/core/mutation';
import { SerialQueue } from '../../domain/core/SerialQueue';
import type { Tables } from '../../domain/core/tables';
import { parseInput } from '../../domain/core/validation';
import { findActor } from '../../domain/crew/persons';
import { getLocalDate } from '../../domain/dates/zonedTime';
import { mutations, type Mutate } from '../../domain/mutations';
import { hasChanges, type SyncResponse } from '../../domain/sync/protocol';
import { listUnretainedOccurrenceIds } from '../../domain/tasks/retention';
import type { Services } from '../services/services';
import { Outbox } from './Outbox';
import type { OutboxEntry } from './outboxEntry';
import { VISIBLE_DATA_KEY, type VisibleData } from './queryCache';
import { applySyncResponse, createEmptyReplica } from './replica';
import { ReplicaStorage } from './ReplicaStorage';
import { buildVisibleTables } from './visibleRows';

/** One person's replica and outbox. It publishes the visible rows to the query cache. */
export class LocalDatabase {
  private readonly personId: string;
  private readonly clock: Services['clock'];
  private readonly queryClient: QueryClient;
  private readonly outbox: Outbox;
  private readonly replicaStorage: ReplicaStorage;
  private readonly queue = new SerialQueue();
  private replica = createEmptyReplica();
  private visibleData: VisibleData;
  private retentionDate: string | null = null;
  private isClosed = false;

  constructor(
    personId: string,
    { clock, keyValueStorage }: Pick<Services, 'clock' | 'keyValueStorage'>,
    queryClient: QueryClient,
  ) {
    this.personId = personId;
    this.clock = clock;
    this.queryClient = queryClient;
    this.outbox = new Outbox(keyValueStorage, personId);
    this.replicaStorage = new ReplicaStorage(keyValueStorage, personId);
    this.visibleData = this.describeTables(this.replica.tables);
  }

  open(): Promise<void> {
    return this.runUpdate(async () => {
      await this.outbox.loadEntries();
      this.replica = await this.replicaStorage.loadReplica();
    });
  }

  /** After it resolves, nothing writes to storage, so a purge leaves nothing behind. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.queue.enqueue(() => Promise.resolve());
  }

  getVisibleData(): VisibleData {
    return this.visibleData;
  }

  getCursor(): string | null {
    return this.replica.cursor;
  }

  listPendingEntries(): OutboxEntry[] {
    return this.outbox.listPendingEntries();
  }

  /** Resolves once the edit is in storage and visible. A refused edit changes nothing. */
  readonly enqueueMutation: Mutate = (mutationName, rawInput) =>
    this.runExclusively(async () => {
      const mutation: Mutation = mutations[mutationName];
      // The JSON round trip makes this run see exactly the input that the server will see.
      const input = JSON.parse(
        JSON.stringify(parseInput(mutation.inputSchema, rawInput)),
      ) as OutboxEntry['input'];
      const { actor, tables } = this.visibleData;
      if (actor === null) {
        throw new Error(`${mutationName} was called before the first snapshot`);
      }
      const editedAt = this.clock.getNow().toISOString();
      const store = new MemoryStore(tables);
      const isUnsharing = (await mutation.isUnsharing?.(store, input)) ?? false;
      const insertedIds = await store.runTransaction(() =>
        applyMutation(mutation, store, createMutationContext(actor, editedAt), input),
      );
      const affectedIds = typeof input.id === 'string' ? [input.id, ...insertedIds] : insertedIds;
      await this.outbox.appendEntry({
        id: createId(),
        mutationName,
        input,
        editedAt,
        affectedIds,
        isUnsharing,
      });
      this.publishTables(store.getTables());
    });

  /** `response` must have been requested after the server acknowledged `acknowledgedEntryIds`. */
  async commitSync(response: SyncResponse, acknowledgedEntryIds: string[]): Promise<void> {
    if (!hasChanges(response) && acknowledgedEntryIds.length === 0) {
      this.replica = { ...this.replica, cursor: response.cursor };
      return;
    }
    await this.runUpdate(async () => {
      const deletedIds = [...response.deletedIds, ...this.takeUnretainedIds()];
      const update = applySyncResponse(this.replica, { ...response, deletedIds });
      await this.replicaStorage.saveUpdate(
        update,
        this.outbox.getRemovalWrites(acknowledgedEntryIds),
      );
      await this.outbox.removeEntries(acknowledgedEntryIds);
      this.replica = update.replica;
    });
  }

  failEntry(entry: OutboxEntry, errorCode: string): Promise<void> {
    return this.runUpdate(() => this.outbox.markFailed(entry, errorCode));
  }

  applyUnsharing(entry: OutboxEntry): Promise<void> {
    return this.runUpdate(() => this.outbox.applyUnsharing(entry));
  }

  retryEntry(entryId: string): Promise<void> {
    return this.runUpdate(() => this.outbox.markPending(entryId, this.visibleData.tables.persons));
  }

  discardEntry(entryId: string): Promise<void> {
    return this.runUpdate(() => this.outbox.removeEntries([entryId]));
  }

  /** Publishes again if the date or the subscription status has changed with the passing of time. */
  async checkClock(): Promise<void> {
    const { today, actor } = this.describeTables(this.visibleData.tables);
    if (
      today !== this.visibleData.today ||
      actor?.subscriptionStatus !== this.visibleData.actor?.subscriptionStatus
    ) {
      await this.runUpdate(() => Promise.resolve());
    }
  }

  /** Applies the retention rule once a day. */
  private takeUnretainedIds(): string[] {
    const { today } = this.visibleData;
    if (this.retentionDate === today) {
      return [];
    }
    this.retentionDate = today;
    return listUnretainedOccurrenceIds(this.replica.tables.taskOccurrences.values(), today);
  }

  private runExclusively(operation: () => Promise<void>): Promise<void> {
    return this.queue.enqueue(() =>
      this.isClosed ? Promise.reject(new Error('the local database is closed')) : operation(),
    );
  }

  /** Runs a change to the replica or the outbox, then rebuilds the visible rows. */
  private runUpdate(update: () => Promise<void>): Promise<void> {
    return this.runExclusively(async () => {
      await update();
      this.publishTables(
        await buildVisibleTables(
          this.replica.tables,
          this.listPendingEntries(),
          this.personId,
          this.clock.getNow(),
        ),
      );
    });
  }

  private describeTables(tables: Tables): VisibleData {
    const now = this.clock.getNow();
    const actor = findActor(tables, this.personId, now);
    return {
      tables,
      actor,
      today: getLocalDate(now, actor?.timezone ?? 'UTC'),
      pendingEditCount: this.listPendingEntries().length,
      failedEntries: this.outbox.listFailedEntries(),
    };
  }

  private publishTables(tables: Tables): void {
    this.visibleData = replaceEqualDeep(this.visibleData, this.describeTables(tables));
    this.queryClient.setQueryData(VISIBLE_DATA_KEY, this.visibleData);
  }
}

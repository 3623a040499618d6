import type { Table } from '../../domain/core/tables';
import type { KeyValueStorage } from '../services/storage';
import {
  listDependentEntries,
  omitUnknownPersons,
  overrideInput,
  type OutboxEntry,
} from './outboxEntry';
import { getKeyPrefix, listKeys, readValues, removeKeys, writeValues } from './personStorage';

// Storage cannot write and remove keys in one transaction, so a removal first writes this value.
const REMOVED_VALUE = '';

/** One person's ordered, persisted edits. Memory changes only after storage has. */
export class Outbox {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly entriesById = new Map<string, OutboxEntry>();
  private nextSequenceNumber = 0;

  constructor(storage: KeyValueStorage, personId: string) {
    this.storage = storage;
    this.keyPrefix = `${getKeyPrefix(personId, 'unsent')}outbox/`;
  }

  async loadEntries(): Promise<void> {
    const values = await readValues(this.storage, await listKeys(this.storage, this.keyPrefix));
    const entries = values
      .flatMap(value => (value ? [JSON.parse(value) as OutboxEntry] : []))
      .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    entries.forEach(entry => this.entriesById.set(entry.id, entry));
    this.nextSequenceNumber = (entries.at(-1)?.sequenceNumber ?? -1) + 1;
  }

  listPendingEntries(): OutboxEntry[] {
    return [...this.entriesById.values()].filter(entry => entry.failure === null);
  }

  listFailedEntries(): OutboxEntry[] {
    return [...this.entriesById.values()].filter(entry => entry.failure !== null);
  }

  appendEntry(entry: Omit<OutboxEntry, 'sequenceNumber' | 'failure'>): Promise<void> {
    return this.saveEntries([
      { ...entry, sequenceNumber: this.nextSequenceNumber++, failure: null },
    ]);
  }

  /** Moves `failedEntry` and the later entries that depend on it to the "Not saved" list. */
  markFailed(failedEntry: OutboxEntry, errorCode: string): Promise<void> {
    const laterEntries = this.listPendingEntries().filter(
      entry => entry.sequenceNumber > failedEntry.sequenceNumber,
    );
    const failure = { errorCode: 'earlier_edit_failed', blockingEntryId: failedEntry.id };
    return this.saveEntries([
      { ...failedEntry, failure: { errorCode, blockingEntryId: null } },
      ...listDependentEntries(failedEntry, laterEntries).map(entry => ({ ...entry, failure })),
    ]);
  }

  /** Unsharing is sent before the failed edits of its row, whose Retry must not restore its readers. */
  async applyUnsharing(unsharingEntry: OutboxEntry): Promise<void> {
    const earlierFailedEntries = this.listFailedEntries().filter(
      entry =>
        entry.sequenceNumber < unsharingEntry.sequenceNumber &&
        entry.input.id === unsharingEntry.input.id,
    );
    for (const entry of earlierFailedEntries) {
      await this.saveEntries([overrideInput(entry, unsharingEntry)]);
    }
  }

  /** Queues a failed entry again, with the entries that it blocked. */
  markPending(entryId: string, persons: Table<'persons'>): Promise<void> {
    const entries = this.listFailedEntries().filter(
      entry => entry.id === entryId || entry.failure?.blockingEntryId === entryId,
    );
    return this.saveEntries(
      entries.map(entry => ({ ...omitUnknownPersons(entry, persons), failure: null })),
    );
  }

  /** The writes that remove entries as part of another transaction. Call `removeEntries` after it. */
  getRemovalWrites(entryIds: string[]): Record<string, string> {
    return Object.fromEntries(entryIds.map(id => [this.keyPrefix + id, REMOVED_VALUE]));
  }

  async removeEntries(entryIds: string[]): Promise<void> {
    await removeKeys(
      this.storage,
      entryIds.map(id => this.keyPrefix + id),
    );
    entryIds.forEach(id => this.entriesById.delete(id));
  }

  private async saveEntries(entries: OutboxEntry[]): Promise<void> {
    await writeValues(
      this.storage,
      Object.fromEntries(entries.map(entry => [this.keyPrefix + entry.id, JSON.stringify(entry)])),
    );
    entries.forEach(entry => this.entriesById.set(entry.id, entry));
  }
}

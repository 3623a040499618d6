import { COLLECTION_NAMES, type CollectionName, type Row } from '../../domain/collections';
import { createTables, type RowsByCollection } from '../../domain/core/tables';
import type { KeyValueStorage } from '../services/storage';
import { PartitionIndex } from './PartitionIndex';
import { getKeyPrefix, listKeys, readValues, removeKeys, writeValues } from './personStorage';
import { createEmptyReplica, type Replica, type ReplicaUpdate } from './replica';

interface Manifest {
  cursor: string | null;
  partitionCounts: Partial<Record<CollectionName, number>>;
}

function parseStoredValue<Value>(value: string | null | undefined): Value {
  if (value === null || value === undefined) {
    throw new Error('a key of the replica is missing from storage');
  }
  return JSON.parse(value) as Value;
}

/** Stores the replica in small partitions, so that a sync rewrites only the changed ones. */
export class ReplicaStorage {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly indexes = new Map<CollectionName, PartitionIndex>();

  constructor(storage: KeyValueStorage, personId: string) {
    this.storage = storage;
    this.keyPrefix = `${getKeyPrefix(personId, 'cache')}replica/`;
  }

  /** An absent or damaged replica loads as empty, which makes the next sync a snapshot. */
  async loadReplica(): Promise<Replica> {
    try {
      return await this.readReplica();
    } catch {
      this.indexes.clear();
      await removeKeys(this.storage, await listKeys(this.storage, this.keyPrefix));
      return createEmptyReplica();
    }
  }

  /** Writes the changed partitions, the cursor and `otherEntries` in one transaction. */
  async saveUpdate(
    { replica, changedIds }: ReplicaUpdate,
    otherEntries: Record<string, string>,
  ): Promise<void> {
    const entries = { ...otherEntries };
    const manifest: Manifest = { cursor: replica.cursor, partitionCounts: {} };
    for (const collection of COLLECTION_NAMES) {
      const table: ReadonlyMap<string, Row> = replica.tables[collection];
      const index = this.indexes.get(collection) ?? new PartitionIndex();
      this.indexes.set(collection, index);
      for (const id of changedIds.get(collection) ?? []) {
        if (table.has(id)) {
          index.recordWrite(id);
        } else {
          index.recordDeletion(id);
        }
      }
      for (const partitionIndex of index.dirtyIndexes) {
        const rows = [...(index.partitions[partitionIndex] ?? [])].flatMap(
          id => table.get(id) ?? [],
        );
        entries[this.getPartitionKey(collection, partitionIndex)] = JSON.stringify(rows);
      }
      manifest.partitionCounts[collection] = index.partitions.length;
    }
    entries[`${this.keyPrefix}manifest`] = JSON.stringify(manifest);
    await writeValues(this.storage, entries);
    this.indexes.forEach(index => index.dirtyIndexes.clear());
  }

  private async readReplica(): Promise<Replica> {
    const [manifestValue] = await readValues(this.storage, [`${this.keyPrefix}manifest`]);
    const { cursor, partitionCounts } = parseStoredValue<Manifest>(manifestValue);
    const rows: Partial<Record<CollectionName, Row[]>> = {};
    const readCollection = async (collection: CollectionName): Promise<void> => {
      const keys = Array.from({ length: partitionCounts[collection] ?? 0 }, (_, index) =>
        this.getPartitionKey(collection, index),
      );
      const partitions = (await readValues(this.storage, keys)).map(parseStoredValue<Row[]>);
      this.indexes.set(
        collection,
        new PartitionIndex(partitions.map(partition => partition.map(row => row.id))),
      );
      rows[collection] = partitions.flat();
    };
    // Every read must end before a failure is handled, or a late one would restore its index.
    const results = await Promise.allSettled(COLLECTION_NAMES.map(readCollection));
    if (results.some(result => result.status === 'rejected')) {
      throw new Error('a partition of the replica is unreadable');
    }
    return { cursor, tables: createTables(rows as RowsByCollection) };
  }

  private getPartitionKey(collection: CollectionName, partitionIndex: number): string {
    return `${this.keyPrefix}${collection}/${partitionIndex}`;
  }
}

import { COLLECTION_NAMES, type CollectionName, type Row } from '../../domain/collections';
import { createTables, type Tables } from '../../domain/core/tables';
import type { SyncResponse } from '../../domain/sync/protocol';

/** The server's rows as of `cursor`. */
export interface Replica {
  cursor: string | null;
  tables: Tables;
}

export interface ReplicaUpdate {
  replica: Replica;
  /** The ids that were inserted, updated or deleted. */
  changedIds: Map<CollectionName, string[]>;
}

export function createEmptyReplica(): Replica {
  return { cursor: null, tables: createTables() };
}

/** An unchanged table keeps its identity, so that screens that select it do not render again. */
export function applySyncResponse(replica: Replica, response: SyncResponse): ReplicaUpdate {
  const changedIds = new Map<CollectionName, string[]>();
  let { tables } = replica;
  for (const collection of COLLECTION_NAMES) {
    const table: ReadonlyMap<string, Row> = tables[collection];
    const rows: Row[] = response.rows[collection] ?? [];
    const deletedIds = response.isSnapshot
      ? [...table.keys()]
      : response.deletedIds.filter(id => table.has(id));
    if (rows.length === 0 && deletedIds.length === 0) {
      continue;
    }
    const nextTable = new Map(table);
    deletedIds.forEach(id => nextTable.delete(id));
    rows.forEach(row => nextTable.set(row.id, row));
    tables = { ...tables, [collection]: nextTable };
    changedIds.set(collection, [...deletedIds, ...rows.map(row => row.id)]);
  }
  return { replica: { cursor: response.cursor, tables }, changedIds };
}

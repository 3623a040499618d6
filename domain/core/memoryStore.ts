import type { CollectionName, Row } from '../collections';
import { omitUndefinedFields } from './changedFields';
import { createNotFoundError, RequestError } from './errors';
import type { FieldCondition, RowChanges, RowFilter, Store } from './store';
import type { Table, Tables } from './tables';

interface UndoEntry {
  collection: CollectionName;
  id: string;
  previousRow: Row | undefined;
}

function matchesCondition(value: unknown, condition: FieldCondition): boolean {
  if (condition === null || typeof condition !== 'object') {
    return value === condition;
  }
  if (typeof value !== 'string' && typeof value !== 'number') {
    return false;
  }
  return (
    (condition.gte === undefined || value >= condition.gte) &&
    (condition.lte === undefined || value <= condition.lte) &&
    (condition.in === undefined || condition.in.includes(String(value)))
  );
}

/** A `Store` over immutable `Tables`. It copies a table on the first write to it. */
export class MemoryStore implements Store {
  private tables: Tables;
  private readonly copiedTables = new Map<CollectionName, Map<string, Row>>();
  private undoLog: UndoEntry[] = [];

  constructor(tables: Tables) {
    this.tables = tables;
  }

  /** Later writes do not change the returned tables. */
  getTables(): Tables {
    this.copiedTables.clear();
    return this.tables;
  }

  /** Reverts the writes of `operation` if it throws. Returns the ids of the rows it inserted. */
  async runTransaction(operation: () => Promise<void>): Promise<string[]> {
    this.undoLog = [];
    try {
      await operation();
    } catch (error) {
      for (const { collection, id, previousRow } of [...this.undoLog].reverse()) {
        this.setRow(collection, id, previousRow);
      }
      throw error;
    }
    return this.undoLog.filter(entry => entry.previousRow === undefined).map(entry => entry.id);
  }

  getRow<Name extends CollectionName>(collection: Name, id: string): Promise<Row<Name> | null> {
    return Promise.resolve(this.getTable(collection).get(id) ?? null);
  }

  listRows<Name extends CollectionName>(
    collection: Name,
    filter: RowFilter<Name> = {},
  ): Promise<Row<Name>[]> {
    const conditions = Object.entries(filter) as [keyof Row<Name>, FieldCondition][];
    const rows = [...this.getTable(collection).values()].filter(row =>
      conditions.every(([fieldName, condition]) => matchesCondition(row[fieldName], condition)),
    );
    return Promise.resolve(rows);
  }

  insertRows<Name extends CollectionName>(collection: Name, rows: Row<Name>[]): Promise<void> {
    for (const row of rows) {
      if (this.getTable(collection).has(row.id)) {
        const message = `${collection} already has a row with id ${row.id}`;
        return Promise.reject(new RequestError(409, 'already_exists', message));
      }
      this.setRow(collection, row.id, row);
    }
    return Promise.resolve();
  }

  updateRow<Name extends CollectionName>(
    collection: Name,
    id: string,
    changes: RowChanges<Name>,
  ): Promise<void> {
    const row = this.getTable(collection).get(id);
    if (row === undefined) {
      return Promise.reject(createNotFoundError(collection, id));
    }
    this.setRow(collection, id, { ...row, ...omitUndefinedFields(changes) });
    return Promise.resolve();
  }

  deleteRows(collection: CollectionName, ids: string[]): Promise<void> {
    for (const id of ids) {
      if (!this.getTable(collection).has(id)) {
        return Promise.reject(createNotFoundError(collection, id));
      }
      this.setRow(collection, id, undefined);
    }
    return Promise.resolve();
  }

  private getTable<Name extends CollectionName>(collection: Name): Table<Name> {
    return this.tables[collection];
  }

  private setRow(collection: CollectionName, id: string, row: Row | undefined): void {
    let table = this.copiedTables.get(collection);
    if (table === undefined) {
      table = new Map(this.getTable(collection));
      this.copiedTables.set(collection, table);
      this.tables = { ...this.tables, [collection]: table };
    }
    this.undoLog.push({ collection, id, previousRow: table.get(id) });
    if (row === undefined) {
      table.delete(id);
    } else {
      table.set(id, row);
    }
  }
}

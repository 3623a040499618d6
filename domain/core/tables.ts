import { COLLECTION_NAMES, type CollectionName, type Row } from '../collections';

/** Rows by id. A table is replaced, never changed, so its identity tells whether it changed. */
export type Table<Name extends CollectionName> = ReadonlyMap<string, Row<Name>>;

export type Tables = { readonly [Name in CollectionName]: Table<Name> };

export type RowsByCollection = { [Name in CollectionName]?: Row<Name>[] };

export function createTables(rows: RowsByCollection = {}): Tables {
  const entries = COLLECTION_NAMES.map(name => {
    const collectionRows: Row[] = rows[name] ?? [];
    return [name, new Map(collectionRows.map(row => [row.id, row]))];
  });
  return Object.fromEntries(entries) as Tables;
}

import type { CollectionName, Row } from '../collections';
import { createNotFoundError } from './errors';

type Scalar = string | number | boolean | null;

/** A value to equal, or bounds and alternatives. `null` is within no bound. */
export type FieldCondition =
  Scalar | { gte?: string | number; lte?: string | number; in?: readonly string[] };

/** A row matches when it meets the condition of every listed field. */
export type RowFilter<Name extends CollectionName> = {
  [Field in keyof Row<Name>]?: FieldCondition;
};

export type RowChanges<Name extends CollectionName> = Partial<
  Omit<Row<Name>, 'id' | 'householdId'>
>;

/** The readable rows of one household: PostgreSQL on the server, memory on the phone. */
export interface Store {
  getRow<Name extends CollectionName>(collection: Name, id: string): Promise<Row<Name> | null>;
  /** The order of the result is unspecified. */
  listRows<Name extends CollectionName>(
    collection: Name,
    filter?: RowFilter<Name>,
  ): Promise<Row<Name>[]>;
  /** Rejects with 409 when an id exists. */
  insertRows<Name extends CollectionName>(collection: Name, rows: Row<Name>[]): Promise<void>;
  /** Rejects with 404 when the row is absent. */
  updateRow<Name extends CollectionName>(
    collection: Name,
    id: string,
    changes: RowChanges<Name>,
  ): Promise<void>;
  /** Rejects with 404 when a row is absent. The caller deletes child rows first. */
  deleteRows(collection: CollectionName, ids: string[]): Promise<void>;
}

export async function requireRow<Name extends CollectionName>(
  store: Store,
  collection: Name,
  id: string,
): Promise<Row<Name>> {
  const row = await store.getRow(collection, id);
  if (row === null) {
    throw createNotFoundError(collection, id);
  }
  return row;
}

export async function deleteMatchingRows<Name extends CollectionName>(
  store: Store,
  collection: Name,
  filter: RowFilter<Name>,
): Promise<void> {
  const rows = await store.listRows(collection, filter);
  await store.deleteRows(
    collection,
    rows.map(row => row.id),
  );
}

import { COLLECTION_NAMES, type CollectionName, type Row } from '../../../domain/collections';
import { compareStrings } from '../../../domain/core/lists';
import { MemoryStore } from '../../../domain/core/memoryStore';
import type { Actor } from '../../../domain/core/mutation';
import type { Store } from '../../../domain/core/store';
import type { RowsByCollection } from '../../../domain/core/tables';
import type { Caller, RowStorage, StoreOperation } from '../../../server/storage';
import { assertSameRequest } from '../../../server/storageErrors';
import { formatSyncCursor } from '../../../server/syncCursor';
import type { MemoryState } from './MemoryState';
import { canReadRow } from './readRules';

function restrictToReadableRows(store: MemoryStore, actor: Actor): Store {
  return {
    async getRow(collection, id) {
      const row = await store.getRow(collection, id);
      return row && canReadRow(collection, row, actor, store.getTables()) ? row : null;
    },
    async listRows(collection, filter) {
      const rows = await store.listRows(collection, filter);
      return rows.filter(row => canReadRow(collection, row, actor, store.getTables()));
    },
    insertRows: (collection, rows) => store.insertRows(collection, rows),
    updateRow: (collection, id, changes) => store.updateRow(collection, id, changes),
    deleteRows: (collection, ids) => store.deleteRows(collection, ids),
  };
}

export function createMemoryRows(state: MemoryState): RowStorage {
  const requestHashesByKey = new Map<string, string>();

  async function runRead<Result>(
    caller: Caller,
    operation: StoreOperation<Result>,
  ): Promise<Result> {
    const actor = state.getActor(caller);
    const store = new MemoryStore(state.getHousehold(actor.householdId).tables);
    return operation(restrictToReadableRows(store, actor), actor);
  }

  return {
    runRead,

    async runWrite(caller, idempotency, operation) {
      await state.writeHousehold(state.getActor(caller).householdId, async store => {
        const actor = state.getActor(caller);
        const scopedKey = `${actor.personId}/${idempotency?.key}`;
        const storedHash = requestHashesByKey.get(scopedKey);
        if (idempotency !== null && storedHash !== undefined) {
          assertSameRequest(idempotency, storedHash);
          return;
        }
        await operation(restrictToReadableRows(store, actor), actor);
        if (idempotency !== null) {
          requestHashesByKey.set(scopedKey, idempotency.requestHash);
        }
      });
    },

    listPage: (caller, collection, afterId, limit) =>
      runRead(caller, async store => {
        const rows = (await store.listRows(collection)).filter(row => row.id > (afterId ?? ''));
        return rows.sort((left, right) => compareStrings(left.id, right.id)).slice(0, limit);
      }),

    readChanges: (caller, previousCursor) =>
      runRead(caller, async (store, actor) => {
        const cursor = formatSyncCursor({
          ...actor,
          version: state.getHousehold(actor.householdId).version,
        });
        const isSnapshot = cursor !== previousCursor;
        const rows: Partial<Record<CollectionName, Row[]>> = {};
        for (const collection of isSnapshot ? COLLECTION_NAMES : []) {
          rows[collection] = await store.listRows(collection);
        }
        return { cursor, isSnapshot, rows: rows as RowsByCollection, deletedIds: [] };
      }),
  };
}

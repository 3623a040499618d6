import type { Row } from '../../domain/collections';
import type { Idempotency, RowStorage } from '../storage';
import { assertSameRequest } from '../storageErrors';
import type { Connection } from './Connection';
import type { Database } from './Database';
import type { HouseholdTransactions } from './HouseholdTransactions';
import { PostgresStore } from './PostgresStore';
import { readChanges } from './readChanges';
import { TABLES } from './tableNames';

/** Returns false when an earlier request committed with the same key. */
async function claimIdempotencyKey(
  connection: Connection,
  idempotency: Idempotency,
): Promise<boolean> {
  const { storedHash } = await connection.queryRow<{ storedHash: string | null }>(
    'select claim_idempotency_key($1, $2) as "storedHash"',
    [idempotency.key, idempotency.requestHash],
  );
  if (storedHash !== null) {
    assertSameRequest(idempotency, storedHash);
  }
  return storedHash === null;
}

export function createRowStorage(
  database: Database,
  transactions: HouseholdTransactions,
): RowStorage {
  return {
    runRead: (caller, operation) =>
      transactions.runRead(caller, (connection, { actor }) =>
        operation(new PostgresStore(connection, actor.householdId), actor),
      ),

    runWrite: (caller, idempotency, operation) =>
      transactions.runWrite(caller, async (connection, { actor }) => {
        if (idempotency === null || (await claimIdempotencyKey(connection, idempotency))) {
          await operation(new PostgresStore(connection, actor.householdId), actor);
        }
      }),

    listPage: (caller, collection, afterId, limit) =>
      transactions.runRead(caller, async (connection, { actor }) => {
        const { rows } = await connection.query<Row>(
          `${TABLES[collection].selectStatement} and ($2::uuid is null or id > $2) order by id limit $3`,
          [actor.householdId, afterId, limit],
        );
        return rows;
      }),

    readChanges: (caller, cursor) =>
      database.runTransaction('requestRead', connection => readChanges(connection, caller, cursor)),
  };
}

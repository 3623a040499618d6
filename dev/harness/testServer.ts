import { Client, type QueryResult } from 'pg';
import { calculateHash } from '../../server/auth/secrets';
import { FakeClock } from '../fakes/FakeClock';
import { startFakedServer, type FakedServer } from './startFakedServer';
import type { TestClient } from './TestClient';
import { createTestDatabase } from './testDatabase';

/** Monday 11 January 2027, 9:00 am in Sydney. Every test server's clock starts here. */
export const TEST_START_INSTANT = '2027-01-10T22:00:00.000Z';

export const STORAGE_KINDS = ['postgres', 'memory'] as const;

export interface TestServer extends FakedServer {
  databaseUrl: string | null;
}

/** Starts a server on a database of its own, which `stop` drops. */
export async function startTestServer(
  storageKind: (typeof STORAGE_KINDS)[number] = 'postgres',
): Promise<TestServer> {
  const database = storageKind === 'postgres' ? await createTestDatabase() : null;
  const databaseUrl = database?.url ?? null;
  const clock = new FakeClock();
  clock.setNow(TEST_START_INSTANT);
  const server = await startFakedServer({ databaseUrl, clock });
  return {
    ...server,
    databaseUrl,
    async stop() {
      await server.stop();
      await database?.drop();
    },
  };
}

/** Runs SQL as `person` under the request role, or as the table owner when `person` is null. */
export async function executeSql<Row extends object>(
  server: TestServer,
  person: TestClient | null,
  statement: string,
  values: unknown[] = [],
): Promise<QueryResult<Row>> {
  const client = new Client(server.databaseUrl ?? undefined);
  await client.connect();
  try {
    await client.query('begin');
    if (person !== null) {
      await client.query('set local role homeroam_request');
      await client.query('select begin_household_write($1, $2)', [
        calculateHash(person.token),
        server.clock.getNow(),
      ]);
    }
    const result = await client.query<Row>(statement, values);
    await client.query('commit');
    return result;
  } finally {
    await client.end();
  }
}

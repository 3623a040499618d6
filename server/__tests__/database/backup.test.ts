import { execFileSync } from 'node:child_process';
import { setUpTestPhones, setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { seedDemoHousehold } from '../../../dev/demo/seedDemoHousehold';
import { signIn } from '../../../dev/harness/households';
import { startFakedServer } from '../../../dev/harness/startFakedServer';
import { TestClient } from '../../../dev/harness/TestClient';
import { createTestDatabase } from '../../../dev/harness/testDatabase';
import { executeSql } from '../../../dev/harness/testServer';
import { createId } from '../../../domain/core/ids';

// These are the commands of docs/deployment.md.
const DUMP_OPTIONS = ['--format=custom', '--enable-row-security'];
const RESTORE_OPTIONS = ['--single-transaction', '--no-owner'];
const CURSOR_RESET =
  'update households set version = version + 1000000000, access_version = version + 1000000000';

const server = setUpTestServer();
const openPhone = setUpTestPhones(server);
let owner, restoredServer;

async function countRowsByTable(targetServer) {
  const { rows } = await executeSql(
    targetServer,
    null,
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const counts = rows.map(({ tablename }) => `(select count(*) from ${tablename}) as ${tablename}`);
  return (await executeSql(targetServer, null, `select ${counts.join(', ')}`)).rows[0];
}

let originalCounts, restoredCounts;

beforeAll(async () => {
  await seedDemoHousehold(server);
  owner = await signIn(server, 'sam@example.com');
  // A job would change the rows between counting and dumping them.
  await executeSql(server, null, `update households set next_job_at = 'infinity'`);
  originalCounts = await countRowsByTable(server);
  const dump = execFileSync('pg_dump', [...DUMP_OPTIONS, server.databaseUrl], {
    maxBuffer: Infinity,
  });

  const { url: databaseUrl } = await createTestDatabase({ isEmpty: true });
  execFileSync('pg_restore', [...RESTORE_OPTIONS, '--dbname', databaseUrl], { input: dump });
  execFileSync('psql', [databaseUrl, '--command', CURSOR_RESET]);
  restoredCounts = await countRowsByTable({ databaseUrl });
  restoredServer = await startFakedServer({ databaseUrl, clock: server.clock });
});

afterAll(() => restoredServer.stop());

it('restores every row of every table', () => {
  expect(restoredCounts).toEqual(originalCounts);
});

it('brings a phone whose cursor is ahead back to the restored rows', async () => {
  const phone = await openPhone(owner);
  await phone.mutate('createBuyItem', { id: createId(), text: 'After the backup' });
  await phone.sync();
  const restoredOwner = new TestClient(restoredServer.url, owner.token);
  for (let index = 0; index < 5; index++) {
    await restoredOwner.mutate('createBuyItem', { id: createId(), text: 'After the restore' });
  }
  phone.onRequest = request => void (request.baseURL = restoredServer.url);
  await phone.sync();
  expect(new Set(phone.listRows('buyItems'))).toEqual(
    new Set(await restoredOwner.listRows('buyItems')),
  );
});

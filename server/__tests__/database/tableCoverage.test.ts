import { strFromU8, unzipSync } from 'fflate';
import { seedDemoHousehold } from '../../../dev/demo/seedDemoHousehold';
import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { signIn } from '../../../dev/harness/households';
import { addRecord, logDose, uploadPhoto } from '../../../dev/harness/records';
import { executeSql } from '../../../dev/harness/testServer';
import { createId } from '../../../domain/core/ids';
import { toSnakeCase } from '../../database/tableNames';

// A new table fails these tests until it has demo rows and appears in one of these lists.

/** They hold no content that a person entered. */
const INTERNAL_TABLES = [
  'accounts',
  'activation_codes',
  'idempotency_keys',
  'rate_limits',
  'schema_migrations',
  'sessions',
  'sign_in_codes',
  'table_versions',
  'tombstones',
];

/** A removed Member's own rows in these move with them. */
const PERSONAL_TABLES = [
  'budget_lines',
  'budgets',
  'events',
  'households',
  'medication_doses',
  'notifications',
  'persons',
  'record_attachments',
  'records',
  'savings_contributions',
  'savings_goals',
  'transactions',
];

const HOUSEHOLD_TABLES = [
  'absences',
  'buy_items',
  'check_items',
  'invites',
  'packing_items',
  'regular_stay_items',
  'regular_stays',
  'repayments',
  'task_occurrences',
  'tasks',
  'travel_setups',
  'trip_stays',
  'trips',
];

const CONTENT_TABLES = [...PERSONAL_TABLES, ...HOUSEHOLD_TABLES].sort();

function setUpDemoHousehold() {
  const demo = { server: setUpTestServer() };
  beforeAll(async () => {
    await seedDemoHousehold(demo.server);
    for (const name of ['sam', 'jo', 'mia']) {
      demo[name] = await signIn(demo.server, `${name}@example.com`);
    }
    for (const [person, title] of [
      [demo.sam, "Sam's tablets"],
      [demo.jo, "Jo's tablets"],
    ]) {
      const recordId = await addRecord(person, { area: 'health', category: 'medication', title });
      await logDose(person, recordId);
      await uploadPhoto(person, recordId);
    }
  });
  return demo;
}

async function listTablesWithRows(server, tableNames, condition = 'true') {
  const statements = tableNames.map(
    name => `select '${name}' as name from ${name} where ${condition}`,
  );
  return (await executeSql(server, null, statements.join(' union '))).rows
    .map(row => row.name)
    .sort();
}

describe('export', () => {
  const demo = setUpDemoHousehold();
  let files, json;

  beforeAll(async () => {
    files = unzipSync(
      new Uint8Array(await (await demo.sam.fetchResponse('GET', '/export')).arrayBuffer()),
    );
    json = strFromU8(files['homeroam.json']);
  });

  it('is tested against every table', async () => {
    const { rows } = await executeSql(
      demo.server,
      null,
      `select tablename from pg_tables where schemaname = 'public'`,
    );
    expect(rows.map(row => row.tablename).sort()).toEqual(
      [...INTERNAL_TABLES, ...CONTENT_TABLES].sort(),
    );
  });

  it('holds rows of every content table', () => {
    const collections = Object.entries(JSON.parse(json).rows).filter(([, rows]) => rows.length > 0);
    const photoTables = Object.keys(files).some(path => path.startsWith('photos/'))
      ? ['record_attachments']
      : [];
    expect([...collections.map(([name]) => toSnakeCase(name)), ...photoTables].sort()).toEqual(
      CONTENT_TABLES,
    );
  });

  it("gives the Owner none of a Member's private rows", () => {
    expect(json.match(/\w+'s tablets/g)).toEqual(["Sam's tablets"]);
  });
});

describe('removal', () => {
  const demo = setUpDemoHousehold();

  function listTablesOfHousehold(email) {
    return listTablesWithRows(
      demo.server,
      CONTENT_TABLES,
      `household_id = (select household_id from accounts where email = '${email}')`,
    );
  }

  beforeAll(async () => {
    await demo.sam.mutate('createAbsence', {
      id: createId(),
      personId: demo.sam.personId,
      from: '2027-03-01',
      to: '2027-03-02',
    });
    await demo.sam.sendRequest('POST', `/persons/${demo.jo.personId}/remove`);
  });

  it('moves rows of exactly the personal tables', async () => {
    expect(await listTablesOfHousehold('jo@example.com')).toEqual(PERSONAL_TABLES);
  });

  it("keeps the household's own rows in every table", async () => {
    expect(await listTablesOfHousehold('sam@example.com')).toEqual(CONTENT_TABLES);
  });
});

describe('account deletion', () => {
  const demo = setUpDemoHousehold();

  it('leaves only anonymous counters and the migration log once every account is gone', async () => {
    for (const person of [demo.jo, demo.mia, demo.sam]) {
      await person.sendRequest('DELETE', '/account');
    }
    expect(await listTablesWithRows(demo.server, [...INTERNAL_TABLES, ...CONTENT_TABLES])).toEqual([
      'rate_limits',
      'schema_migrations',
    ]);
  });
});

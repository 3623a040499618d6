import fc from 'fast-check';
import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { addMember, createTestHousehold } from '../../../dev/harness/households';
import { buildDailyChoreInput } from '../../../dev/harness/taskInputs';
import { TestPhone } from '../../../dev/harness/TestPhone';
import { executeSql } from '../../../dev/harness/testServer';
import { RequestError } from '../../../domain/core/errors';
import { createId } from '../../../domain/core/ids';

const COLLECTIONS = ['buyItems', 'tasks', 'taskOccurrences'];
const STEP_COUNT = 250;

function pickId(phone, collection, number) {
  const rows = phone.listRows(collection);
  return rows[number % rows.length]?.id ?? createId();
}

const ACTIONS = [
  (phone, number) => phone.mutate('createBuyItem', { id: createId(), text: `Item ${number}` }),
  (phone, number) =>
    phone.mutate('createBuyItem', { id: createId(), text: `Item ${number}`, done: true }),
  (phone, number) =>
    phone.mutate('updateBuyItem', {
      id: pickId(phone, 'buyItems', number),
      text: `Renamed ${number}`,
    }),
  (phone, number) =>
    phone.mutate('updateBuyItem', {
      id: pickId(phone, 'buyItems', number),
      done: number % 2 === 0,
    }),
  (phone, number) => phone.mutate('deleteBuyItem', { id: pickId(phone, 'buyItems', number) }),
  phone => phone.mutate('createTask', buildDailyChoreInput({ rrule: 'FREQ=WEEKLY' })),
  (phone, number) =>
    phone.mutate('completeOccurrence', { id: pickId(phone, 'taskOccurrences', number) }),
  (phone, number) => phone.mutate('deleteTask', { id: pickId(phone, 'tasks', number) }),
  (phone, number) => phone.setOnline(number % 3 !== 0),
  phone => phone.getSession().syncLoop.requestSync(),
  phone => phone.restart(),
];

const server = setUpTestServer();

async function openUnreliablePhone(person, seed) {
  const phone = new TestPhone(server);
  await phone.signIn(person);
  const draws = fc.sample(fc.nat(5), { seed, numRuns: 2_000, unbiased: true });
  function dropSomeMessages() {
    if (draws.pop() === 0) {
      throw new Error('the network dropped the message');
    }
  }
  phone.onRequest = dropSomeMessages;
  phone.onResponse = dropSomeMessages;
  return phone;
}

async function runAction(action, phone, number) {
  try {
    await action(phone, number);
  } catch (error) {
    // The phone refuses some edits at once. Those never enter the outbox.
    if (!(error instanceof RequestError)) {
      throw error;
    }
  }
}

describe.each([1, 2, 3])('three phones with dropped messages and restarts, seed %d', seed => {
  const queuedEntries = new Map();
  let owner, phones;

  beforeAll(async () => {
    const household = await createTestHousehold(server);
    owner = household.owner;
    const persons = [owner, household.member, await addMember(owner, 'Mia')];
    phones = await Promise.all(
      persons.map((person, index) => openUnreliablePhone(person, seed * 10 + index)),
    );
    const stepArbitrary = fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(2), fc.nat());
    for (const [action, phoneIndex, number] of fc.sample(stepArbitrary, {
      seed,
      numRuns: STEP_COUNT,
      unbiased: true,
    })) {
      await runAction(action, phones[phoneIndex], number);
      phones[phoneIndex]
        .getSession()
        .database.listPendingEntries()
        .forEach(entry => queuedEntries.set(entry.id, entry));
    }
    // The second round brings each phone the edits that the others sent in the first.
    for (const phone of [...phones, ...phones]) {
      Object.assign(phone, { onRequest: null, onResponse: null }).setOnline(true);
      await phone.sync();
    }
  });

  afterAll(() => Promise.all(phones.map(phone => phone.close())));

  it.each(COLLECTIONS)("converge on the server's %s", async collection => {
    const expectedRows = new Set(await owner.listRows(collection));
    expect(phones.map(phone => new Set(phone.listRows(collection)))).toEqual(
      Array(3).fill(expectedRows),
    );
  });

  it('have each edit either applied once or listed under "Not saved"', async () => {
    const appliedIds = (
      await executeSql(server, null, 'select key from idempotency_keys')
    ).rows.map(row => row.key);
    const failedIds = phones.flatMap(phone =>
      phone.getVisibleData().failedEntries.map(entry => entry.id),
    );
    // Deleting a row that is already gone succeeds without being applied.
    const entries = [...queuedEntries.values()].filter(
      entry => !entry.mutationName.startsWith('delete'),
    );
    expect(entries.length).toBeGreaterThan(50);
    expect(entries.filter(({ id }) => appliedIds.includes(id) === failedIds.includes(id))).toEqual(
      [],
    );
  });
});

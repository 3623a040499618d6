import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import {
  addManagedPerson,
  createOwner,
  createTestHousehold,
} from '../../../dev/harness/households';
import { executeSql } from '../../../dev/harness/testServer';

const server = setUpTestServer();

it("shows only the persons of the caller's household", async () => {
  await createTestHousehold(server);
  const owner = await createOwner(server);
  expect((await executeSql(server, owner, 'select id from persons')).rows).toEqual([
    { id: owner.personId },
  ]);
});

it('refuses a Member who changes their own role', async () => {
  const { member } = await createTestHousehold(server);
  await expect(executeSql(server, member, `update persons set role = 'owner'`)).rejects.toThrow(
    'permission denied',
  );
});

it("does not let the Owner become a Member's carer", async () => {
  const { owner, member } = await createTestHousehold(server);
  const result = await executeSql(server, owner, 'update persons set carer_id = $1 where id = $2', [
    owner.personId,
    member.personId,
  ]);
  expect(result.rowCount).toBe(0);
});

it("does not let a Member become a managed person's carer", async () => {
  const { owner, member } = await createTestHousehold(server);
  const managedId = await addManagedPerson(owner, 'Leo', owner);
  const result = await executeSql(
    server,
    member,
    'update persons set carer_id = $1 where id = $2',
    [member.personId, managedId],
  );
  expect(result.rowCount).toBe(0);
});

it('refuses a Member who sets the subscription', async () => {
  const { member } = await createTestHousehold(server);
  await expect(
    executeSql(server, member, `select set_subscription('active', null)`),
  ).rejects.toThrow('must be owner');
});

it.each(['accounts', 'sessions', 'sign_in_codes', 'activation_codes'])(
  'hides %s from the Owner',
  async tableName => {
    const owner = await createOwner(server);
    await expect(executeSql(server, owner, `select from ${tableName}`)).rejects.toThrow(
      'permission denied',
    );
  },
);

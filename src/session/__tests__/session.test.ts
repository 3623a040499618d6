import { setUpTestPhones, setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createOwner, createTestHousehold, signIn } from '../../../dev/harness/households';
import { buildTaskInput } from '../../../dev/harness/taskInputs';
import { waitUntil } from '../../../dev/harness/waitUntil';
import { createId } from '../../../domain/core/ids';

const server = setUpTestServer();
const openPhone = setUpTestPhones(server);

describe('a 401 with 10 edits queued', () => {
  let email, phone;

  beforeEach(async () => {
    email = `${createId()}@example.com`;
    const owner = await createOwner(server, email);
    phone = await openPhone(owner);
    phone.setOnline(false);
    for (let index = 0; index < 10; index++) {
      await phone.mutate('createTask', buildTaskInput());
    }
    await owner.sendRequest('DELETE', '/auth/session');
    phone.setOnline(true);
    await waitUntil(() => phone.sessionManager.store.getState().status === 'signedOut');
  });

  it('leaves only the outbox in storage', () => {
    expect([...phone.storage.values.keys()]).toEqual(
      Array(10).fill(expect.stringContaining('/outbox/')),
    );
  });

  it('sends all 10 when the same person signs in again', async () => {
    const owner = await signIn(server, email);
    await phone.signIn(owner);
    expect(await owner.listRows('tasks')).toHaveLength(10);
  });
});

describe('a Member who signs out during a sync, before the Owner signs in', () => {
  let owner, member, phone;

  beforeEach(async () => {
    ({ owner, member } = await createTestHousehold(server));
    phone = await openPhone(member);
    let releaseResponse;
    phone.onResponse = () => new Promise(resolve => (releaseResponse = resolve));
    await owner.mutate('createTask', buildTaskInput({ title: 'By the Owner' }));
    await waitUntil(() => releaseResponse !== undefined);
    await phone.mutate('createTask', buildTaskInput({ title: 'By the Member' }));
    phone.onResponse = null;
    await phone.sessionManager.signOut();
    releaseResponse();
    await phone.signIn(owner);
  });

  it('leaves no key in storage', () => {
    expect([...phone.storage.values.keys()].filter(key => key.includes(member.personId))).toEqual(
      [],
    );
  });

  it("has no edit sent with the Owner's token", async () => {
    expect(await owner.listRows('tasks')).toMatchObject([{ title: 'By the Owner' }]);
  });
});

import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import {
  createOwner,
  createTestHousehold,
  createUnsubscribedOwner,
  setSubscription,
  signIn,
} from '../../../dev/harness/households';
import { buildTaskInput } from '../../../dev/harness/taskInputs';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';

describe.each(STORAGE_KINDS)('mutations on %s', storageKind => {
  const server = setUpTestServer(storageKind);

  async function completeNewTask(person, editedAt) {
    await person.mutate('createTask', buildTaskInput());
    const [{ id }] = await person.listRows('taskOccurrences');
    await person.mutate('completeOccurrence', { id }, editedAt);
    return person.getRow('taskOccurrences', id);
  }

  it('applies a request once per Idempotency-Key', async () => {
    const owner = await createOwner(server);
    const task = buildTaskInput();
    await owner.sendRequest('POST', '/tasks', task, { 'idempotency-key': 'key-1' });
    await owner.sendRequest('POST', '/tasks', task, { 'idempotency-key': 'key-1' });
    expect(await owner.listRows('tasks')).toHaveLength(1);
  });

  it('returns 409 when an Idempotency-Key is reused for another request', async () => {
    const owner = await createOwner(server);
    await owner.sendRequest('POST', '/tasks', buildTaskInput(), { 'idempotency-key': 'key-1' });
    const secondRequest = owner.sendRequest('POST', '/tasks', buildTaskInput(), {
      'idempotency-key': 'key-1',
    });
    await expect(secondRequest).rejects.toMatchObject({
      status: 409,
      code: 'idempotency_key_reused',
    });
  });

  it('records the acting person and the reported time of the edit', async () => {
    const { member } = await createTestHousehold(server);
    const occurrence = await completeNewTask(member, '2027-01-10T20:12:00Z');
    expect(occurrence).toMatchObject({
      status: 'done',
      doneBy: member.personId,
      doneAt: '2027-01-10T20:12:00.000Z',
    });
  });

  it("caps the time of the edit at the server's clock", async () => {
    const occurrence = await completeNewTask(await createOwner(server), '2030-01-01T00:00:00Z');
    expect(occurrence.doneAt).toMatch(/^2027-01-10T22:0/);
  });

  it('names the invalid field in a 400', async () => {
    const owner = await createOwner(server);
    await expect(
      owner.mutate('createTask', buildTaskInput({ startDate: '2027-02-30' })),
    ).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining('startDate (2027-02-30)'),
    });
  });

  it('returns 413 for an oversized body', async () => {
    const owner = await createOwner(server);
    await expect(
      owner.mutate('createTask', buildTaskInput({ title: 'x'.repeat(600_000) })),
    ).rejects.toMatchObject({ status: 413 });
  });

  it("returns 404 for another household's row", async () => {
    const task = buildTaskInput();
    await (await createOwner(server)).mutate('createTask', task);
    const otherOwner = await createOwner(server);
    await expect(otherOwner.mutate('deleteTask', { id: task.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  it("returns 400 for another household's person", async () => {
    const [owner, otherOwner] = [await createOwner(server), await createOwner(server)];
    const task = buildTaskInput({ assigneeIds: [otherOwner.personId] });
    await expect(owner.mutate('createTask', task)).rejects.toMatchObject({
      status: 400,
      code: 'unknown_person',
    });
  });

  it('returns 403 subscription_expired before the first purchase', async () => {
    const owner = await createUnsubscribedOwner(await signIn(server));
    await expect(owner.mutate('createTask', buildTaskInput())).rejects.toMatchObject({
      status: 403,
      code: 'subscription_expired',
    });
  });

  it('does not let an earlier edit time bypass an expired subscription', async () => {
    const owner = await createOwner(server);
    await setSubscription(owner, 'expired');
    await expect(
      owner.mutate('createTask', buildTaskInput(), '2026-06-01T00:00:00Z'),
    ).rejects.toMatchObject({ code: 'subscription_expired' });
  });

  it('accepts writes during the grace period', async () => {
    const owner = await createOwner(server);
    await setSubscription(owner, 'grace');
    await owner.mutate('createTask', buildTaskInput());
    expect(await owner.listRows('tasks')).toHaveLength(1);
  });
});

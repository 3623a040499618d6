import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createTestHousehold, setSubscription } from '../../../dev/harness/households';
import { buildTaskInput } from '../../../dev/harness/taskInputs';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';
import { waitUntil } from '../../../dev/harness/waitUntil';

describe.each(STORAGE_KINDS)('notifications on %s', storageKind => {
  const server = setUpTestServer(storageKind);

  it("stores a due reminder with its source's id and no title", async () => {
    const { member } = await createTestHousehold(server);
    const task = buildTaskInput({ reminderTime: '17:00' });
    await member.mutate('createTask', task);
    server.clock.setNow('2027-01-11T06:00:00Z');
    await waitUntil(async () => (await member.listRows('notifications')).length > 0);
    expect(await member.listRows('notifications')).toEqual([
      {
        id: expect.any(String),
        householdId: expect.any(String),
        recipientId: member.personId,
        kind: 'task',
        sourceId: task.id,
        sourceDate: '2027-01-11',
        subjectIds: [member.personId],
        dueAt: '2027-01-11T06:00:00.000Z',
        deliveredAt: '2027-01-11T06:00:00.000Z',
        readAt: null,
      },
    ]);
  });

  it('marks a notification read in a read-only household', async () => {
    const { owner } = await createTestHousehold(server);
    const [{ id }] = await owner.listRows('notifications');
    await setSubscription(owner, 'expired');
    await owner.mutate('markNotificationsRead', { ids: [id] });
    expect((await owner.getRow('notifications', id)).readAt).toMatch(/^2027-01-10T22:00/);
  });

  it("ignores the id of another person's notification", async () => {
    const { owner, member } = await createTestHousehold(server);
    const [{ id }] = await owner.listRows('notifications');
    await member.mutate('markNotificationsRead', { ids: [id] });
    expect((await owner.getRow('notifications', id)).readAt).toBeNull();
  });
});

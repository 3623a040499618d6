import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createOwner, createTestHousehold } from '../../../dev/harness/households';
import { buildTaskInput } from '../../../dev/harness/taskInputs';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';

describe.each(STORAGE_KINDS)('GET /sync on %s', storageKind => {
  const server = setUpTestServer(storageKind);

  it('returns a snapshot without a cursor', async () => {
    const owner = await createOwner(server);
    expect(await owner.sync()).toMatchObject({
      isSnapshot: true,
      rows: { persons: [{ displayName: 'Sam' }], tasks: [] },
    });
  });

  it('returns no rows for a current cursor', async () => {
    const owner = await createOwner(server);
    const { cursor } = await owner.sync();
    expect(await owner.sync(cursor)).toEqual({
      cursor: expect.any(String),
      isSnapshot: false,
      rows: {},
      deletedIds: [],
    });
  });

  it("answers a long poll with another person's write", async () => {
    const { owner, member } = await createTestHousehold(server);
    const poll = owner.sync((await owner.sync()).cursor, 25);
    await member.mutate('createTask', buildTaskInput({ title: 'Mow the lawn' }));
    expect((await poll).rows.tasks).toMatchObject([{ title: 'Mow the lawn' }]);
  });

  it('returns a snapshot for a malformed cursor', async () => {
    const owner = await createOwner(server);
    expect((await owner.sync('malformed', 25)).isSnapshot).toBe(true);
  });

  it('returns a snapshot for a cursor that is ahead of the server', async () => {
    const owner = await createOwner(server);
    const { cursor } = await owner.sync();
    expect((await owner.sync(`${cursor}000`)).isSnapshot).toBe(true);
  });

  it("returns the caller's own snapshot for another household's cursor", async () => {
    const [owner, otherOwner] = [await createOwner(server), await createOwner(server)];
    const response = await owner.sync((await otherOwner.sync()).cursor);
    expect(response).toMatchObject({
      isSnapshot: true,
      rows: { persons: [{ id: owner.personId }] },
    });
  });
});

import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { addManagedPerson, addMember, createTestHousehold } from '../../../dev/harness/households';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';
import { createId } from '../../../domain/core/ids';

describe.each(STORAGE_KINDS)('roles on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  let owner, member, otherMember, managedId;

  beforeAll(async () => {
    ({ owner, member } = await createTestHousehold(server));
    otherMember = await addMember(owner, 'Mia');
    managedId = await addManagedPerson(owner, 'Leo', owner);
  });

  it.each([
    ['revokes an invite', () => ['DELETE', `/invites/${createId()}`]],
    ['adds managed Crew', () => ['POST', '/persons', { id: createId(), displayName: 'Kit' }]],
    ['changes a carer', () => ['PATCH', `/persons/${managedId}`, { carerId: member.personId }]],
    ['removes another Member', () => ['POST', `/persons/${otherMember.personId}/remove`]],
    [
      'chooses their own successor',
      () => ['POST', `/persons/${member.personId}/remove`, { successorId: otherMember.personId }],
    ],
    ['renames the household', () => ['PATCH', '/household', { name: 'Renamed' }]],
    ['takes ownership', () => ['PUT', '/household/owner', { personId: member.personId }]],
    ['submits a receipt', () => ['PUT', '/household/subscription', { receipt: 'fake-active' }]],
  ])('returns 403 when a Member %s', async (_description, buildRequest) => {
    await expect(member.sendRequest(...buildRequest())).rejects.toMatchObject({ status: 403 });
  });

  it('returns 400 when a Member changes their role', async () => {
    await expect(
      member.sendRequest('PATCH', `/persons/${member.personId}`, { role: 'owner' }),
    ).rejects.toMatchObject({ status: 400 });
  });

  it("returns 403 when the Owner becomes a Member's carer", async () => {
    await expect(
      owner.mutate('updatePerson', { id: member.personId, carerId: owner.personId }),
    ).rejects.toMatchObject({ status: 403 });
  });

  it('returns 400 when ownership is transferred to managed Crew', async () => {
    await expect(
      owner.sendRequest('PUT', '/household/owner', { personId: managedId }),
    ).rejects.toMatchObject({ status: 400 });
  });

  it("syncs the Owner's change of household details", async () => {
    const { cursor } = await member.sync();
    await owner.mutate('updateHousehold', { region: 'WA' });
    expect((await member.sync(cursor)).rows.households).toMatchObject([{ region: 'WA' }]);
  });
});

import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import {
  addManagedPerson,
  addMember,
  createInviteCode,
  createOwner,
  createTestHousehold,
  signIn,
} from '../../../dev/harness/households';
import { TestClient } from '../../../dev/harness/TestClient';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';

describe.each(STORAGE_KINDS)('invites and joining on %s', storageKind => {
  const server = setUpTestServer(storageKind);

  function joinWithCode(code) {
    return new TestClient(server.url).sendRequest('POST', '/join', { code, displayName: 'Alex' });
  }

  async function createOwnerWithMembers(memberCount) {
    const owner = await createOwner(server);
    for (let index = 0; index < memberCount; index++) {
      await addMember(owner, `Member ${index}`);
    }
    return owner;
  }

  it('adds the joiner as a Member', async () => {
    const { owner, member } = await createTestHousehold(server);
    expect(await owner.getRow('persons', member.personId)).toMatchObject({
      role: 'member',
      displayName: 'Jo',
    });
  });

  it('notifies only the Owner of a join', async () => {
    const { owner, member } = await createTestHousehold(server);
    expect(await owner.listRows('notifications')).toMatchObject([
      { kind: 'memberJoined', sourceId: member.personId },
    ]);
    expect(await member.listRows('notifications')).toEqual([]);
  });

  it('keeps the email of someone who signed in before joining', async () => {
    const member = await addMember(
      await createOwner(server),
      'Jo',
      await signIn(server, 'jo@example.com'),
    );
    expect((await signIn(server, 'jo@example.com')).personId).toBe(member.personId);
  });

  it('returns 404 invite_not_found for an unknown code', async () => {
    await expect(joinWithCode('000000')).rejects.toMatchObject({
      status: 404,
      code: 'invite_not_found',
    });
  });

  it('returns 409 invite_used for a second use', async () => {
    const code = await createInviteCode(await createOwner(server));
    await joinWithCode(code);
    await expect(joinWithCode(code)).rejects.toMatchObject({ status: 409, code: 'invite_used' });
  });

  it('returns 409 invite_expired after 48 hours', async () => {
    const code = await createInviteCode(await createOwner(server));
    server.clock.advanceDays(2);
    await expect(joinWithCode(code)).rejects.toMatchObject({ status: 409, code: 'invite_expired' });
  });

  it('returns 409 household_full when six app users exist', async () => {
    const owner = await createOwnerWithMembers(5);
    await expect(createInviteCode(owner)).rejects.toMatchObject({
      status: 409,
      code: 'household_full',
    });
  });

  it('gives managed Crew no seat', async () => {
    const owner = await createOwnerWithMembers(4);
    await addManagedPerson(owner, 'Leo', owner);
    await addMember(owner, 'Mia');
    expect(await owner.listRows('persons')).toHaveLength(7);
  });

  it('admits one of two joins that race for the last seat', async () => {
    const owner = await createOwnerWithMembers(4);
    const codes = [await createInviteCode(owner), await createInviteCode(owner)];
    const results = await Promise.allSettled(codes.map(joinWithCode));
    expect(results.map(result => result.reason?.code ?? 'joined').sort()).toEqual([
      'household_full',
      'joined',
    ]);
  });

  it('returns 403 when a Member creates an invite', async () => {
    const { member } = await createTestHousehold(server);
    await expect(createInviteCode(member)).rejects.toMatchObject({ status: 403 });
  });

  it('hides invite codes from Members', async () => {
    const { owner, member } = await createTestHousehold(server);
    await createInviteCode(owner);
    expect(await member.listRows('invites')).toEqual([]);
  });
});

describe.each(STORAGE_KINDS)('the limit on failed joins on %s', storageKind => {
  const server = setUpTestServer(storageKind);

  it('returns 429 after 20 failures, even for a valid code', async () => {
    const owner = await createOwner(server);
    const unknownCodeInput = { code: '000000', displayName: 'Alex' };
    await Promise.allSettled(
      Array.from({ length: 20 }, () =>
        new TestClient(server.url).sendRequest('POST', '/join', unknownCodeInput),
      ),
    );
    await expect(addMember(owner, 'Jo')).rejects.toMatchObject({ status: 429 });
  });
});

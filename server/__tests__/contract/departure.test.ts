import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import {
  addManagedPerson,
  addMember,
  createInviteCode,
  createOwner,
  createTestHousehold,
  setSubscription,
} from '../../../dev/harness/households';
import { addRecord } from '../../../dev/harness/records';
import { buildTaskInput } from '../../../dev/harness/taskInputs';
import { TestClient } from '../../../dev/harness/TestClient';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';

async function listRecordTitles(person) {
  return (await person.listRows('records')).map(record => record.title);
}

describe.each(STORAGE_KINDS)('leaving a household on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  let owner, member;

  beforeEach(async () => {
    ({ owner, member } = await createTestHousehold(server));
  });

  function removeMember(caller = owner, body = {}) {
    return caller.sendRequest('POST', `/persons/${member.personId}/remove`, body);
  }

  it('moves the Member to a household of their own, in grace', async () => {
    const { cursor } = await member.sync();
    await removeMember();
    expect(await member.sync(cursor)).toMatchObject({
      isSnapshot: true,
      rows: {
        households: [{ name: 'Jo’s household', subscriptionStatus: 'grace' }],
        persons: [{ role: 'owner' }],
      },
    });
  });

  it('ends shares in both directions, even after the Member rejoins', async () => {
    await addRecord(owner, { title: "Sam's record", sharedWith: [member.personId] });
    await addRecord(member, { title: "Jo's record", sharedWith: [owner.personId] });
    await removeMember();
    await addMember(owner, 'Jo', member);
    expect([await listRecordTitles(owner), await listRecordTitles(member)]).toEqual([
      ["Sam's record"],
      ["Jo's record"],
    ]);
  });

  it('passes tasks to the successor', async () => {
    const successor = await addMember(owner, 'Mia');
    await member.mutate('createTask', buildTaskInput());
    await removeMember(owner, { successorId: successor.personId });
    expect(await owner.listRows('taskOccurrences')).toMatchObject([
      { assigneeId: successor.personId },
    ]);
  });

  it('passes managed Crew to the Owner when their carer leaves', async () => {
    const managedId = await addManagedPerson(owner, 'Leo', member);
    await removeMember(member);
    expect(await owner.getRow('persons', managedId)).toMatchObject({ carerId: owner.personId });
  });

  it('notifies the Owner that a Member left a read-only household', async () => {
    await setSubscription(owner, 'expired');
    await removeMember(member);
    expect(await owner.listRows('notifications')).toContainEqual(
      expect.objectContaining({ kind: 'memberLeft' }),
    );
  });

  it("leaves a removed managed person's records with their carer", async () => {
    const managedId = await addManagedPerson(owner, 'Leo', member);
    await addRecord(member, {
      area: 'health',
      title: 'Asthma plan',
      subjectId: managedId,
    });
    await owner.sendRequest('POST', `/persons/${managedId}/remove`);
    expect([await listRecordTitles(owner), await listRecordTitles(member)]).toEqual([
      [],
      ['Asthma plan'],
    ]);
  });

  it('carries private rows into a household that someone alone joins', async () => {
    const joiner = await createOwner(server);
    await addRecord(joiner, { title: 'Blood test' });
    await addMember(owner, 'Alex', joiner);
    expect([await listRecordTitles(owner), await listRecordTitles(joiner)]).toEqual([
      [],
      ['Blood test'],
    ]);
  });

  it('revokes the invites of the household that was left without an Owner', async () => {
    const joiner = await createOwner(server);
    const code = await createInviteCode(joiner);
    await addMember(owner, 'Alex', joiner);
    await expect(
      new TestClient(server.url).sendRequest('POST', '/join', { code, displayName: 'Kit' }),
    ).rejects.toMatchObject({ code: 'invite_not_found' });
  });

  it('returns 409 when someone who is not alone joins another household', async () => {
    await expect(addMember(await createOwner(server), 'Jo', member)).rejects.toMatchObject({
      status: 409,
      code: 'already_in_household',
    });
  });
});

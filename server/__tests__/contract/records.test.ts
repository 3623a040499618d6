import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import {
  addManagedPerson,
  addMember,
  createOwner,
  createTestHousehold,
  setSubscription,
} from '../../../dev/harness/households';
import { addRecord, logDose } from '../../../dev/harness/records';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';

async function listTitles(person) {
  return (await person.listRows('records')).map(record => record.title);
}

describe.each(STORAGE_KINDS)('records on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  let owner, member;
  beforeEach(async () => {
    ({ owner, member } = await createTestHousehold(server));
  });

  it("acceptance 6: hides a Member's health record from the Owner", async () => {
    await addRecord(member);
    expect(await listTitles(owner)).toEqual([]);
  });

  it('acceptance 7: shows the Owner only the shared record', async () => {
    await addRecord(member, { title: 'Blood test' });
    const id = await addRecord(member, { title: 'Allergy list' });
    await member.mutate('updateRecord', { id, sharedWith: [owner.personId] });
    expect(await listTitles(owner)).toEqual(['Allergy list']);
  });

  describe.each(['note', 'lifeplan'])('acceptance 8: a %s', area => {
    const REFUSAL = { status: 403, code: 'sharing_not_allowed' };

    it('cannot be created with sharedWith', async () => {
      await expect(addRecord(member, { area, sharedWith: [owner.personId] })).rejects.toMatchObject(
        REFUSAL,
      );
    });

    it('cannot be shared with the household later', async () => {
      const id = await addRecord(member, { area });
      await expect(
        member.mutate('updateRecord', { id, isSharedWithHousehold: true }),
      ).rejects.toMatchObject(REFUSAL);
    });

    it('cannot change its area', async () => {
      const id = await addRecord(member, { area });
      await expect(member.mutate('updateRecord', { id, area: 'records' })).rejects.toMatchObject({
        status: 400,
      });
    });
  });

  it("returns 403 for a recipient's edit", async () => {
    const id = await addRecord(member, { sharedWith: [owner.personId] });
    await expect(owner.mutate('updateRecord', { id, title: 'Edited' })).rejects.toMatchObject({
      status: 403,
    });
  });

  it('shows a household-wide record to a person who joins later', async () => {
    await addRecord(member, { title: 'Rego', isSharedWithHousehold: true });
    expect(await listTitles(await addMember(owner, 'Mia'))).toEqual(['Rego']);
  });

  it('makes a household-wide record private when sharedWith is emptied', async () => {
    const id = await addRecord(member, { isSharedWithHousehold: true });
    await member.mutate('updateRecord', { id, sharedWith: [] });
    expect(await listTitles(owner)).toEqual([]);
  });

  it('returns unknown_person for a recipient in another household', async () => {
    const { personId } = await createOwner(server);
    await expect(addRecord(member, { sharedWith: [personId] })).rejects.toMatchObject({
      code: 'unknown_person',
    });
  });

  it('keeps the largest record below 60 kB', async () => {
    const text = '\u0001'.repeat(120);
    const id = await addRecord(member, {
      title: text,
      category: text,
      dose: text,
      relationship: text,
      body: '\u0001'.repeat(9_000),
    });
    expect(JSON.stringify(await member.getRow('records', id)).length).toBeLessThan(60_000);
  });

  it('returns 400 for a body above 9,000 code points', async () => {
    await expect(addRecord(member, { body: 'a'.repeat(9_001) })).rejects.toMatchObject({
      status: 400,
    });
  });

  describe('about a managed person', () => {
    let subjectId;
    beforeEach(async () => {
      subjectId = await addManagedPerson(owner, 'Leo', member);
    });

    it('belong to that person', async () => {
      const id = await addRecord(member, { subjectId });
      expect(await member.getRow('records', id)).toMatchObject({ ownerId: subjectId });
    });

    it('belong to the author when they are notes', async () => {
      const id = await addRecord(member, { area: 'note', subjectId });
      expect(await member.getRow('records', id)).toMatchObject({ ownerId: member.personId });
    });

    it('cannot be created by an Owner who is not the carer', async () => {
      await expect(addRecord(owner, { subjectId })).rejects.toMatchObject({ status: 403 });
    });

    it('log the carer and the time for a dose', async () => {
      const id = await logDose(
        member,
        await addRecord(member, { subjectId, category: 'medication' }),
      );
      expect(await member.getRow('medicationDoses', id)).toMatchObject({
        loggedBy: member.personId,
        dueDate: '2027-01-11',
        takenAt: expect.stringMatching(/^2027-01-10T22:00/),
      });
    });
  });

  it('stores one dose when two phones log the same id', async () => {
    const recordId = await addRecord(member, { category: 'medication' });
    const id = await logDose(member, recordId);
    await member.mutate('logMedicationDose', { id, recordId });
    expect(await member.listRows('medicationDoses')).toHaveLength(1);
  });

  it('returns 400 for a dose of a record that is no medication', async () => {
    await expect(logDose(member, await addRecord(member))).rejects.toMatchObject({ status: 400 });
  });

  describe('while the subscription is expired', () => {
    let id;
    beforeEach(async () => {
      id = await addRecord(member, { sharedWith: [owner.personId] });
      await setSubscription(owner, 'expired');
    });

    it('can be unshared', async () => {
      await member.mutate('updateRecord', { id, sharedWith: [] });
      expect(await listTitles(owner)).toEqual([]);
    });

    it.each([{ isSharedWithHousehold: true }, { sharedWith: [], title: 'Edited' }])(
      'refuse the update %j',
      async changes => {
        await expect(member.mutate('updateRecord', { id, ...changes })).rejects.toMatchObject({
          code: 'subscription_expired',
        });
      },
    );
  });
});

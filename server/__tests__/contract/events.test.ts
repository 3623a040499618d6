import { setUpTestPhones, setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { addEvent } from '../../../dev/harness/events';
import { addMember, createTestHousehold, setSubscription } from '../../../dev/harness/households';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';
import { createId } from '../../../domain/core/ids';

describe.each(STORAGE_KINDS)('events on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  const openPhone = setUpTestPhones(server);
  let owner, member, viewer;
  beforeEach(async () => {
    ({ owner, member } = await createTestHousehold(server));
    viewer = await addMember(owner, 'Mia');
  });

  function addChosenEvent(overrides = {}) {
    return addEvent(member, { visibility: 'chosen', viewerIds: [viewer.personId], ...overrides });
  }

  it('stores a timed event with its instants, zone and owner', async () => {
    expect(await owner.getRow('events', await addEvent(member))).toMatchObject({
      start: '2027-01-10T23:00:00.000Z',
      end: '2027-01-10T23:45:00.000Z',
      timezone: 'Australia/Sydney',
      visibility: 'all',
      ownerId: member.personId,
    });
  });

  it('stores an all-day event as dates', async () => {
    const id = await addEvent(member, { allDay: true });
    expect(await owner.getRow('events', id)).toMatchObject({
      start: '2027-01-11',
      end: '2027-01-11',
    });
  });

  it.each([
    [{ end: '2027-01-10T22:00:00Z' }, 'end_before_start'],
    [{ rrule: 'FREQ=DAILY;UNTIL=20270101' }, 'end_before_start'],
    [{ end: '2030-01-01T00:00:00Z' }, 'event_too_long'],
    [{ start: '2027-01-10' }, 'invalid_input'],
    [{ start: 'tomorrow' }, 'invalid_input'],
    [{ reminderMinutes: 1e12 }, 'invalid_input'],
    [{ personIds: ['00000000-0000-4000-8000-000000000000'] }, 'unknown_person'],
  ])('refuses %j with 400 %s', async (overrides, code) => {
    await expect(addEvent(member, overrides)).rejects.toMatchObject({ status: 400, code });
  });

  describe.each(['private', 'chosen'])('a %s event', visibility => {
    it("is absent from the Owner's list", async () => {
      await addChosenEvent({ visibility });
      expect(await owner.listRows('events')).toEqual([]);
    });

    it('gives the Owner 404 by id', async () => {
      const id = await addChosenEvent({ visibility });
      await expect(owner.getRow('events', id)).rejects.toMatchObject({ status: 404 });
    });

    it("is absent from the Owner's snapshot and delta", async () => {
      const { cursor } = await owner.sync();
      const id = await addChosenEvent({ visibility });
      expect(JSON.stringify([await owner.sync(), await owner.sync(cursor)])).not.toContain(id);
    });

    it("leaves the Owner's phone when it was visible to everyone", async () => {
      const id = await addEvent(member);
      const phone = await openPhone(owner);
      expect(phone.listRows('events')).toHaveLength(1);
      await member.mutate('updateEvent', { id, visibility, viewerIds: [viewer.personId] });
      await phone.sync();
      expect(phone.listRows('events')).toEqual([]);
    });
  });

  it('ignores viewerIds unless visibility is chosen', async () => {
    await addChosenEvent({ visibility: 'private' });
    expect(await viewer.listRows('events')).toEqual([]);
  });

  it("refuses a viewer's edit", async () => {
    const id = await addChosenEvent();
    await expect(viewer.mutate('updateEvent', { id, title: 'Doctor' })).rejects.toMatchObject({
      status: 403,
    });
  });

  it("refuses the Owner's change of another person's visibility", async () => {
    const id = await addEvent(member);
    await expect(owner.mutate('updateEvent', { id, visibility: 'private' })).rejects.toMatchObject({
      status: 403,
    });
  });

  it('gives a split-off series to its editor', async () => {
    const id = await addEvent(member, { rrule: 'FREQ=WEEKLY' });
    const nextSeriesId = createId();
    await owner.mutate('changeEventFromDate', {
      id,
      nextSeriesId,
      date: '2027-01-25',
      changedFields: { title: 'Physio' },
    });
    expect(await member.getRow('events', nextSeriesId)).toMatchObject({
      title: 'Physio',
      ownerId: owner.personId,
    });
  });

  it('hides a changed date together with its series', async () => {
    const id = await addEvent(member, { rrule: 'FREQ=WEEKLY' });
    await member.mutate('changeEventOnDate', {
      id,
      date: '2027-01-18',
      changedFields: { note: 'X-ray' },
    });
    await member.mutate('updateEvent', { id, visibility: 'private' });
    expect(await owner.listRows('events')).toEqual([]);
  });

  describe('while the subscription is expired', () => {
    let id;
    beforeEach(async () => {
      id = await addChosenEvent();
      await setSubscription(owner, 'expired');
    });

    it('narrows visibility', async () => {
      await member.mutate('updateEvent', { id, visibility: 'private' });
      expect(await viewer.listRows('events')).toEqual([]);
    });

    it.each([{ visibility: 'all' }, { visibility: 'private', title: 'Doctor' }])(
      'refuses %j',
      async changes => {
        await expect(member.mutate('updateEvent', { id, ...changes })).rejects.toMatchObject({
          code: 'subscription_expired',
        });
      },
    );
  });

  describe('when a Member leaves', () => {
    const removePerson = person => owner.sendRequest('POST', `/persons/${person.personId}/remove`);

    it('moves their chosen event with them, as a private one', async () => {
      await addChosenEvent({ personIds: [member.personId, viewer.personId] });
      await removePerson(member);
      expect([await viewer.listRows('events'), await member.listRows('events')]).toMatchObject([
        [],
        [{ visibility: 'private', viewerIds: [], personIds: [member.personId] }],
      ]);
    });

    it('removes them from viewerIds', async () => {
      const id = await addChosenEvent({ viewerIds: [viewer.personId, owner.personId] });
      await removePerson(viewer);
      expect((await member.getRow('events', id)).viewerIds).toEqual([owner.personId]);
    });

    it('keeps their household-wide event editable', async () => {
      const id = await addEvent(member, { personIds: [member.personId] });
      await removePerson(member);
      await owner.mutate('updateEvent', { id, title: 'Doctor' });
      expect(await viewer.listRows('events')).toMatchObject([{ title: 'Doctor' }]);
    });

    it('keeps only their household-wide event after account deletion', async () => {
      await addChosenEvent();
      await addEvent(member, { title: 'Barbecue' });
      await member.sendRequest('DELETE', '/account');
      expect(await viewer.listRows('events')).toMatchObject([{ title: 'Barbecue' }]);
    });
  });
});

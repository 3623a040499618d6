import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createOwner } from '../../../dev/harness/households';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';
import { buildTripInput } from '../../../dev/harness/travelInputs';
import { createId } from '../../../domain/core/ids';

const [FRIDAY, SATURDAY, SUNDAY] = [
  '2027-01-08T00:00:00Z',
  '2027-01-09T00:00:00Z',
  '2027-01-10T00:00:00Z',
];

describe.each(STORAGE_KINDS)('travel checklists on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  let owner, tripId;

  beforeEach(async () => {
    owner = await createOwner(server);
    tripId = createId();
    await owner.mutate('setTravelSetup', { setupType: 'caravan' });
    await owner.mutate('createTrip', buildTripInput({ id: tripId }));
  });

  async function createTickedItem(editedAt, fields = {}) {
    const id = createId();
    await owner.mutate(
      'createCheckItem',
      { id, tripId, setupType: 'caravan', text: 'Bikes locked on', done: true, ...fields },
      editedAt,
    );
    return id;
  }

  async function listItems(predicate) {
    return (await owner.listRows('checkItems')).filter(predicate);
  }

  const listDoneItems = () => listItems(item => item.done);

  it('clears only the pre-departure, Set Up and Pack Down ticks when moving on', async () => {
    for (const checklist of ['preDeparture', 'setUp', 'packDown', 'plan']) {
      await createTickedItem(FRIDAY, { checklist });
    }
    await owner.mutate('resetTripChecks', { id: tripId }, SATURDAY);
    expect(await listDoneItems()).toMatchObject([{ checklist: 'plan' }]);
  });

  it('leaves a tick cleared that arrives after a later reset', async () => {
    await owner.mutate('resetTripChecks', { id: tripId }, SATURDAY);
    await createTickedItem(FRIDAY);
    expect(await listDoneItems()).toEqual([]);
  });

  it('keeps a tick when an earlier reset arrives after it', async () => {
    const id = await createTickedItem(SUNDAY);
    await owner.mutate('resetTripChecks', { id: tripId }, SATURDAY);
    expect(await listDoneItems()).toMatchObject([{ id }]);
  });

  it('keeps a tick when a tick from before the reset arrives after it', async () => {
    await owner.mutate('resetTripChecks', { id: tripId }, SATURDAY);
    const id = await createTickedItem(SUNDAY);
    await owner.mutate('updateCheckItem', { id, done: true }, FRIDAY);
    expect(await listDoneItems()).toMatchObject([{ id }]);
  });

  it("resets the check without a trip separately from a trip's", async () => {
    await createTickedItem(FRIDAY, { tripId: null });
    const id = await createTickedItem(FRIDAY);
    await owner.mutate('resetSetupChecks', { setupType: 'caravan' }, SATURDAY);
    expect(await listDoneItems()).toMatchObject([{ id }]);
  });

  it('does not copy a tick into a new trip', async () => {
    const id = await createTickedItem(FRIDAY, { tripId: null });
    await owner.mutate('createTrip', buildTripInput());
    expect(await listDoneItems()).toMatchObject([{ id }]);
  });

  it('does not duplicate a check that two setups share when the setup changes', async () => {
    await owner.mutate('setTravelSetup', { setupType: 'tent' });
    await owner.mutate('updateTrip', { id: tripId, setupType: 'tent' });
    expect(
      await listItems(item => item.tripId === tripId && item.text === 'Book stays'),
    ).toHaveLength(1);
  });

  it('adds a kept item to the templates, unticked', async () => {
    await owner.mutate('keepCheckItem', { id: await createTickedItem(FRIDAY) });
    expect(
      await listItems(item => item.tripId === null && item.text === 'Bikes locked on'),
    ).toMatchObject([{ done: false }]);
  });
});

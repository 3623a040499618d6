import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createOwner } from '../../../dev/harness/households';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';
import { buildTripInput } from '../../../dev/harness/travelInputs';
import { createId } from '../../../domain/core/ids';
import { SETUP_TYPES } from '../../../domain/travel/rows';
import { STARTER_PACKING_ITEMS } from '../../../domain/travel/starter/packingItems';

describe.each(STORAGE_KINDS)('packing and the buy list on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  let owner;

  beforeEach(async () => {
    owner = await createOwner(server);
  });

  async function createTrip() {
    const trip = buildTripInput();
    await owner.mutate('createTrip', trip);
    return trip.id;
  }

  async function createItem(text, fields = {}) {
    const id = createId();
    await owner.mutate('createPackingItem', { id, text, ...fields });
    return id;
  }

  async function listItems(tripId) {
    const items = (await owner.listRows('packingItems')).filter(item => item.tripId === tripId);
    return items.sort((left, right) => left.text.localeCompare(right.text));
  }

  it('adds each starter item once when all nine setups are selected', async () => {
    for (const setupType of SETUP_TYPES) {
      await owner.mutate('setTravelSetup', { setupType });
    }
    expect(await listItems(null)).toHaveLength(STARTER_PACKING_ITEMS.length);
  });

  it('does not restore a deleted starter item when another setup is selected', async () => {
    await owner.mutate('setTravelSetup', { setupType: 'caravan' });
    const { id } = (await listItems(null)).find(item => item.text === 'Swimmers');
    await owner.mutate('deletePackingItem', { id });
    await owner.mutate('setTravelSetup', { setupType: 'tent' });
    expect((await listItems(null)).map(item => item.text)).not.toContain('Swimmers');
  });

  it('copies the matching permanent items into a new trip, unpacked', async () => {
    await createItem('Chocks', { setupTypes: ['caravan'], quantity: 4 });
    await createItem('Hat', { packed: true });
    await createItem('Pegs', { setupTypes: ['tent'] });
    expect(await listItems(await createTrip())).toMatchObject([
      { text: 'Chocks', quantity: 4, permanent: false },
      { text: 'Hat', packed: false },
    ]);
  });

  it('keeps a tick off other trips and the permanent list', async () => {
    await createItem('Hat');
    await createTrip();
    const [{ id }] = await listItems(await createTrip());
    await owner.mutate('updatePackingItem', { id, packed: true });
    expect((await owner.listRows('packingItems')).filter(item => item.packed)).toMatchObject([
      { id },
    ]);
  });

  it('adds the missing items and deletes none when the setup changes', async () => {
    await createItem('Chocks', { setupTypes: ['caravan'] });
    await createItem('Hat');
    await createItem('Pegs', { setupTypes: ['tent'] });
    const id = await createTrip();
    await owner.mutate('updateTrip', { id, setupType: 'tent' });
    expect((await listItems(id)).map(item => item.text)).toEqual(['Chocks', 'Hat', 'Pegs']);
  });

  it('copies an item that was kept twice into the next trip once', async () => {
    const id = await createItem('Kayak', { tripId: await createTrip() });
    await owner.mutate('keepPackingItem', { id });
    await owner.mutate('keepPackingItem', { id });
    expect(await listItems(await createTrip())).toMatchObject([{ text: 'Kayak' }]);
  });

  it('does not copy a kept item back into its own trip', async () => {
    const tripId = await createTrip();
    await owner.mutate('keepPackingItem', { id: await createItem('Kayak', { tripId }) });
    await owner.mutate('updateTrip', { id: tripId, setupType: 'tent' });
    expect(await listItems(tripId)).toHaveLength(1);
  });

  describe('an item flagged "Need to buy"', () => {
    let tripId, id, buyItem;

    beforeEach(async () => {
      tripId = await createTrip();
      id = await createItem('Gas', { tripId });
      await owner.mutate('updatePackingItem', { id, isPurchaseRequired: true });
      [buyItem] = await owner.listRows('buyItems');
    });

    it('is on the buy list with its source trip', () => {
      expect(buyItem).toMatchObject({ text: 'Gas', done: false, sourceTripId: tripId });
    });

    it('loses the flag, and stays unpacked, when it is bought', async () => {
      await owner.mutate('updateBuyItem', { id: buyItem.id, done: true });
      expect(await listItems(tripId)).toMatchObject([{ isPurchaseRequired: false, packed: false }]);
    });

    it('regains the flag when the purchase is unticked', async () => {
      await owner.mutate('updateBuyItem', { id: buyItem.id, done: true });
      await owner.mutate('updateBuyItem', { id: buyItem.id, done: false });
      expect(await listItems(tripId)).toMatchObject([{ isPurchaseRequired: true }]);
    });

    it('loses the flag when its buy item is deleted', async () => {
      await owner.mutate('deleteBuyItem', { id: buyItem.id });
      expect(await listItems(tripId)).toMatchObject([{ isPurchaseRequired: false }]);
    });

    it('renames its buy item', async () => {
      await owner.mutate('updatePackingItem', { id, text: 'Gas bottle' });
      expect(await owner.listRows('buyItems')).toMatchObject([{ text: 'Gas bottle' }]);
    });

    it.each([{ packed: true }, { isPurchaseRequired: false }])(
      'leaves the buy list after %j',
      async changes => {
        await owner.mutate('updatePackingItem', { id, ...changes });
        expect(await owner.listRows('buyItems')).toEqual([]);
      },
    );
  });

  it('clears only the named items that are still bought', async () => {
    const ids = [createId(), createId()];
    await owner.mutate('createBuyItem', { id: ids[0], text: 'Milk', done: true });
    await owner.mutate('createBuyItem', { id: ids[1], text: 'Bread' });
    await owner.mutate('createBuyItem', { id: createId(), text: 'Eggs', done: true });
    await owner.mutate('clearBoughtItems', { ids });
    expect((await owner.listRows('buyItems')).map(item => item.text).sort()).toEqual([
      'Bread',
      'Eggs',
    ]);
  });
});

import { setUpTestPhones, setUpTestServer } from '../../../../dev/harness/__tests__/fixtures';
import { createTestHousehold } from '../../../../dev/harness/households';
import { buildTripInput, buildTripStayInput } from '../../../../dev/harness/travelInputs';
import { createId } from '../../../../domain/core/ids';

const server = setUpTestServer();
const openPhone = setUpTestPhones(server);
let owner, member, tripId;

beforeEach(async () => {
  ({ owner, member } = await createTestHousehold(server));
  tripId = createId();
  await owner.mutate('createTrip', buildTripInput({ id: tripId }));
});

/** Makes the same edit on two offline phones, syncs both, and asserts that neither was refused. */
async function mutateOnBothPhones(mutationName, input) {
  const phones = [await openPhone(owner), await openPhone(member)];
  for (const phone of phones) {
    phone.setOnline(false);
    await phone.mutate(mutationName, input);
  }
  for (const phone of phones) {
    phone.setOnline(true);
    await phone.sync();
    expect(phone.getVisibleData().failedEntries).toEqual([]);
  }
}

it('adds the starter items once when both phones select a setup', async () => {
  await mutateOnBothPhones('setTravelSetup', { setupType: 'caravan' });
  const items = await owner.listRows('packingItems');
  expect(items.filter(item => item.text === 'Towing mirrors')).toHaveLength(1);
});

it('creates one transaction when both phones pay a stay', async () => {
  const stay = buildTripStayInput(tripId);
  await owner.mutate('createTripStay', stay);
  await mutateOnBothPhones('updateTripStay', { id: stay.id, paid: true });
  expect(await owner.listRows('transactions')).toHaveLength(1);
});

it('creates one buy item when both phones flag a packing item', async () => {
  const id = createId();
  await owner.mutate('createPackingItem', { id, tripId, text: 'Gas' });
  await mutateOnBothPhones('updatePackingItem', { id, isPurchaseRequired: true });
  expect(await owner.listRows('buyItems')).toHaveLength(1);
});

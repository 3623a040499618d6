import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createTestHousehold } from '../../../dev/harness/households';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';
import { buildTripInput, buildTripStayInput } from '../../../dev/harness/travelInputs';
import { createId } from '../../../domain/core/ids';

describe.each(STORAGE_KINDS)('trips and stays on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  let owner, member, trip, stay;

  beforeEach(async () => {
    ({ owner, member } = await createTestHousehold(server));
    trip = buildTripInput();
    stay = buildTripStayInput(trip.id);
    await owner.mutate('createTrip', trip);
    await owner.mutate('createTripStay', stay);
    await owner.mutate('updateTripStay', { id: stay.id, paid: true });
  });

  it('creates one transaction without a budget for a paid stay', async () => {
    const { transactionId } = await member.getRow('tripStays', stay.id);
    expect(await member.listRows('transactions')).toMatchObject([
      { id: transactionId, tripId: trip.id, budgetId: null, amountCents: 12_000 },
    ]);
  });

  it("makes the transaction follow the stay's cost", async () => {
    await member.mutate('updateTripStay', { id: stay.id, costCents: 15_000 });
    expect(await owner.listRows('transactions')).toMatchObject([{ amountCents: 15_000 }]);
  });

  it('deletes the transaction when the stay is unpaid', async () => {
    await member.mutate('updateTripStay', { id: stay.id, paid: false });
    expect(await owner.listRows('transactions')).toEqual([]);
  });

  it('deletes the transaction with the stay', async () => {
    await member.mutate('deleteTripStay', { id: stay.id });
    expect(await owner.listRows('transactions')).toEqual([]);
  });

  it.each(['updateTransaction', 'deleteTransaction'])(
    "returns 409 for %s on a stay's transaction",
    async mutationName => {
      const [{ id }] = await owner.listRows('transactions');
      await expect(owner.mutate(mutationName, { id, amountCents: 1 })).rejects.toMatchObject({
        status: 409,
        code: 'transaction_belongs_to_stay',
      });
    },
  );

  it("lets a Member edit another person's trip expense", async () => {
    const id = createId();
    await owner.mutate('createTransaction', { id, tripId: trip.id, amountCents: 500 });
    await member.mutate('updateTransaction', { id, amountCents: 750 });
    expect(await owner.getRow('transactions', id)).toMatchObject({ amountCents: 750 });
  });

  it('returns 400 when an update moves endDate before startDate', async () => {
    await expect(
      member.mutate('updateTrip', { id: trip.id, endDate: '2027-01-14' }),
    ).rejects.toMatchObject({ status: 400, code: 'end_before_start' });
  });

  it.each([
    { costCents: -1 },
    { costCents: 10_000_001 },
    { costCents: 1.5 },
    { nights: 0 },
    { nights: 366 },
    { checkIn: '2027-02-30' },
    { place: ' ' },
    { transactionId: null },
  ])('returns 400 for the stay update %j', async changes => {
    await expect(owner.mutate('updateTripStay', { id: stay.id, ...changes })).rejects.toMatchObject(
      { status: 400 },
    );
  });

  it("returns 403 when a Member deletes another person's trip", async () => {
    await expect(member.mutate('deleteTrip', { id: trip.id })).rejects.toMatchObject({
      status: 403,
    });
  });

  it("deletes a trip's stays, transactions and lists with it", async () => {
    const item = { tripId: trip.id, text: 'Gas' };
    await owner.mutate('createPackingItem', { ...item, id: createId(), isPurchaseRequired: true });
    await owner.mutate('createCheckItem', { ...item, id: createId(), setupType: 'caravan' });
    await owner.mutate('deleteTrip', { id: trip.id });
    const collections = [
      'trips',
      'tripStays',
      'transactions',
      'packingItems',
      'checkItems',
      'buyItems',
    ];
    expect((await Promise.all(collections.map(name => member.listRows(name)))).flat()).toEqual([]);
  });

  it('keeps an unlinked buy item when its source trip is deleted', async () => {
    await owner.mutate('createBuyItem', { id: createId(), text: 'Milk', sourceTripId: trip.id });
    await owner.mutate('deleteTrip', { id: trip.id });
    expect(await owner.listRows('buyItems')).toMatchObject([{ text: 'Milk', sourceTripId: null }]);
  });

  it('reopens a completed trip at Home Reset', async () => {
    await owner.mutate('completeTrip', { id: trip.id });
    await member.mutate('reopenTrip', { id: trip.id });
    expect(await owner.getRow('trips', trip.id)).toMatchObject({
      stage: 'homeReset',
      completedAt: null,
    });
  });
});

import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createOwner, createTestHousehold } from '../../../dev/harness/households';
import { executeSql } from '../../../dev/harness/testServer';
import { buildTripInput, buildTripStayInput } from '../../../dev/harness/travelInputs';
import { createId } from '../../../domain/core/ids';

const server = setUpTestServer();
let member, otherOwner;

beforeAll(async () => {
  const household = await createTestHousehold(server);
  const trip = buildTripInput();
  await household.owner.mutate('setTravelSetup', { setupType: 'caravan' });
  await household.owner.mutate('createTrip', trip);
  await household.owner.mutate('createTripStay', buildTripStayInput(trip.id, { paid: true }));
  await household.owner.mutate('createBuyItem', { id: createId(), text: 'Milk' });
  member = household.member;
  otherOwner = await createOwner(server);
});

it("does not let a Member delete another person's trip", async () => {
  expect((await executeSql(server, member, 'delete from trips')).rowCount).toBe(0);
});

it.each([
  'travel_setups',
  'trips',
  'trip_stays',
  'packing_items',
  'buy_items',
  'check_items',
  'transactions',
])('hides %s from another household', async tableName => {
  expect((await executeSql(server, otherOwner, `select id from ${tableName}`)).rows).toEqual([]);
});

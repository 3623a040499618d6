import { createId } from '../../domain/core/ids';
import { addDays } from '../../domain/dates/calendarDates';
import type { MutationInput } from '../../domain/mutations';
import type { DemoHousehold } from './demoHousehold';

const PACKED_CATEGORIES = ['Bedding', 'Kitchen', 'Vehicle'];
const PACKED_TEXTS = ['Towing mirrors', '15 amp power lead'];
const UNBOUGHT_TEXTS = ['Toilet chemicals', 'Sunscreen'];

type DemoTrip = Pick<MutationInput<'createTrip'>, 'name' | 'setupType' | 'budgetCents' | 'stage'>;

/** Returns the trip's id. */
async function createFamilyTrip(
  { sam, jo, mia, leoId, today }: DemoHousehold,
  {
    startOffsetDays,
    nightCount,
    ...fields
  }: DemoTrip & { startOffsetDays: number; nightCount: number },
): Promise<string> {
  const id = createId();
  await sam.mutate('setTravelSetup', { setupType: fields.setupType });
  await sam.mutate('createTrip', {
    id,
    ...fields,
    startDate: addDays(today, startOffsetDays),
    endDate: addDays(today, startOffsetDays + nightCount),
    travellerIds: [sam.personId, jo.personId, mia.personId, leoId],
  });
  return id;
}

async function seedTripProgress({ jo }: DemoHousehold, tripId: string): Promise<void> {
  const checkItems = (await jo.listRows('checkItems')).filter(item => item.tripId === tripId);
  for (const { id } of checkItems.filter(item =>
    ['plan', 'beforeYouGo'].includes(item.checklist),
  )) {
    await jo.mutate('updateCheckItem', { id, done: true });
  }
  const packingItems = (await jo.listRows('packingItems')).filter(item => item.tripId === tripId);
  for (const { id, text, category } of packingItems) {
    if (PACKED_CATEGORIES.includes(category) || PACKED_TEXTS.includes(text)) {
      await jo.mutate('updatePackingItem', { id, packed: true });
    } else if (UNBOUGHT_TEXTS.includes(text)) {
      await jo.mutate('updatePackingItem', { id, isPurchaseRequired: true });
    }
  }
}

async function seedTripSpending({ sam, jo, today }: DemoHousehold, tripId: string): Promise<void> {
  await sam.mutate('createTripStay', {
    id: createId(),
    tripId,
    place: 'Wilpena Pound',
    checkIn: addDays(today, 4),
    nights: 3,
    costCents: 12_000,
    paid: true,
    address: 'Wilpena Road, Flinders Ranges SA',
    phone: '(08) 5550 0142',
    bookingReference: 'WP-20417',
  });
  await sam.mutate('createTripStay', {
    id: createId(),
    tripId,
    place: 'Rawnsley Park',
    checkIn: addDays(today, 9),
    nights: 2,
    costCents: 9_800,
  });
  await jo.mutate('createTransaction', {
    id: createId(),
    tripId,
    amountCents: 4_600,
    category: 'Activities',
    note: 'Park pass',
    date: addDays(today, -2),
  });
}

export async function seedTravel(household: DemoHousehold): Promise<void> {
  const { sam, jo, leoId } = household;
  await jo.mutate('createPackingItem', {
    id: createId(),
    text: 'Teddy',
    category: 'Bedding',
    personId: leoId,
  });
  const pastTripId = await createFamilyTrip(household, {
    name: 'Jervis Bay',
    setupType: 'cabin',
    startOffsetDays: -70,
    nightCount: 2,
  });
  await sam.mutate('completeTrip', { id: pastTripId });
  await createFamilyTrip(household, {
    name: 'Weekend at the beach',
    setupType: 'tent',
    startOffsetDays: 74,
    nightCount: 3,
  });
  const tripId = await createFamilyTrip(household, {
    name: 'Flinders Ranges',
    setupType: 'caravan',
    stage: 'pack',
    budgetCents: 150_000,
    startOffsetDays: 4,
    nightCount: 7,
  });
  await seedTripProgress(household, tripId);
  await seedTripSpending(household, tripId);
  await jo.mutate('createBuyItem', { id: createId(), text: 'Gas refill' });
  await jo.mutate('createBuyItem', { id: createId(), text: 'Dog food', done: true });
}

import { deriveId } from '../../domain/core/ids';
import type { Transaction } from '../../domain/money/rows';
import {
  PACKING_ITEM_DEFAULTS,
  STAY_CATEGORY,
  type CheckItem,
  type PackingItem,
  type Trip,
  type TripStay,
} from '../../domain/travel/rows';
import { matchesSetup } from '../../domain/travel/setups';
import { listStarterCheckItems } from '../../domain/travel/starter/checkItems';
import { STARTER_PACKING_ITEMS } from '../../domain/travel/starter/packingItems';
import type { CheckActions } from '../../src/features/travel/hooks/useCheckActions';
import type { PackingActions } from '../../src/features/travel/hooks/usePackingActions';
import { CREW, HOUSEHOLD_ID, ignoreEvent, ignoreSubmission, SAM, TODAY } from './fixtures';

function buildRowKey(name: string): { id: string; householdId: string } {
  return { id: deriveId('storyRow', name), householdId: HOUSEHOLD_ID };
}

export function buildTrip(name: string, overrides: Partial<Trip> = {}): Trip {
  return {
    ...buildRowKey(name),
    name,
    startDate: '2027-01-15',
    endDate: '2027-01-22',
    setupType: 'caravan',
    stage: 'pack',
    budgetCents: 50_000,
    travellerIds: CREW.map(person => person.id),
    createdBy: SAM.id,
    completedAt: null,
    resetAt: null,
    ...overrides,
  };
}

export const TRIP = buildTrip('Flinders Ranges');

export function buildStay(place: string, overrides: Partial<TripStay> = {}): TripStay {
  return {
    ...buildRowKey(place),
    tripId: TRIP.id,
    place,
    checkIn: TRIP.startDate,
    nights: 3,
    costCents: 12_000,
    paid: false,
    transactionId: null,
    address: '',
    phone: '',
    bookingReference: '',
    ...overrides,
  };
}

export function buildExpense(
  note: string,
  category: string,
  amountCents: number,
  date = TODAY,
): Transaction {
  return {
    ...buildRowKey(`${category}/${note}`),
    tripId: TRIP.id,
    budgetId: null,
    note,
    category,
    amountCents,
    date,
    sharedWith: [],
    shareCents: [],
    paidBy: SAM.id,
    createdBy: SAM.id,
  };
}

export const STAY_EXPENSE = buildExpense('Wilpena Pound', STAY_CATEGORY, 12_000, '2027-01-04');

export const PAID_STAY = buildStay('Wilpena Pound', {
  paid: true,
  transactionId: STAY_EXPENSE.id,
  address: 'Wilpena Road, Flinders Ranges SA',
  phone: '(08) 5550 0142',
  bookingReference: 'WP-20417',
});

export function buildPackingItem(text: string, overrides: Partial<PackingItem> = {}): PackingItem {
  return {
    ...buildRowKey(text),
    ...PACKING_ITEM_DEFAULTS,
    text,
    category: 'Caravan gear',
    setupTypes: [],
    order: 0,
    ...overrides,
  };
}

export const PERMANENT_ITEMS = STARTER_PACKING_ITEMS.filter(item =>
  matchesSetup(item, 'caravan'),
).map(item => buildPackingItem(item.text, item));

export function buildCheckItems(
  tripId: string | null,
  isDone: (item: Pick<CheckItem, 'checklist' | 'order'>) => boolean = () => false,
): CheckItem[] {
  return listStarterCheckItems('caravan').map(item => ({
    ...buildRowKey(`${tripId}/${item.text}`),
    ...item,
    tripId,
    setupType: 'caravan',
    done: isDone(item),
    checkedAt: isDone(item) ? '2027-01-10T21:42:00.000Z' : null,
  }));
}

export const CHECK_ACTIONS: CheckActions = {
  onAdd: ignoreSubmission,
  onCheckedChange: ignoreEvent,
  onOpen: ignoreEvent,
  onReset: ignoreSubmission,
};

export const PACKING_ACTIONS: PackingActions = {
  onAdd: ignoreSubmission,
  onPackedChange: ignoreEvent,
  onOpen: ignoreEvent,
};

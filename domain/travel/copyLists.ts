import { getNextOrder } from '../checklists/checklist';
import { deriveId } from '../core/ids';
import type { Store } from '../core/store';
import { getCheckKey } from './checks';
import type { Trip } from './rows';
import { matchesSetup } from './setups';

async function copyPackingItems(store: Store, trip: Trip): Promise<void> {
  const tripItems = await store.listRows('packingItems', { tripId: trip.id });
  const copiedIds = new Set(tripItems.map(item => item.permanentItemId));
  const permanentItems = await store.listRows('packingItems', { tripId: null });
  const copies = permanentItems
    .filter(item => matchesSetup(item, trip.setupType) && !copiedIds.has(item.id))
    .map(item => ({
      ...item,
      id: deriveId('tripPackingItem', trip.id, item.id),
      permanent: false,
      tripId: trip.id,
      permanentItemId: item.id,
      packed: false,
      isPurchaseRequired: false,
    }));
  await store.insertRows('packingItems', copies);
}

async function copyCheckItems(store: Store, trip: Trip): Promise<void> {
  const tripItems = await store.listRows('checkItems', { tripId: trip.id });
  const existingIds = new Set(tripItems.map(item => item.id));
  const existingKeys = new Set(tripItems.map(getCheckKey));
  const firstOrder = getNextOrder(tripItems);
  const templates = await store.listRows('checkItems', { tripId: null, setupType: trip.setupType });
  const copies = templates
    .map(template => ({
      ...template,
      id: deriveId('tripCheckItem', trip.id, template.id),
      tripId: trip.id,
      done: false,
      checkedAt: null,
      order: firstOrder + template.order,
    }))
    .filter(copy => !existingIds.has(copy.id) && !existingKeys.has(getCheckKey(copy)));
  await store.insertRows('checkItems', copies);
}

/** Gives `trip` an unticked copy of each packing and check item of its setup that it lacks. */
export async function copyMissingItems(store: Store, trip: Trip): Promise<void> {
  await copyPackingItems(store, trip);
  await copyCheckItems(store, trip);
}

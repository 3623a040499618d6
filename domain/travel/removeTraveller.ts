import type { Store } from '../core/store';

/** Removes a departing person from the permanent packing list and the trips that have not started. */
export async function removeTraveller(
  store: Store,
  personId: string,
  today: string,
): Promise<void> {
  const trips = await store.listRows('trips', { startDate: { gte: today }, completedAt: null });
  for (const trip of trips.filter(({ travellerIds }) => travellerIds.includes(personId))) {
    await store.updateRow('trips', trip.id, {
      travellerIds: trip.travellerIds.filter(id => id !== personId),
    });
  }
  for (const item of await store.listRows('packingItems', { personId })) {
    if (item.permanent || trips.some(trip => trip.id === item.tripId)) {
      await store.updateRow('packingItems', item.id, { personId: null });
    }
  }
}

import { useMemo } from 'react';
import type { Transaction } from '../../../../domain/money/rows';
import { buildItinerary, type ItineraryEntry } from '../../../../domain/travel/itinerary';
import type { CheckItem, PackingItem, Trip } from '../../../../domain/travel/rows';
import { useRows } from '../../../sync/hooks';

export interface TripContent {
  itinerary: ItineraryEntry[];
  transactions: Transaction[];
  packingItems: PackingItem[];
  checkItems: CheckItem[];
}

function useTripRows<TripRow extends { tripId: string | null }>(
  rows: readonly TripRow[],
  tripId: string,
): TripRow[] {
  return useMemo(() => rows.filter(row => row.tripId === tripId), [rows, tripId]);
}

export function useTripContent(trip: Trip): TripContent {
  const stays = useTripRows(useRows('tripStays'), trip.id);
  return {
    itinerary: useMemo(() => buildItinerary(trip, stays), [trip, stays]),
    transactions: useTripRows(useRows('transactions'), trip.id),
    packingItems: useTripRows(useRows('packingItems'), trip.id),
    checkItems: useTripRows(useRows('checkItems'), trip.id),
  };
}

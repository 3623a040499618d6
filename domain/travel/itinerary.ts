import { compareStrings } from '../core/lists';
import { addDays, countDaysBetween, getEarlierDate, getLaterDate } from '../dates/calendarDates';
import type { Trip, TripStay } from './rows';

export interface ItineraryEntry {
  checkIn: string;
  nights: number;
  /** Null for consecutive nights of the trip that no stay covers. */
  stay: TripStay | null;
}

export function getCheckOutDate({ checkIn, nights }: Pick<TripStay, 'checkIn' | 'nights'>): string {
  return addDays(checkIn, nights);
}

/** Lists the stays and the unbooked nights between them, in date order. */
export function buildItinerary(
  trip: Pick<Trip, 'startDate' | 'endDate'>,
  stays: readonly TripStay[],
): ItineraryEntry[] {
  const sortedStays = [...stays].sort(
    (left, right) =>
      compareStrings(left.checkIn, right.checkIn) || compareStrings(left.id, right.id),
  );
  const entries: ItineraryEntry[] = [];
  let firstUnbookedDate = trip.startDate;

  function addUnbookedNights(untilDate: string): void {
    const nights = countDaysBetween(firstUnbookedDate, untilDate);
    if (nights > 0) {
      entries.push({ checkIn: firstUnbookedDate, nights, stay: null });
    }
  }

  for (const stay of sortedStays) {
    addUnbookedNights(getEarlierDate(stay.checkIn, trip.endDate));
    entries.push({ checkIn: stay.checkIn, nights: stay.nights, stay });
    firstUnbookedDate = getLaterDate(firstUnbookedDate, getCheckOutDate(stay));
  }
  addUnbookedNights(trip.endDate);
  return entries;
}

export function countUnbookedNights(itinerary: readonly ItineraryEntry[]): number {
  return itinerary.reduce((count, entry) => count + (entry.stay ? 0 : entry.nights), 0);
}

/** Of overlapping stays, the one with the latest check-in wins. */
export function findEntryForNight(
  itinerary: readonly ItineraryEntry[],
  date: string,
): ItineraryEntry | null {
  return (
    itinerary.filter(entry => entry.checkIn <= date && date < getCheckOutDate(entry)).at(-1) ?? null
  );
}

/** The first night without a stay, from `today` onward. */
export function findNextUnbookedDate(
  itinerary: readonly ItineraryEntry[],
  today: string,
): string | null {
  const gap = itinerary.find(entry => entry.stay === null && getCheckOutDate(entry) > today);
  return gap ? getLaterDate(gap.checkIn, today) : null;
}

import type { ChecklistProgress } from '../checklists/checklist';
import { compareStrings } from '../core/lists';
import type { Actor } from '../core/mutation';
import { sumAmountCents } from '../money/amount';
import type { Transaction } from '../money/rows';
import { TRIP_STAGES, type CheckItem, type PackingItem, type Trip, type TripStage } from './rows';

/** An `ended` trip is past its end date, but its Home Reset is unfinished. */
type TripStatus = 'current' | 'upcoming' | 'ended' | 'completed';

export interface TripTotals {
  budgetCents: number;
  spentCents: number;
  /** Negative when the trip is over budget. */
  remainingCents: number;
}

export function getTripStatus(trip: Trip, today: string): TripStatus {
  if (trip.completedAt !== null) {
    return 'completed';
  }
  if (today < trip.startDate) {
    return 'upcoming';
  }
  return today > trip.endDate ? 'ended' : 'current';
}

/** Current and upcoming trips are earliest first; the others are latest first. */
export function groupTripsByStatus(
  trips: readonly Trip[],
  today: string,
): Record<TripStatus, Trip[]> {
  const sortedTrips = [...trips].sort(
    (left, right) =>
      compareStrings(left.startDate, right.startDate) || compareStrings(left.id, right.id),
  );
  const listTrips = (status: TripStatus): Trip[] =>
    sortedTrips.filter(trip => getTripStatus(trip, today) === status);
  return {
    current: listTrips('current'),
    upcoming: listTrips('upcoming'),
    ended: listTrips('ended').reverse(),
    completed: listTrips('completed').reverse(),
  };
}

export function canDeleteTrip(trip: Trip, actor: Actor): boolean {
  return actor.role === 'owner' || trip.createdBy === actor.personId;
}

export function getNextStage(stage: TripStage): TripStage | null {
  return TRIP_STAGES[TRIP_STAGES.indexOf(stage) + 1] ?? null;
}

export function calculateTripTotals(
  { id, budgetCents }: Trip,
  transactions: readonly Transaction[],
): TripTotals {
  const spentCents = sumAmountCents(transactions.filter(transaction => transaction.tripId === id));
  return { budgetCents, spentCents, remainingCents: budgetCents - spentCents };
}

export function isOverBudget({ budgetCents, remainingCents }: TripTotals): boolean {
  return budgetCents > 0 && remainingCents < 0;
}

export function calculateCheckProgress(items: readonly CheckItem[]): ChecklistProgress {
  return { checkedCount: items.filter(item => item.done).length, itemCount: items.length };
}

export function calculatePackingProgress(items: readonly PackingItem[]): ChecklistProgress {
  return { checkedCount: items.filter(item => item.packed).length, itemCount: items.length };
}

/** Pack counts the packing list, and any other stage its checklist. */
export function calculateStageProgress(
  tripId: string,
  stage: TripStage,
  rows: { packingItems: readonly PackingItem[]; checkItems: readonly CheckItem[] },
): ChecklistProgress {
  if (stage === 'pack') {
    return calculatePackingProgress(rows.packingItems.filter(item => item.tripId === tripId));
  }
  return calculateCheckProgress(
    rows.checkItems.filter(item => item.tripId === tripId && item.checklist === stage),
  );
}

import type { ChecklistProgress } from '../../../domain/checklists/checklist';
import { countDaysBetween } from '../../../domain/dates/calendarDates';
import type { ItineraryEntry } from '../../../domain/travel/itinerary';
import { TRIP_STAGES, type Trip, type TripStage, type TripStay } from '../../../domain/travel/rows';
import { isOverBudget, type TripTotals } from '../../../domain/travel/trips';
import { i18n } from '../../i18n';
import { formatAmount, formatDateRange, formatShortDate, joinDetails } from '../../i18n/format';

const t = i18n.getFixedT(null, 'travel');

/** 15 – 22 January · Caravan */
export function formatTripDetails(trip: Trip, today: string): string {
  return joinDetails(
    formatDateRange(trip.startDate, trip.endDate, today),
    t(`setups.${trip.setupType}`),
  );
}

/** Fri 15 Jan · 3 nights */
export function formatStayDates(
  { checkIn, nights }: Pick<TripStay, 'checkIn' | 'nights'>,
  today: string,
): string {
  return joinDetails(formatShortDate(checkIn, today), t('nights', { count: nights }));
}

function formatItineraryEntry(entry: ItineraryEntry, today: string): string {
  const { stay } = entry;
  const lines = [
    formatStayDates(entry, today),
    stay?.place ?? t('stays.unbooked'),
    stay?.address,
    stay?.phone && t('itinerary.phone', { phone: stay.phone }),
    stay?.bookingReference && t('itinerary.booking', { reference: stay.bookingReference }),
  ];
  return lines.filter(Boolean).join('\n');
}

/** Plain text for someone outside the household, so it omits costs. */
export function formatItinerary(
  trip: Trip,
  itinerary: readonly ItineraryEntry[],
  today: string,
): string {
  return [
    `${trip.name}\n${formatTripDetails(trip, today)}`,
    ...itinerary.map(entry => formatItineraryEntry(entry, today)),
  ].join('\n\n');
}

/** Wheel chocks × 4 */
export function formatItemTitle(text: string, quantity: number): string {
  return quantity > 1 ? t('packing.withQuantity', { text, quantity }) : text;
}

/** 3 of 12 */
export function formatProgress({ checkedCount, itemCount }: ChecklistProgress): string {
  return i18n.t('checklist.progress', { checkedCount, itemCount });
}

/** 18 of 42 packed, or null for an empty stage. */
export function formatStageProgress(
  stage: TripStage,
  { checkedCount, itemCount }: ChecklistProgress,
): string | null {
  const key = stage === 'pack' ? 'trip.packedProgress' : 'trip.doneProgress';
  return itemCount === 0 ? null : t(key, { checkedCount, itemCount });
}

/** Stage 3: Pack */
export function formatNumberedStage(stage: TripStage): string {
  return t('trip.numberedStage', {
    number: TRIP_STAGES.indexOf(stage) + 1,
    name: t(`stages.${stage}`),
  });
}

/** In 4 days, or Day 2 of 8 once the trip has started. */
export function formatTripTiming({ startDate, endDate }: Trip, today: string): string {
  if (today < startDate) {
    return t('trips.startsIn', { count: countDaysBetween(today, startDate) });
  }
  return t('trips.day', {
    dayNumber: countDaysBetween(startDate, today) + 1,
    dayCount: countDaysBetween(startDate, endDate) + 1,
  });
}

/** $380 left of $500 */
export function formatBudgetSummary(totals: TripTotals): string {
  const { budgetCents, spentCents, remainingCents } = totals;
  if (budgetCents === 0) {
    return t('budget.spentSummary', { amount: formatAmount(spentCents) });
  }
  if (isOverBudget(totals)) {
    return t('budget.over', { amount: formatAmount(-remainingCents) });
  }
  return t('budget.remainingSummary', {
    amount: formatAmount(remainingCents),
    budget: formatAmount(budgetCents),
  });
}

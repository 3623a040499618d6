import { createId } from '../../domain/core/ids';
import type { MutationInput } from '../../domain/mutations';

type TripInput = MutationInput<'createTrip'>;
type TripStayInput = MutationInput<'createTripStay'>;

/** A week in a caravan with a $500 budget, starting four days after test clocks do. */
export function buildTripInput(overrides: Partial<TripInput> = {}): TripInput {
  return {
    id: createId(),
    name: 'Flinders Ranges',
    startDate: '2027-01-15',
    endDate: '2027-01-22',
    setupType: 'caravan',
    budgetCents: 50_000,
    ...overrides,
  };
}

/** An unpaid stay of three nights for $120. */
export function buildTripStayInput(
  tripId: string,
  overrides: Partial<TripStayInput> = {},
): TripStayInput {
  return {
    id: createId(),
    tripId,
    place: 'Wilpena Pound',
    checkIn: '2027-01-15',
    nights: 3,
    costCents: 12_000,
    ...overrides,
  };
}

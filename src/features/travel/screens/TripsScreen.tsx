import type { ReactElement } from 'react';
import type { Trip } from '../../../../domain/travel/rows';
import { calculateStageProgress, calculateTripTotals } from '../../../../domain/travel/trips';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { ScreenProps } from '../../../navigation/types';
import { useCrew, useRows, useToday } from '../../../sync/hooks';
import type { TripSummary } from '../components/TripCard';
import { useTravelSetups } from '../hooks/useTravelSetups';
import { TravelSetupsView } from './TravelSetupsScreen.view';
import { TripsView } from './TripsScreen.view';

export function TripsScreen({ navigation }: ScreenProps<'Trips'>): ReactElement {
  const today = useToday();
  const crew = useCrew();
  const isReadOnly = useIsReadOnly();
  const trips = useRows('trips');
  const transactions = useRows('transactions');
  const packingItems = useRows('packingItems');
  const checkItems = useRows('checkItems');
  const { selectedSetupTypes, saveSetupTypes } = useTravelSetups();

  function summariseTrip(trip: Trip): TripSummary {
    return {
      trip,
      totals: calculateTripTotals(trip, transactions),
      stageProgress: calculateStageProgress(trip.id, trip.stage, { packingItems, checkItems }),
      travellers: crew.filter(person => trip.travellerIds.includes(person.id)),
    };
  }

  const isFirstVisit = selectedSetupTypes.length === 0 && trips.length === 0;
  if (isFirstVisit && !isReadOnly) {
    return (
      <TravelSetupsView
        initialSetupTypes={[]}
        onSubmit={setupTypes => saveSetupTypes(setupTypes, [])}
      />
    );
  }
  return (
    <TripsView
      trips={trips}
      today={today}
      summariseTrip={summariseTrip}
      onOpenTrip={tripId => navigation.navigate('TripDetail', { tripId })}
      onPlanTrip={() => navigation.navigate('TripEditor', {})}
    />
  );
}

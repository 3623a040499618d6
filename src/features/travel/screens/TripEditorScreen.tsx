import type { ReactElement } from 'react';
import { pickChangedFields } from '../../../../domain/core/changedFields';
import { createId } from '../../../../domain/core/ids';
import { addDays } from '../../../../domain/dates/calendarDates';
import { SETUP_TYPES } from '../../../../domain/travel/rows';
import { canDeleteTrip } from '../../../../domain/travel/trips';
import type { ScreenProps } from '../../../navigation/types';
import { useActor, useCrew, useInitialRow, useMutate, useToday } from '../../../sync/hooks';
import { useTravelSetups } from '../hooks/useTravelSetups';
import { TripEditorView, type TripValues } from './TripEditorScreen.view';

const DEFAULT_NIGHT_COUNT = 2;

export function TripEditorScreen({ navigation, route }: ScreenProps<'TripEditor'>): ReactElement {
  const mutate = useMutate();
  const today = useToday();
  const actor = useActor();
  const crew = useCrew();
  const { selectedSetupTypes } = useTravelSetups();
  const trip = useInitialRow('trips', route.params.tripId);

  async function saveTrip(values: TripValues): Promise<void> {
    const { setupType } = values;
    // The starter items must exist before the trip copies them.
    if (setupType !== trip?.setupType && !selectedSetupTypes.includes(setupType)) {
      await mutate('setTravelSetup', { setupType });
    }
    if (trip) {
      const changes = pickChangedFields(trip, values);
      await mutate('updateTrip', { id: trip.id, ...changes });
      const isAwayOffered = ['startDate', 'endDate', 'travellerIds'].some(name => name in changes);
      navigation.popTo('TripDetail', { tripId: trip.id, isAwayOffered });
    } else {
      const tripId = createId();
      await mutate('createTrip', { id: tripId, ...values });
      navigation.replace('TripDetail', { tripId, isAwayOffered: true });
    }
  }

  async function deleteTrip(id: string): Promise<void> {
    await mutate('deleteTrip', { id });
    navigation.popToTop();
  }

  return (
    <TripEditorView
      initialValues={
        trip ?? {
          name: '',
          startDate: today,
          endDate: addDays(today, DEFAULT_NIGHT_COUNT),
          setupType: selectedSetupTypes[0] ?? SETUP_TYPES[0],
          budgetCents: 0,
          travellerIds: crew.map(person => person.id),
        }
      }
      isNew={!trip}
      today={today}
      crew={crew}
      onSubmit={saveTrip}
      onDelete={trip && canDeleteTrip(trip, actor) ? () => deleteTrip(trip.id) : undefined}
    />
  );
}

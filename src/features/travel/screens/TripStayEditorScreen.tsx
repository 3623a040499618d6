import type { ReactElement } from 'react';
import { pickChangedFields } from '../../../../domain/core/changedFields';
import { createId } from '../../../../domain/core/ids';
import type { ScreenProps } from '../../../navigation/types';
import { useInitialRow, useMutate, useToday } from '../../../sync/hooks';
import { TripStayEditorView, type TripStayValues } from './TripStayEditorScreen.view';

const BLANK_STAY = {
  place: '',
  costCents: 0,
  paid: false,
  address: '',
  phone: '',
  bookingReference: '',
};

export function TripStayEditorScreen({
  navigation,
  route,
}: ScreenProps<'TripStayEditor'>): ReactElement {
  const mutate = useMutate();
  const today = useToday();
  const { tripId, stayId, checkIn = today, nights = 1 } = route.params;
  const stay = useInitialRow('tripStays', stayId);

  async function saveStay(values: TripStayValues): Promise<void> {
    if (stay) {
      await mutate('updateTripStay', { id: stay.id, ...pickChangedFields(stay, values) });
    } else {
      await mutate('createTripStay', { id: createId(), tripId, ...values });
    }
    navigation.goBack();
  }

  async function deleteStay(id: string): Promise<void> {
    await mutate('deleteTripStay', { id });
    navigation.goBack();
  }

  return (
    <TripStayEditorView
      initialValues={stay ?? { ...BLANK_STAY, checkIn, nights }}
      today={today}
      onSubmit={saveStay}
      onDelete={stay && (() => deleteStay(stay.id))}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { CalendarEntry } from '../../../../domain/calendar/entries';
import type { Navigation } from '../../../navigation/types';

/** Returns a stable function that opens an entry's source. */
export function useOpenEntry(): (entry: CalendarEntry) => void {
  const navigation = useNavigation<Navigation>();
  return useCallback(
    entry => {
      switch (entry.kind) {
        case 'event':
          return navigation.navigate('EventDetail', {
            eventId: entry.occurrence.event.id,
            date: entry.occurrence.date,
          });
        case 'trip':
          return navigation.navigate('TripDetail', { tripId: entry.trip.id });
        case 'renewal':
          return navigation.navigate('RecordDetail', { recordId: entry.record.id });
        case 'absence':
          return navigation.navigate('Away');
        case 'holiday':
          return;
      }
    },
    [navigation],
  );
}

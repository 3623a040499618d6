import type { ReactElement } from 'react';
import { findEventOccurrence } from '../../../../domain/calendar/occurrences';
import { MissingScreen, showErrorToast } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useActor, useCrew, useMutate, useRow, useToday } from '../../../sync/hooks';
import type { EditScope } from '../editScope';
import { EventDetailView } from './EventDetailScreen.view';

export function EventDetailScreen({ navigation, route }: ScreenProps<'EventDetail'>): ReactElement {
  const mutate = useMutate();
  const { personId, timezone } = useActor();
  const crew = useCrew();
  const today = useToday();
  const id = route.params.eventId;
  const event = useRow('events', id);
  const occurrence = event && findEventOccurrence(event, route.params.date, timezone);
  if (!occurrence) {
    return <MissingScreen />;
  }
  const { date } = occurrence;

  async function deleteEvent(scope: EditScope): Promise<void> {
    if (scope === 'all') {
      await mutate('deleteEvent', { id });
    } else {
      await mutate(scope === 'date' ? 'deleteEventOnDate' : 'deleteEventFromDate', { id, date });
    }
    navigation.goBack();
  }

  return (
    <EventDetailView
      occurrence={occurrence}
      today={today}
      timezone={timezone}
      crew={crew}
      currentPersonId={personId}
      onEdit={scope => navigation.navigate('EventEditor', { eventId: id, date, scope })}
      onDelete={scope => void deleteEvent(scope).catch(showErrorToast)}
      onChangeAudience={audience =>
        void mutate('updateEvent', { id, ...audience }).catch(showErrorToast)
      }
    />
  );
}

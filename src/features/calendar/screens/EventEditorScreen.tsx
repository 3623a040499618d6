import type { ReactElement } from 'react';
import type { EventChanges } from '../../../../domain/calendar/rows';
import { hasFields } from '../../../../domain/core/changedFields';
import { createId } from '../../../../domain/core/ids';
import { MissingScreen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useActor, useCrew, useInitialRow, useMutate, useToday } from '../../../sync/hooks';
import { getScopedEvent } from '../editScope';
import {
  buildNewEventValues,
  buildStoredEventValues,
  pickEventChanges,
  toEventFields,
  type EventFormValues,
} from '../eventForm';
import { EventEditorView } from './EventEditorScreen.view';

export function EventEditorScreen({ navigation, route }: ScreenProps<'EventEditor'>): ReactElement {
  const { date, eventId, personId, scope = 'all' } = route.params;
  const mutate = useMutate();
  const { personId: currentPersonId, timezone } = useActor();
  const viewProps = { today: useToday(), crew: useCrew(), currentPersonId, timezone };
  const event = useInitialRow('events', eventId);

  async function createEvent(values: EventFormValues): Promise<void> {
    await mutate('createEvent', { id: createId(), ...toEventFields(values) });
    // A repeating event can start long ago, as a birthday does.
    const shownDate = values.rrule !== null && values.startDate < date ? date : values.startDate;
    navigation.popTo('Tabs', { screen: 'Calendar', params: { date: shownDate } });
  }

  if (eventId === undefined) {
    const newValues = {
      ...buildNewEventValues(date, timezone),
      personIds: personId ? [personId] : [],
    };
    return <EventEditorView {...viewProps} initialValues={newValues} onSubmit={createEvent} />;
  }
  if (event === undefined) {
    return <MissingScreen />;
  }

  const { id } = event;
  const scopedEvent = getScopedEvent(event, date, scope);
  const initialValues = buildStoredEventValues(scopedEvent);

  /** Returns the id of the event that holds the changes. */
  async function applyChanges(changedFields: EventChanges): Promise<string> {
    switch (scope) {
      case 'all':
        await mutate('updateEvent', { id, ...changedFields });
        return id;
      case 'date':
        await mutate('changeEventOnDate', { id, date, changedFields });
        return scopedEvent.id;
      case 'following': {
        const nextSeriesId = createId();
        await mutate('changeEventFromDate', { id, date, nextSeriesId, changedFields });
        return nextSeriesId;
      }
    }
  }

  async function saveChanges(values: EventFormValues): Promise<void> {
    const changedFields = pickEventChanges(initialValues, values);
    const savedId = hasFields(changedFields) ? await applyChanges(changedFields) : id;
    navigation.popTo('EventDetail', { eventId: savedId, date });
  }

  return (
    <EventEditorView
      {...viewProps}
      initialValues={initialValues}
      storedEvent={scopedEvent}
      scope={event.rrule === null ? undefined : scope}
      onSubmit={saveChanges}
    />
  );
}

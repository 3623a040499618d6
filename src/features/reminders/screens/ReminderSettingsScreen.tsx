import type { ReactElement } from 'react';
import { showErrorToast } from '../../../components';
import { useCurrentPerson, useMutate } from '../../../sync/hooks';
import { useDeliveryStatus } from '../hooks/useDeliveryStatus';
import { ReminderSettingsView } from './ReminderSettingsScreen.view';

export function ReminderSettingsScreen(): ReactElement {
  const mutate = useMutate();
  const person = useCurrentPerson();
  return (
    <ReminderSettingsView
      {...useDeliveryStatus()}
      settings={person}
      onChange={changes =>
        void mutate('updatePerson', { id: person.id, ...changes }).catch(showErrorToast)
      }
    />
  );
}

import type { ReactElement } from 'react';
import { showErrorToast } from '../../../components';
import { useCurrentPerson, useMutate } from '../../../sync/hooks';
import { useRingStatus } from '../hooks/useRingStatus';
import { ReminderSettingsView } from './ReminderSettingsScreen.view';

export function ReminderSettingsScreen(): ReactElement {
  const mutate = useMutate();
  const person = useCurrentPerson();
  return (
    <ReminderSettingsView
      {...useRingStatus()}
      settings={person}
      onChange={changes =>
        void mutate('updatePerson', { id: person.id, ...changes }).catch(showErrorToast)
      }
    />
  );
}

import type { ReactElement } from 'react';
import { pickChangedFields } from '../../../../domain/core/changedFields';
import { createId } from '../../../../domain/core/ids';
import type { ScreenProps } from '../../../navigation/types';
import { useActor, useCrew, useInitialRow, useMutate } from '../../../sync/hooks';
import {
  ManagedPersonEditorView,
  type ManagedPersonValues,
} from './ManagedPersonEditorScreen.view';

export function ManagedPersonEditorScreen({
  navigation,
  route,
}: ScreenProps<'ManagedPersonEditor'>): ReactElement {
  const mutate = useMutate();
  const { personId: ownerId } = useActor();
  const person = useInitialRow('persons', route.params.personId);
  const initialValues = {
    displayName: person?.displayName ?? '',
    carerId: person?.carerId ?? ownerId,
  };

  async function savePerson(values: ManagedPersonValues): Promise<void> {
    if (person) {
      await mutate('updatePerson', { id: person.id, ...pickChangedFields(initialValues, values) });
    } else {
      await mutate('createManagedPerson', { id: createId(), ...values });
    }
    navigation.goBack();
  }

  return (
    <ManagedPersonEditorView
      isNew={!person}
      initialValues={initialValues}
      crew={useCrew()}
      onSubmit={savePerson}
    />
  );
}

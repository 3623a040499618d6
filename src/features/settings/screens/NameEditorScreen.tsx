import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { useCurrentPerson, useMutate } from '../../../sync/hooks';
import { NameEditorView } from './NameEditorScreen.view';

export function NameEditorScreen({ navigation }: ScreenProps<'NameEditor'>): ReactElement {
  const mutate = useMutate();
  const person = useCurrentPerson();

  async function saveName(displayName: string): Promise<void> {
    await mutate('updatePerson', { id: person.id, displayName });
    navigation.goBack();
  }

  return <NameEditorView displayName={person.displayName} onSubmit={saveName} />;
}

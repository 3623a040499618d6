import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isAppUser } from '../../../../domain/crew/persons';
import { MissingScreen, showToast } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { usePersonSession } from '../../../session/sessionContexts';
import { useCrew, useRow } from '../../../sync/hooks';
import { RemovePersonView } from './RemovePersonScreen.view';

export function RemovePersonScreen({
  navigation,
  route,
}: ScreenProps<'RemovePerson'>): ReactElement {
  const { t } = useTranslation('crew');
  const session = usePersonSession();
  const { personId } = route.params;
  const person = useRow('persons', personId);
  const successors = useCrew().filter(
    candidate => isAppUser(candidate) && candidate.id !== personId,
  );

  async function removePerson(successorId: string): Promise<void> {
    await session.sendAfterEdits({
      method: 'POST',
      path: `/persons/${personId}/remove`,
      body: { successorId },
    });
    showToast(t('removal.done', { name: person?.displayName }));
    navigation.goBack();
  }

  if (person === undefined) {
    return <MissingScreen />;
  }
  return (
    <RemovePersonView
      person={person}
      successors={successors}
      initialSuccessorId={session.personId}
      onRemove={removePerson}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { describeError } from '../../../i18n/errorMessages';
import type { ScreenProps } from '../../../navigation/types';
import { usePersonSession } from '../../../session/sessionContexts';
import { useCrew, useHousehold } from '../../../sync/hooks';
import { InviteSheet } from '../components/InviteSheet';
import { CrewView } from './CrewScreen.view';

export function CrewScreen({ navigation }: ScreenProps<'Crew'>): ReactElement {
  const { api } = usePersonSession();
  const { name } = useHousehold();
  const invite = useMutation({
    mutationFn: () => api.sendRequest<{ code: string }>({ method: 'POST', path: '/invites' }),
  });
  return (
    <>
      <CrewView
        householdName={name}
        crew={useCrew()}
        isGeneratingCode={invite.isPending}
        errorMessage={invite.error && describeError(invite.error)}
        onGenerateCode={invite.mutate}
        onEditManagedPerson={personId => navigation.navigate('ManagedPersonEditor', { personId })}
      />
      <InviteSheet code={invite.data?.code ?? null} householdName={name} onClose={invite.reset} />
    </>
  );
}

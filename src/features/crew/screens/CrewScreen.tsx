import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { Invite, Person } from '../../../../domain/crew/rows';
import { describeError } from '../../../i18n/errorMessages';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { usePersonSession } from '../../../session/sessionContexts';
import { useCrew, useHousehold, useRows } from '../../../sync/hooks';
import { InviteSheet } from '../components/InviteSheet';
import { PersonSheet } from '../components/PersonSheet';
import { useInviteRevocation } from '../hooks/useInviteRevocation';
import { CrewView } from './CrewScreen.view';

export function CrewScreen({ navigation }: ScreenProps<'Crew'>): ReactElement {
  const { api } = usePersonSession();
  const { name } = useHousehold();
  const [shownCode, setShownCode] = useState<string | null>(null);
  const [selectedPerson, setSelectedPerson] = useState<Person | null>(null);
  const generation = useMutation({
    mutationFn: () => api.sendRequest<Pick<Invite, 'code'>>({ method: 'POST', path: '/invites' }),
    onSuccess: ({ code }) => setShownCode(code),
  });
  return (
    <>
      <CrewView
        householdName={name}
        crew={useCrew()}
        invites={useRows('invites')}
        now={useServices().clock.getNow()}
        isGeneratingCode={generation.isPending}
        errorMessage={generation.error && describeError(generation.error)}
        onGenerateCode={generation.mutate}
        onShowCode={setShownCode}
        onRevokeInvite={useInviteRevocation()}
        onSelectPerson={setSelectedPerson}
        onAddManagedPerson={() => navigation.navigate('ManagedPersonEditor', {})}
      />
      <InviteSheet code={shownCode} householdName={name} onClose={() => setShownCode(null)} />
      <PersonSheet
        person={selectedPerson}
        onOpen={(routeName, personId) => {
          setSelectedPerson(null);
          navigation.navigate(routeName, { personId });
        }}
        onClose={() => setSelectedPerson(null)}
      />
    </>
  );
}

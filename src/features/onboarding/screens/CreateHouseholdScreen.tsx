import type { ReactElement } from 'react';
import { REGION_TIMEZONES } from '../../../../domain/crew/rows';
import type { ScreenProps } from '../../../navigation/types';
import { useSessionManager } from '../../../session/sessionContexts';
import { useSignOut } from '../../../session/useSignOut';
import { usePreferences } from '../../../store/preferences';
import { CreateHouseholdView, type HouseholdValues } from './CreateHouseholdScreen.view';

export function CreateHouseholdScreen({
  navigation,
}: ScreenProps<'CreateHousehold'>): ReactElement {
  const sessionManager = useSessionManager();

  async function createHousehold(values: HouseholdValues): Promise<void> {
    const body = { ...values, country: 'AU', timezone: REGION_TIMEZONES[values.region] };
    usePreferences.setState({ mode: 'home' });
    await sessionManager.enterHousehold({ method: 'POST', path: '/households', body });
  }

  return (
    <CreateHouseholdView
      onSubmit={createHousehold}
      onJoin={() => navigation.navigate('Join')}
      onSignOut={useSignOut()}
    />
  );
}

import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { usePersonSession } from '../../../session/sessionContexts';
import { useHousehold } from '../../../sync/hooks';
import { useExport } from '../hooks/useExport';
import { SwitchHouseholdView } from './SwitchHouseholdScreen.view';

export function SwitchHouseholdScreen({
  navigation,
}: ScreenProps<'SwitchHousehold'>): ReactElement {
  const session = usePersonSession();

  async function openJoin(): Promise<void> {
    await session.flushEdits();
    navigation.navigate('Join');
  }

  return (
    <SwitchHouseholdView
      householdName={useHousehold().name}
      onExport={useExport()}
      onProceed={openJoin}
    />
  );
}

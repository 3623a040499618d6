import { useState, type ReactElement } from 'react';
import type { SetupType } from '../../../../domain/travel/rows';
import type { ScreenProps } from '../../../navigation/types';
import { useTravelSetups } from '../hooks/useTravelSetups';
import { TravelSetupsView } from './TravelSetupsScreen.view';

export function TravelSetupsScreen({ navigation }: ScreenProps<'TravelSetups'>): ReactElement {
  const { selectedSetupTypes, saveSetupTypes } = useTravelSetups();
  const [initialSetupTypes] = useState(selectedSetupTypes);

  async function saveAndClose(setupTypes: SetupType[]): Promise<void> {
    await saveSetupTypes(setupTypes, initialSetupTypes);
    navigation.goBack();
  }

  return <TravelSetupsView initialSetupTypes={initialSetupTypes} onSubmit={saveAndClose} />;
}

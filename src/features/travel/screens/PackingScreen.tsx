import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { useRows, useTable } from '../../../sync/hooks';
import { usePackingActions } from '../hooks/usePackingActions';
import { useTravelSetups } from '../hooks/useTravelSetups';
import { PackingView } from './PackingScreen.view';

export function PackingScreen({ navigation }: ScreenProps<'Packing'>): ReactElement {
  return (
    <PackingView
      items={useRows('packingItems').filter(item => item.permanent)}
      setupTypes={useTravelSetups().selectedSetupTypes}
      persons={useTable('persons')}
      actions={usePackingActions(null)}
      onChooseSetups={() => navigation.navigate('TravelSetups')}
    />
  );
}

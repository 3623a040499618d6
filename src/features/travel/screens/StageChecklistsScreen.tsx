import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { useRows } from '../../../sync/hooks';
import { useCheckActions } from '../hooks/useCheckActions';
import { StageChecklistsView } from './StageChecklistsScreen.view';

export function StageChecklistsScreen({ route }: ScreenProps<'StageChecklists'>): ReactElement {
  return (
    <StageChecklistsView
      setupType={route.params.setupType}
      checkItems={useRows('checkItems')}
      actions={useCheckActions()}
    />
  );
}

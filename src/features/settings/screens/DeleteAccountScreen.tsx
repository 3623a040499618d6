import type { ReactElement } from 'react';
import { isAloneInHousehold } from '../../../../domain/crew/persons';
import type { ScreenProps } from '../../../navigation/types';
import { useSessionManager } from '../../../session/sessionContexts';
import { useActor, useCrew, useHousehold } from '../../../sync/hooks';
import { useExport } from '../hooks/useExport';
import { DeleteAccountView } from './DeleteAccountScreen.view';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const sessionManager = useSessionManager();
  return (
    <DeleteAccountView
      householdName={useHousehold().name}
      isOwner={useActor().role === 'owner'}
      isAlone={isAloneInHousehold(useCrew())}
      onExport={useExport()}
      onTransferOwnership={() => navigation.navigate('TransferOwnership')}
      onProceed={() => sessionManager.deleteAccount()}
    />
  );
}

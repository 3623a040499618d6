import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isAppUser } from '../../../../domain/crew/persons';
import type { Person } from '../../../../domain/crew/rows';
import { showToast } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { usePersonSession } from '../../../session/sessionContexts';
import { useCrew } from '../../../sync/hooks';
import { TransferOwnershipView } from './TransferOwnershipScreen.view';

export function TransferOwnershipScreen({
  navigation,
}: ScreenProps<'TransferOwnership'>): ReactElement {
  const { t } = useTranslation('settings');
  const session = usePersonSession();
  const candidates = useCrew().filter(
    person => isAppUser(person) && person.id !== session.personId,
  );

  async function transferOwnership(newOwner: Person): Promise<void> {
    await session.sendAfterEdits({
      method: 'PUT',
      path: '/household/owner',
      body: { personId: newOwner.id },
    });
    showToast(t('transfer.done', { name: newOwner.displayName }));
    navigation.goBack();
  }

  return <TransferOwnershipView candidates={candidates} onTransfer={transferOwnership} />;
}

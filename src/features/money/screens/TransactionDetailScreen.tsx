import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isSharedCost } from '../../../../domain/money/permissions';
import { MissingScreen, requestConfirmation, showErrorToast } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useMutate, useRow } from '../../../sync/hooks';
import { useMoneyViewer } from '../hooks/useMoneyViewer';
import { TransactionDetailView } from './TransactionDetailScreen.view';

export function TransactionDetailScreen({ route }: ScreenProps<'TransactionDetail'>): ReactElement {
  const { t } = useTranslation('money');
  const { transactionId } = route.params;
  const mutate = useMutate();
  const viewer = useMoneyViewer();
  const transaction = useRow('transactions', transactionId);
  const budget = useRow('budgets', transaction?.budgetId);

  async function stopSharing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('transaction.stopSharingTitle'),
      message: t('transaction.stopSharingMessage'),
      confirmLabel: t('transaction.stopSharing'),
    });
    if (isConfirmed) {
      await mutate('updateTransaction', {
        id: transactionId,
        sharedWith: [],
        shareCents: [],
      }).catch(showErrorToast);
    }
  }

  if (transaction === undefined) {
    return <MissingScreen />;
  }
  const canStopSharing = budget?.scope === 'personal' && isSharedCost(transaction);
  return (
    <TransactionDetailView
      transaction={transaction}
      viewer={viewer}
      onStopSharing={canStopSharing ? () => void stopSharing() : undefined}
    />
  );
}

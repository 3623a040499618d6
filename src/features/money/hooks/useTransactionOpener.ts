import { useNavigation } from '@react-navigation/native';
import { canEditTransaction } from '../../../../domain/money/permissions';
import type { Transaction } from '../../../../domain/money/rows';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { Navigation } from '../../../navigation/types';
import { useActor, useRows } from '../../../sync/hooks';

/** Returns a function that opens a transaction's editor, or its details if it is not editable. */
export function useTransactionOpener(): (transaction: Transaction) => void {
  const navigation = useNavigation<Navigation>();
  const actor = useActor();
  const budgets = useRows('budgets');
  const isReadOnly = useIsReadOnly();
  return transaction => {
    const budget = budgets.find(({ id }) => id === transaction.budgetId);
    const isEditable = !isReadOnly && canEditTransaction(transaction, actor, budget);
    navigation.navigate(isEditable ? 'TransactionEditor' : 'TransactionDetail', {
      transactionId: transaction.id,
    });
  };
}

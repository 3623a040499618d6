import { useState, type ReactElement } from 'react';
import { createId } from '../../../../domain/core/ids';
import type { Person } from '../../../../domain/crew/rows';
import type { Transaction } from '../../../../domain/money/rows';
import type { ScreenProps } from '../../../navigation/types';
import { useInitialRow, useMutate, useRows } from '../../../sync/hooks';
import { useMoneyViewer, type MoneyViewer } from '../hooks/useMoneyViewer';
import {
  buildNewTransactionInput,
  buildTransactionInput,
  pickTransactionChanges,
  type TransactionValues,
} from '../transactionForm';
import { TransactionEditorView } from './TransactionEditorScreen.view';

/** The current Crew, and the removed persons that `transaction` already names. */
function listSelectablePersons(viewer: MoneyViewer, transaction?: Transaction): Person[] {
  const namedIds = transaction ? [transaction.paidBy, ...transaction.sharedWith] : [];
  return [...viewer.persons.values()]
    .filter(person => person.removedAt === null || namedIds.includes(person.id))
    .sort((left, right) => left.colorIndex - right.colorIndex);
}

export function TransactionEditorScreen({
  navigation,
  route,
}: ScreenProps<'TransactionEditor'>): ReactElement {
  const { transactionId, ...defaults } = route.params;
  const mutate = useMutate();
  // The form holds a share field for each person, so the persons are fixed when it opens.
  const [viewer] = useState(useMoneyViewer());
  const transaction = useInitialRow('transactions', transactionId);

  async function saveTransaction(values: TransactionValues): Promise<void> {
    if (transaction) {
      await mutate('updateTransaction', {
        id: transaction.id,
        ...pickTransactionChanges(transaction, values),
      });
    } else {
      await mutate('createTransaction', { id: createId(), ...values });
    }
    navigation.goBack();
  }

  async function deleteTransaction(id: string): Promise<void> {
    await mutate('deleteTransaction', { id });
    navigation.goBack();
  }

  return (
    <TransactionEditorView
      initialValues={
        transaction
          ? buildTransactionInput(viewer, transaction)
          : buildNewTransactionInput(viewer, defaults)
      }
      budgets={useRows('budgets')}
      budgetLines={useRows('budgetLines')}
      canChooseBudget={
        !transaction || (transaction.createdBy === viewer.personId && transaction.tripId === null)
      }
      persons={listSelectablePersons(viewer, transaction)}
      today={viewer.today}
      onSubmit={saveTransaction}
      onDelete={transaction && (() => deleteTransaction(transaction.id))}
    />
  );
}

import type { ReactElement } from 'react';
import { pickChangedFields } from '../../../../domain/core/changedFields';
import { createId } from '../../../../domain/core/ids';
import { DEFAULT_CATEGORY } from '../../../../domain/money/rows';
import { formatAmountText } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useActor, useCrew, useInitialRow, useMutate, useToday } from '../../../sync/hooks';
import { TripExpenseEditorView, type TripExpenseValues } from './TripExpenseEditorScreen.view';

export function TripExpenseEditorScreen({
  navigation,
  route,
}: ScreenProps<'TripExpenseEditor'>): ReactElement {
  const mutate = useMutate();
  const today = useToday();
  const { personId } = useActor();
  const { tripId, transactionId } = route.params;
  const expense = useInitialRow('transactions', transactionId);

  async function saveExpense(values: TripExpenseValues): Promise<void> {
    if (expense) {
      await mutate('updateTransaction', { id: expense.id, ...pickChangedFields(expense, values) });
    } else {
      await mutate('createTransaction', { id: createId(), tripId, ...values });
    }
    navigation.goBack();
  }

  async function deleteExpense(id: string): Promise<void> {
    await mutate('deleteTransaction', { id });
    navigation.goBack();
  }

  return (
    <TripExpenseEditorView
      initialValues={
        expense
          ? { ...expense, amountCents: formatAmountText(expense.amountCents) }
          : { amountCents: '', category: DEFAULT_CATEGORY, date: today, note: '', paidBy: personId }
      }
      today={today}
      crew={useCrew()}
      onSubmit={saveExpense}
      onDelete={expense && (() => deleteExpense(expense.id))}
    />
  );
}

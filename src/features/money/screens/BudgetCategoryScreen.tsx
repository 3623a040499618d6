import type { ReactElement } from 'react';
import { MissingScreen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useRow, useRows } from '../../../sync/hooks';
import { useMoneyViewer } from '../hooks/useMoneyViewer';
import { useTransactionOpener } from '../hooks/useTransactionOpener';
import { BudgetCategoryView } from './BudgetCategoryScreen.view';

export function BudgetCategoryScreen({
  navigation,
  route,
}: ScreenProps<'BudgetCategory'>): ReactElement {
  const { budgetId, category, date } = route.params;
  const budget = useRow('budgets', budgetId);
  const rows = { budgetLines: useRows('budgetLines'), transactions: useRows('transactions') };
  const viewer = useMoneyViewer();
  const openTransaction = useTransactionOpener();
  if (budget === undefined) {
    return <MissingScreen />;
  }
  return (
    <BudgetCategoryView
      budget={budget}
      category={category}
      date={date}
      rows={rows}
      viewer={viewer}
      onAddSpending={() => navigation.navigate('TransactionEditor', route.params)}
      onOpenTransaction={openTransaction}
    />
  );
}

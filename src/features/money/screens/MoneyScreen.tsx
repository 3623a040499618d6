import { useState, type ReactElement } from 'react';
import type { Repayment } from '../../../../domain/money/rows';
import type { ScreenProps } from '../../../navigation/types';
import { useRows } from '../../../sync/hooks';
import { useMoneyViewer } from '../hooks/useMoneyViewer';
import { useTransactionOpener } from '../hooks/useTransactionOpener';
import { MoneyView, type MoneyTab } from './MoneyScreen.view';

export function MoneyScreen({ navigation }: ScreenProps<'Money'>): ReactElement {
  const [tab, setTab] = useState<MoneyTab>('household');
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const viewer = useMoneyViewer();
  const date = selectedDate ?? viewer.today;

  function selectTab(nextTab: MoneyTab): void {
    setTab(nextTab);
    setSelectedDate(null);
  }

  function openRepayment({ id, paidBy, paidTo, amountCents }: Repayment): void {
    navigation.navigate('RepaymentEditor', {
      repaymentId: id,
      debt: { debtorId: paidBy, creditorId: paidTo, amountCents },
    });
  }

  return (
    <MoneyView
      tab={tab}
      date={date}
      rows={{
        budgets: useRows('budgets'),
        budgetLines: useRows('budgetLines'),
        transactions: useRows('transactions'),
        repayments: useRows('repayments'),
        savingsGoals: useRows('savingsGoals'),
      }}
      viewer={viewer}
      onSelectTab={selectTab}
      onSelectDate={setSelectedDate}
      onEditBudget={scope => navigation.navigate('BudgetEditor', { scope })}
      onAddSpending={budgetId => navigation.navigate('TransactionEditor', { budgetId, date })}
      onOpenCategory={(budgetId, category) =>
        navigation.navigate('BudgetCategory', { budgetId, category, date })
      }
      onOpenTransaction={useTransactionOpener()}
      onAddGoal={() => navigation.navigate('SavingsGoalEditor', {})}
      onOpenGoal={goalId => navigation.navigate('SavingsGoal', { goalId })}
      onAddSharedCost={() => navigation.navigate('TransactionEditor', {})}
      onRepay={debt => navigation.navigate('RepaymentEditor', { debt })}
      onOpenRepayment={openRepayment}
    />
  );
}

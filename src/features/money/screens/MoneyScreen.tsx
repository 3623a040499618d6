import { useState, type ReactElement } from 'react';
import type { Repayment } from '../../../../domain/money/rows';
import type { ScreenProps } from '../../../navigation/types';
import { useRows } from '../../../sync/hooks';
import { useMoneyViewer } from '../hooks/useMoneyViewer';
import { useTransactionOpener } from '../hooks/useTransactionOpener';
import { MoneyView, type MoneyTab } from './MoneyScreen.view';

export function MoneyScreen({ navigation }: ScreenProps<'Money'>): ReactElement {
  const [tab, setTab] = useState<MoneyTab>('household');

  function openRepayment({ id, paidBy, paidTo, amountCents }: Repayment): void {
    navigation.navigate('RepaymentEditor', {
      repaymentId: id,
      debt: { debtorId: paidBy, creditorId: paidTo, amountCents },
    });
  }

  return (
    <MoneyView
      tab={tab}
      rows={{
        budgets: useRows('budgets'),
        budgetLines: useRows('budgetLines'),
        transactions: useRows('transactions'),
        repayments: useRows('repayments'),
        savingsGoals: useRows('savingsGoals'),
      }}
      viewer={useMoneyViewer()}
      onSelectTab={setTab}
      onEditBudget={scope => navigation.navigate('BudgetEditor', { scope })}
      onAddSpending={budgetId => navigation.navigate('TransactionEditor', { budgetId })}
      onOpenCategory={(budgetId, category, date) =>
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

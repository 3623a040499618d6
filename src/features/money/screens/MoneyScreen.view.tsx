import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isSharedCost } from '../../../../domain/money/permissions';
import {
  MONEY_SCOPES,
  type Budget,
  type Repayment,
  type SavingsGoal,
} from '../../../../domain/money/rows';
import { Screen, Tabs } from '../../../components';
import { BudgetTab, EmptyBudgetTab, type BudgetActions } from '../components/BudgetTab';
import { GoalsTab } from '../components/GoalsTab';
import { SharedCostsTab, type SharedCostActions } from '../components/SharedCostsTab';
import type { MoneyViewer } from '../hooks/useMoneyViewer';
import type { SpendingRows } from '../hooks/usePeriodTotals';

const MONEY_TABS = [...MONEY_SCOPES, 'goals', 'shared'] as const;
export type MoneyTab = (typeof MONEY_TABS)[number];

export interface MoneyRows extends SpendingRows {
  budgets: readonly Budget[];
  repayments: readonly Repayment[];
  savingsGoals: readonly SavingsGoal[];
}

interface MoneyViewProps extends BudgetActions, SharedCostActions {
  tab: MoneyTab;
  /** Any day of the budget period to show. */
  date: string;
  rows: MoneyRows;
  viewer: MoneyViewer;
  onSelectTab: (tab: MoneyTab) => void;
  onAddSpending: (budgetId: string) => void;
  onAddGoal: () => void;
  onOpenGoal: (goalId: string) => void;
  onAddSharedCost: () => void;
}

export function MoneyView({
  tab,
  date,
  rows,
  viewer,
  onSelectTab,
  ...actions
}: MoneyViewProps): ReactElement {
  const { t } = useTranslation('money');
  const costs = useMemo(() => rows.transactions.filter(isSharedCost), [rows.transactions]);
  const tabOptions = MONEY_TABS.map(value => ({ value, label: t(`tabs.${value}`) }));
  const screenProps = {
    title: t('title'),
    tabs: <Tabs options={tabOptions} value={tab} onChange={onSelectTab} />,
  };

  if (tab === 'goals') {
    const addAction = { label: t('goals.add'), icon: faPlus, onPress: actions.onAddGoal };
    return (
      <Screen
        {...screenProps}
        floatingAction={rows.savingsGoals.length > 0 ? addAction : undefined}
      >
        <GoalsTab
          goals={rows.savingsGoals}
          today={viewer.today}
          addAction={addAction}
          onOpenGoal={actions.onOpenGoal}
        />
      </Screen>
    );
  }
  if (tab === 'shared') {
    const addAction = { label: t('shared.add'), icon: faPlus, onPress: actions.onAddSharedCost };
    const isEmpty = costs.length === 0 && rows.repayments.length === 0;
    return (
      <Screen {...screenProps} floatingAction={isEmpty ? undefined : addAction}>
        <SharedCostsTab
          {...actions}
          costs={costs}
          repayments={rows.repayments}
          viewer={viewer}
          addAction={addAction}
        />
      </Screen>
    );
  }
  const budget = rows.budgets.find(({ scope }) => scope === tab);
  if (budget === undefined) {
    return (
      <Screen {...screenProps}>
        <EmptyBudgetTab scope={tab} viewer={viewer} onSetUp={() => actions.onEditBudget(tab)} />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      floatingAction={{
        label: t('budget.addSpending'),
        onPress: () => actions.onAddSpending(budget.id),
      }}
    >
      <BudgetTab
        key={budget.id}
        {...actions}
        budget={budget}
        date={date}
        rows={rows}
        viewer={viewer}
      />
    </Screen>
  );
}

import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPeriodRange } from '../../../../domain/money/periods';
import type { Budget, Transaction } from '../../../../domain/money/rows';
import { Card, Screen } from '../../../components';
import { CategoryBar } from '../components/SpendingChart';
import { SpendingList } from '../components/SpendingList';
import type { MoneyViewer } from '../hooks/useMoneyViewer';
import { usePeriodTotals, type SpendingRows } from '../hooks/usePeriodTotals';
import { formatPeriod } from '../describeMoney';

interface BudgetCategoryViewProps {
  budget: Budget;
  category: string;
  /** Any day of the period. */
  date: string;
  rows: SpendingRows;
  viewer: MoneyViewer;
  onAddSpending: () => void;
  onOpenTransaction: (transaction: Transaction) => void;
}

export function BudgetCategoryView({
  budget,
  category,
  date,
  rows,
  viewer,
  onAddSpending,
  onOpenTransaction,
}: BudgetCategoryViewProps): ReactElement {
  const { t } = useTranslation('money');
  const { categories } = usePeriodTotals(budget, rows, date);
  const totals = useMemo(
    () => categories.filter(total => total.category === category),
    [categories, category],
  );
  const header = totals[0] && (
    <Card>
      <CategoryBar
        total={totals[0]}
        title={formatPeriod(budget, getPeriodRange(budget, date), viewer.today)}
      />
    </Card>
  );
  return (
    <Screen
      title={category}
      floatingAction={{ label: t('budget.addSpending'), onPress: onAddSpending }}
    >
      <SpendingList
        budget={budget}
        totals={totals}
        viewer={viewer}
        header={header}
        onOpenTransaction={onOpenTransaction}
      />
    </Screen>
  );
}

import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faWallet } from '@fortawesome/free-solid-svg-icons/faWallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canEditBudget } from '../../../../domain/money/permissions';
import type { Budget, MoneyScope, Transaction } from '../../../../domain/money/rows';
import { Banner, Disclaimer, EmptyState, ScrollContent } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { MoneyViewer } from '../hooks/useMoneyViewer';
import { usePeriodTotals, type SpendingRows } from '../hooks/usePeriodTotals';
import { PeriodSummary } from './PeriodSummary';
import { SpendingChart } from './SpendingChart';
import { SpendingList } from './SpendingList';

export interface BudgetActions {
  onEditBudget: (scope: MoneyScope) => void;
  onOpenCategory: (budgetId: string, category: string) => void;
  /** Null selects the current period. */
  onSelectDate: (date: string | null) => void;
  onOpenTransaction: (transaction: Transaction) => void;
}

interface BudgetTabProps extends BudgetActions {
  budget: Budget;
  /** Any day of the period to show. */
  date: string;
  rows: SpendingRows;
  viewer: MoneyViewer;
}

function PrivacyBanner(): ReactElement {
  const { t } = useTranslation('money');
  return <Banner tone="private" icon={faLock} message={t('budget.privacy')} />;
}

export function BudgetTab({
  budget,
  date,
  rows,
  viewer,
  onSelectDate,
  onEditBudget,
  onOpenCategory,
  onOpenTransaction,
}: BudgetTabProps): ReactElement {
  const isEditable = !useIsReadOnly() && canEditBudget(budget, viewer);
  const totals = usePeriodTotals(budget, rows, date);
  const header = (
    <>
      {budget.scope === 'personal' && <PrivacyBanner />}
      <PeriodSummary
        budget={budget}
        totals={totals}
        date={date}
        today={viewer.today}
        onSelectDate={onSelectDate}
      />
      <SpendingChart
        totals={totals.categories}
        onOpenCategory={category => onOpenCategory(budget.id, category)}
        onEdit={isEditable ? () => onEditBudget(budget.scope) : undefined}
      />
    </>
  );
  return (
    <SpendingList
      budget={budget}
      totals={totals.categories}
      viewer={viewer}
      header={header}
      footer={<Disclaimer />}
      onOpenTransaction={onOpenTransaction}
    />
  );
}

interface EmptyBudgetTabProps {
  scope: MoneyScope;
  viewer: MoneyViewer;
  onSetUp: () => void;
}

export function EmptyBudgetTab({ scope, viewer, onSetUp }: EmptyBudgetTabProps): ReactElement {
  const { t } = useTranslation('money');
  const canSetUp = canEditBudget({ scope, ownerId: viewer.personId }, viewer);
  return (
    <ScrollContent>
      {scope === 'personal' && <PrivacyBanner />}
      <EmptyState
        icon={faWallet}
        tone={scope === 'personal' ? 'private' : 'primary'}
        message={t(`budget.empty.${scope}`)}
        detail={t(canSetUp ? `budget.empty.${scope}Detail` : 'budget.empty.memberDetail')}
        action={canSetUp ? { label: t('budget.setUp'), onPress: onSetUp } : undefined}
      />
      <Disclaimer />
    </ScrollContent>
  );
}

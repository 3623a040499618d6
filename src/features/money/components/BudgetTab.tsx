import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faWallet } from '@fortawesome/free-solid-svg-icons/faWallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canEditBudget } from '../../../../domain/money/permissions';
import type { Budget, MoneyScope, Transaction } from '../../../../domain/money/rows';
import { Banner, Button, EmptyState, ScrollContent } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { MoneyViewer } from '../hooks/useMoneyViewer';
import { usePeriodTotals, type SpendingRows } from '../hooks/usePeriodTotals';
import { MoneyFooter } from './MoneyFooter';
import { PeriodSummary } from './PeriodSummary';
import { SpendingChart } from './SpendingChart';
import { SpendingList } from './SpendingList';

export interface BudgetActions {
  onEditBudget: (scope: MoneyScope) => void;
  onOpenCategory: (budgetId: string, category: string, date: string) => void;
  onOpenTransaction: (transaction: Transaction) => void;
}

interface BudgetTabProps extends BudgetActions {
  budget: Budget;
  rows: SpendingRows;
  viewer: MoneyViewer;
}

function PrivacyBanner(): ReactElement {
  const { t } = useTranslation('money');
  return <Banner tone="private" icon={faLock} message={t('budget.privacy')} />;
}

export function BudgetTab({
  budget,
  rows,
  viewer,
  onEditBudget,
  onOpenCategory,
  onOpenTransaction,
}: BudgetTabProps): ReactElement {
  const { t } = useTranslation('money');
  const isEditable = !useIsReadOnly() && canEditBudget(budget, viewer);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const date = selectedDate ?? viewer.today;
  const totals = usePeriodTotals(budget, rows, date);
  const header = (
    <>
      {budget.scope === 'personal' && <PrivacyBanner />}
      <PeriodSummary
        budget={budget}
        totals={totals}
        date={date}
        today={viewer.today}
        onSelectDate={setSelectedDate}
      />
      {totals.categories.length > 0 && (
        <SpendingChart
          totals={totals.categories}
          onOpenCategory={category => onOpenCategory(budget.id, category, date)}
        />
      )}
      {isEditable && (
        <Button
          variant="secondary"
          icon={faPen}
          label={t('budget.edit')}
          onPress={() => onEditBudget(budget.scope)}
        />
      )}
    </>
  );
  return (
    <SpendingList
      budget={budget}
      totals={totals.categories}
      viewer={viewer}
      header={header}
      footer={<MoneyFooter />}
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
      <MoneyFooter />
    </ScrollContent>
  );
}

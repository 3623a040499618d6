import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPersonName } from '../../../../domain/crew/persons';
import { getSpentCents, type CategoryTotal } from '../../../../domain/money/periodTotals';
import { isSharedCost } from '../../../../domain/money/permissions';
import { DEFAULT_CATEGORY, type Budget, type Transaction } from '../../../../domain/money/rows';
import { CardList, EmptyState, Row } from '../../../components';
import { formatAmount, joinDetails } from '../../../i18n/format';
import { getCategoryIcon } from '../categories';
import type { MoneyViewer } from '../hooks/useMoneyViewer';
import { buildDaySections } from '../sections';

interface SpendingListProps {
  budget: Budget;
  /** The categories whose transactions are listed. */
  totals: readonly CategoryTotal[];
  viewer: MoneyViewer;
  header: ReactNode;
  footer?: ReactNode;
  onOpenTransaction: (transaction: Transaction) => void;
}

/** A transaction shows its line's current name, or its own category when it has no line. */
function listNamedTransactions({ category, transactions }: CategoryTotal): Transaction[] {
  return category === DEFAULT_CATEGORY
    ? transactions
    : transactions.map(transaction => ({ ...transaction, category }));
}

export function SpendingList({
  budget,
  totals,
  viewer,
  header,
  footer,
  onOpenTransaction,
}: SpendingListProps): ReactElement {
  const { t } = useTranslation('money');
  const sections = useMemo(
    () =>
      buildDaySections(totals.flatMap(listNamedTransactions), viewer.today, transaction =>
        getSpentCents(transaction, budget),
      ),
    [totals, viewer.today, budget],
  );

  function renderTransaction(transaction: Transaction): ReactElement {
    const { note, category, paidBy } = transaction;
    return (
      <Row
        icon={getCategoryIcon(category)}
        iconTone={budget.scope === 'personal' ? 'private' : 'primary'}
        title={note || category}
        subtitle={joinDetails(
          note && category,
          budget.scope === 'household' && getPersonName(viewer.persons, paidBy),
        )}
        badges={
          isSharedCost(transaction) ? [{ label: t('transaction.shared'), icon: faUserGroup }] : []
        }
        value={formatAmount(getSpentCents(transaction, budget))}
        onPress={() => onOpenTransaction(transaction)}
      />
    );
  }

  return (
    <CardList
      sections={sections}
      getItemKey={transaction => transaction.id}
      renderItem={renderTransaction}
      header={header}
      emptyState={<EmptyState icon={faReceipt} tone="neutral" message={t('budget.noSpending')} />}
      footer={footer}
    />
  );
}

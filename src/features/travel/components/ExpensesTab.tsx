import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { compareStrings, groupBy } from '../../../../domain/core/lists';
import type { Table } from '../../../../domain/core/tables';
import type { Transaction } from '../../../../domain/money/rows';
import { sumAmountCents } from '../../../../domain/money/amount';
import { CardList, EmptyState, Row, type Action, type CardSection } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import {
  formatAmount,
  formatRelativeDay,
  formatShortDate,
  joinDetails,
} from '../../../i18n/format';
import { getExpenseIcon } from '../expenseCategories';
import type { TripContent } from '../hooks/useTripContent';

interface ExpensesTabProps {
  content: TripContent;
  persons: Table<'persons'>;
  today: string;
  header: ReactNode;
  addAction: Action;
  onOpenExpense: (transactionId: string) => void;
  onOpenStay: (stayId: string) => void;
}

/** One section a day, latest first. */
function buildDaySections(
  transactions: readonly Transaction[],
  today: string,
): CardSection<Transaction>[] {
  const sortedTransactions = [...transactions].sort(
    (left, right) =>
      compareStrings(right.date, left.date) ||
      right.amountCents - left.amountCents ||
      compareStrings(left.id, right.id),
  );
  return [...groupBy(sortedTransactions, transaction => transaction.date)].map(([date, items]) => ({
    key: date,
    title: formatRelativeDay(date, today) ?? formatShortDate(date, today),
    detail: formatAmount(sumAmountCents(items)),
    items,
  }));
}

export function ExpensesTab({
  content,
  persons,
  today,
  header,
  addAction,
  onOpenExpense,
  onOpenStay,
}: ExpensesTabProps): ReactElement {
  const { t } = useTranslation('travel');
  const isReadOnly = useIsReadOnly();
  const { transactions, itinerary } = content;
  const sections = useMemo(() => buildDaySections(transactions, today), [transactions, today]);

  function renderExpense({ id, note, category, paidBy, amountCents }: Transaction): ReactElement {
    const stay = itinerary.find(entry => entry.stay?.transactionId === id)?.stay;
    const openExpense = isReadOnly ? undefined : () => onOpenExpense(id);
    return (
      <Row
        icon={getExpenseIcon(category)}
        title={note || category}
        subtitle={joinDetails(
          stay ? t('expenses.stay') : note && category,
          persons.get(paidBy)?.displayName,
        )}
        value={formatAmount(amountCents)}
        onPress={stay ? () => onOpenStay(stay.id) : openExpense}
      />
    );
  }

  return (
    <CardList
      sections={sections}
      getItemKey={transaction => transaction.id}
      renderItem={renderExpense}
      header={header}
      emptyState={
        <EmptyState
          icon={faReceipt}
          message={t('expenses.empty')}
          detail={t('expenses.emptyDetail')}
          action={addAction}
        />
      }
    />
  );
}

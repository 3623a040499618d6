import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../../../domain/core/tables';
import type { Transaction } from '../../../../domain/money/rows';
import { CardList, EmptyState, Row, type Action } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { formatAmount, joinDetails } from '../../../i18n/format';
import { buildDaySections, getCategoryIcon } from '../../money';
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
        icon={getCategoryIcon(category)}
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

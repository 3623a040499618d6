import { faHandHoldingDollar } from '@fortawesome/free-solid-svg-icons/faHandHoldingDollar';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateDebts, selectOwnDebts, type Debt } from '../../../../domain/money/balances';
import { canEditRepayment, listRepresentedIds } from '../../../../domain/money/permissions';
import { DEFAULT_CATEGORY, type Repayment, type Transaction } from '../../../../domain/money/rows';
import { getShareCents } from '../../../../domain/money/shares';
import { CardList, Disclaimer, EmptyState, Row, type Action } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { formatAmount, formatDay, joinDetails } from '../../../i18n/format';
import { getCategoryIcon } from '../categories';
import type { MoneyViewer } from '../hooks/useMoneyViewer';
import { describePayer, describeRepayment } from '../describeMoney';
import { buildMonthSections } from '../sections';
import { Balances } from './Balances';

export interface SharedCostActions {
  onOpenTransaction: (transaction: Transaction) => void;
  onOpenRepayment: (repayment: Repayment) => void;
  onRepay: (debt: Debt) => void;
}

interface SharedCostsTabProps extends SharedCostActions {
  costs: readonly Transaction[];
  repayments: readonly Repayment[];
  viewer: MoneyViewer;
  addAction: Action;
}

// A stable identity, so that the list of every shared cost is rebuilt only when a row changes.
function getEntryKey(entry: Transaction | Repayment): string {
  return entry.id;
}

export function SharedCostsTab({
  costs,
  repayments,
  viewer,
  addAction,
  onOpenTransaction,
  onOpenRepayment,
  onRepay,
}: SharedCostsTabProps): ReactElement {
  const { t } = useTranslation('money');
  const isReadOnly = useIsReadOnly();
  const sections = useMemo(
    () => buildMonthSections([...costs, ...repayments]),
    [costs, repayments],
  );
  const allDebts = useMemo(() => calculateDebts(costs, repayments), [costs, repayments]);
  const debts = selectOwnDebts(
    allDebts,
    listRepresentedIds(viewer.personId, viewer.persons.values()),
  );

  function renderCost(cost: Transaction): ReactElement {
    const ownShareCents = getShareCents(cost, viewer.personId);
    return (
      <Row
        icon={getCategoryIcon(cost.category)}
        title={
          cost.note ||
          (cost.category === DEFAULT_CATEGORY ? t('transaction.sharedCost') : cost.category)
        }
        subtitle={joinDetails(formatDay(cost.date, viewer.today), describePayer(cost, viewer))}
        badges={
          ownShareCents > 0
            ? [
                {
                  tone: 'neutral',
                  label: t('shared.yourShare', { amount: formatAmount(ownShareCents) }),
                },
              ]
            : []
        }
        value={formatAmount(cost.amountCents)}
        onPress={() => onOpenTransaction(cost)}
      />
    );
  }

  function renderRepayment(repayment: Repayment): ReactElement {
    const isEditable = !isReadOnly && canEditRepayment(repayment, viewer);
    return (
      <Row
        icon={faHandHoldingDollar}
        iconTone="success"
        title={describeRepayment(repayment, viewer)}
        subtitle={joinDetails(formatDay(repayment.date, viewer.today), repayment.note)}
        value={formatAmount(repayment.amountCents)}
        onPress={isEditable ? () => onOpenRepayment(repayment) : undefined}
      />
    );
  }

  return (
    <CardList
      sections={sections}
      getItemKey={getEntryKey}
      renderItem={entry => ('paidTo' in entry ? renderRepayment(entry) : renderCost(entry))}
      header={sections.length > 0 && <Balances debts={debts} viewer={viewer} onRepay={onRepay} />}
      emptyState={
        <EmptyState
          icon={faUserGroup}
          message={t('shared.empty')}
          detail={t('shared.emptyDetail')}
          action={addAction}
        />
      }
      footer={<Disclaimer />}
    />
  );
}

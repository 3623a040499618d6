import { getPersonName } from '../../../domain/crew/persons';
import type { Debt } from '../../../domain/money/balances';
import type { PeriodRange } from '../../../domain/money/periods';
import type { CategoryTotal } from '../../../domain/money/periodTotals';
import type { Budget, Repayment, Transaction } from '../../../domain/money/rows';
import { i18n } from '../../i18n';
import { formatAmount, formatDateRange, formatMonth, joinDetails } from '../../i18n/format';
import type { MoneyViewer } from './hooks/useMoneyViewer';

export function formatPeriod(
  budget: Budget,
  { startDate, endDate }: PeriodRange,
  today: string,
): string {
  return budget.period === 'month'
    ? formatMonth(startDate)
    : formatDateRange(startDate, endDate, today);
}

/** $486.50 of $1,200 */
export function formatPartOfTotal(partCents: number, totalCents: number): string {
  return i18n.t('money:partOfTotal', {
    part: formatAmount(partCents),
    total: formatAmount(totalCents),
  });
}

export function describeCategoryTotal({ spentCents, limitCents }: CategoryTotal): string {
  if (limitCents === null) {
    return joinDetails(formatAmount(spentCents), i18n.t('money:budget.unbudgeted'));
  }
  return joinDetails(
    formatPartOfTotal(spentCents, limitCents),
    spentCents > limitCents &&
      i18n.t('money:budget.over', { amount: formatAmount(spentCents - limitCents) }),
  );
}

export function describeDebt({ debtorId, creditorId }: Debt, viewer: MoneyViewer): string {
  const names = {
    debtor: getPersonName(viewer.persons, debtorId),
    creditor: getPersonName(viewer.persons, creditorId),
  };
  if (debtorId === viewer.personId) {
    return i18n.t('money:shared.youOwe', names);
  }
  return i18n.t(
    creditorId === viewer.personId ? 'money:shared.owesYou' : 'money:shared.owes',
    names,
  );
}

export function describeRepayment(
  { paidBy, paidTo }: Pick<Repayment, 'paidBy' | 'paidTo'>,
  viewer: MoneyViewer,
): string {
  const names = {
    payer: getPersonName(viewer.persons, paidBy),
    recipient: getPersonName(viewer.persons, paidTo),
  };
  if (paidBy === viewer.personId) {
    return i18n.t('money:shared.youRepaid', names);
  }
  return i18n.t(
    paidTo === viewer.personId ? 'money:shared.repaidYou' : 'money:shared.repaid',
    names,
  );
}

export function describePayer({ paidBy }: Transaction, viewer: MoneyViewer): string {
  return paidBy === viewer.personId
    ? i18n.t('money:shared.youPaid')
    : i18n.t('money:shared.paid', { name: getPersonName(viewer.persons, paidBy) });
}

import { compareStrings, groupBy } from '../../../domain/core/lists';
import { getMonthStart } from '../../../domain/dates/calendarDates';
import { sumCents } from '../../../domain/money/amount';
import type { Transaction } from '../../../domain/money/rows';
import type { CardSection } from '../../components';
import { formatAmount, formatDay, formatMonth } from '../../i18n/format';

interface DatedAmount {
  id: string;
  date: string;
  amountCents: number;
}

export function sortByDateDescending<Item extends DatedAmount>(items: readonly Item[]): Item[] {
  return [...items].sort(
    (left, right) =>
      compareStrings(right.date, left.date) ||
      right.amountCents - left.amountCents ||
      compareStrings(left.id, right.id),
  );
}

/** One section a day with its total, latest first. */
export function buildDaySections(
  transactions: readonly Transaction[],
  today: string,
  getCents = (transaction: Transaction): number => transaction.amountCents,
): CardSection<Transaction>[] {
  return [...groupBy(sortByDateDescending(transactions), item => item.date)].map(
    ([date, items]) => ({
      key: date,
      title: formatDay(date, today),
      detail: formatAmount(sumCents(items.map(getCents))),
      items,
    }),
  );
}

/** One section a month, latest first. */
export function buildMonthSections<Item extends DatedAmount>(
  allItems: readonly Item[],
): CardSection<Item>[] {
  return [...groupBy(sortByDateDescending(allItems), item => getMonthStart(item.date))].map(
    ([date, items]) => ({ key: date, title: formatMonth(date), items }),
  );
}

import { RequestError } from '../core/errors';
import { compareStrings } from '../core/lists';
import { sumCents } from './amount';
import type { Transaction } from './rows';

type Cost = Pick<Transaction, 'amountCents' | 'paidBy' | 'sharedWith'>;

/**
 * Returns a share for each id of `sharedWith`. Remainder cents go to the payer first and then in
 * id order, so the order of selection changes nobody's share.
 */
export function calculateEqualShares({ amountCents, paidBy, sharedWith }: Cost): number[] {
  const baseCents = Math.floor(amountCents / sharedWith.length);
  const remainderIds = [...sharedWith]
    .sort(
      (left, right) =>
        Number(right === paidBy) - Number(left === paidBy) || compareStrings(left, right),
    )
    .slice(0, amountCents % sharedWith.length);
  return sharedWith.map(id => (remainderIds.includes(id) ? baseCents + 1 : baseCents));
}

export function hasEqualShares(transaction: Transaction): boolean {
  return calculateEqualShares(transaction).every(
    (cents, index) => cents === transaction.shareCents[index],
  );
}

export function getShareCents({ sharedWith, shareCents }: Transaction, personId: string): number {
  return shareCents[sharedWith.indexOf(personId)] ?? 0;
}

/** Validates and returns `exactCents`, or returns equal shares when it is empty. */
export function resolveShares(cost: Cost, exactCents: number[]): number[] {
  if (exactCents.length === 0) {
    return calculateEqualShares(cost);
  }
  if (exactCents.length !== cost.sharedWith.length || sumCents(exactCents) !== cost.amountCents) {
    const message = `shareCents (${exactCents.join(', ')}) must hold one share for each id of sharedWith and sum to amountCents (${cost.amountCents})`;
    throw new RequestError(400, 'shares_mismatch', message);
  }
  return exactCents;
}

import { compareStrings } from '../core/lists';
import { sumAmountCents } from './amount';
import type { Repayment, Transaction } from './rows';
import { getShareCents } from './shares';

export interface Debt {
  debtorId: string;
  creditorId: string;
  /** Positive. */
  amountCents: number;
}

/**
 * Nets each pair of persons, largest debt first. Debts are not rerouted through a third person,
 * because only the pair is certain to read every row between them.
 */
export function calculateDebts(
  transactions: readonly Transaction[],
  repayments: readonly Repayment[],
): Debt[] {
  const centsByPayer = new Map<string, Map<string, number>>();

  function addPayment(payerId: string, recipientId: string, cents: number): void {
    const centsByRecipient = centsByPayer.get(payerId) ?? new Map<string, number>();
    centsByRecipient.set(recipientId, (centsByRecipient.get(recipientId) ?? 0) + cents);
    centsByPayer.set(payerId, centsByRecipient);
  }

  for (const transaction of transactions) {
    for (const participantId of transaction.sharedWith) {
      addPayment(transaction.paidBy, participantId, getShareCents(transaction, participantId));
    }
  }
  for (const { paidBy, paidTo, amountCents } of repayments) {
    addPayment(paidBy, paidTo, amountCents);
  }

  return [...centsByPayer]
    .flatMap(([creditorId, centsByRecipient]) =>
      [...centsByRecipient].map(([debtorId, paidCents]) => ({
        debtorId,
        creditorId,
        amountCents: paidCents - (centsByPayer.get(debtorId)?.get(creditorId) ?? 0),
      })),
    )
    .filter(debt => debt.amountCents > 0)
    .sort(
      (left, right) =>
        right.amountCents - left.amountCents ||
        compareStrings(left.debtorId, right.debtorId) ||
        compareStrings(left.creditorId, right.creditorId),
    );
}

/** Positive when the person is owed more than they owe. */
export function calculateBalanceCents(debts: readonly Debt[], personId: string): number {
  return (
    sumAmountCents(debts.filter(debt => debt.creditorId === personId)) -
    sumAmountCents(debts.filter(debt => debt.debtorId === personId))
  );
}

/** Omits the pairs of other persons, some of whose rows the reader can lack. */
export function selectOwnDebts(debts: readonly Debt[], representedIds: readonly string[]): Debt[] {
  return debts.filter(
    debt => representedIds.includes(debt.debtorId) || representedIds.includes(debt.creditorId),
  );
}

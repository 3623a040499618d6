import type { Actor } from '../core/mutation';
import type { Store } from '../core/store';
import type { Person } from '../crew/rows';
import type { Budget, Repayment, SavingsContribution, SavingsGoal, Transaction } from './rows';

// These rules are the same as the policies of the tables.

type Caller = Pick<Actor, 'personId' | 'role'>;

/** A person and the managed persons in their care, whose costs and balances they read. */
export function listRepresentedIds(personId: string, persons: Iterable<Person>): string[] {
  const managedPersons = [...persons].filter(person => person.carerId === personId);
  return [personId, ...managedPersons.map(person => person.id)];
}

export async function loadRepresentedIds(store: Store, personId: string): Promise<string[]> {
  return listRepresentedIds(personId, await store.listRows('persons', { carerId: personId }));
}

/** The Owner role has no override. */
export function canReadScopedRow(row: Budget | SavingsGoal, personId: string): boolean {
  return row.scope === 'household' || row.ownerId === personId;
}

export function canEditBudget(budget: Pick<Budget, 'scope' | 'ownerId'>, caller: Caller): boolean {
  return budget.scope === 'household'
    ? caller.role === 'owner'
    : budget.ownerId === caller.personId;
}

export function isSharedCost(transaction: Transaction): boolean {
  return transaction.sharedWith.length > 0;
}

/** `budget` is the row that `budgetId` names. It is absent when it is another person's. */
export function isHouseholdTransaction(transaction: Transaction, budget?: Budget | null): boolean {
  return transaction.tripId !== null || budget?.scope === 'household';
}

/** The payer and each participant read a shared cost, so both of a pair compute one balance. */
export function canReadTransaction(
  transaction: Transaction,
  representedIds: readonly string[],
  budget?: Budget | null,
): boolean {
  const { createdBy, paidBy, sharedWith } = transaction;
  const readerIds = isSharedCost(transaction) ? [createdBy, paidBy, ...sharedWith] : [createdBy];
  return (
    isHouseholdTransaction(transaction, budget) || readerIds.some(id => representedIds.includes(id))
  );
}

/** For a transaction that `caller` reads. */
export function canEditTransaction(
  transaction: Transaction,
  caller: Caller,
  budget?: Budget | null,
): boolean {
  const isInPersonalBudget = transaction.budgetId !== null && budget?.scope !== 'household';
  return (
    transaction.tripId !== null ||
    transaction.createdBy === caller.personId ||
    (caller.role === 'owner' && !isInPersonalBudget)
  );
}

export function canReadRepayment(
  { paidBy, paidTo }: Repayment,
  representedIds: readonly string[],
): boolean {
  return representedIds.includes(paidBy) || representedIds.includes(paidTo);
}

/** For a repayment that `caller` reads. */
export function canEditRepayment(repayment: Repayment, caller: Caller): boolean {
  return repayment.createdBy === caller.personId || caller.role === 'owner';
}

export function canEditGoal(goal: SavingsGoal, caller: Caller): boolean {
  return (
    goal.ownerId === caller.personId || (goal.scope === 'household' && caller.role === 'owner')
  );
}

export function canEditContribution(
  contribution: SavingsContribution,
  caller: Caller,
  goal: SavingsGoal,
): boolean {
  return contribution.createdBy === caller.personId || canEditGoal(goal, caller);
}

import type { CollectionName } from '../../../domain/collections';
import { createId } from '../../../domain/core/ids';
import {
  deleteMatchingRows,
  type RowChanges,
  type RowFilter,
  type Store,
} from '../../../domain/core/store';
import { isSharedCost } from '../../../domain/money/permissions';
import { getShareCents } from '../../../domain/money/shares';

interface Move {
  personId: string;
  source: Store;
  target: Store;
  /** The target's id. */
  householdId: string;
}

/** Returns the ids of the moved rows. */
async function moveRows<Name extends CollectionName>(
  { source, target, householdId }: Move,
  collection: Name,
  filter: RowFilter<Name>,
  changes: RowChanges<Name> = {},
): Promise<string[]> {
  const rows = await source.listRows(collection, filter);
  const ids = rows.map(row => row.id);
  await source.deleteRows(collection, ids);
  await target.insertRows(
    collection,
    rows.map(row => ({ ...row, ...changes, householdId })),
  );
  return ids;
}

async function moveRecords(move: Move): Promise<void> {
  const { personId, source } = move;
  const recordIds = await moveRows(
    move,
    'records',
    { ownerId: personId },
    { subjectId: personId, sharedWith: [], isSharedWithHousehold: false },
  );
  await moveRows(move, 'medicationDoses', { recordId: { in: recordIds } });
  for (const { id, sharedWith } of await source.listRows('records')) {
    await source.updateRow('records', id, {
      sharedWith: sharedWith.filter(readerId => readerId !== personId),
    });
  }
}

async function moveEvents({ personId, source, target, householdId }: Move): Promise<void> {
  for (const event of await source.listRows('events', {
    visibility: { in: ['chosen', 'private'] },
  })) {
    if (event.ownerId === personId) {
      const personIds = event.personIds.filter(id => id === personId);
      await source.deleteRows('events', [event.id]);
      await target.insertRows('events', [
        { ...event, householdId, personIds, visibility: 'private', viewerIds: [] },
      ]);
    } else {
      await source.updateRow('events', event.id, {
        viewerIds: event.viewerIds.filter(id => id !== personId),
      });
    }
  }
}

/** Stands in for `move_personal_spending`. */
async function movePersonalSpending(move: Move): Promise<void> {
  const { personId, source } = move;
  const budgetId = {
    in: await moveRows(move, 'budgets', { ownerId: personId, scope: 'personal' }),
  };
  for (const cost of (await source.listRows('transactions', { budgetId })).filter(isSharedCost)) {
    const amountCents = getShareCents(cost, personId);
    await source.insertRows('transactions', [
      { ...cost, id: createId(), amountCents, sharedWith: [], shareCents: [] },
    ]);
    await source.updateRow('transactions', cost.id, { budgetId: null });
  }
  await moveRows(move, 'budgetLines', { budgetId });
  await moveRows(move, 'transactions', { budgetId }, { paidBy: personId });

  const unbudgetedRows = await source.listRows('transactions', {
    createdBy: personId,
    budgetId: null,
    tripId: null,
  });
  const privateIds = unbudgetedRows.filter(row => !isSharedCost(row)).map(row => row.id);
  await moveRows(move, 'transactions', { id: { in: privateIds } }, { paidBy: personId });
}

async function movePersonalGoals(move: Move): Promise<void> {
  const goalIds = await moveRows(move, 'savingsGoals', {
    ownerId: move.personId,
    scope: 'personal',
  });
  await moveRows(move, 'savingsContributions', { goalId: { in: goalIds } });
}

/** Stands in for `move_private_rows`. */
export async function movePrivateRows(move: Move): Promise<void> {
  await moveRecords(move);
  await moveEvents(move);
  await movePersonalSpending(move);
  await movePersonalGoals(move);
  await deleteMatchingRows(move.source, 'notifications', { recipientId: move.personId });
}

import type { CollectionName } from '../../../domain/collections';
import {
  deleteMatchingRows,
  type RowChanges,
  type RowFilter,
  type Store,
} from '../../../domain/core/store';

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

/** Stands in for `move_private_rows`. */
export async function movePrivateRows(move: Move): Promise<void> {
  await moveRecords(move);
  await deleteMatchingRows(move.source, 'notifications', { recipientId: move.personId });
}

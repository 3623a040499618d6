import { createForbiddenError } from '../core/errors';
import type { Actor } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import type { Person } from '../crew/rows';
import type { RecordRow } from './rows';

/** `owner` is the person that `record.ownerId` names. */
export function canEditRecord(
  record: RecordRow,
  personId: string,
  owner: Person | undefined,
): boolean {
  return record.ownerId === personId || owner?.carerId === personId;
}

/** The same rule as the `select` policy of the table. The Owner role has no override. */
export function canReadRecord(
  record: RecordRow,
  personId: string,
  owner: Person | undefined,
): boolean {
  return (
    canEditRecord(record, personId, owner) ||
    record.isSharedWithHousehold ||
    record.sharedWith.includes(personId)
  );
}

export async function requireEditableRecord(
  store: Store,
  actor: Actor,
  id: string,
): Promise<RecordRow> {
  const record = await requireRow(store, 'records', id);
  if (!canEditRecord(record, actor.personId, await requireRow(store, 'persons', record.ownerId))) {
    throw createForbiddenError(`record ${id} is editable only by its owner or its owner's carer`);
  }
  return record;
}

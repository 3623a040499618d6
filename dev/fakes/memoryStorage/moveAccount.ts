import { createId } from '../../../domain/core/ids';
import type { MemoryStore } from '../../../domain/core/memoryStore';
import { requireRow, type Store } from '../../../domain/core/store';
import { PERSON_DEFAULTS, type Person } from '../../../domain/crew/rows';
import type { Notification } from '../../../domain/notifications/rows';
import type { MemoryAccount } from './MemoryState';
import { movePrivateRows } from './movePrivateRows';

type NewPerson = Pick<Person, 'householdId' | 'role' | 'displayName'>;

/** Stands in for `move_account`. */
export async function moveAccount(
  openStore: (householdId: string) => MemoryStore,
  account: MemoryAccount,
  fields: NewPerson,
  now: Date,
): Promise<void> {
  const { personId } = account;
  const target = openStore(fields.householdId);
  const person = {
    ...PERSON_DEFAULTS,
    ...fields,
    id: personId,
    authUserId: account.id,
    hasEmail: account.email !== null,
  };
  if ((await target.getRow('persons', personId)) === null) {
    await target.insertRows('persons', [
      { ...person, colorIndex: target.getTables().persons.size },
    ]);
  } else {
    await target.updateRow('persons', personId, person);
  }
  if (account.householdId !== null) {
    const source = openStore(account.householdId);
    const { quietStart, quietEnd, allowImportant, timezone } = await requireRow(
      source,
      'persons',
      personId,
    );
    await target.updateRow('persons', personId, { quietStart, quietEnd, allowImportant, timezone });
    await movePrivateRows({ personId, source, target, householdId: fields.householdId });
    await source.updateRow('persons', personId, { removedAt: now.toISOString(), authUserId: null });
  }
  account.householdId = fields.householdId;
}

/** Stands in for `insert_notice`. */
export async function insertNotice(
  store: Store,
  notice: Pick<Notification, 'householdId' | 'recipientId' | 'kind' | 'sourceId'>,
  now: Date,
): Promise<void> {
  await store.insertRows('notifications', [
    {
      ...notice,
      id: createId(),
      sourceDate: null,
      subjectIds: [],
      dueAt: null,
      deliveredAt: now.toISOString(),
      readAt: null,
    },
  ]);
}

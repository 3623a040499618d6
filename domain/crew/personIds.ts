import { RequestError } from '../core/errors';
import type { Store } from '../core/store';
import { isAppUser } from './persons';
import type { PersonRole } from './rows';

function createUnknownPersonError(
  fieldName: string,
  personId: string,
  reason: string,
): RequestError {
  return new RequestError(400, 'unknown_person', `${fieldName} (${personId}) ${reason}`);
}

/**
 * Validates the ids in the input field `fieldName`, and omits those of removed persons, whom a
 * stored row or an offline phone can still name.
 */
export async function resolvePersonIds(
  store: Store,
  fieldName: string,
  personIds: string[],
  roles: PersonRole[] = ['owner', 'member', 'managed'],
): Promise<string[]> {
  if (personIds.length === 0) {
    return personIds;
  }
  const persons = await store.listRows('persons', { id: { in: personIds }, role: { in: roles } });
  const personsById = new Map(persons.map(person => [person.id, person]));
  const unknownId = personIds.find(id => !personsById.has(id));
  if (unknownId !== undefined) {
    const reason = `must be a person of the household with role ${roles.join(' or ')}`;
    throw createUnknownPersonError(fieldName, unknownId, reason);
  }
  return personIds.filter(id => personsById.get(id)?.removedAt === null);
}

/** Like `resolvePersonIds` for one optional id. A removed person becomes null. */
export async function resolvePersonId(
  store: Store,
  fieldName: string,
  personId: string | null,
): Promise<string | null> {
  const [currentId] = await resolvePersonIds(store, fieldName, personId === null ? [] : [personId]);
  return currentId ?? null;
}

/** A managed person has no login, so a row cannot be shared with one. */
export function resolveReaderIds(
  store: Store,
  fieldName: string,
  personIds: string[],
): Promise<string[]> {
  return resolvePersonIds(store, fieldName, personIds, ['owner', 'member']);
}

/** Throws unless every id is a person of the household, current or removed. */
export async function assertKnownPersons(
  store: Store,
  idsByFieldName: Record<string, readonly string[]>,
): Promise<void> {
  const persons = await store.listRows('persons', {
    id: { in: Object.values(idsByFieldName).flat() },
  });
  for (const [fieldName, ids] of Object.entries(idsByFieldName)) {
    const unknownId = ids.find(id => !persons.some(person => person.id === id));
    if (unknownId !== undefined) {
      throw createUnknownPersonError(fieldName, unknownId, 'has never been in the household');
    }
  }
}

export async function assertCurrentPerson(
  store: Store,
  fieldName: string,
  personId: string,
): Promise<void> {
  const person = await store.getRow('persons', personId);
  if (person === null || person.removedAt !== null) {
    throw createUnknownPersonError(fieldName, personId, 'is not in the household');
  }
}

export async function assertAppUser(
  store: Store,
  fieldName: string,
  personId: string,
): Promise<void> {
  const person = await store.getRow('persons', personId);
  if (person === null || !isAppUser(person)) {
    throw createUnknownPersonError(fieldName, personId, 'must be the Owner or a Member');
  }
}

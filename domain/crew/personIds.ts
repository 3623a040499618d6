import { RequestError } from '../core/errors';
import type { Store } from '../core/store';
import type { PersonRole } from './rows';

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
    const message = `${fieldName} (${unknownId}) must be a person of the household with role ${roles.join(' or ')}`;
    throw new RequestError(400, 'unknown_person', message);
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

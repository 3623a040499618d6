import { RequestError } from '../core/errors';
import type { Store } from '../core/store';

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
      const message = `${fieldName} (${unknownId}) has never been in the household`;
      throw new RequestError(400, 'unknown_person', message);
    }
  }
}

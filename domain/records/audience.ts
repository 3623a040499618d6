import { RequestError } from '../core/errors';
import type { Store } from '../core/store';
import { isAppUser } from '../crew/persons';
import type { Audience, RecordArea } from './rows';

export const PRIVATE_AUDIENCE: Audience = { sharedWith: [], isSharedWithHousehold: false };

export function isShareableArea(area: RecordArea): boolean {
  return area === 'records' || area === 'health';
}

/** Whether `next` includes no reader that `previous` excludes. */
export function isAudienceSubset(next: Audience, previous: Audience): boolean {
  return (
    previous.isSharedWithHousehold ||
    (!next.isSharedWithHousehold && next.sharedWith.every(id => previous.sharedWith.includes(id)))
  );
}

/** Validates `audience` and omits removed persons, whom an offline phone can still name. */
export async function resolveAudience(
  store: Store,
  area: RecordArea,
  audience: Audience,
): Promise<Audience> {
  if (isAudienceSubset(audience, PRIVATE_AUDIENCE)) {
    return PRIVATE_AUDIENCE;
  }
  if (!isShareableArea(area)) {
    throw new RequestError(
      403,
      'sharing_not_allowed',
      `a record in area (${area}) cannot be shared`,
    );
  }
  const persons = await store.listRows('persons', { id: { in: audience.sharedWith } });
  const unknownId = audience.sharedWith.find(
    id => !persons.some(person => person.id === id && person.role !== 'managed'),
  );
  if (unknownId !== undefined) {
    const message = `sharedWith (${unknownId}) must be the Owner or a Member`;
    throw new RequestError(400, 'unknown_person', message);
  }
  const appUserIds = persons.filter(isAppUser).map(person => person.id);
  return {
    sharedWith: audience.sharedWith.filter(id => appUserIds.includes(id)),
    isSharedWithHousehold: audience.isSharedWithHousehold,
  };
}

import { RequestError } from '../core/errors';
import type { Store } from '../core/store';
import { resolveReaderIds } from '../crew/personIds';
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
  return {
    sharedWith: await resolveReaderIds(store, 'sharedWith', audience.sharedWith),
    isSharedWithHousehold: audience.isSharedWithHousehold,
  };
}

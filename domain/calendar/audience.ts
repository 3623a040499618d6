import type { Store } from '../core/store';
import { resolveReaderIds } from '../crew/personIds';
import type { EventAudience } from './rows';

/** Whether `next` includes no reader that `previous` excludes. */
export function isEventAudienceSubset(next: EventAudience, previous: EventAudience): boolean {
  return (
    previous.visibility === 'all' ||
    (next.visibility !== 'all' && next.viewerIds.every(id => previous.viewerIds.includes(id)))
  );
}

export function isSameEventAudience(left: EventAudience, right: EventAudience): boolean {
  return isEventAudienceSubset(left, right) && isEventAudienceSubset(right, left);
}

export async function resolveEventAudience(
  store: Store,
  { visibility, viewerIds }: EventAudience,
): Promise<EventAudience> {
  return {
    visibility,
    viewerIds: visibility === 'chosen' ? await resolveReaderIds(store, 'viewerIds', viewerIds) : [],
  };
}

/** The readers that both audiences include. */
export function intersectEventAudiences(left: EventAudience, right: EventAudience): EventAudience {
  if (left.visibility === 'all' || right.visibility === 'all') {
    return left.visibility === 'all' ? right : left;
  }
  const viewerIds = left.viewerIds.filter(id => right.viewerIds.includes(id));
  return { visibility: viewerIds.length > 0 ? 'chosen' : 'private', viewerIds };
}

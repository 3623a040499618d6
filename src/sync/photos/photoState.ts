import type { RecordRow } from '../../../domain/records/rows';

export const PHOTO_STATE_KEY = ['photoState'];

export interface PhotoKey {
  id: string;
  recordId: string;
}

/** A photo that was added on this phone and that its record does not list yet. */
export interface QueuedPhoto extends PhotoKey {
  addedAt: string;
  /** A sent photo stays queued, and so on the screen, until a sync brings its result. */
  status: 'pending' | 'sent' | 'failed';
  /** Set while `status` is `failed`. */
  errorCode: string | null;
}

export interface PhotoState {
  queuedPhotos: readonly QueuedPhoto[];
  /** Holds each photo whose file is on this phone. */
  urisById: ReadonlyMap<string, string>;
}

export interface VisiblePhoto {
  id: string;
  /** `null` until the photo has been downloaded. */
  uri: string | null;
  status: QueuedPhoto['status'];
}

export function listVisiblePhotos(
  record: RecordRow,
  { queuedPhotos, urisById }: PhotoState,
): VisiblePhoto[] {
  return [
    ...record.attachments.map(id => ({ id, status: 'sent' as const })),
    ...queuedPhotos.filter(
      ({ id, recordId }) => recordId === record.id && !record.attachments.includes(id),
    ),
  ].map(({ id, status }) => ({ id, status, uri: urisById.get(id) ?? null }));
}

import { skipToken, useQuery } from '@tanstack/react-query';
import { PHOTO_STATE_KEY, type PhotoState, type QueuedPhoto } from './photoState';

function usePhotoSelection<Selection>(select: (state: PhotoState) => Selection): Selection {
  // A session publishes the query before any of its screens mounts.
  return useQuery({ queryKey: PHOTO_STATE_KEY, queryFn: skipToken, select }).data as Selection;
}

export function usePhotoState(): PhotoState {
  return usePhotoSelection(state => state);
}

export function useFailedPhotos(): QueuedPhoto[] {
  return usePhotoSelection(state => state.queuedPhotos).filter(photo => photo.status === 'failed');
}

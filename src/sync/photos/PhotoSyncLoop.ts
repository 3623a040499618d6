import { QueryObserver, skipToken, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { getErrorCode } from '../../api/apiErrors';
import { calculateRetryDelayMs, waitForAbort } from '../backoff';
import { VISIBLE_DATA_KEY } from '../queryCache';
import { PHOTO_STATE_KEY } from './photoState';
import type { PhotoStore } from './PhotoStore';
import { PhotoTransfers, type TransferDependencies } from './PhotoTransfers';

/** Transfers photos beside the `SyncLoop`, so that a slow upload delays no edit. */
export class PhotoSyncLoop {
  private readonly photos: PhotoStore;
  private readonly queryClient: QueryClient;
  private readonly transfers: PhotoTransfers;
  private readonly stopController = new AbortController();
  /** Aborting it ends the current wait or retry delay. */
  private idleController = new AbortController();
  private retryCount = 0;

  constructor(dependencies: TransferDependencies, queryClient: QueryClient) {
    this.photos = dependencies.photos;
    this.queryClient = queryClient;
    this.transfers = new PhotoTransfers(dependencies);
  }

  /** Resolves after `stop`. */
  async run(): Promise<void> {
    const cleanups = [
      this.observeQuery(VISIBLE_DATA_KEY, () => this.reconcilePhotos()),
      this.observeQuery(PHOTO_STATE_KEY, () => this.requestTransfers()),
    ];
    this.reconcilePhotos();
    while (!this.stopController.signal.aborted) {
      this.idleController = new AbortController();
      await this.transferOrWait(this.idleController.signal);
    }
    cleanups.forEach(cleanup => cleanup());
  }

  stop(): void {
    this.stopController.abort();
    this.idleController.abort();
  }

  requestTransfers(): void {
    this.idleController.abort();
  }

  private async transferOrWait(idleSignal: AbortSignal): Promise<void> {
    try {
      const hasTransferred = await this.transfers.transferNextPhoto(this.stopController.signal);
      this.retryCount = 0;
      if (!hasTransferred) {
        await waitForAbort(idleSignal);
      }
    } catch (error) {
      // With full storage, a timer would download the same photo again and again.
      const isStorageFull = getErrorCode(error) === 'phone_storage_full';
      await waitForAbort(
        idleSignal,
        isStorageFull ? undefined : calculateRetryDelayMs(this.retryCount++),
      );
    }
  }

  private reconcilePhotos(): void {
    // After a storage failure, the next change of the visible rows repeats it.
    this.photos.reconcileWithRecords().catch(() => undefined);
  }

  private observeQuery(queryKey: QueryKey, listener: () => void): () => void {
    return new QueryObserver(this.queryClient, { queryKey, queryFn: skipToken }).subscribe(
      listener,
    );
  }
}

import { parsePhoto } from '../../../domain/records/photos/photo';
import type { ApiClient } from '../../api/ApiClient';
import { getErrorCode } from '../../api/apiErrors';
import type { LocalDatabase } from '../LocalDatabase';
import { RetryPolicy } from '../RetryPolicy';
import type { SyncLoop } from '../SyncLoop';
import type { PhotoKey, QueuedPhoto } from './photoState';
import type { PhotoStore } from './PhotoStore';

export interface TransferDependencies {
  api: ApiClient;
  database: LocalDatabase;
  photos: PhotoStore;
  syncLoop: SyncLoop;
}

function getAttachmentPath({ id, recordId }: PhotoKey): string {
  return `/records/${recordId}/attachments/${id}`;
}

/** Uploads queued photos and downloads the uncached ones, one at a time. */
export class PhotoTransfers {
  private readonly dependencies: TransferDependencies;
  private readonly failedDownloadIds = new Set<string>();
  private readonly retryPolicy = new RetryPolicy();

  constructor(dependencies: TransferDependencies) {
    this.dependencies = dependencies;
  }

  /** Resolves false when nothing is left to transfer. Rejects when a transfer must be repeated. */
  async transferNextPhoto(signal: AbortSignal): Promise<boolean> {
    const { photos } = this.dependencies;
    const upload = photos.listUnsentPhotos().find(photo => this.canUpload(photo));
    if (upload !== undefined) {
      await this.uploadPhoto(upload, signal);
      this.retryPolicy.resetFaultCount();
      return true;
    }
    // A download that keeps failing must not block the others.
    const downloads = photos.listUncachedPhotos();
    const download = downloads.find(({ id }) => !this.failedDownloadIds.has(id)) ?? downloads[0];
    if (download !== undefined) {
      await this.downloadPhoto(download, signal);
    }
    return download !== undefined;
  }

  /** The server must first know the record, and any change to who can read it. */
  private canUpload({ recordId, status }: QueuedPhoto): boolean {
    const { database } = this.dependencies;
    const blockingEntries = [
      ...database.listPendingEntries(),
      ...database
        .getVisibleData()
        .failedEntries.filter(entry => entry.mutationName === 'createRecord' || entry.isUnsharing),
    ];
    return (
      status === 'pending' && !blockingEntries.some(entry => entry.affectedIds.includes(recordId))
    );
  }

  private async uploadPhoto(key: PhotoKey, signal: AbortSignal): Promise<void> {
    const { api, database, photos, syncLoop } = this.dependencies;
    try {
      const { content, contentType } = await photos.readPhoto(key.id);
      await api.sendRequest({
        method: 'PUT',
        path: getAttachmentPath(key),
        headers: { 'content-type': contentType },
        body: content,
        signal,
      });
    } catch (error) {
      if (this.retryPolicy.shouldRetry(error)) {
        throw error;
      }
      await photos.setStatus(key.id, 'failed', getErrorCode(error));
      return;
    }
    await photos.setStatus(key.id, 'sent');
    if (photos.wasDiscarded(key.id) && database.getVisibleData().tables.records.has(key.recordId)) {
      // The deletion can have reached the server before the upload ended.
      await database.enqueueMutation('deleteAttachment', {
        id: key.recordId,
        attachmentId: key.id,
      });
    }
    void syncLoop.requestSync();
  }

  private async downloadPhoto(key: PhotoKey, signal: AbortSignal): Promise<void> {
    const { api, photos } = this.dependencies;
    try {
      const content = await api.sendRequest<ArrayBuffer>({
        method: 'GET',
        path: getAttachmentPath(key),
        responseType: 'arraybuffer',
        signal,
      });
      // Parsing rejects a captive portal's page.
      await photos.cachePhoto(key.id, parsePhoto(new Uint8Array(content)));
    } catch (error) {
      this.failedDownloadIds.add(key.id);
      throw error;
    }
  }
}

import type { QueryClient } from '@tanstack/react-query';
import { createNotFoundError } from '../../../domain/core/errors';
import { createId } from '../../../domain/core/ids';
import { SerialQueue } from '../../../domain/core/SerialQueue';
import { assertAttachmentCapacity } from '../../../domain/records/attachments';
import type { Photo } from '../../../domain/records/photos/photo';
import type { Services } from '../../services/services';
import type { LocalDatabase } from '../LocalDatabase';
import { getKeyPrefix, readValues, writeValues } from '../personStorage';
import { PhotoFiles } from './PhotoFiles';
import {
  listVisiblePhotos,
  PHOTO_STATE_KEY,
  type PhotoKey,
  type PhotoState,
  type QueuedPhoto,
} from './photoState';

type PhotoServices = Pick<Services, 'clock' | 'fileStorage' | 'keyValueStorage'>;

/** One person's upload queue and photo cache. It publishes their state to the query cache. */
export class PhotoStore {
  private readonly services: PhotoServices;
  private readonly database: LocalDatabase;
  private readonly queryClient: QueryClient;
  private readonly files: PhotoFiles;
  private readonly queueKey: string;
  private readonly updateQueue = new SerialQueue();
  private readonly discardedIds = new Set<string>();
  private queuedPhotos: readonly QueuedPhoto[] = [];
  private isClosed = false;

  constructor(
    personId: string,
    services: PhotoServices,
    database: LocalDatabase,
    queryClient: QueryClient,
  ) {
    this.services = services;
    this.database = database;
    this.queryClient = queryClient;
    this.files = new PhotoFiles(services.fileStorage, personId);
    this.queueKey = `${getKeyPrefix(personId, 'unsent')}photos`;
  }

  open(): Promise<void> {
    return this.runUpdate(async () => {
      const [value] = await readValues(this.services.keyValueStorage, [this.queueKey]);
      this.queuedPhotos = value ? (JSON.parse(value) as QueuedPhoto[]) : [];
      await this.files.loadIndex();
    });
  }

  /** After it resolves, nothing writes to storage, so a purge leaves nothing behind. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.updateQueue.enqueue(() => Promise.resolve());
  }

  /** Deletes the files of all photos except `retainedPhotos`. Call it after `close`. */
  async purgeFiles(retainedPhotos: readonly PhotoKey[] = []): Promise<void> {
    // An interrupted write leaves a file that the index lacks.
    await this.files.loadIndex();
    await this.files.deleteAllExcept(retainedPhotos.map(photo => photo.id));
  }

  getState(): PhotoState {
    return { queuedPhotos: this.queuedPhotos, urisById: this.files.getUrisById() };
  }

  listUnsentPhotos(): QueuedPhoto[] {
    return this.queuedPhotos.filter(photo => photo.status !== 'sent');
  }

  listUncachedPhotos(): PhotoKey[] {
    const urisById = this.files.getUrisById();
    return this.listAttachments().filter(({ id }) => !urisById.has(id));
  }

  readPhoto(id: string): Promise<Photo> {
    return this.files.readPhoto(id);
  }

  /** Resolves once the photo is in storage and visible. */
  enqueuePhoto(recordId: string, photo: Photo): Promise<void> {
    return this.runUpdate(async () => {
      const record = this.database.getVisibleData().tables.records.get(recordId);
      if (record === undefined) {
        throw createNotFoundError('records', recordId);
      }
      assertAttachmentCapacity(listVisiblePhotos(record, this.getState()).length);
      const id = createId();
      const addedAt = this.services.clock.getNow().toISOString();
      await this.files.writePhoto(id, photo);
      await this.saveQueue([
        ...this.queuedPhotos,
        { id, recordId, addedAt, status: 'pending', errorCode: null },
      ]);
    });
  }

  setStatus(
    id: string,
    status: QueuedPhoto['status'],
    errorCode: string | null = null,
  ): Promise<void> {
    return this.runUpdate(() =>
      this.saveQueue(
        this.queuedPhotos.map(photo => (photo.id === id ? { ...photo, status, errorCode } : photo)),
      ),
    );
  }

  /** Cancels the upload of each queued photo among `ids`. */
  discardPhotos(ids: readonly string[]): Promise<void> {
    ids.forEach(id => this.discardedIds.add(id));
    return this.removeQueuedPhotos(photo => ids.includes(photo.id));
  }

  wasDiscarded(id: string): boolean {
    return this.discardedIds.has(id);
  }

  cachePhoto(id: string, photo: Photo): Promise<void> {
    return this.runUpdate(async () => {
      // The record can have been unshared during the download.
      if (this.listAttachments().some(attachment => attachment.id === id)) {
        await this.files.writePhoto(id, photo);
      }
    });
  }

  /** Removes the queue entries whose result has synced, and the files of unreadable records. */
  reconcileWithRecords(): Promise<void> {
    return this.removeQueuedPhotos(({ id, recordId, status }) => {
      const record = this.database.getVisibleData().tables.records.get(recordId);
      return record ? record.attachments.includes(id) : status === 'sent';
    });
  }

  private listAttachments(): PhotoKey[] {
    return [...this.database.getVisibleData().tables.records.values()].flatMap(record =>
      record.attachments.map(id => ({ id, recordId: record.id })),
    );
  }

  /** Also deletes each file that neither the queue nor a record lists. */
  private removeQueuedPhotos(shouldRemove: (photo: QueuedPhoto) => boolean): Promise<void> {
    return this.runUpdate(async () => {
      if (this.queuedPhotos.some(shouldRemove)) {
        await this.saveQueue(this.queuedPhotos.filter(photo => !shouldRemove(photo)));
      }
      // Without a snapshot, the empty replica does not show which photos are still readable.
      if (this.database.getVisibleData().actor !== null) {
        const retainedPhotos = [...this.listAttachments(), ...this.queuedPhotos];
        await this.files.deleteAllExcept(retainedPhotos.map(photo => photo.id));
      }
    });
  }

  private async saveQueue(queuedPhotos: QueuedPhoto[]): Promise<void> {
    await writeValues(this.services.keyValueStorage, {
      [this.queueKey]: JSON.stringify(queuedPhotos),
    });
    this.queuedPhotos = queuedPhotos;
  }

  private runUpdate(update: () => Promise<void>): Promise<void> {
    return this.updateQueue.enqueue(async () => {
      if (this.isClosed) {
        throw new Error('the photo store is closed');
      }
      await update();
      this.queryClient.setQueryData(PHOTO_STATE_KEY, this.getState());
    });
  }
}

import { RequestError } from '../../domain/core/errors';
import { createId } from '../../domain/core/ids';
import type { Mutate } from '../../domain/mutations';
import { ApiClient, type ApiCall } from '../api/ApiClient';
import { createNetworkError } from '../api/apiErrors';
import { ReminderScheduler } from '../push/ReminderScheduler';
import type { Services } from '../services/services';
import { LocalDatabase } from '../sync/LocalDatabase';
import { purgeArea } from '../sync/personStorage';
import { PhotoStore } from '../sync/photos/PhotoStore';
import { PhotoSyncLoop } from '../sync/photos/PhotoSyncLoop';
import { createQueryClient } from '../sync/queryCache';
import { SyncLoop } from '../sync/SyncLoop';

const CLOCK_CHECK_INTERVAL_MS = 10_000;

export type SessionServices = Pick<
  Services,
  | 'appLifecycle'
  | 'clock'
  | 'connectivity'
  | 'fileStorage'
  | 'httpClient'
  | 'keyValueStorage'
  | 'push'
  | 'secureStorage'
  | 'sharing'
>;

/** Everything that the phone runs and stores for one signed-in person. */
export class PersonSession {
  readonly instanceId = createId();
  readonly personId: string;
  readonly api: ApiClient;
  readonly queryClient = createQueryClient();
  readonly database: LocalDatabase;
  readonly syncLoop: SyncLoop;
  readonly photos: PhotoStore;
  readonly reminders: ReminderScheduler;
  private readonly photoSyncLoop: PhotoSyncLoop;
  private readonly services: SessionServices;
  private cleanups: (() => void)[] = [];

  constructor(services: SessionServices, personId: string, token: string) {
    this.services = services;
    this.personId = personId;
    this.api = new ApiClient(services.httpClient, token);
    this.database = new LocalDatabase(personId, services, this.queryClient);
    this.syncLoop = new SyncLoop(this.api, this.database, this.queryClient);
    this.photos = new PhotoStore(personId, services, this.database, this.queryClient);
    this.photoSyncLoop = new PhotoSyncLoop(this, this.queryClient);
    this.reminders = new ReminderScheduler(personId, services, this.database);
  }

  async start(onUnauthenticated: () => void): Promise<void> {
    await this.database.open();
    await this.photos.open();
    const clockTimer = setInterval(() => {
      void this.database.checkClock();
      this.reminders.checkForChanges();
    }, CLOCK_CHECK_INTERVAL_MS);
    this.cleanups = [
      () => clearInterval(clockTimer),
      this.queryClient.getQueryCache().subscribe(({ type }) => {
        if (type === 'updated') {
          this.reminders.checkForChanges();
        }
      }),
      this.services.connectivity.onChange(isOnline => {
        this.syncLoop.setOnline(isOnline);
        this.photoSyncLoop.requestTransfers();
      }),
      this.services.appLifecycle.onChange(isForeground => {
        void this.database.checkClock();
        this.syncLoop.setForeground(isForeground);
        this.photoSyncLoop.requestTransfers();
        // Timers stop in the background, and permissions can change there.
        void this.reminders.refreshReminders();
      }),
    ];
    this.reminders.checkForChanges();
    void this.photoSyncLoop.run();
    void this.syncLoop.run().then(outcome => {
      if (outcome === 'unauthenticated') {
        onUnauthenticated();
      }
    });
  }

  async stop(): Promise<void> {
    this.cleanups.forEach(cleanup => cleanup());
    this.syncLoop.stop();
    this.photoSyncLoop.stop();
    await Promise.all([this.database.close(), this.photos.close(), this.reminders.close()]);
  }

  /** Runs one sync, whether or not it succeeds, and then schedules the coming reminders. */
  async syncInBackground(): Promise<void> {
    this.syncLoop.setForeground(this.services.appLifecycle.isForeground());
    await Promise.all([this.syncLoop.requestSync(), this.database.checkClock()]);
    await this.reminders.refreshReminders();
  }

  /** Removes what the server also holds. Call it after `stop`. */
  async purgeCachedData(): Promise<void> {
    await purgeArea(this.services.keyValueStorage, this.personId, 'cache');
    await this.photos.purgeFiles(this.photos.listUnsentPhotos());
    await this.services.sharing.deleteSharedFiles();
  }

  /** Removes what only this phone holds. Call it after `stop`. */
  async purgeUnsentData(): Promise<void> {
    await purgeArea(this.services.keyValueStorage, this.personId, 'unsent');
    await this.photos.purgeFiles();
  }

  countUnsentEdits(): number {
    const { pendingEditCount, failedEntries } = this.database.getVisibleData();
    return pendingEditCount + failedEntries.length + this.photos.listUnsentPhotos().length;
  }

  readonly mutate: Mutate = async (mutationName, input) => {
    await this.database.enqueueMutation(mutationName, input);
    // The screen renders the edit before the work of sending it starts.
    setTimeout(() => void this.syncLoop.requestSync(), 0);
  };

  /** Sends the outbox. Rejects if the phone is offline or any edit remains unsent. */
  async flushEdits(): Promise<void> {
    await this.syncLoop.requestSync();
    if (this.syncLoop.getStatus().isOffline) {
      throw createNetworkError('the latest sync failed');
    }
    if (this.database.getVisibleData().pendingEditCount > 0) {
      throw new RequestError(409, 'unsent_edits', 'the outbox is not empty');
    }
  }

  /** For a request that changes access, which queued edits must precede. Resolves once it shows. */
  async sendAfterEdits(call: ApiCall): Promise<void> {
    await this.flushEdits();
    await this.api.sendRequest(call);
    await this.syncLoop.requestSync();
  }

  async retryEdit(entryId: string): Promise<void> {
    await this.database.retryEntry(entryId);
    void this.syncLoop.requestSync();
  }
}

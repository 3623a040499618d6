import type { InternalAxiosRequestConfig } from 'axios';
import { createStore } from 'zustand/vanilla';
import type { CollectionName, Row } from '../../domain/collections';
import type { Table } from '../../domain/core/tables';
import type { Mutate } from '../../domain/mutations';
import { createHttpClient } from '../../src/api/httpClient';
import type { PersonSession, SessionServices } from '../../src/session/PersonSession';
import { SessionManager } from '../../src/session/SessionManager';
import type { VisibleData } from '../../src/sync/queryCache';
import { INITIAL_DEVICE_STATE, type DeviceState } from '../fakes/deviceState';
import { FakeAppLifecycle, FakeConnectivity } from '../fakes/fakeDeviceEvents';
import { FakeClock } from '../fakes/FakeClock';
import { FakeFileStorage } from '../fakes/FakeFileStorage';
import { createFakePush } from '../fakes/fakePush';
import { FakeStorage } from '../fakes/FakeStorage';
import type { FakedServer } from './startFakedServer';
import type { TestClient } from './TestClient';
import { waitUntil } from './waitUntil';

/** Throwing drops the request or its response. */
type NetworkHook = (request: InternalAxiosRequestConfig) => void | Promise<void>;

/** The app's session and sync code, without screens, on fake storage and a real API. */
export class TestPhone {
  readonly storage = new FakeStorage();
  readonly fileStorage = new FakeFileStorage();
  readonly connectivity = new FakeConnectivity();
  readonly appLifecycle = new FakeAppLifecycle();
  readonly clock = new FakeClock();
  readonly device = createStore<DeviceState>(() => ({
    ...INITIAL_DEVICE_STATE,
    pushPermission: 'granted',
  }));
  sessionManager: SessionManager;
  onRequest: NetworkHook | null = null;
  onResponse: NetworkHook | null = null;
  private readonly services: SessionServices;

  constructor(server: Pick<FakedServer, 'url' | 'clock'>) {
    this.clock.offsetMs = server.clock.offsetMs;
    const httpClient = createHttpClient(server.url);
    httpClient.defaults.proxy = false;
    httpClient.interceptors.request.use(async request => {
      if (!this.connectivity.value) {
        throw new Error('the phone is offline');
      }
      await this.onRequest?.(request);
      return request;
    });
    httpClient.interceptors.response.use(async response => {
      await this.onResponse?.(response.config);
      return response;
    });
    this.services = {
      appLifecycle: this.appLifecycle,
      clock: this.clock,
      connectivity: this.connectivity,
      fileStorage: this.fileStorage,
      httpClient,
      keyValueStorage: this.storage,
      push: createFakePush(this.device),
      secureStorage: this.storage,
      sharing: {
        shareContent: async () => {},
        shareDownload: async () => {},
        deleteSharedFiles: async () => {},
      },
    };
    this.sessionManager = new SessionManager(this.services);
  }

  getSession(): PersonSession {
    const state = this.sessionManager.store.getState();
    if (state.status !== 'signedIn') {
      throw new Error(`session status (${state.status}) must be signedIn`);
    }
    return state.session;
  }

  getVisibleData(): VisibleData {
    return this.getSession().database.getVisibleData();
  }

  listRows<Name extends CollectionName>(collection: Name): Row<Name>[] {
    const table: Table<Name> = this.getVisibleData().tables[collection];
    return [...table.values()];
  }

  readonly mutate: Mutate = (name, input) => this.getSession().mutate(name, input);

  async signIn({ token, personId }: TestClient): Promise<void> {
    await this.sessionManager.signIn({ token, personId });
    await this.sync();
  }

  setOnline(isOnline: boolean): void {
    this.connectivity.setValue(isOnline);
  }

  /** Resolves when the outbox is empty and the replica is current. */
  async sync(): Promise<void> {
    await waitUntil(async () => {
      await this.getSession().syncLoop.requestSync();
      const { actor, pendingEditCount } = this.getVisibleData();
      return actor !== null && pendingEditCount === 0;
    });
  }

  /** Discards everything that is not in storage, as killing the app does. */
  async terminate(): Promise<void> {
    await this.close();
    this.sessionManager = new SessionManager(this.services);
  }

  async restart(): Promise<void> {
    await this.terminate();
    await this.sessionManager.restoreSession();
  }

  close(): Promise<void> {
    return this.sessionManager.close();
  }
}

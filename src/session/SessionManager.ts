import { createStore } from 'zustand/vanilla';
import type { Account } from '../../domain/accounts/account';
import type { SessionCredentials } from '../../domain/accounts/inputs';
import { SerialQueue } from '../../domain/core/SerialQueue';
import { ApiClient, type ApiCall } from '../api/ApiClient';
import type { SecureStorage } from '../services/storage';
import { PersonSession, type SessionServices } from './PersonSession';

const CREDENTIALS_KEY = 'credentials';

type SessionState =
  | { status: 'loading' }
  | { status: 'storageFailed' }
  | { status: 'signedOut'; wasRevoked: boolean }
  | { status: 'withoutHousehold' }
  | { status: 'signedIn'; session: PersonSession };

export function storeCredentials(
  storage: SecureStorage,
  credentials: SessionCredentials,
): Promise<void> {
  return storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

/** Owns the stored credentials and the one `PersonSession` that they open. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'loading' }));
  private readonly services: SessionServices;
  private readonly queue = new SerialQueue();
  private token: string | null = null;
  private session: PersonSession | null = null;

  constructor(services: SessionServices) {
    this.services = services;
  }

  /** The client for requests that are not mutations. It has no token while signed out. */
  getApi(): ApiClient {
    return new ApiClient(this.services.httpClient, this.token);
  }

  /** Opens the stored session, if there is one and no earlier call has. It needs no connection. */
  restoreSession(): Promise<void> {
    return this.queue.enqueue(async () => {
      const { status } = this.store.getState();
      if (status !== 'loading' && status !== 'storageFailed') {
        return;
      }
      try {
        const storedCredentials = await this.services.secureStorage.getItem(CREDENTIALS_KEY);
        if (storedCredentials === null) {
          this.store.setState({ status: 'signedOut', wasRevoked: false }, true);
        } else {
          await this.openSession(JSON.parse(storedCredentials) as SessionCredentials);
        }
      } catch {
        this.store.setState({ status: 'storageFailed' }, true);
      }
    });
  }

  async syncInBackground(): Promise<void> {
    await this.restoreSession();
    await this.session?.syncInBackground();
    // The purge that follows a 401 must end before the system suspends the app.
    await this.queue.enqueue(() => Promise.resolve());
  }

  signIn(credentials: SessionCredentials): Promise<void> {
    return this.queue.enqueue(async () => {
      await storeCredentials(this.services.secureStorage, credentials);
      await this.openSession(credentials);
    });
  }

  /** Sends a request that creates or joins a household, and continues as the resulting person. */
  async enterHousehold(call: ApiCall): Promise<void> {
    const { token, session } = this;
    const api = this.getApi();
    if (session !== null) {
      await session.sendAfterEdits(call);
    } else if (token === null) {
      await this.signIn(await api.sendRequest<SessionCredentials>(call));
    } else {
      // An earlier attempt can have succeeded although its response was lost.
      const account = await api.sendRequest<Account>({ method: 'GET', path: '/account' });
      const { personId } = account.personId
        ? account
        : await api.sendRequest<Pick<Account, 'personId'>>(call);
      await this.signIn({ token, personId });
    }
  }

  /** Queued, so that the 401 that the deletion causes is not mistaken for a revocation. */
  deleteAccount(): Promise<void> {
    return this.queue.enqueue(async () => {
      await this.getApi().sendRequest({ method: 'DELETE', path: '/account' });
      await this.endSession({ wasRevoked: false });
    });
  }

  /** Purges everything of the person's, unsent edits included. */
  signOut(): Promise<void> {
    const api = this.getApi();
    return this.queue.enqueue(async () => {
      await this.endSession({ wasRevoked: false });
      // Without a connection the server keeps a session whose token no longer exists anywhere.
      api.sendRequest({ method: 'DELETE', path: '/auth/session' }).catch(() => undefined);
    });
  }

  /** Stops all activity and keeps everything in storage. */
  close(): Promise<void> {
    return this.queue.enqueue(async () => this.session?.stop());
  }

  private async openSession({ token, personId }: SessionCredentials): Promise<void> {
    await this.session?.stop();
    this.session = null;
    this.token = token;
    if (personId === null) {
      this.store.setState({ status: 'withoutHousehold' }, true);
      return;
    }
    const session = new PersonSession(this.services, personId, token);
    await session.start(() => this.handleRevocation(session));
    this.session = session;
    this.store.setState({ status: 'signedIn', session }, true);
  }

  private handleRevocation(session: PersonSession): void {
    this.queue
      .enqueue(async () => {
        if (this.session === session) {
          await this.endSession({ wasRevoked: true });
        }
      })
      .catch(() => this.store.setState({ status: 'storageFailed' }, true));
  }

  /** After a revocation the unsent edits stay until the same person signs in again. */
  private async endSession({ wasRevoked }: { wasRevoked: boolean }): Promise<void> {
    await this.session?.stop();
    await this.services.push.cancelAllReminders();
    await this.session?.purgeCachedData();
    if (!wasRevoked) {
      await this.session?.purgeUnsentData();
    }
    await this.services.secureStorage.removeItem(CREDENTIALS_KEY);
    this.session = null;
    this.token = null;
    this.store.setState({ status: 'signedOut', wasRevoked }, true);
  }
}

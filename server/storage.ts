import type { Account } from '../domain/accounts/account';
import type { CreateHouseholdInput } from '../domain/accounts/inputs';
import type { CollectionName, Row } from '../domain/collections';
import type { Actor } from '../domain/core/mutation';
import type { Store } from '../domain/core/store';
import type { RemovePersonInput } from '../domain/crew/removal';
import type { Subscription } from '../domain/subscription/status';
import type { SyncResponse } from '../domain/sync/protocol';
import type { AttachmentStorage } from './attachmentStorage';

/** Methods that take a `Caller` reject with 401 when `tokenHash` matches no session. */
export interface Caller {
  tokenHash: string;
  now: Date;
}

export interface NewSession extends Caller {
  deviceName: string;
}

export interface SignInCode {
  expiresAt: string;
  /** Includes the current attempt. */
  attemptCount: number;
}

export interface AccountStorage {
  saveSignInCode(email: string, codeHash: string, expiresAt: Date): Promise<void>;
  /** Commits the attempt whatever its outcome. */
  countSignInAttempt(email: string): Promise<SignInCode | null>;
  /** Returns false when the stored code has another hash. */
  deleteSignInCode(email: string, codeHash: string): Promise<boolean>;
  /** Creates the account if `email` is new. Returns its person's id, or null without a household. */
  createSession(email: string, session: NewSession): Promise<string | null>;
  deleteSession(tokenHash: string): Promise<void>;
  getAccount(caller: Caller): Promise<Account>;
  /** Replaces another account that has `email` but no household, and so no data. */
  setEmail(caller: Caller, email: string): Promise<void>;
  revokeSession(caller: Caller, sessionId: string): Promise<void>;
}

export interface JoinRequest {
  code: string;
  displayName: string;
  session: NewSession;
  /** Whether to create an account for `session`, which otherwise exists already. */
  isNewAccount: boolean;
}

export interface HouseholdStorage {
  /** Returns the Owner's person id. */
  createHousehold(caller: Caller, input: CreateHouseholdInput): Promise<string>;
  /** Returns the Member's person id. */
  joinHousehold(request: JoinRequest): Promise<string>;
  setSubscription(caller: Caller, subscription: Subscription): Promise<void>;
}

export interface MembershipStorage {
  removePerson(caller: Caller, input: RemovePersonInput): Promise<void>;
  transferOwnership(caller: Caller, personId: string): Promise<void>;
  deleteAccount(caller: Caller): Promise<void>;
}

export interface Idempotency {
  key: string;
  requestHash: string;
}

export type StoreOperation<Result> = (store: Store, actor: Actor) => Promise<Result>;

export interface RowStorage {
  runRead<Result>(caller: Caller, operation: StoreOperation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, unless `idempotency` shows that it already committed. */
  runWrite(
    caller: Caller,
    idempotency: Idempotency | null,
    operation: StoreOperation<void>,
  ): Promise<void>;
  /** Lists up to `limit` rows whose id is above `afterId`, in ascending id order. */
  listPage(
    caller: Caller,
    collection: CollectionName,
    afterId: string | null,
    limit: number,
  ): Promise<Row[]>;
  readChanges(caller: Caller, cursor: string | null): Promise<SyncResponse>;
}

export interface RateLimitStorage {
  /** Returns the count in the current window, this request included. */
  incrementCount(key: string, windowMs: number, now: Date): Promise<number>;
  decrementCount(key: string): Promise<void>;
}

export interface HouseholdJobContext {
  householdId: string;
  /** Reads and writes every row of the household, private rows included. */
  store: Store;
  now: Date;
  /** When the household's job last succeeded, or before that when it was first due. */
  previousJobAt: string;
}

/** Returns the instant at which it is next due. */
export type HouseholdJob = (context: HouseholdJobContext) => Promise<Date>;

export interface JobStorage {
  /** Runs `job` for one due household that no other worker holds. Returns false if none is due. */
  runNextDueJob(now: Date, job: HouseholdJob): Promise<boolean>;
  deleteExpiredRows(now: Date): Promise<void>;
}

export interface ChangeFeed {
  /** Calls `listener` after each commit in the household. Returns the unsubscribe function. */
  subscribe(householdId: string, listener: () => void): () => void;
}

export interface ServerStorage {
  accounts: AccountStorage;
  households: HouseholdStorage;
  membership: MembershipStorage;
  rows: RowStorage;
  attachments: AttachmentStorage;
  rateLimits: RateLimitStorage;
  jobs: JobStorage;
  changes: ChangeFeed;
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}

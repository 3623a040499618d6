import { LRUCache } from 'lru-cache';
import { SerialQueue } from '../../domain/core/SerialQueue';
import type { Caller } from '../storage';
import type { Connection } from './Connection';
import type { Database } from './Database';
import type { PostgresChangeFeed } from './PostgresChangeFeed';
import { beginHouseholdRead, beginHouseholdWrite, type RequestSession } from './requestSession';

const MAX_CACHE_ENTRY_COUNT = 20_000;

type Operation<Result> = (connection: Connection, session: RequestSession) => Promise<Result>;

/** Runs transactions as the caller's person. */
export class HouseholdTransactions {
  private readonly database: Database;
  private readonly changeFeed: PostgresChangeFeed;
  // A household's writes wait here, not in the pool, where they would delay every other household.
  // These caches only schedule requests. Authentication and locking happen in the database.
  private readonly householdIdsByTokenHash = new LRUCache<string, string>({
    max: MAX_CACHE_ENTRY_COUNT,
  });
  private readonly writeQueues = new LRUCache<string, SerialQueue>({
    max: MAX_CACHE_ENTRY_COUNT,
    memoMethod: () => new SerialQueue(),
  });

  constructor(database: Database, changeFeed: PostgresChangeFeed) {
    this.database = database;
    this.changeFeed = changeFeed;
  }

  runRead<Result>(caller: Caller, operation: Operation<Result>): Promise<Result> {
    return this.database.runTransaction('requestRead', async connection =>
      operation(connection, await beginHouseholdRead(connection, caller)),
    );
  }

  /** Locks the household, runs `operation`, and wakes the household's long polls after the commit. */
  async runWrite(
    caller: Caller,
    operation: Operation<unknown>,
    kind: 'requestWrite' | 'owner' = 'requestWrite',
  ): Promise<void> {
    const queueKey = this.householdIdsByTokenHash.get(caller.tokenHash) ?? caller.tokenHash;
    const householdId = await this.writeQueues.memo(queueKey).enqueue(() =>
      this.database.runTransaction(kind, async connection => {
        const session = await beginHouseholdWrite(connection, caller);
        await operation(connection, session);
        return session.actor.householdId;
      }),
    );
    this.householdIdsByTokenHash.set(caller.tokenHash, householdId);
    this.changeFeed.publish(householdId);
  }
}

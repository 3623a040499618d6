import type { Logger } from 'pino';
import type { ServerStorage } from '../storage';
import { createAccountStorage } from './accountStorage';
import { createAttachmentStorage } from './attachmentStorage';
import type { Database } from './Database';
import { createHouseholdStorage } from './householdStorage';
import { HouseholdTransactions } from './HouseholdTransactions';
import { createJobStorage } from './jobStorage';
import { createMembershipStorage } from './membershipStorage';
import { PostgresChangeFeed } from './PostgresChangeFeed';
import { createRateLimitStorage } from './rateLimitStorage';
import { createRowStorage } from './rowStorage';

/** Closing the storage also closes `database`. */
export async function createPostgresStorage(
  database: Database,
  logger: Logger,
): Promise<ServerStorage> {
  const changeFeed = new PostgresChangeFeed(database, logger);
  await changeFeed.connect();
  const transactions = new HouseholdTransactions(database, changeFeed);
  return {
    accounts: createAccountStorage(database, transactions),
    membership: createMembershipStorage(database, transactions),
    households: createHouseholdStorage(database, transactions, changeFeed),
    rows: createRowStorage(database, transactions),
    attachments: createAttachmentStorage(transactions),
    rateLimits: createRateLimitStorage(database),
    jobs: createJobStorage(database, changeFeed),
    changes: changeFeed,
    async checkHealth() {
      await database.query('select 1');
    },
    async close() {
      await changeFeed.close();
      await database.close();
    },
  };
}

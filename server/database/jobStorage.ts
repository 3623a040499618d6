import type { HouseholdJob, JobStorage } from '../storage';
import type { Database } from './Database';
import type { PostgresChangeFeed } from './PostgresChangeFeed';
import { PostgresStore } from './PostgresStore';

// A claim postpones the job by this interval, so a job that fails or whose process dies runs again.
const CLAIM_STATEMENT = `
  update households set next_job_at = $1::timestamptz + interval '30 seconds',
    previous_job_at = coalesce(previous_job_at, next_job_at)
  where id = (
    select id from households where next_job_at <= $1
    order by next_job_at limit 1 for update skip locked
  )
  returning id, previous_job_at as "previousJobAt"`;

// An expired invite is kept for a while, so that Join can say why the code fails. Its deletion
// reaches a phone only under a new version. A locked household waits for the next cleanup.
const INVITE_EXPIRY_STATEMENT = `
  with expired_invites as (
    select household_id, id from invites where expires_at < $1::timestamptz - interval '30 days'
  ), locked_households as (
    update households set version = version + 1
    where id in (
      select id from households where id in (select household_id from expired_invites)
      for no key update skip locked
    )
    returning id
  )
  delete from invites
  where (household_id, id) in (select household_id, id from expired_invites)
    and household_id in (select id from locked_households)`;

const EXPIRY_STATEMENTS = [
  'delete from sign_in_codes where expires_at < $1',
  'delete from rate_limits where resets_at < $1',
  INVITE_EXPIRY_STATEMENT,
  // A phone can lose a response and then stay offline for months.
  `delete from idempotency_keys where created_at < $1::timestamptz - interval '1 year'`,
];

interface ClaimedHousehold {
  id: string;
  previousJobAt: string;
}

const KEPT_TOMBSTONE_COUNT = 10_000;

async function deleteOldTombstones(database: Database): Promise<void> {
  const { rows } = await database.query<{ id: string }>(
    'select household_id as id from tombstones group by household_id having count(*) > $1',
    [KEPT_TOMBSTONE_COUNT],
  );
  for (const { id } of rows) {
    await database.query('select delete_old_tombstones($1, $2)', [id, KEPT_TOMBSTONE_COUNT]);
  }
}

export function createJobStorage(database: Database, changeFeed: PostgresChangeFeed): JobStorage {
  /** Returns whether the job changed a row. */
  function runJob(
    { id: householdId, previousJobAt }: ClaimedHousehold,
    now: Date,
    job: HouseholdJob,
  ): Promise<boolean> {
    return database.runTransaction('owner', async connection => {
      await connection.query('update households set version = version + 1 where id = $1', [
        householdId,
      ]);
      const store = new PostgresStore(connection, householdId);
      const nextJobAt = await job({ householdId, store, now, previousJobAt });
      await connection.query(
        'update households set next_job_at = $2, previous_job_at = $3 where id = $1',
        [householdId, nextJobAt, now],
      );
      return store.hasWritten;
    });
  }

  return {
    async runNextDueJob(now, job) {
      const [household] = (await database.query<ClaimedHousehold>(CLAIM_STATEMENT, [now])).rows;
      if (household === undefined) {
        return false;
      }
      if (await runJob(household, now, job)) {
        changeFeed.publish(household.id);
      }
      return true;
    },

    async deleteExpiredRows(now) {
      for (const statement of EXPIRY_STATEMENTS) {
        await database.query(statement, [now]);
      }
      await deleteOldTombstones(database);
    },
  };
}

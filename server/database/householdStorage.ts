import { MAX_APP_USER_COUNT } from '../../domain/crew/rows';
import type { HouseholdStorage } from '../storage';
import { insertSession } from './accountStorage';
import type { Database } from './Database';
import type { HouseholdTransactions } from './HouseholdTransactions';
import type { PostgresChangeFeed } from './PostgresChangeFeed';
import { authenticateAccount } from './requestSession';

export function createHouseholdStorage(
  database: Database,
  transactions: HouseholdTransactions,
  changeFeed: PostgresChangeFeed,
): HouseholdStorage {
  return {
    createHousehold: (caller, { name, displayName, country, region, timezone }) =>
      database.runTransaction('requestWrite', async connection => {
        await authenticateAccount(connection, caller);
        const { personId } = await connection.queryRow<{ personId: string }>(
          'select create_household($1, $2, $3, $4, $5) as "personId"',
          [name, displayName, country, region, timezone],
        );
        return personId;
      }),

    async joinHousehold({ code, displayName, session, isNewAccount }) {
      // One transaction, so that a refused join leaves no account behind.
      const joined = await database.runTransaction('owner', async connection => {
        if (isNewAccount) {
          await insertSession(connection, null, session);
        }
        await authenticateAccount(connection, session);
        return connection.queryRow<{
          householdId: string;
          personId: string;
          previousHouseholdId: string | null;
        }>(
          `select joined_household_id as "householdId", joined_person_id as "personId",
             previous_household_id as "previousHouseholdId"
           from join_household($1, $2, $3)`,
          [code, displayName, MAX_APP_USER_COUNT],
        );
      });
      changeFeed.publish(joined.householdId);
      if (joined.previousHouseholdId !== null) {
        changeFeed.publish(joined.previousHouseholdId);
      }
      return joined.personId;
    },

    setSubscription: (caller, { subscriptionStatus, subscriptionExpiresAt }) =>
      transactions.runWrite(caller, connection =>
        connection.query('select set_subscription($1, $2)', [
          subscriptionStatus,
          subscriptionExpiresAt,
        ]),
      ),
  };
}

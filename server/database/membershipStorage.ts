import { createMutationContext, type Actor } from '../../domain/core/mutation';
import { isAloneInHousehold } from '../../domain/crew/persons';
import { transferResponsibilities, type RemovePersonInput } from '../../domain/crew/removal';
import type { Caller, MembershipStorage } from '../storage';
import type { Connection } from './Connection';
import type { Database } from './Database';
import type { HouseholdTransactions } from './HouseholdTransactions';
import { PostgresStore } from './PostgresStore';
import { authenticateAccount } from './requestSession';

async function removePerson(
  connection: Connection,
  actor: Actor,
  input: RemovePersonInput,
  now: Date,
): Promise<void> {
  const store = new PostgresStore(connection, actor.householdId);
  await transferResponsibilities(store, createMutationContext(actor, now.toISOString()), input);
  await connection.query('select remove_person($1)', [input.id]);
}

/** Returns true, and deletes nothing, if the account has a household. */
async function deleteAccountWithoutHousehold(
  connection: Connection,
  caller: Caller,
): Promise<boolean> {
  const hasHousehold = await authenticateAccount(connection, caller);
  if (!hasHousehold) {
    await connection.query('select delete_account()');
  }
  return hasHousehold;
}

async function leaveAndDeleteAccount(
  connection: Connection,
  actor: Actor,
  now: Date,
): Promise<void> {
  const persons = await new PostgresStore(connection, actor.householdId).listRows('persons');
  if (!isAloneInHousehold(persons)) {
    await removePerson(connection, actor, { id: actor.personId, successorId: null }, now);
  }
  await connection.query('select delete_account()');
}

/** A removal edits tasks that a leaving Member may not, so it runs as the table owner. */
export function createMembershipStorage(
  database: Database,
  transactions: HouseholdTransactions,
): MembershipStorage {
  return {
    removePerson: (caller, input) =>
      transactions.runWrite(
        caller,
        (connection, { actor }) => removePerson(connection, actor, input, caller.now),
        'owner',
      ),

    transferOwnership: (caller, personId) =>
      transactions.runWrite(caller, connection =>
        connection.query('select transfer_ownership($1)', [personId]),
      ),

    async deleteAccount(caller) {
      const hasHousehold = await database.runTransaction('requestWrite', connection =>
        deleteAccountWithoutHousehold(connection, caller),
      );
      if (hasHousehold) {
        await transactions.runWrite(
          caller,
          (connection, { actor }) => leaveAndDeleteAccount(connection, actor, caller.now),
          'owner',
        );
      }
    },
  };
}

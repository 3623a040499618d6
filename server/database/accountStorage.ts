import type { Account, SignedInDevice } from '../../domain/accounts/account';
import { createNotFoundError } from '../../domain/core/errors';
import type { AccountStorage, NewSession, SignInCode } from '../storage';
import { createEmailInUseError } from '../storageErrors';
import type { Connection } from './Connection';
import type { Database } from './Database';
import type { HouseholdTransactions } from './HouseholdTransactions';
import { authenticateAccount } from './requestSession';

/** An `email` of null always creates an account. Returns the person's id, or null without a household. */
export async function insertSession(
  connection: Connection,
  email: string | null,
  session: NewSession,
): Promise<string | null> {
  const { personId } = await connection.queryRow<{ personId: string | null }>(
    `with account as (
       insert into accounts (email) values ($1)
       on conflict (email) do update set email = excluded.email
       returning *
     ), session as (
       insert into sessions (token_hash, account_id, device_name, created_at)
       select $2, id, $3, $4 from account
     )
     select case when household_id is not null then person_id end as "personId" from account`,
    [email, session.tokenHash, session.deviceName, session.now],
  );
  return personId;
}

async function readAccount(connection: Connection, tokenHash: string): Promise<Account> {
  const account = await connection.queryRow<Omit<Account, 'sessions'>>(
    'select email, get_current_person_id() as "personId" from accounts where id = get_current_account_id()',
    [],
  );
  const sessions = await connection.query<SignedInDevice>(
    `select id, device_name as "deviceName", created_at as "createdAt", token_hash = $1 as "isCurrent"
     from sessions where account_id = get_current_account_id() order by created_at desc`,
    [tokenHash],
  );
  return { ...account, sessions: sessions.rows };
}

async function updateEmail(connection: Connection, email: string): Promise<void> {
  await connection.query('delete from accounts where email = $1 and household_id is null', [email]);
  const otherAccounts = await connection.query(
    'select from accounts where email = $1 and id <> get_current_account_id()',
    [email],
  );
  if (otherAccounts.rowCount !== 0) {
    throw createEmailInUseError();
  }
  await connection.query('update accounts set email = $1 where id = get_current_account_id()', [
    email,
  ]);
  await connection.query(
    `update persons set has_email = true
     where household_id = get_current_household_id() and id = get_current_person_id()`,
  );
}

async function deleteOwnSession(connection: Connection, sessionId: string): Promise<void> {
  const { rowCount } = await connection.query(
    'delete from sessions where id = $1 and account_id = get_current_account_id()',
    [sessionId],
  );
  if (rowCount === 0) {
    throw createNotFoundError('sessions', sessionId);
  }
}

/** The request role has no access to these tables, so every statement runs as their owner. */
export function createAccountStorage(
  database: Database,
  transactions: HouseholdTransactions,
): AccountStorage {
  return {
    async saveSignInCode(email, codeHash, expiresAt) {
      await database.query(
        `insert into sign_in_codes (email, code_hash, expires_at) values ($1, $2, $3)
         on conflict (email) do update set code_hash = $2, expires_at = $3, attempt_count = 0`,
        [email, codeHash, expiresAt],
      );
    },

    async countSignInAttempt(email) {
      const { rows } = await database.query<SignInCode>(
        `update sign_in_codes set attempt_count = attempt_count + 1 where email = $1
         returning expires_at as "expiresAt", attempt_count as "attemptCount"`,
        [email],
      );
      return rows[0] ?? null;
    },

    async deleteSignInCode(email, codeHash) {
      const { rowCount } = await database.query(
        'delete from sign_in_codes where email = $1 and code_hash = $2',
        [email, codeHash],
      );
      return rowCount === 1;
    },

    createSession: (email, session) => insertSession(database, email, session),

    async deleteSession(tokenHash) {
      await database.query('delete from sessions where token_hash = $1', [tokenHash]);
    },

    getAccount: caller =>
      database.runTransaction('owner', async connection => {
        await authenticateAccount(connection, caller);
        return readAccount(connection, caller.tokenHash);
      }),

    setEmail: (caller, email) =>
      transactions.runWrite(caller, connection => updateEmail(connection, email), 'owner'),

    revokeSession: (caller, sessionId) =>
      transactions.runWrite(caller, connection => deleteOwnSession(connection, sessionId), 'owner'),
  };
}

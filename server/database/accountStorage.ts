import type { AccountStorage, NewSession, SignInCode } from '../storage';
import type { Connection } from './Connection';
import type { Database } from './Database';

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

export function createAccountStorage(database: Database): AccountStorage {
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
  };
}

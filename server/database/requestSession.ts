import type { Actor } from '../../domain/core/mutation';
import { getSubscriptionStatus, type Subscription } from '../../domain/subscription/status';
import type { Caller } from '../storage';
import { createNoHouseholdError } from '../storageErrors';
import type { Connection } from './Connection';

export interface RequestSession {
  actor: Actor;
  version: number;
  accessVersion: number;
}

type SessionRow = (Actor & Subscription & Omit<RequestSession, 'actor'>) | { householdId: null };

const SESSION_COLUMNS = `household_id as "householdId", person_id as "personId", role, timezone,
  subscription_status as "subscriptionStatus", subscription_expires_at as "subscriptionExpiresAt",
  version, access_version as "accessVersion"`;

function toRequestSession(row: SessionRow, now: Date): RequestSession {
  if (row.householdId === null) {
    throw createNoHouseholdError();
  }
  const { version, accessVersion, subscriptionExpiresAt, ...actor } = row;
  return {
    actor: { ...actor, subscriptionStatus: getSubscriptionStatus(row, now) },
    version,
    accessVersion,
  };
}

/** Sets the current account. Returns whether it has a household. */
export async function authenticateAccount(
  connection: Connection,
  caller: Caller,
): Promise<boolean> {
  const { hasHousehold } = await connection.queryRow<{ hasHousehold: boolean }>(
    'select household_id is not null as "hasHousehold" from authenticate_session($1, $2)',
    [caller.tokenHash, caller.now],
  );
  return hasHousehold;
}

async function querySession(
  connection: Connection,
  functionName: string,
  { tokenHash, now }: Caller,
): Promise<RequestSession> {
  const statement = `select ${SESSION_COLUMNS} from ${functionName}($1, $2)`;
  return toRequestSession(await connection.queryRow<SessionRow>(statement, [tokenHash, now]), now);
}

export function beginHouseholdRead(
  connection: Connection,
  caller: Caller,
): Promise<RequestSession> {
  return querySession(connection, 'authenticate_session', caller);
}

export function beginHouseholdWrite(
  connection: Connection,
  caller: Caller,
): Promise<RequestSession> {
  return querySession(connection, 'begin_household_write', caller);
}

const SYNC_SESSION_STATEMENT = `
  select ${SESSION_COLUMNS}, array(
    select table_name from table_versions where household_id = session.household_id and version > $3
  ) as "tableNames"
  from authenticate_session($1, $2) as session`;

/** In the same round trip, lists the tables that changed after `cursorVersion`. */
export async function beginSync(
  connection: Connection,
  { tokenHash, now }: Caller,
  cursorVersion: number,
): Promise<{ session: RequestSession; tableNames: string[] }> {
  const { tableNames, ...row } = await connection.queryRow<SessionRow & { tableNames: string[] }>(
    SYNC_SESSION_STATEMENT,
    [tokenHash, now, cursorVersion],
  );
  return { session: toRequestSession(row, now), tableNames };
}

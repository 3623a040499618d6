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

async function querySession(
  connection: Connection,
  statement: string,
  caller: Caller,
): Promise<RequestSession> {
  const row = await connection.queryRow<SessionRow>(statement, [caller.tokenHash, caller.now]);
  if (row.householdId === null) {
    throw createNoHouseholdError();
  }
  const { version, accessVersion, subscriptionExpiresAt, ...actor } = row;
  return {
    actor: { ...actor, subscriptionStatus: getSubscriptionStatus(row, caller.now) },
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

export function beginHouseholdRead(
  connection: Connection,
  caller: Caller,
): Promise<RequestSession> {
  return querySession(
    connection,
    `select ${SESSION_COLUMNS} from authenticate_session($1, $2)`,
    caller,
  );
}

export function beginHouseholdWrite(
  connection: Connection,
  caller: Caller,
): Promise<RequestSession> {
  return querySession(
    connection,
    `select ${SESSION_COLUMNS} from begin_household_write($1, $2)`,
    caller,
  );
}

import { RequestError } from '../domain/core/errors';
import type { Idempotency } from './storage';

export function createNoHouseholdError(): RequestError {
  return new RequestError(403, 'household_required', 'the account must create or join a household');
}

/** Acknowledging a different request under a used key would silently discard that request. */
export function assertSameRequest(idempotency: Idempotency, storedRequestHash: string): void {
  if (storedRequestHash !== idempotency.requestHash) {
    const message = `Idempotency-Key (${idempotency.key}) was used for a different request`;
    throw new RequestError(409, 'idempotency_key_reused', message);
  }
}

export function createEmailInUseError(): RequestError {
  return new RequestError(409, 'email_in_use', 'email belongs to another account');
}

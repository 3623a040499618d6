import { randomInt } from 'node:crypto';
import { removeCodeSeparators } from '../../domain/accounts/inputs';
import { calculateHash } from '../auth/secrets';
import type { Database } from '../database/Database';
import type { ReceiptVerifier } from './receiptVerifier';

// Without 0, 1, I and O, which people confuse. Sixteen characters carry 80 bits.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

function createCharacterGroup(): string {
  return Array.from({ length: 4 }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}

function hashActivationCode(code: string): string {
  return calculateHash(removeCodeSeparators(code).toUpperCase());
}

export async function createActivationCode(database: Database): Promise<string> {
  const code = Array.from({ length: 4 }, createCharacterGroup).join('-');
  await database.query('insert into activation_codes (code_hash) values ($1)', [
    hashActivationCode(code),
  ]);
  return code;
}

/** The receipt is a one-time activation code that is worth one year. */
export function createActivationCodeVerifier(database: Database): ReceiptVerifier {
  return {
    async verifyReceipt(receipt, householdId, now) {
      const { paidUntil } = await database.queryRow<{ paidUntil: string | null }>(
        'select redeem_activation_code($1, $2, $3) as "paidUntil"',
        [hashActivationCode(receipt), householdId, now],
      );
      return paidUntil === null
        ? null
        : { subscriptionStatus: 'active', subscriptionExpiresAt: paidUntil };
    },
  };
}

import { DAY_MS } from '../../domain/dates/durations';
import type { ReceiptVerifier } from '../../server/billing/receiptVerifier';

export type FakeReceiptStatus = 'active' | 'grace' | 'expired';

export function createFakeReceipt(status: FakeReceiptStatus): string {
  return `fake-${status}`;
}

const REMAINING_DAY_COUNTS = new Map([
  [createFakeReceipt('active'), 365],
  [createFakeReceipt('grace'), -3],
  [createFakeReceipt('expired'), -30],
]);

export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt, _householdId, now) {
    const dayCount = REMAINING_DAY_COUNTS.get(receipt);
    if (dayCount === undefined) {
      return null;
    }
    // The server advances the status from the expiry.
    return {
      subscriptionStatus: 'active',
      subscriptionExpiresAt: new Date(now.getTime() + dayCount * DAY_MS).toISOString(),
    };
  },
};

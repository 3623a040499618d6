import { RequestError } from '../../domain/core/errors';
import { activationCodeBilling } from '../../src/adapters/activationCodeBilling';
import type { Billing } from '../../src/services/billing';
import { createFakeReceipt } from './fakeReceipts';

export const BILLING_OUTCOMES = ['active', 'grace', 'expired', 'failure', 'timeout'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const FAKE_TIMEOUT_MS = 1_500;

export function createFakeBilling(getOutcome: () => BillingOutcome): Billing {
  async function createReceipt(): Promise<string> {
    const outcome = getOutcome();
    if (outcome === 'failure') {
      throw new RequestError(502, 'billing_failed', 'the fake billing outcome is failure');
    }
    if (outcome === 'timeout') {
      await new Promise(resolve => setTimeout(resolve, FAKE_TIMEOUT_MS));
      throw new RequestError(504, 'billing_timeout', 'the fake billing outcome is timeout');
    }
    return createFakeReceipt(outcome);
  }

  return {
    getPlan: async () => ({ period: 'year', priceCents: 5_900 }),
    purchasePlan: createReceipt,
    restorePurchase: createReceipt,
    getStatus: activationCodeBilling.getStatus,
  };
}

import type { Plan, Subscription } from '../../domain/subscription/status';
import type { ApiClient } from '../api/ApiClient';

export interface PurchasePrompts {
  /** Resolves null when the Owner cancels. */
  requestActivationCode: () => Promise<string | null>;
}

/** A receipt activates nothing until the server has verified it. */
export interface Billing {
  getPlan: (api: ApiClient) => Promise<Plan>;
  /** Resolves with a receipt, or null when the Owner cancels. */
  purchasePlan: (prompts: PurchasePrompts) => Promise<string | null>;
  /** Resolves with the receipt of an earlier purchase, or null if only the server holds it. */
  restorePurchase: () => Promise<string | null>;
  getStatus: (api: ApiClient) => Promise<Subscription>;
}

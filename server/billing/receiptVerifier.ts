import type { Subscription } from '../../domain/subscription/status';

export interface ReceiptVerifier {
  /** Returns null when `receipt` is invalid or belongs to another household. */
  verifyReceipt(receipt: string, householdId: string, now: Date): Promise<Subscription | null>;
}

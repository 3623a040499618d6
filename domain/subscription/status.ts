import { RequestError } from '../core/errors';
import { DAY_MS } from '../dates/durations';

export const SUBSCRIPTION_STATUSES = ['none', 'active', 'grace', 'expired'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

const GRACE_PERIOD_MS = 14 * DAY_MS;

export interface Subscription {
  subscriptionStatus: SubscriptionStatus;
  /** The end of the paid period. The grace period follows it. */
  subscriptionExpiresAt: string | null;
}

export interface Plan {
  period: 'year';
  priceCents: number | null;
}

export function getGraceEnd(subscriptionExpiresAt: string): Date {
  return new Date(Date.parse(subscriptionExpiresAt) + GRACE_PERIOD_MS);
}

/** Advances the stored status to `now`, so that access does not depend on when a job last ran. */
export function getSubscriptionStatus(subscription: Subscription, now: Date): SubscriptionStatus {
  const { subscriptionStatus, subscriptionExpiresAt } = subscription;
  if (subscriptionExpiresAt === null || !isWritable(subscriptionStatus)) {
    return subscriptionStatus;
  }
  if (now >= getGraceEnd(subscriptionExpiresAt)) {
    return 'expired';
  }
  return now >= new Date(subscriptionExpiresAt) ? 'grace' : subscriptionStatus;
}

export function isWritable(status: SubscriptionStatus): boolean {
  return status === 'active' || status === 'grace';
}

export function assertWritable(status: SubscriptionStatus): void {
  if (!isWritable(status)) {
    throw new RequestError(
      403,
      'subscription_expired',
      `subscriptionStatus (${status}) allows no writes`,
    );
  }
}

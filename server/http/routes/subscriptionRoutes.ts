import { RequestError } from '../../../domain/core/errors';
import { requireRow } from '../../../domain/core/store';
import { assertOwner } from '../../../domain/crew/persons';
import { receiptInputSchema } from '../../../domain/subscription/inputs';
import { getSubscriptionStatus, type Subscription } from '../../../domain/subscription/status';
import { limitFailedAttempts } from '../../auth/rateLimits';
import type { ServerDependencies } from '../../dependencies';
import type { ApiRequest } from '../ApiRequest';
import type { Route } from '../router';

export function createSubscriptionRoutes(dependencies: ServerDependencies): Route[] {
  const { storage, receiptVerifier, plan } = dependencies;

  function getSubscription(request: ApiRequest): Promise<Subscription> {
    return storage.rows.runRead(
      request.getCaller(),
      async (store, { householdId, subscriptionStatus }) => {
        const { subscriptionExpiresAt } = await requireRow(store, 'households', householdId);
        return { subscriptionStatus, subscriptionExpiresAt };
      },
    );
  }

  async function verifyReceipt(
    receipt: string,
    householdId: string,
    now: Date,
  ): Promise<Subscription> {
    const subscription = await receiptVerifier.verifyReceipt(receipt, householdId, now);
    if (subscription === null) {
      throw new RequestError(
        400,
        'receipt_invalid',
        'receipt is unknown or belongs to another household',
      );
    }
    return { ...subscription, subscriptionStatus: getSubscriptionStatus(subscription, now) };
  }

  async function submitReceipt(request: ApiRequest): Promise<Subscription> {
    const caller = request.getCaller();
    const { receipt } = await request.readInput(receiptInputSchema);
    const actor = await storage.rows.runRead(caller, (_store, currentActor) =>
      Promise.resolve(currentActor),
    );
    assertOwner(actor);
    const subscription = await limitFailedAttempts(
      dependencies,
      'failedReceiptsPerHousehold',
      actor.householdId,
      () => verifyReceipt(receipt, actor.householdId, request.now),
    );
    await storage.households.setSubscription(caller, subscription);
    return subscription;
  }

  return [
    { method: 'GET', path: '/plan', handle: () => Promise.resolve(plan) },
    { method: 'GET', path: '/household/subscription', handle: getSubscription },
    { method: 'PUT', path: '/household/subscription', handle: submitReceipt },
  ];
}

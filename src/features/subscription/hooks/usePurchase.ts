import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { RequestError } from '../../../../domain/core/errors';
import { isWritable, type Subscription } from '../../../../domain/subscription/status';
import type { PurchasePrompts } from '../../../services/billing';
import { useServices } from '../../../services/ServicesContext';
import { usePersonSession } from '../../../session/sessionContexts';

export type PurchaseAction = 'purchase' | 'restore';

export function usePurchase(
  prompts: PurchasePrompts,
  onActivated: () => void,
): UseMutationResult<void, Error, PurchaseAction> {
  const { billing } = useServices();
  const { api, syncLoop } = usePersonSession();

  async function runAction(action: PurchaseAction): Promise<void> {
    const receipt = await (action === 'purchase'
      ? billing.purchasePlan(prompts)
      : billing.restorePurchase());
    const isCancelled = action === 'purchase' && receipt === null;
    if (isCancelled) {
      return;
    }
    const { subscriptionStatus } =
      receipt === null
        ? await billing.getStatus(api)
        : await api.sendRequest<Subscription>({
            method: 'PUT',
            path: '/household/subscription',
            body: { receipt },
          });
    await syncLoop.requestSync();
    if (!isWritable(subscriptionStatus)) {
      throw new RequestError(
        404,
        'no_current_purchase',
        `subscriptionStatus is ${subscriptionStatus}`,
      );
    }
    onActivated();
  }

  return useMutation({ mutationFn: runAction });
}

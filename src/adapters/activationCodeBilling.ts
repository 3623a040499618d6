import type { Billing } from '../services/billing';

/** The receipt is an activation code that the Owner obtains from the server's operator. */
export const activationCodeBilling: Billing = {
  getPlan: api => api.sendRequest({ method: 'GET', path: '/plan' }),
  purchasePlan: prompts => prompts.requestActivationCode(),
  restorePurchase: () => Promise.resolve(null),
  getStatus: api => api.sendRequest({ method: 'GET', path: '/household/subscription' }),
};

import { PaywallScreen } from './screens/PaywallScreen';

export type SubscriptionRouteParams = { Paywall: undefined };

export const subscriptionScreens = { Paywall: PaywallScreen };

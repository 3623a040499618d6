import { getSubscriptionStatus } from '../status';

const SUBSCRIPTION = {
  subscriptionStatus: 'active',
  subscriptionExpiresAt: '2027-03-01T00:00:00.000Z',
};

it.each([
  ['2027-02-28T23:59:59Z', 'active'],
  ['2027-03-01T00:00:00Z', 'grace'],
  ['2027-03-14T23:59:59Z', 'grace'],
  ['2027-03-15T00:00:00Z', 'expired'],
])('at %s the status is %s', (instant, expectedStatus) => {
  expect(getSubscriptionStatus(SUBSCRIPTION, new Date(instant))).toBe(expectedStatus);
});

import { calculateTripTotals, getTripStatus, isOverBudget } from '../trips';

const TRIP = {
  id: 'trip',
  startDate: '2027-01-15',
  endDate: '2027-01-22',
  completedAt: null,
  budgetCents: 50_000,
};

it.each([
  ['2027-01-14', 'upcoming'],
  ['2027-01-15', 'current'],
  ['2027-01-22', 'current'],
  ['2027-01-23', 'ended'],
])('on %s the status is %s', (today, expectedStatus) => {
  expect(getTripStatus(TRIP, today)).toBe(expectedStatus);
});

it('reports a trip that was completed early as completed', () => {
  expect(getTripStatus({ ...TRIP, completedAt: '2027-01-19T00:00:00.000Z' }, '2027-01-20')).toBe(
    'completed',
  );
});

it("sums only the trip's own transactions, down to a negative remainder", () => {
  const transactions = [
    { tripId: 'trip', amountCents: 12_000 },
    { tripId: 'trip', amountCents: 42_050 },
    { tripId: null, amountCents: 999 },
  ];
  expect(calculateTripTotals(TRIP, transactions)).toEqual({
    budgetCents: 50_000,
    spentCents: 54_050,
    remainingCents: -4_050,
  });
});

it('does not report a trip without a budget as over budget', () => {
  expect(isOverBudget({ budgetCents: 0, spentCents: 100, remainingCents: -100 })).toBe(false);
});

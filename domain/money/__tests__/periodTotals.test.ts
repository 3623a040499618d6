import { TODAY } from '../../../dev/storybook/fixtures';
import {
  buildBudgetLine,
  buildTransaction,
  HOUSEHOLD_BUDGET,
  PERSONAL_BUDGET,
  SHARED_DINNER,
} from '../../../dev/storybook/moneyFixtures';
import { getPeriodRange } from '../periods';
import { calculatePeriodTotals } from '../periodTotals';

const GROCERIES = buildBudgetLine('Groceries', 50_000);

function calculateTotals(transactions, lines = [GROCERIES], budget = HOUSEHOLD_BUDGET) {
  return calculatePeriodTotals(budget, lines, transactions, getPeriodRange(budget, TODAY));
}

it.each([
  ['week', '2027-01-17', '2027-01-11', '2027-01-17'],
  ['fortnight', '2027-01-07', '2027-01-07', '2027-01-20'],
  ['fortnight', '2027-01-06', '2026-12-24', '2027-01-06'],
  ['fortnight', '2027-04-14', '2027-04-01', '2027-04-14'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
])('gives the %s that contains %s the range %s to %s', (period, date, startDate, endDate) => {
  expect(getPeriodRange({ period, anchorDate: '2027-01-07' }, date)).toEqual({
    startDate,
    endDate,
  });
});

it('counts the first and last day of the period, and no other period', () => {
  const dates = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'];
  const transactions = dates.map(date => buildTransaction('Groceries', 30_000, { date }));
  expect(calculateTotals(transactions)).toMatchObject({
    spentCents: 60_000,
    remainingCents: -10_000,
  });
});

it('groups spending without a line as Other', () => {
  const transactions = [
    buildTransaction('groceries', 100),
    buildTransaction('Vet', 20),
    buildTransaction('Gifts', 3),
  ];
  expect(calculateTotals(transactions).categories).toMatchObject([
    { category: 'Groceries', spentCents: 100 },
    { category: 'Other', spentCents: 23, limitCents: null },
  ]);
});

it('counts spending without a line toward a line named Other', () => {
  expect(
    calculateTotals([buildTransaction('Vet', 20)], [buildBudgetLine('Other', 500)]).categories,
  ).toMatchObject([{ spentCents: 20, limitCents: 500 }]);
});

it("counts spending under a line's former name", () => {
  const lines = [{ ...GROCERIES, formerCategories: ['Food'] }];
  expect(calculateTotals([buildTransaction('Food', 700)], lines).categories).toMatchObject([
    { category: 'Groceries', spentCents: 700 },
  ]);
});

it("omits a personal budget's shared cost from the household's totals", () => {
  expect(calculateTotals([SHARED_DINNER]).spentCents).toBe(0);
});

it("counts only the owner's share toward a personal budget", () => {
  expect(calculateTotals([SHARED_DINNER], [], PERSONAL_BUDGET).spentCents).toBe(3_334);
});

it('counts the whole of a shared cost toward the household budget', () => {
  expect(calculateTotals([{ ...SHARED_DINNER, budgetId: HOUSEHOLD_BUDGET.id }]).spentCents).toBe(
    10_000,
  );
});

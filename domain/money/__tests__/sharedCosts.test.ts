import fc from 'fast-check';
import { MAX_AMOUNT_CENTS, sumCents } from '../amount';
import { calculateBalanceCents, calculateDebts, selectOwnDebts } from '../balances';
import { canReadRepayment, canReadTransaction } from '../permissions';
import { calculateEqualShares } from '../shares';

const PERSON_IDS = ['jo', 'kit', 'leo', 'mia', 'sam'];
const OPTIONS = { seed: 7 };

const personIds = fc.constantFrom(...PERSON_IDS);
const amounts = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });
const costs = fc
  .record({
    amountCents: amounts,
    paidBy: personIds,
    createdBy: personIds,
    sharedWith: fc.shuffledSubarray(PERSON_IDS, { minLength: 1 }),
  })
  .map(cost => ({ ...cost, tripId: null, shareCents: calculateEqualShares(cost) }));
const repayments = fc
  .record({ amountCents: amounts, paidBy: personIds, paidTo: personIds })
  .filter(({ paidBy, paidTo }) => paidBy !== paidTo);

function assertForHistories(predicate) {
  fc.assert(fc.property(fc.array(costs), fc.array(repayments), personIds, predicate), OPTIONS);
}

it.each([
  [
    ['sam', 'jo', 'mia'],
    [3334, 3333, 3333],
  ],
  [
    ['jo', 'sam', 'mia'],
    [3333, 3334, 3333],
  ],
  [
    ['mia', 'jo', 'sam'],
    [3333, 3333, 3334],
  ],
])('gives the payer the remainder of $100 split among %j', (sharedWith, expectedCents) => {
  expect(calculateEqualShares({ amountCents: 10_000, paidBy: 'sam', sharedWith })).toEqual(
    expectedCents,
  );
});

it('assigns the remainder in id order when the payer bears no share', () => {
  expect(
    calculateEqualShares({ amountCents: 101, paidBy: 'sam', sharedWith: ['mia', 'jo'] }),
  ).toEqual([50, 51]);
});

it('produces shares that sum to the amount', () => {
  fc.assert(
    fc.property(costs, cost => sumCents(cost.shareCents) === cost.amountCents),
    OPTIONS,
  );
});

it('produces shares that differ by at most one cent', () => {
  fc.assert(
    fc.property(costs, ({ shareCents }) => Math.max(...shareCents) - Math.min(...shareCents) <= 1),
    OPTIONS,
  );
});

it('nets costs in both directions and repayments into one debt', () => {
  const transactions = [
    { paidBy: 'sam', sharedWith: ['sam', 'jo'], shareCents: [6_000, 6_000] },
    { paidBy: 'jo', sharedWith: ['sam'], shareCents: [1_500] },
  ];
  expect(
    calculateDebts(transactions, [{ paidBy: 'jo', paidTo: 'sam', amountCents: 2_000 }]),
  ).toEqual([{ debtorId: 'jo', creditorId: 'sam', amountCents: 2_500 }]);
});

it('produces balances that sum to zero', () => {
  assertForHistories((allCosts, allRepayments) => {
    const debts = calculateDebts(allCosts, allRepayments);
    expect(sumCents(PERSON_IDS.map(id => calculateBalanceCents(debts, id)))).toBe(0);
  });
});

it('leaves no debt once each one is repaid', () => {
  assertForHistories((allCosts, allRepayments) => {
    const finalRepayments = calculateDebts(allCosts, allRepayments).map(debt => ({
      paidBy: debt.debtorId,
      paidTo: debt.creditorId,
      amountCents: debt.amountCents,
    }));
    expect(calculateDebts(allCosts, [...allRepayments, ...finalRepayments])).toEqual([]);
  });
});

it("computes a person's debts correctly from only the rows that they read", () => {
  assertForHistories((allCosts, allRepayments, personId) => {
    const readableDebts = calculateDebts(
      allCosts.filter(cost => canReadTransaction(cost, [personId])),
      allRepayments.filter(repayment => canReadRepayment(repayment, [personId])),
    );
    expect(selectOwnDebts(readableDebts, [personId])).toEqual(
      selectOwnDebts(calculateDebts(allCosts, allRepayments), [personId]),
    );
  });
});

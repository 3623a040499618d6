import {
  HOUSEHOLD_BUDGET,
  HOUSEHOLD_LINES,
  MONEY_VIEWER,
  SHARED_TICKETS,
} from '../../../../dev/storybook/moneyFixtures';
import { saveBudgetChanges } from '../budgetForm';
import {
  buildTransactionInput,
  pickTransactionChanges,
  transactionFormSchema,
} from '../transactionForm';

describe('saveBudgetChanges', () => {
  const [groceries, bills] = HOUSEHOLD_LINES;

  async function listMutations(editedLines) {
    const mutate = jest.fn();
    const lines = editedLines.map(({ id, category, limitCents }) => ({
      lineId: id,
      category,
      limitCents,
    }));
    await saveBudgetChanges(mutate, HOUSEHOLD_BUDGET, [groceries, bills], {
      ...HOUSEHOLD_BUDGET,
      lines,
    });
    return mutate.mock.calls;
  }

  it('sends nothing for an unchanged budget', async () => {
    expect(await listMutations([groceries, bills])).toEqual([]);
  });

  it('renames a line in place', async () => {
    expect(await listMutations([{ ...groceries, category: 'Food' }, bills])).toEqual([
      ['updateBudgetLine', { id: groceries.id, category: 'Food' }],
    ]);
  });

  it('keeps the stored line of a category that was removed and added again', async () => {
    expect(await listMutations([{ ...bills, id: 'new', limitCents: 1 }])).toMatchObject([
      ['deleteBudgetLine', { id: groceries.id }],
      ['setBudgetLine', { category: 'Bills', limitCents: 1 }],
    ]);
  });
});

describe('pickTransactionChanges', () => {
  function pickChanges(editedFields) {
    const input = { ...buildTransactionInput(MONEY_VIEWER, SHARED_TICKETS), ...editedFields };
    return pickTransactionChanges(SHARED_TICKETS, transactionFormSchema.parse(input));
  }

  it('omits the split when only the note changed', () => {
    expect(pickChanges({ note: 'Gig' })).toEqual({ note: 'Gig' });
  });

  it('holds only sharedWith when sharing stops, so that it counts as unsharing', () => {
    expect(pickChanges({ isShared: false })).toEqual({ sharedWith: [] });
  });

  it('holds the amount and participants with changed shares', () => {
    expect(pickChanges({ splitMethod: 'equalShares' })).toEqual({
      amountCents: 18_000,
      sharedWith: SHARED_TICKETS.sharedWith,
      shareCents: [9_000, 9_000],
    });
  });
});

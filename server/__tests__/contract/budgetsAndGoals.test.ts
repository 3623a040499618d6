import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createTestHousehold } from '../../../dev/harness/households';
import {
  addBudget,
  addContribution,
  addGoal,
  addRepayment,
  addTransaction,
} from '../../../dev/harness/money';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';
import { createId } from '../../../domain/core/ids';
import { deriveBudgetId } from '../../../domain/money/budgets';

const SCOPED_COLLECTIONS = [
  'budgets',
  'budgetLines',
  'transactions',
  'savingsGoals',
  'savingsContributions',
];

describe.each(STORAGE_KINDS)('budgets and goals on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  let owner, member;

  beforeEach(async () => {
    ({ owner, member } = await createTestHousehold(server));
  });

  describe("a Member's personal rows", () => {
    let budgetId, goalId;

    beforeEach(async () => {
      budgetId = await addBudget(member, 'personal');
      goalId = await addGoal(member, 'personal');
      await addTransaction(member, { budgetId, paidBy: owner.personId });
    });

    it("are absent from the Owner's sync", async () => {
      const { rows } = await owner.sync();
      expect(SCOPED_COLLECTIONS.flatMap(collection => rows[collection])).toEqual([]);
    });

    it.each(SCOPED_COLLECTIONS)('return 404 to the Owner in %s', async collection => {
      const [{ id }] = await member.listRows(collection);
      await expect(owner.getRow(collection, id)).rejects.toMatchObject({ status: 404 });
    });

    it("refuse the Owner's spending with 404", async () => {
      await expect(addTransaction(owner, { budgetId })).rejects.toMatchObject({ status: 404 });
    });

    it("refuse the Owner's contribution with 404", async () => {
      await expect(addContribution(owner, { goalId, amountCents: 1 })).rejects.toMatchObject({
        status: 404,
      });
    });
  });

  it("returns 403 for the derived id of another person's budget", async () => {
    const id = deriveBudgetId('personal', member);
    await expect(addBudget(owner, 'personal', { id })).rejects.toMatchObject({ status: 403 });
  });

  describe('the household budget', () => {
    let budgetId;

    beforeEach(async () => {
      budgetId = await addBudget(owner, 'household');
    });

    it.each(['createBudget', 'updateBudget', 'deleteBudget'])(
      'refuses %s by a Member',
      async name => {
        const input = {
          id: budgetId,
          period: 'week',
          ...(name === 'createBudget' && { scope: 'household' }),
        };
        await expect(member.mutate(name, input)).rejects.toMatchObject({ status: 403 });
      },
    );

    it('refuses a line from a Member', async () => {
      const line = { id: createId(), budgetId, category: 'Fuel', limitCents: 1 };
      await expect(member.mutate('setBudgetLine', line)).rejects.toMatchObject({ status: 403 });
    });

    it('cannot be created twice under different ids', async () => {
      await expect(addBudget(owner, 'household')).rejects.toMatchObject({ status: 409 });
    });

    it("lets the Owner edit a Member's spending", async () => {
      const id = await addTransaction(member, { budgetId });
      await owner.mutate('updateTransaction', { id, amountCents: 750 });
      expect(await member.getRow('transactions', id)).toMatchObject({ amountCents: 750 });
    });

    it("does not let a Member delete the Owner's spending", async () => {
      const id = await addTransaction(owner, { budgetId });
      await expect(member.mutate('deleteTransaction', { id })).rejects.toMatchObject({
        status: 403,
      });
    });

    it("keeps a renamed line's former name", async () => {
      const [{ id }] = await owner.listRows('budgetLines');
      await owner.mutate('updateBudgetLine', { id, category: 'Food' });
      expect(await member.getRow('budgetLines', id)).toMatchObject({
        category: 'Food',
        formerCategories: ['Groceries'],
      });
    });

    it('is deleted with its spending, except shared costs', async () => {
      await addTransaction(member, { budgetId });
      const id = await addTransaction(member, { budgetId, sharedWith: [owner.personId] });
      await owner.mutate('deleteBudget', { id: budgetId });
      expect(await member.listRows('transactions')).toMatchObject([{ id, budgetId: null }]);
    });
  });

  describe('a household goal', () => {
    let goalId;

    beforeEach(async () => {
      goalId = await addGoal(owner, 'household');
    });

    it('reports contributions less withdrawals as savedCents', async () => {
      await addContribution(member, { goalId, amountCents: 5_000 });
      await addContribution(member, { goalId, amountCents: 2_000, isWithdrawal: true });
      expect(await owner.getRow('savingsGoals', goalId)).toMatchObject({ savedCents: 13_000 });
    });

    it.each([
      ['updateSavingsContribution', 10_001],
      ['deleteSavingsContribution', 10_000],
    ])('recalculates savedCents after %s', async (name, savedCents) => {
      const id = await addContribution(member, { goalId, amountCents: 5_000 });
      await member.mutate(name, { id, amountCents: 1 });
      expect(await owner.getRow('savingsGoals', goalId)).toMatchObject({ savedCents });
    });

    it('is not editable by a Member who did not create it', async () => {
      await expect(
        member.mutate('updateSavingsGoal', { id: goalId, name: 'Boat' }),
      ).rejects.toMatchObject({ status: 403 });
    });

    it("is deleted by its creator with everyone's contributions", async () => {
      const id = await addGoal(member, 'household');
      await addContribution(owner, { goalId: id, amountCents: 5_000 });
      await member.mutate('deleteSavingsGoal', { id });
      expect(await owner.listRows('savingsContributions')).toMatchObject([{ goalId }]);
    });
  });

  it.each([-1, 10_000_001, 1.5])('returns 400 for %d cents in every amount field', async cents => {
    const goalId = await addGoal(owner, 'household');
    const results = await Promise.allSettled([
      addBudget(owner, 'personal', { lines: [{ category: 'Fuel', limitCents: cents }] }),
      addTransaction(owner, { amountCents: cents }),
      addGoal(owner, 'personal', { targetCents: cents }),
      addGoal(owner, 'personal', { savedCents: cents }),
      addContribution(owner, { goalId, amountCents: cents }),
      addRepayment(owner, { paidTo: member.personId, amountCents: cents }),
    ]);
    expect(results.map(result => result.reason?.status)).toEqual([400, 400, 400, 400, 400, 400]);
  });
});

import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import {
  addManagedPerson,
  addMember,
  createTestHousehold,
  setSubscription,
} from '../../../dev/harness/households';
import { addBudget, addRepayment, addTransaction } from '../../../dev/harness/money';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';
import { createId } from '../../../domain/core/ids';

describe.each(STORAGE_KINDS)('shared costs on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  let owner, jo, mia, sharedWith;

  beforeEach(async () => {
    ({ owner, member: jo } = await createTestHousehold(server));
    mia = await addMember(owner, 'Mia');
    sharedWith = [mia.personId, jo.personId];
  });

  it('stores equal shares by default, with the remainder for the payer', async () => {
    await addTransaction(jo, { amountCents: 10_000, sharedWith: [...sharedWith, owner.personId] });
    expect(await mia.listRows('transactions')).toMatchObject([{ shareCents: [3333, 3334, 3333] }]);
  });

  it.each([[[6_000, 5_999]], [[12_000]], [[13_000, -1_000]]])(
    'returns 400 for the shares %j of $120',
    async shareCents => {
      await expect(addTransaction(jo, { sharedWith, shareCents })).rejects.toMatchObject({
        status: 400,
      });
    },
  );

  it('returns 400 for a participant from outside the household', async () => {
    await expect(addTransaction(jo, { sharedWith: [createId()] })).rejects.toMatchObject({
      code: 'unknown_person',
    });
  });

  it('recalculates equal shares when the amount changes', async () => {
    const id = await addTransaction(jo, { sharedWith });
    await jo.mutate('updateTransaction', { id, amountCents: 501 });
    expect(await mia.getRow('transactions', id)).toMatchObject({ shareCents: [250, 251] });
  });

  it('refuses a new amount that exact shares do not sum to', async () => {
    const id = await addTransaction(jo, { sharedWith, shareCents: [2_000, 10_000] });
    await expect(jo.mutate('updateTransaction', { id, amountCents: 501 })).rejects.toMatchObject({
      code: 'shares_mismatch',
    });
  });

  it('hides a cost and a repayment between two Members from the Owner', async () => {
    await addTransaction(jo, { sharedWith });
    await addRepayment(mia, { paidTo: jo.personId, amountCents: 100 });
    expect((await owner.sync()).rows).toMatchObject({ transactions: [], repayments: [] });
  });

  it("shows a managed person's cost and repayment to their carer", async () => {
    const leoId = await addManagedPerson(owner, 'Leo', mia);
    const costId = await addTransaction(jo, { sharedWith: [leoId] });
    const repaymentId = await addRepayment(jo, {
      paidBy: leoId,
      paidTo: jo.personId,
      amountCents: 100,
    });
    expect((await mia.sync()).rows).toMatchObject({
      transactions: [{ id: costId }],
      repayments: [{ id: repaymentId }],
    });
  });

  it('returns 403 for a repayment between two other persons', async () => {
    await expect(
      addRepayment(owner, { paidBy: mia.personId, paidTo: jo.personId, amountCents: 1 }),
    ).rejects.toMatchObject({ status: 403 });
  });

  it("does not let the Owner remove themselves from a Member's cost", async () => {
    const id = await addTransaction(jo, { sharedWith: [owner.personId] });
    await expect(owner.mutate('updateTransaction', { id, sharedWith })).rejects.toMatchObject({
      code: 'transaction_creator_required',
    });
  });

  it('refuses to delete a household budget that holds a cost between two Members', async () => {
    const budgetId = await addBudget(owner, 'household');
    await addTransaction(jo, { budgetId, sharedWith });
    await expect(owner.mutate('deleteBudget', { id: budgetId })).rejects.toMatchObject({
      code: 'budget_has_shared_costs',
    });
  });

  describe('from a personal budget', () => {
    let id;

    beforeEach(async () => {
      const budgetId = await addBudget(jo, 'personal');
      await addTransaction(jo, { budgetId });
      id = await addTransaction(jo, { budgetId, sharedWith: [jo.personId, owner.personId] });
    });

    it('reveals that transaction alone', async () => {
      expect((await owner.sync()).rows).toMatchObject({
        transactions: [{ id }],
        budgets: [],
        budgetLines: [],
      });
    });

    it('is not editable by a participant who is the Owner', async () => {
      await expect(owner.mutate('updateTransaction', { id, amountCents: 1 })).rejects.toMatchObject(
        { status: 403 },
      );
    });

    it('can be unshared while read-only', async () => {
      await setSubscription(owner, 'expired');
      await jo.mutate('updateTransaction', { id, sharedWith: [] });
      expect(await owner.listRows('transactions')).toEqual([]);
    });

    it('cannot gain a participant while read-only', async () => {
      await setSubscription(owner, 'expired');
      await expect(
        jo.mutate('updateTransaction', { id, sharedWith: [mia.personId] }),
      ).rejects.toMatchObject({ code: 'subscription_expired' });
    });
  });
});

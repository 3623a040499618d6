import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { addMember, createTestHousehold } from '../../../dev/harness/households';
import { addBudget, addGoal, addRepayment, addTransaction } from '../../../dev/harness/money';
import { addRecord } from '../../../dev/harness/records';
import { buildTaskInput } from '../../../dev/harness/taskInputs';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';
import { isAppUser } from '../../../domain/crew/persons';
import { calculateDebts } from '../../../domain/money/balances';

async function listDebts(person) {
  const { rows } = await person.sync();
  return calculateDebts(rows.transactions, rows.repayments);
}

async function listAmounts(person) {
  return (await person.listRows('transactions'))
    .map(row => row.amountCents)
    .sort((left, right) => left - right);
}

describe.each(STORAGE_KINDS)('the money of a Member who leaves, on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  let owner, member, budgetId, sharedWith, expectedDebts;

  beforeEach(async () => {
    ({ owner, member } = await createTestHousehold(server));
    sharedWith = [owner.personId, member.personId];
    expectedDebts = [{ debtorId: owner.personId, creditorId: member.personId, amountCents: 6_000 }];
    budgetId = await addBudget(member, 'personal');
    await addGoal(member, 'personal');
    await addTransaction(member, { amountCents: 100 });
    await addTransaction(member, { budgetId, amountCents: 450, paidBy: owner.personId });
    await addTransaction(member, { budgetId, amountCents: 12_000, sharedWith });
  });

  function removeMember() {
    return owner.sendRequest('POST', `/persons/${member.personId}/remove`, {});
  }

  it('moves their budget and goals', async () => {
    await removeMember();
    expect((await member.sync()).rows).toMatchObject({
      budgets: [{ id: budgetId }],
      budgetLines: [{ category: 'Groceries' }],
      savingsGoals: [{ savedCents: 10_000 }],
      savingsContributions: [{ amountCents: 10_000 }],
    });
  });

  it('moves their private spending and their own share of a shared cost', async () => {
    await removeMember();
    expect(await listAmounts(member)).toEqual([100, 450, 6_000]);
  });

  it('leaves their household spending, household goals and shared costs', async () => {
    await addTransaction(member, {
      budgetId: await addBudget(owner, 'household'),
      amountCents: 900,
    });
    await addGoal(member, 'household');
    await removeMember();
    expect([await listAmounts(owner), await owner.listRows('savingsGoals')]).toMatchObject([
      [900, 12_000],
      [{ scope: 'household' }],
    ]);
  });

  it('lets them be repaid', async () => {
    await removeMember();
    await addRepayment(owner, { paidTo: member.personId, amountCents: 6_000 });
    expect(await listDebts(owner)).toEqual([]);
  });

  it('keeps a cost that names them editable', async () => {
    const id = await addTransaction(owner, { sharedWith });
    await removeMember();
    await owner.mutate('updateTransaction', { id, amountCents: 400, sharedWith });
    expect(await owner.getRow('transactions', id)).toMatchObject({ shareCents: [200, 200] });
  });

  it('shows both persons the same balance after they rejoin', async () => {
    await removeMember();
    await addMember(owner, 'Jo', member);
    expect([await listDebts(owner), await listDebts(member)]).toEqual([
      expectedDebts,
      expectedDebts,
    ]);
  });

  it('keeps their spending private after they rejoin', async () => {
    await removeMember();
    await addMember(owner, 'Jo', member);
    expect([await listAmounts(owner), await listAmounts(member)]).toEqual([
      [12_000],
      [100, 450, 6_000, 12_000],
    ]);
  });

  it('keeps the balance when they delete their account', async () => {
    await member.sendRequest('DELETE', '/account');
    expect(await listDebts(owner)).toEqual(expectedDebts);
  });

  it('lets the Owner delete their account afterwards', async () => {
    await addTransaction(member, { budgetId: await addBudget(owner, 'household') });
    await addGoal(member, 'household');
    await addRepayment(owner, { paidTo: member.personId, amountCents: 1 });
    await removeMember();
    await owner.sendRequest('DELETE', '/account');
    await expect(owner.sync()).rejects.toMatchObject({ status: 401 });
  });

  describe('having also ticked a chore and written a note', () => {
    beforeEach(async () => {
      await member.mutate('createTask', buildTaskInput({ kind: 'chore' }));
      const [{ id }] = await member.listRows('taskOccurrences');
      await member.mutate('completeOccurrence', { id });
      await addRecord(member, { area: 'note' });
      await removeMember();
    });

    it('keeps their name on the chore', async () => {
      const [{ doneBy }] = await owner.listRows('taskOccurrences');
      expect(await owner.getRow('persons', doneBy)).toMatchObject({ displayName: 'Jo' });
    });

    it('keeps the $60 that they are owed', async () => {
      expect(await listDebts(owner)).toEqual(expectedDebts);
    });

    it('frees their seat', async () => {
      expect((await owner.listRows('persons')).filter(isAppUser)).toHaveLength(1);
    });

    it('lets only them read the note', async () => {
      expect([await owner.listRows('records'), await member.listRows('records')]).toMatchObject([
        [],
        [{ area: 'note' }],
      ]);
    });
  });
});

import { setUpTestPhones, setUpTestServer } from '../../../../dev/harness/__tests__/fixtures';
import { createTestHousehold } from '../../../../dev/harness/households';
import { addBudget, addContribution, addGoal, addTransaction } from '../../../../dev/harness/money';
import { deriveBudgetId } from '../../../../domain/money/budgets';

const server = setUpTestServer();
const openPhone = setUpTestPhones(server);
let owner, member;

beforeEach(async () => {
  ({ owner, member } = await createTestHousehold(server));
});

/** Runs `edit` on an offline phone of each person, then syncs the phones in turn. */
async function editOffline(persons, edit) {
  const phones = await Promise.all(persons.map(openPhone));
  for (const phone of phones) {
    phone.setOnline(false);
    await edit(phone);
  }
  for (const phone of phones) {
    phone.setOnline(true);
    await phone.sync();
  }
}

it('counts two offline contributions to one goal', async () => {
  const goalId = await addGoal(owner, 'household', { savedCents: 0 });
  await editOffline([owner, member], phone =>
    addContribution(phone, { goalId, amountCents: 2_500 }),
  );
  expect(await owner.getRow('savingsGoals', goalId)).toMatchObject({ savedCents: 5_000 });
});

it.each(['household', 'personal'])(
  'merges a %s budget that two offline phones set up',
  async scope => {
    await editOffline([owner, owner], async phone => {
      const id = deriveBudgetId(scope, phone.getVisibleData().actor);
      await addTransaction(phone, { budgetId: await addBudget(phone, scope, { id }) });
    });
    const { budgets, budgetLines, transactions } = (await owner.sync()).rows;
    expect([budgets.length, budgetLines.length, transactions.length]).toEqual([1, 1, 2]);
  },
);

it("removes an unshared cost from the former participant's phone", async () => {
  const id = await addTransaction(member, { sharedWith: [owner.personId] });
  const phone = await openPhone(owner);
  await member.mutate('updateTransaction', { id, sharedWith: [] });
  await phone.sync();
  expect(phone.listRows('transactions')).toEqual([]);
});

it("removes spending that moved to a personal budget from the Owner's phone", async () => {
  const id = await addTransaction(member, { budgetId: await addBudget(owner, 'household') });
  const phone = await openPhone(owner);
  await member.mutate('updateTransaction', { id, budgetId: await addBudget(member, 'personal') });
  await phone.sync();
  expect(phone.listRows('transactions')).toEqual([]);
});

import { addMember, createTestHousehold, setSubscription } from '../dev/harness/households';
import { addBudget, addTransaction } from '../dev/harness/money';
import { setDeviceState } from '../dev/harness/phonePage';
import {
  chooseOption,
  fillField,
  getButton,
  openMenuRow,
  openTab,
  pickDateOrTime,
  tapButton,
  tapDialogButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function openMoneyTab(phone, name) {
  await openTab(phone, 'Money');
  await openTab(phone, name);
  return phone;
}

async function saveAmount(phone, amountText, saveLabel) {
  await fillField(phone, 'Amount', amountText);
  await tapButton(phone, saveLabel);
}

test("a household budget set up offline counts both people's spending", async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  const ownerPhone = await openMoneyTab(await openPhone(owner), 'Household budget');
  await setDeviceState(ownerPhone, { isOnline: false });
  await tapButton(ownerPhone, 'Set up budget');
  await tapButton(ownerPhone, 'Groceries');
  await fillField(ownerPhone, 'Groceries', '1,200');
  await tapButton(ownerPhone, 'Save budget');
  await tapButton(ownerPhone, 'Add spending');
  await chooseOption(ownerPhone, 'Groceries');
  await saveAmount(ownerPhone, '86.50', 'Save spending');
  await expect(ownerPhone.getByText('$1,113.50')).toBeVisible();
  await setDeviceState(ownerPhone, { isOnline: true });

  const memberPhone = await openMoneyTab(await openPhone(member), 'Household budget');
  await tapButton(memberPhone, 'Groceries, $86.50 of $1,200');
  await tapButton(memberPhone, 'Add spending');
  await saveAmount(memberPhone, '13.50', 'Save spending');
  await expect(getButton(ownerPhone, 'Groceries, $100 of $1,200')).toBeVisible();
});

test("a Member's fortnightly budget is absent from the Owner's phone", async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  await addBudget(owner, 'household');
  const phone = await openMoneyTab(await openPhone(member), 'My budget');
  await setDeviceState(phone, { isOnline: false });
  await tapButton(phone, 'Set up budget');
  await chooseOption(phone, 'Fortnightly');
  await pickDateOrTime(phone, 'A recent pay day', '2027-01-07');
  await tapButton(phone, 'Add your own');
  await fillField(phone, 'Category name', 'Pottery');
  await fillField(phone, 'Pottery', '40');
  await tapButton(phone, 'Save budget');
  await expect(phone.getByRole('heading', { name: '7 – 20 January' })).toBeVisible();
  await tapButton(phone, 'Add spending');
  await chooseOption(phone, 'Pottery');
  await saveAmount(phone, '$55', 'Save spending');
  await expect(getButton(phone, 'Pottery, $55 of $40 · $15 over')).toBeVisible();
  await setDeviceState(phone, { isOnline: true });
  await expect.poll(() => member.listRows('transactions')).toHaveLength(1);

  const ownerPhone = await openMoneyTab(await openPhone(owner), 'Household budget');
  await expect(ownerPhone.getByText('$0 spent of $500')).toBeVisible();
  await openTab(ownerPhone, 'My budget');
  await expect(ownerPhone.getByText('No budget of your own yet.')).toBeVisible();
});

test('earlier spending follows a renamed category, and can be edited and deleted', async ({
  server,
  openPhone,
}) => {
  const { owner } = await createTestHousehold(server);
  const budgetId = await addBudget(owner, 'household');
  await addTransaction(owner, { budgetId, category: 'Groceries', note: 'Ham', date: '2026-12-23' });
  const phone = await openPhone(owner);
  await chooseOption(phone, 'Travel');
  await openMenuRow(phone, 'Money');
  await tapButton(phone, 'Edit budget');
  await tapButton(phone, 'Rename Groceries');
  await fillField(phone, 'Category name', 'Food');
  await tapButton(phone, 'Save budget');
  await tapButton(phone, 'Previous month');
  await tapButton(phone, 'Food, $120 of $500');
  await tapButton(phone, 'Ham');
  await saveAmount(phone, '95', 'Save spending');
  await tapButton(phone, 'Ham, Food · Sam, $95');
  await tapButton(phone, 'Delete spending');
  await tapDialogButton(phone, 'Delete spending');
  await expect(getButton(phone, 'Save spending')).toHaveCount(0);
  await tapButton(phone, 'Back');
  await expect(getButton(phone, 'Food, $0 of $500')).toBeVisible();
});

test('a savings goal counts an offline contribution and withdrawal', async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  const phone = await openMoneyTab(await openPhone(member), 'Savings goals');
  await setDeviceState(phone, { isOnline: false });
  await tapButton(phone, 'Add goal');
  await fillField(phone, 'What are you saving for?', 'New fridge');
  await fillField(phone, 'Target', '1400');
  await tapButton(phone, 'Save goal');
  await tapButton(phone, 'New fridge');
  await tapButton(phone, 'Add money');
  await saveAmount(phone, '300', 'Save contribution');
  await tapButton(phone, 'Withdraw');
  await saveAmount(phone, '50', 'Save withdrawal');
  await expect(phone.getByText('$1,150 to go.')).toBeVisible();
  await setDeviceState(phone, { isOnline: true });

  const ownerPhone = await openMoneyTab(await openPhone(owner), 'Savings goals');
  await tapButton(ownerPhone, 'New fridge, $250 of $1,400');
  await tapButton(ownerPhone, 'Edit goal');
  await tapButton(ownerPhone, 'Delete goal');
  await tapDialogButton(ownerPhone, 'Delete goal');
  await expect(ownerPhone.getByText('No savings goals yet.')).toBeVisible();
});

test('a cost shared offline is repaid from the other phone', async ({ server, openPhone }) => {
  const { owner, member } = await createTestHousehold(server);
  await addMember(owner, 'Mia');
  const phone = await openMoneyTab(await openPhone(member), 'Shared costs');
  await setDeviceState(phone, { isOnline: false });
  await tapButton(phone, 'Add shared cost');
  await phone.getByRole('checkbox', { name: 'Mia' }).click();
  await phone.getByRole('checkbox', { name: 'Sam' }).click();
  await saveAmount(phone, '100', 'Save shared cost');
  await expect(getButton(phone, 'Sam owes you, $33.33')).toBeVisible();
  await setDeviceState(phone, { isOnline: true });

  const ownerPhone = await openMoneyTab(await openPhone(owner), 'Shared costs');
  await tapButton(ownerPhone, 'You owe Jo, $33.33');
  await tapButton(ownerPhone, 'Save repayment');
  await expect(ownerPhone.getByText('All settled up')).toBeVisible();
  await expect(getButton(phone, 'Sam owes you')).toHaveCount(0);
  await expect(getButton(phone, 'Mia owes you, $33.33')).toBeVisible();
});

test("unsharing while read-only removes the cost from the participant's phone", async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  const budgetId = await addBudget(member, 'personal');
  await addTransaction(member, { budgetId, note: 'Dinner', sharedWith: [owner.personId] });
  await setSubscription(owner, 'expired');
  const ownerPhone = await openMoneyTab(await openPhone(owner), 'Shared costs');
  await expect(getButton(ownerPhone, 'Dinner')).toBeVisible();
  const phone = await openMoneyTab(await openPhone(member), 'Shared costs');
  await tapButton(phone, 'Dinner');
  await tapButton(phone, 'Stop sharing');
  await tapDialogButton(phone, 'Stop sharing');
  await expect(ownerPhone.getByText('No shared costs yet.')).toBeVisible();
});

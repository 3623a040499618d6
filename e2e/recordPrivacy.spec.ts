import { addManagedPerson, createTestHousehold, setSubscription } from '../dev/harness/households';
import { addRecord } from '../dev/harness/records';
import {
  chooseOption,
  fillField,
  getButton,
  openMenuRow,
  tapButton,
  tapDialogButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

test("acceptance 6: a Member's health record is not listed on the Owner's phone", async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  const memberPhone = await openPhone(member);
  await openMenuRow(memberPhone, 'Health');
  await tapButton(memberPhone, 'Add health record');
  await fillField(memberPhone, 'Title', 'Blood test results');
  await tapButton(memberPhone, 'Save health record');
  await expect.poll(() => member.listRows('records')).toHaveLength(1);

  const ownerPhone = await openPhone(owner);
  await openMenuRow(ownerPhone, 'Health');
  await expect(ownerPhone.getByText('No health records yet.')).toBeVisible();
});

test('acceptance 7: the Owner sees only the shared allergy record', async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  await addRecord(member, { title: 'Allergy list' });
  await addRecord(member, { title: 'Blood test results' });
  const [ownerPhone, memberPhone] = [await openPhone(owner), await openPhone(member)];
  await openMenuRow(memberPhone, 'Health');
  await tapButton(memberPhone, 'Allergy list');
  await tapButton(memberPhone, 'Who can see this');
  await chooseOption(memberPhone, 'Chosen people');
  await memberPhone.getByRole('checkbox', { name: 'Sam' }).click();
  await tapDialogButton(memberPhone, 'Save');

  await openMenuRow(ownerPhone, 'Health');
  await expect(getButton(ownerPhone, 'Allergy list, From Jo')).toBeVisible();
  await expect(ownerPhone.getByText('Blood test results')).toHaveCount(0);
});

test('acceptance 8: a private note has no share control', async ({ server, openPhone }) => {
  const { member } = await createTestHousehold(server);
  const phone = await openPhone(member);
  await openMenuRow(phone, 'Private notes');
  await tapButton(phone, 'Add note');
  await fillField(phone, 'Title', 'Gift ideas');
  await tapButton(phone, 'Save note');
  await expect(phone.getByRole('heading', { name: 'Gift ideas' })).toBeVisible();
  await expect(getButton(phone, /Who can see this|Send a copy/)).toHaveCount(0);
});

test("unsharing while read-only closes the record on the recipient's phone", async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  await addRecord(member, { title: 'Allergy list', sharedWith: [owner.personId] });
  await setSubscription(owner, 'expired');
  const [ownerPhone, memberPhone] = [await openPhone(owner), await openPhone(member)];
  for (const phone of [ownerPhone, memberPhone]) {
    await openMenuRow(phone, 'Health');
    await tapButton(phone, 'Allergy list');
  }
  await tapButton(memberPhone, 'Who can see this');
  await chooseOption(memberPhone, 'Only me');
  await tapDialogButton(memberPhone, 'Save');
  await expect(ownerPhone.getByText(/no longer shared with you/)).toBeVisible();
});

test("a managed person's record leaves the phone of a former carer", async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  const leoId = await addManagedPerson(owner, 'Leo', member);
  const phone = await openPhone(member);
  await openMenuRow(phone, 'Health');
  await tapButton(phone, 'Add health record');
  await fillField(phone, 'Title', 'Asthma action plan');
  await chooseOption(phone, 'Leo');
  await tapButton(phone, 'Save health record');
  await expect.poll(() => member.listRows('records')).toHaveLength(1);
  await owner.mutate('updatePerson', { id: leoId, carerId: owner.personId });
  await expect(phone.getByText(/no longer shared with you/)).toBeVisible();
});

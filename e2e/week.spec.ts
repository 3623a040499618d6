import { createOwner, createTestHousehold, setSubscription } from '../dev/harness/households';
import { setDeviceState } from '../dev/harness/phonePage';
import { buildDailyChoreInput } from '../dev/harness/taskInputs';
import { chooseOption, fillField, pickDateOrTime, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

function getMondayCheckbox(phone) {
  return phone.getByRole('checkbox', { name: 'Put the bins out, Monday' });
}

test("acceptance 3: a tick shows who and when on the Owner's phone", async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  await owner.mutate('createTask', buildDailyChoreInput({ assigneeIds: [member.personId] }));
  const [ownerPhone, memberPhone] = [await openPhone(owner), await openPhone(member)];
  await getMondayCheckbox(memberPhone).click();
  await expect(memberPhone.getByText(/Done by Jo at 9:0\d am/)).toBeVisible();
  await expect(ownerPhone.getByText(/Done by Jo at 9:0\d am/)).toBeVisible();
});

test('an offline tick survives a restart and reaches the other phone', async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  const [ownerPhone, memberPhone] = [await openPhone(owner), await openPhone(member)];
  await tapButton(ownerPhone, 'Add task');
  await fillField(ownerPhone, 'What needs doing?', 'Put the bins out');
  await pickDateOrTime(ownerPhone, 'Reminder', '18:30');
  await tapButton(ownerPhone, 'Save task');
  await expect(getMondayCheckbox(memberPhone)).toBeVisible();

  await setDeviceState(memberPhone, { isOnline: false });
  await getMondayCheckbox(memberPhone).click();
  await expect(getMondayCheckbox(memberPhone)).toBeChecked();
  await memberPhone.reload();
  await expect(memberPhone.getByText('Offline — changes will sync')).toBeVisible();
  await setDeviceState(memberPhone, { isOnline: true });

  await expect(getMondayCheckbox(ownerPhone)).toBeChecked();
});

test('a refused edit appears under "Not saved" with its content', async ({ server, openPhone }) => {
  const { owner, member } = await createTestHousehold(server);
  const phone = await openPhone(member);
  await tapButton(phone, 'Add task');
  await setDeviceState(phone, { isOnline: false });
  await fillField(phone, 'What needs doing?', 'Wash the car');
  await tapButton(phone, 'Save task');
  await setSubscription(owner, 'expired');
  await setDeviceState(phone, { isOnline: true });
  await tapButton(phone, '1 change not saved');
  await expect(phone.getByText('Wash the car')).toBeVisible();
});

test('leaving an editor with changes asks first', async ({ server, openPhone }) => {
  const phone = await openPhone(await createOwner(server));
  await tapButton(phone, 'Add task');
  await fillField(phone, 'What needs doing?', 'Wash the car');
  await tapButton(phone, 'Back');
  await tapButton(phone, 'Keep editing');
  await expect(phone.getByRole('textbox', { name: 'What needs doing?' })).toHaveValue(
    'Wash the car',
  );
});

test('the last mode is remembered across a restart', async ({ server, openPhone }) => {
  const phone = await openPhone(await createOwner(server));
  await chooseOption(phone, 'Travel');
  await expect(phone.getByRole('tab', { name: 'Week' })).toBeHidden();
  await phone.reload();
  await expect(phone.getByRole('radio', { name: 'Travel' })).toBeChecked();
});

test('Help searches the answers of other screens', async ({ openPhone }) => {
  const phone = await openPhone();
  await tapButton(phone, 'Help');
  await phone.getByRole('searchbox', { name: 'Search all help' }).fill('ticked wrong');
  await tapButton(phone, 'I ticked the wrong task');
  await expect(phone.getByText(/Tap its circle again/)).toBeVisible();
});

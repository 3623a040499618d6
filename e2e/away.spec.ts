import { addMember, createTestHousehold } from '../dev/harness/households';
import { setDeviceState } from '../dev/harness/phonePage';
import { buildDailyChoreInput } from '../dev/harness/taskInputs';
import { createId } from '../domain/core/ids';
import {
  chooseOption,
  getButton,
  openMenuRow,
  pickDateOrTime,
  tapButton,
  tapDialogButton,
} from './support/actions';
import { advanceDays } from './support/clock';
import { expect, test } from './support/fixtures';

/** Jo cooks on Wednesdays and Fridays. */
async function createCookingHousehold(server) {
  const { owner, member } = await createTestHousehold(server);
  const task = { title: 'Cook', rrule: 'FREQ=WEEKLY;BYDAY=WE,FR', assigneeIds: [member.personId] };
  await owner.mutate('createTask', buildDailyChoreInput(task));
  return { owner, member };
}

function createAbsence(person, overrides = {}) {
  return person.mutate('createAbsence', {
    id: createId(),
    personId: person.personId,
    from: '2027-01-12',
    to: '2027-01-14',
    ...overrides,
  });
}

test('acceptance 5: cover lasts from Tuesday to Thursday, then the task returns', async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createCookingHousehold(server);
  await addMember(owner, 'Mia');
  const [ownerPhone, memberPhone] = [await openPhone(owner), await openPhone(member)];
  await openMenuRow(ownerPhone, 'Away');
  await tapButton(ownerPhone, 'Add time away');
  await chooseOption(ownerPhone, 'Jo');
  await pickDateOrTime(ownerPhone, 'First day away', '2027-01-12');
  await pickDateOrTime(ownerPhone, 'Last day away', '2027-01-14');
  await tapButton(ownerPhone, 'Next');
  await ownerPhone
    .getByRole('group', { name: 'Cover for Cook, Wednesday 13 January' })
    .getByRole('radio', { name: 'Mia' })
    .click();
  await tapButton(ownerPhone, 'Save cover');
  await expect(getButton(ownerPhone, 'Jo, 12 – 14 January, Covered by Mia')).toBeVisible();
  await expect(memberPhone.getByRole('checkbox', { name: 'Cook, Wednesday, Mia' })).toBeVisible();
  await expect(memberPhone.getByText('Covering for Jo')).toBeVisible();

  await advanceDays(server, memberPhone, 4);
  await expect(memberPhone.getByText('Friday 15 – Thursday 21 January')).toBeVisible();
  await expect(memberPhone.getByRole('checkbox', { name: 'Cook, Friday, Jo' })).toBeVisible();
});

test('an absence extended offline gives everything to one person', async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createCookingHousehold(server);
  await createAbsence(member);
  const [ownerPhone, phone] = [await openPhone(owner), await openPhone(member)];
  await expect(phone.getByText('Needs cover')).toBeVisible();
  await setDeviceState(phone, { isOnline: false });
  await tapButton(phone, 'Jo is away 12 – 14 January');
  await tapButton(phone, /1 task needs cover/);
  await pickDateOrTime(phone, 'Last day away', '2027-01-15');
  await tapButton(phone, 'Next');
  await tapButton(phone, 'One person for everything');
  await phone.getByRole('dialog').getByRole('radio', { name: 'Sam' }).click();
  await tapButton(phone, 'Save cover');
  await setDeviceState(phone, { isOnline: true });
  await expect(ownerPhone.getByRole('checkbox', { name: 'Cook, Friday, Sam' })).toBeVisible();
});

test('removing an absence restores what it skipped', async ({ server, openPhone }) => {
  const { owner, member } = await createCookingHousehold(server);
  await createAbsence(member, { isSkippedByDefault: true });
  const [ownerPhone, phone] = [await openPhone(owner), await openPhone(member)];
  await expect(ownerPhone.getByText('Skipped while away')).toBeVisible();
  await openMenuRow(phone, 'Away');
  await tapButton(phone, 'Jo');
  await tapButton(phone, 'Remove time away');
  await tapDialogButton(phone, 'Remove time away');
  await expect(getButton(ownerPhone, 'Cook, Every Wednesday and Friday')).toHaveCount(2);
});

test('a last day before the first is explained', async ({ server, openPhone }) => {
  const phone = await openPhone((await createTestHousehold(server)).member);
  await openMenuRow(phone, 'Away');
  await tapButton(phone, 'Add time away');
  await pickDateOrTime(phone, 'Last day away', '2027-01-04');
  await tapButton(phone, 'Next');
  await expect(phone.getByText('The end can’t be before the start.')).toBeVisible();
});

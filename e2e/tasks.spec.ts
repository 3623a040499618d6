import { createOwner, createTestHousehold } from '../dev/harness/households';
import { setDeviceState } from '../dev/harness/phonePage';
import { buildDailyChoreInput, buildTaskInput } from '../dev/harness/taskInputs';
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
import { advanceDays } from './support/clock';
import { expect, test } from './support/fixtures';

const TITLE = 'Put the bins out';

async function openTaskEditor(phone) {
  await getButton(phone, TITLE).first().click();
  await tapButton(phone, 'Edit task');
}

test('acceptance 4: a paused routine has no occurrence in the pause window', async ({
  server,
  openPhone,
}) => {
  const owner = await createOwner(server);
  await owner.mutate('createTask', buildTaskInput({ kind: 'routine', rrule: 'FREQ=WEEKLY' }));
  const phone = await openPhone(owner);
  await openTaskEditor(phone);
  await tapButton(phone, 'Pause task');
  await pickDateOrTime(phone, 'First day paused', '2027-01-18');
  await pickDateOrTime(phone, 'Last day paused', '2027-01-31');
  await tapButton(phone, 'Save pause');
  await expect(getButton(phone, 'Paused 18 – 31 January')).toBeVisible();

  for (const weekText of ['Monday 18 – Sunday 24 January', 'Monday 25 – Sunday 31 January']) {
    await advanceDays(server, phone, 7);
    await expect(phone.getByText(weekText)).toBeVisible();
    await expect(phone.getByText('Nothing on this week — add a task.')).toBeVisible();
  }
  await advanceDays(server, phone, 7);
  await expect(getButton(phone, TITLE)).toBeVisible();
});

test('a paused task is resumed from All tasks', async ({ server, openPhone }) => {
  const { owner, member } = await createTestHousehold(server);
  await owner.mutate('createTask', buildDailyChoreInput({ pausedFrom: '2027-01-11' }));
  const [ownerPhone, memberPhone] = [await openPhone(owner), await openPhone(member)];
  await openMenuRow(ownerPhone, 'All tasks');
  await tapButton(ownerPhone, /Paused until resumed/);
  await tapButton(ownerPhone, 'Resume today');
  await expect(memberPhone.getByRole('checkbox', { name: `${TITLE}, Monday` })).toBeVisible();
});

test('a task in turns, made offline with the repeat editor, reaches the other phone', async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  const [ownerPhone, phone] = [await openPhone(owner), await openPhone(member)];
  await tapButton(phone, 'Add task');
  await setDeviceState(phone, { isOnline: false });
  await fillField(phone, 'What needs doing?', 'Cook');
  await phone.getByRole('checkbox', { name: 'Sam' }).click();
  await tapButton(phone, 'Any one of them');
  await chooseOption(phone, 'Take turns');
  await tapButton(phone, 'Every Monday');
  await tapButton(phone, 'More: Weeks apart');
  await phone.getByRole('checkbox', { name: 'Wednesday', exact: true }).click();
  await chooseOption(phone, 'On a date');
  await pickDateOrTime(phone, 'Last day', '2027-06-30');
  await tapButton(phone, 'Done');
  await expect(
    getButton(
      phone,
      'Every 2 weeks on Monday and Wednesday, until 30 June 2027, Next: 11, 13 and 25 Jan',
    ),
  ).toBeVisible();
  await tapButton(phone, 'Save task');
  await expect(phone.getByRole('checkbox', { name: 'Cook, Monday, Jo' })).toBeVisible();
  await setDeviceState(phone, { isOnline: true });
  await expect(ownerPhone.getByRole('checkbox', { name: 'Cook, Wednesday, Sam' })).toBeVisible();
});

test('a change from a date leaves the earlier dates', async ({ server, openPhone }) => {
  const owner = await createOwner(server);
  await owner.mutate('createTask', buildDailyChoreInput());
  const phone = await openPhone(owner);
  await openTaskEditor(phone);
  await pickDateOrTime(phone, 'Change from date', '2027-01-13');
  await fillField(phone, 'What needs doing?', 'Wash the bins');
  await tapButton(phone, 'Save task');
  await expect(phone.getByRole('checkbox', { name: 'Wash the bins, Wednesday' })).toBeVisible();
  await expect(phone.getByRole('checkbox', { name: `${TITLE}, Tuesday` })).toBeVisible();
});

test("a Member takes over one date of the Owner's task", async ({ server, openPhone }) => {
  const { owner, member } = await createTestHousehold(server);
  await owner.mutate('createTask', buildDailyChoreInput());
  const phone = await openPhone(member);
  await getButton(phone, TITLE).first().click();
  await phone.getByRole('dialog').getByRole('radio', { name: 'Jo' }).click();
  await expect(phone.getByRole('checkbox', { name: `${TITLE}, Monday, Jo` })).toBeVisible();
  await expect(phone.getByRole('checkbox', { name: `${TITLE}, Tuesday, Sam` })).toBeVisible();
});

test('skipping an overdue one-off can be undone', async ({ server, openPhone }) => {
  const owner = await createOwner(server);
  await owner.mutate('createTask', buildTaskInput({ startDate: '2027-01-08' }));
  const phone = await openPhone(owner);
  await tapButton(phone, TITLE);
  await tapButton(phone, 'Skip this one');
  await expect(phone.getByText('Nothing on this week — add a task.')).toBeVisible();
  await tapButton(phone, 'Undo');
  await expect(phone.getByRole('checkbox', { name: `${TITLE}, Overdue` })).toBeVisible();
});

test("a deleted task's completion stays in Recently done", async ({ server, openPhone }) => {
  const owner = await createOwner(server);
  await owner.mutate('createTask', buildDailyChoreInput());
  const phone = await openPhone(owner);
  await phone.getByRole('checkbox', { name: `${TITLE}, Monday` }).click();
  await openMenuRow(phone, 'All tasks');
  await tapButton(phone, TITLE);
  await tapButton(phone, 'Delete task');
  await tapDialogButton(phone, 'Delete task');
  await expect(phone.getByText('No tasks yet — add the first one.')).toBeVisible();
  await openTab(phone, 'Recently done');
  await expect(phone.getByText('1 done', { exact: true })).toBeVisible();
});

test('an overlong title is explained and kept', async ({ server, openPhone }) => {
  const phone = await openPhone(await createOwner(server));
  await tapButton(phone, 'Add task');
  await fillField(phone, 'What needs doing?', 'x'.repeat(121));
  await tapButton(phone, 'Save task');
  await expect(phone.getByText('Use 120 characters or fewer.')).toBeVisible();
  await expect(phone.getByRole('textbox', { name: 'What needs doing?' })).toHaveValue(
    'x'.repeat(121),
  );
});

test('a start after the end of the rule is explained', async ({ server, openPhone }) => {
  const owner = await createOwner(server);
  await owner.mutate('createTask', buildDailyChoreInput({ rrule: 'FREQ=DAILY;UNTIL=20270120' }));
  const phone = await openPhone(owner);
  await openTaskEditor(phone);
  await pickDateOrTime(phone, 'Starts', '2027-02-01');
  await tapButton(phone, 'Save task');
  await expect(phone.getByText('The end can’t be before the start.')).toBeVisible();
});

import { addEvent } from '../dev/harness/events';
import { createOwner, createTestHousehold } from '../dev/harness/households';
import { getDeviceState, setDeviceState } from '../dev/harness/phonePage';
import { addRecord } from '../dev/harness/records';
import { buildTaskInput } from '../dev/harness/taskInputs';
import {
  fillField,
  getButton,
  openMenuRow,
  pickDateOrTime,
  tapButton,
  tapDialogButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function listScheduledReminders(phone) {
  return (await getDeviceState(phone)).scheduledReminders;
}

async function setClocks(server, phone, instant) {
  server.clock.setNow(instant);
  await setDeviceState(phone, { clockOffsetMs: server.clock.offsetMs });
}

test('acceptance 9: a reminder due at 23:00 is delivered at 07:00', async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  const phone = await openPhone(member);
  await owner.mutate(
    'createTask',
    buildTaskInput({ reminderTime: '23:00', assigneeIds: [member.personId] }),
  );
  await expect
    .poll(() => listScheduledReminders(phone))
    .toMatchObject([{ at: '2027-01-11T20:00:00.000Z' }]);

  await setClocks(server, phone, '2027-01-11T12:00:00Z');
  await tapButton(phone, 'Inbox');
  await expect(phone.getByText('You’re all caught up.')).toBeVisible();

  await setClocks(server, phone, '2027-01-11T20:00:00Z');
  await expect(getButton(phone, /Put the bins out, Yesterday, 11:00 pm.*Held/)).toBeVisible();
  await expect
    .poll(() => member.listRows('notifications'))
    .toMatchObject([{ deliveredAt: '2027-01-11T20:00:00.000Z' }]);
});

test('a first task created offline asks for permission and is scheduled', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await createOwner(server));
  await tapButton(phone, 'Add task');
  await setDeviceState(phone, { isOnline: false });
  await fillField(phone, 'What needs doing?', 'Check the gas');
  await pickDateOrTime(phone, 'Reminder', '18:30');
  expect((await getDeviceState(phone)).pushPermission).toBe('undetermined');
  await tapButton(phone, 'Save task');
  await expect
    .poll(async () => (await listScheduledReminders(phone))[0])
    .toMatchObject({ title: 'Check the gas', at: '2027-01-11T07:30:00.000Z' });
});

test('new quiet hours move a scheduled reminder', async ({ server, openPhone }) => {
  const owner = await createOwner(server);
  await owner.mutate('createTask', buildTaskInput({ reminderTime: '21:00' }));
  const phone = await openPhone(owner);
  await openMenuRow(phone, 'Settings');
  await tapButton(phone, 'Reminder settings');
  await pickDateOrTime(phone, 'Quiet from', '20:30');
  await pickDateOrTime(phone, 'Quiet until', '06:00');
  await expect
    .poll(() => listScheduledReminders(phone))
    .toMatchObject([{ at: '2027-01-11T19:00:00.000Z' }]);
});

test('a tap that launches the app opens the source', async ({ server, openPhone }) => {
  const owner = await createOwner(server);
  await addRecord(owner, { area: 'records', title: 'Car insurance', renewalDate: '2027-01-19' });
  const phone = await openPhone(owner);
  await expect.poll(() => listScheduledReminders(phone)).toHaveLength(1);
  await phone.addInitScript(() => {
    const device = JSON.parse(sessionStorage.getItem('device'));
    device.state.tappedReminder = device.state.scheduledReminders[0];
    sessionStorage.setItem('device', JSON.stringify(device));
  });
  await phone.reload();
  await expect(phone.getByRole('heading', { name: 'Car insurance' })).toBeVisible();
  await tapButton(phone, 'Back');
  await expect(phone.getByRole('heading', { name: 'This week' })).toBeVisible();
});

test('without permission or a connection, a reminder shows in the app and leads to its task', async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  await owner.mutate(
    'createTask',
    buildTaskInput({ reminderTime: '17:00', assigneeIds: [member.personId] }),
  );
  const [ownerPhone, phone] = [await openPhone(owner), await openPhone(member)];
  await setDeviceState(phone, { pushPermission: 'denied' });
  await expect(getButton(phone, /Notifications are off/)).toBeVisible();
  await setDeviceState(phone, { isOnline: false });

  await setClocks(server, phone, '2027-01-11T06:00:00Z');
  await expect(getButton(phone, 'Open')).toBeVisible();
  await phone.reload();
  await tapButton(phone, 'Inbox, 1 unread');
  await tapButton(phone, 'Put the bins out, Today, 5:00 pm, New');
  await tapDialogButton(phone, 'Mark as done');
  await expect(getButton(phone, /^Inbox$/)).toBeVisible();

  await expect.poll(() => member.listRows('notifications')).toHaveLength(1);
  await setDeviceState(phone, { isOnline: true });
  await expect(ownerPhone.getByText(/Done by Jo at 5:0\d pm/)).toBeVisible();
  expect(await member.listRows('notifications')).toMatchObject([{ readAt: expect.any(String) }]);
});

test('the Inbox opens an event, and loses its title when it becomes private', async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  const id = await addEvent(member, { personIds: [owner.personId], reminderMinutes: 30 });
  const phone = await openPhone(owner);
  await setClocks(server, phone, '2027-01-10T22:30:00Z');
  await expect.poll(() => owner.listRows('notifications')).toHaveLength(2);
  await tapButton(phone, 'Inbox, 2 unread');
  await tapButton(phone, 'Dentist, Today, 10:00 am, New');
  await expect(phone.getByRole('heading', { name: 'Dentist' })).toBeVisible();
  await tapButton(phone, 'Back');
  await member.mutate('updateEvent', { id, visibility: 'private' });
  await expect(phone.getByText('Calendar reminder')).toBeVisible();
  await expect(getButton(phone, 'Dentist')).toBeHidden();
});

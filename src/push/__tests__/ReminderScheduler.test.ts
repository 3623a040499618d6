import { deliverNextReminder } from '../../../dev/fakes/fakePush';
import { setUpTestPhones, setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { addEvent } from '../../../dev/harness/events';
import {
  addManagedPerson,
  createOwner,
  createTestHousehold,
} from '../../../dev/harness/households';
import { addRecord } from '../../../dev/harness/records';
import { buildDailyChoreInput, buildTaskInput } from '../../../dev/harness/taskInputs';
import { waitUntil } from '../../../dev/harness/waitUntil';

const server = setUpTestServer();
const openPhone = setUpTestPhones(server);

function getScheduledReminders(phone) {
  return phone.device.getState().scheduledReminders;
}

async function refreshScheduledReminders(phone) {
  await phone.getSession().reminders.refreshReminders();
  return getScheduledReminders(phone);
}

async function openPhoneWithTask(overrides = {}) {
  const owner = await createOwner(server);
  const phone = await openPhone(owner);
  const task = buildTaskInput({ reminderTime: '17:00', ...overrides });
  await phone.mutate('createTask', task);
  await phone.sync();
  await refreshScheduledReminders(phone);
  return { owner, phone, taskId: task.id, occurrenceId: phone.listRows('taskOccurrences')[0].id };
}

describe('scheduling', () => {
  it('schedules a task that is created while the API is unreachable', async () => {
    const phone = await openPhone(await createOwner(server));
    phone.setOnline(false);
    await phone.mutate('createTask', buildTaskInput({ reminderTime: '17:00' }));
    await waitUntil(() => getScheduledReminders(phone).length > 0);
    expect(getScheduledReminders(phone)).toMatchObject([
      { at: '2027-01-11T06:00:00.000Z', title: 'Put the bins out', body: 'Today, 5:00 pm' },
    ]);
  });

  it('schedules the soonest 60', async () => {
    const phone = await openPhone(await createOwner(server));
    for (const reminderTime of ['10:00', '11:00', '12:00']) {
      await phone.mutate('createTask', buildDailyChoreInput({ reminderTime }));
    }
    const scheduled = await refreshScheduledReminders(phone);
    expect(scheduled).toHaveLength(60);
    expect(scheduled.at(-1).at).toBe('2027-01-30T01:00:00.000Z');
  });

  it('cancels the reminder of a ticked task', async () => {
    const { phone, occurrenceId } = await openPhoneWithTask();
    await phone.mutate('completeOccurrence', { id: occurrenceId });
    expect(await refreshScheduledReminders(phone)).toEqual([]);
  });

  it('leaves an unchanged reminder alone after a restart', async () => {
    const { phone } = await openPhoneWithTask();
    const scheduled = getScheduledReminders(phone);
    await phone.restart();
    expect(await refreshScheduledReminders(phone)).toBe(scheduled);
  });

  it('keeps a due reminder whose alarm the system has not fired yet', async () => {
    const { phone } = await openPhoneWithTask();
    phone.clock.setNow('2027-01-11T06:05:00Z');
    expect(await refreshScheduledReminders(phone)).toHaveLength(1);
  });

  it('does not fire again after an offline move to a later zone', async () => {
    const { owner, phone } = await openPhoneWithTask();
    phone.setOnline(false);
    phone.clock.setNow('2027-01-11T06:05:00Z');
    deliverNextReminder(phone.device);
    await phone.mutate('updatePerson', { id: owner.personId, timezone: 'Australia/Perth' });
    expect(await refreshScheduledReminders(phone)).toEqual([]);
  });

  it('does not fire for a time that had passed when the event was created', async () => {
    const phone = await openPhone(await createOwner(server));
    await addEvent(phone, { reminderMinutes: 120 });
    await refreshScheduledReminders(phone);
    await phone.sync();
    server.clock.advanceMinutes(1);
    await waitUntil(() => phone.listRows('notifications').length > 0);
    expect(await refreshScheduledReminders(phone)).toEqual([]);
  });

  it('cancels everything on sign-out', async () => {
    const { phone } = await openPhoneWithTask();
    await phone.sessionManager.signOut();
    expect(getScheduledReminders(phone)).toEqual([]);
  });

  it('cancels everything when a background sync receives a 401', async () => {
    const { owner, phone } = await openPhoneWithTask();
    await phone.terminate();
    await owner.sendRequest('DELETE', '/auth/session');
    await phone.sessionManager.syncInBackground();
    expect(getScheduledReminders(phone)).toEqual([]);
  });
});

describe('lock-screen text', () => {
  it("states a held reminder's original time", async () => {
    const { phone } = await openPhoneWithTask({ reminderTime: '23:00' });
    expect(getScheduledReminders(phone)[0].body).toBe('Yesterday, 11:00 pm · Held for quiet hours');
  });

  it('gives only the original time of a held private event', async () => {
    const phone = await openPhone(await createOwner(server));
    const period = { start: '2027-01-11T20:00:00Z', end: '2027-01-11T21:00:00Z' };
    await addEvent(phone, { ...period, visibility: 'private', reminderMinutes: 30 });
    expect(await refreshScheduledReminders(phone)).toMatchObject([
      { title: 'Calendar reminder', body: 'Open Homeroam to see it · Held from 6:30 am' },
    ]);
  });

  it('follows a new title', async () => {
    const { phone, taskId } = await openPhoneWithTask();
    await phone.mutate('updateTask', { id: taskId, title: 'Recycling' });
    expect(await refreshScheduledReminders(phone)).toMatchObject([{ title: 'Recycling' }]);
  });

  it('names the managed person', async () => {
    const owner = await createOwner(server);
    const assigneeIds = [await addManagedPerson(owner, 'Leo', owner)];
    await owner.mutate('createTask', buildTaskInput({ reminderTime: '17:00', assigneeIds }));
    expect(await refreshScheduledReminders(await openPhone(owner))).toMatchObject([
      { body: 'Today, 5:00 pm · For Leo' },
    ]);
  });

  it.each([
    ['Health reminder', { category: 'medication', dose: '50 mg', medicationTimes: ['20:00'] }],
    ['Renewal reminder', { area: 'records', renewalDate: '2027-01-20' }],
  ])('says only "%s" for a private record', async (title, fields) => {
    const phone = await openPhone(await createOwner(server));
    await addRecord(phone, fields);
    expect((await refreshScheduledReminders(phone))[0]).toMatchObject({
      title,
      body: 'Open Homeroam to see it',
    });
  });
});

describe('background sync', () => {
  async function assignTaskToClosedApp() {
    const { owner, member } = await createTestHousehold(server);
    const phone = await openPhone(member);
    await refreshScheduledReminders(phone);
    await phone.terminate();
    phone.appLifecycle.setValue(false);
    await owner.mutate(
      'createTask',
      buildTaskInput({ reminderTime: '17:00', assigneeIds: [member.personId] }),
    );
    return { member, phone };
  }

  it('schedules a task that another phone assigned', async () => {
    const { phone } = await assignTaskToClosedApp();
    await phone.sessionManager.syncInBackground();
    expect(getScheduledReminders(phone)).toMatchObject([{ at: '2027-01-11T06:00:00.000Z' }]);
  });

  it.each([
    ['at once', '2027-01-11T06:20:00Z', /^2027-01-11T06:20/],
    ['after quiet hours', '2027-01-11T12:00:00Z', /^2027-01-11T20:00/],
  ])(
    'fires a reminder that syncs after its delivery time %s',
    async (_title, instant, expectedTime) => {
      const { member, phone } = await assignTaskToClosedApp();
      server.clock.setNow(instant);
      await waitUntil(async () => (await member.listRows('notifications')).length > 0);
      phone.clock.setNow(instant);
      await phone.sessionManager.syncInBackground();
      expect(getScheduledReminders(phone)).toMatchObject([
        { at: expect.stringMatching(expectedTime) },
      ]);
    },
  );

  it('shares one session with an app that opens during it', async () => {
    const { phone } = await assignTaskToClosedApp();
    await phone.sessionManager.syncInBackground();
    const session = phone.getSession();
    await Promise.all([
      phone.sessionManager.syncInBackground(),
      phone.sessionManager.restoreSession(),
    ]);
    expect(phone.getSession()).toBe(session);
  });
});

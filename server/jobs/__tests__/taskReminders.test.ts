import { FakeClock } from '../../../dev/fakes/FakeClock';
import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import {
  addManagedPerson,
  createOwner,
  createTestHousehold,
  setSubscription,
} from '../../../dev/harness/households';
import { startFakedServer } from '../../../dev/harness/startFakedServer';
import { buildDailyChoreInput, buildTaskInput } from '../../../dev/harness/taskInputs';
import { TestClient } from '../../../dev/harness/TestClient';
import { createTestDatabase } from '../../../dev/harness/testDatabase';
import { TEST_START_INSTANT } from '../../../dev/harness/testServer';
import { createId } from '../../../domain/core/ids';
import { runJobsAt, listDeliveredReminders, listDeliveryTimes } from './reminderFixtures';

const server = setUpTestServer();

async function addTask(author, overrides = {}) {
  const task = buildTaskInput({ reminderTime: '17:00', ...overrides });
  await author.mutate('createTask', task);
  const [occurrence] = await author.listRows('taskOccurrences');
  return { taskId: task.id, occurrenceId: occurrence?.id };
}

it('holds a reminder until quiet hours end', async () => {
  const owner = await createOwner(server);
  await addTask(owner, { reminderTime: '23:00' });
  await runJobsAt(server, '06:59', '2027-01-12');
  expect(await listDeliveredReminders(owner)).toEqual([]);
  await runJobsAt(server, '07:00', '2027-01-12');
  expect(await listDeliveredReminders(owner)).toMatchObject([
    { dueAt: '2027-01-11T12:00:00.000Z', deliveredAt: '2027-01-11T20:00:00.000Z' },
  ]);
});

it('releases a held reminder when quiet hours are switched off', async () => {
  const owner = await createOwner(server);
  await addTask(owner, { reminderTime: '23:00' });
  await runJobsAt(server, '23:30');
  await owner.mutate('updatePerson', { id: owner.personId, quietStart: '07:00' });
  await runJobsAt(server, '23:31');
  expect(await listDeliveredReminders(owner)).toHaveLength(1);
});

it('keeps the local time of a weekly Adelaide task across the start of daylight saving', async () => {
  const owner = await createOwner(server);
  await owner.mutate('updatePerson', { id: owner.personId, timezone: 'Australia/Adelaide' });
  await addTask(owner, {
    kind: 'chore',
    rrule: 'FREQ=WEEKLY',
    startDate: '2027-09-28',
    reminderTime: '18:00',
  });
  await runJobsAt(server, '18:30', '2027-09-28');
  await runJobsAt(server, '18:30', '2027-10-05');
  expect(await listDeliveryTimes(owner)).toEqual(['2027-09-28T08:30Z', '2027-10-05T07:30Z']);
});

it("follows the phone's zone rather than the household's", async () => {
  const owner = await createOwner(server);
  await owner.mutate('updatePerson', { id: owner.personId, timezone: 'Australia/Perth' });
  await addTask(owner, { startDate: '2027-12-06', reminderTime: '08:00' });
  await runJobsAt(server, '11:00', '2027-12-06');
  expect(await listDeliveryTimes(owner)).toEqual(['2027-12-06T00:00Z']);
});

it('does not repeat a reminder after a move to a later zone', async () => {
  const owner = await createOwner(server);
  await addTask(owner);
  await runJobsAt(server, '17:00');
  await owner.mutate('updatePerson', { id: owner.personId, timezone: 'Australia/Perth' });
  await runJobsAt(server, '20:00');
  expect(await listDeliveryTimes(owner)).toEqual(['2027-01-11T06:00Z']);
});

it.each([
  ['completeOccurrence', ({ occurrenceId }) => ({ id: occurrenceId })],
  ['skipOccurrence', ({ occurrenceId }) => ({ id: occurrenceId })],
  ['pauseTask', ({ taskId }) => ({ id: taskId, pausedFrom: '2027-01-11' })],
  ['deleteTask', ({ taskId }) => ({ id: taskId })],
])('delivers nothing after %s', async (mutationName, buildInput) => {
  const owner = await createOwner(server);
  const ids = await addTask(owner, { kind: 'chore', rrule: 'FREQ=YEARLY' });
  await owner.mutate(mutationName, buildInput(ids));
  await runJobsAt(server, '17:00');
  expect(await listDeliveredReminders(owner)).toEqual([]);
});

it('delivers nothing for a time before the task was created', async () => {
  const owner = await createOwner(server);
  await addTask(owner, { reminderTime: '08:00' });
  await runJobsAt(server, '10:00');
  expect(await listDeliveredReminders(owner)).toEqual([]);
});

it('delivers nothing for a new time that has already passed', async () => {
  const owner = await createOwner(server);
  const { taskId: id } = await addTask(owner);
  await runJobsAt(server, '12:00');
  await owner.mutate('updateTask', { id, reminderTime: '11:00' });
  await runJobsAt(server, '12:10');
  expect(await listDeliveredReminders(owner)).toEqual([]);
});

it('delivers once after a tick is undone', async () => {
  const owner = await createOwner(server);
  const { occurrenceId: id } = await addTask(owner);
  await owner.mutate('completeOccurrence', { id });
  await runJobsAt(server, '10:00');
  await owner.mutate('reopenOccurrence', { id });
  await runJobsAt(server, '17:00');
  expect(await listDeliveryTimes(owner)).toEqual(['2027-01-11T06:00Z']);
});

it('delivers again for a new time but not for a new title', async () => {
  const owner = await createOwner(server);
  const { taskId: id } = await addTask(owner, { reminderTime: '16:00' });
  await runJobsAt(server, '16:10');
  await owner.mutate('updateTask', { id, reminderTime: '19:00' });
  await runJobsAt(server, '19:10');
  await owner.mutate('updateTask', { id, title: 'Put the recycling out' });
  await runJobsAt(server, '19:20');
  expect(await listDeliveryTimes(owner)).toEqual(['2027-01-11T05:00Z', '2027-01-11T08:00Z']);
});

it('delivers once when two servers run jobs at the same moment', async () => {
  const owner = await createOwner(server);
  await addTask(owner);
  const { databaseUrl, clock } = server;
  const otherServer = await startFakedServer({ databaseUrl, clock });
  await Promise.all([
    runJobsAt(server, '17:00'),
    runJobsAt({ ...otherServer, databaseUrl }, '17:00'),
  ]);
  await otherServer.stop();
  expect(await listDeliveredReminders(owner)).toHaveLength(1);
});

it('delivers a reminder that fell due while the server was stopped for days', async () => {
  const database = await createTestDatabase();
  const options = { databaseUrl: database.url, clock: new FakeClock() };
  options.clock.setNow(TEST_START_INSTANT);
  const firstServer = await startFakedServer(options);
  const owner = await createOwner(firstServer);
  await addTask(owner);
  await firstServer.stop();

  options.clock.setNow('2027-01-14T21:00:00Z');
  const secondServer = await startFakedServer(options);
  await runJobsAt({ ...secondServer, ...options }, '08:00', '2027-01-15');
  const times = await listDeliveryTimes(new TestClient(secondServer.url, owner.token));
  await secondServer.stop();
  await database.drop();
  expect(times).toEqual(['2027-01-11T06:00Z']);
});

it("reminds a managed person's carer", async () => {
  const { owner, member } = await createTestHousehold(server);
  const leoId = await addManagedPerson(owner, 'Leo', member);
  await addTask(owner, { assigneeIds: [leoId] });
  await runJobsAt(server, '17:00');
  expect(await listDeliveredReminders(member)).toMatchObject([{ subjectIds: [leoId] }]);
  expect(await listDeliveredReminders(owner)).toEqual([]);
});

it('reminds only the cover, once, when they also share the task', async () => {
  const { owner, member } = await createTestHousehold(server);
  await addTask(owner, { assigneeIds: [owner.personId, member.personId] });
  await member.mutate('createAbsence', {
    id: createId(),
    personId: member.personId,
    from: '2027-01-11',
    to: '2027-01-12',
    defaultCoverPersonId: owner.personId,
  });
  await runJobsAt(server, '17:00');
  expect(await listDeliveredReminders(owner)).toHaveLength(1);
  expect(await listDeliveredReminders(member)).toEqual([]);
});

it('reminds the successor instead of a removed person', async () => {
  const { owner, member } = await createTestHousehold(server);
  await addTask(member);
  await owner.sendRequest('POST', `/persons/${member.personId}/remove`, {
    successorId: owner.personId,
  });
  await runJobsAt(server, '17:00');
  expect(await listDeliveredReminders(owner)).toHaveLength(1);
  expect(await listDeliveredReminders(member)).toEqual([]);
});

it('delivers in a read-only household', async () => {
  const owner = await createOwner(server);
  await addTask(owner);
  await setSubscription(owner, 'expired');
  await runJobsAt(server, '17:00');
  expect(await listDeliveredReminders(owner)).toHaveLength(1);
});

it('deletes a notification after 30 days', async () => {
  const owner = await createOwner(server);
  await owner.mutate(
    'createTask',
    buildDailyChoreInput({ rrule: 'FREQ=DAILY;COUNT=2', reminderTime: '17:00' }),
  );
  await runJobsAt(server, '17:00');
  await runJobsAt(server, '17:00', '2027-01-12');
  await runJobsAt(server, '09:00', '2027-02-11');
  expect(await listDeliveryTimes(owner)).toEqual(['2027-01-12T06:00Z']);
});

import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { addEvent } from '../../../dev/harness/events';
import {
  addManagedPerson,
  createOwner,
  createTestHousehold,
} from '../../../dev/harness/households';
import { runJobsAt, listDeliveredReminders, listDeliveryTimes } from './reminderFixtures';

const server = setUpTestServer();

it('reminds the person whom an event names instead of its owner', async () => {
  const { owner, member } = await createTestHousehold(server);
  await addEvent(owner, { reminderMinutes: 30, personIds: [member.personId] });
  await runJobsAt(server, '09:30');
  expect(await listDeliveryTimes(member)).toEqual(['2027-01-10T22:30Z']);
  expect(await listDeliveredReminders(owner)).toEqual([]);
});

it('reminds the owner of a private event that names only persons who cannot read it', async () => {
  const { owner, member } = await createTestHousehold(server);
  const leoId = await addManagedPerson(owner, 'Leo', owner);
  await addEvent(member, {
    reminderMinutes: 30,
    visibility: 'private',
    personIds: [owner.personId, leoId],
  });
  await runJobsAt(server, '09:30');
  expect(await listDeliveredReminders(member)).toHaveLength(1);
  expect(await listDeliveredReminders(owner)).toEqual([]);
});

it('reminds of a later date of a repeating event', async () => {
  const owner = await createOwner(server);
  await addEvent(owner, { reminderMinutes: 30, rrule: 'FREQ=WEEKLY' });
  await runJobsAt(server, '09:30', '2027-04-05');
  expect((await listDeliveredReminders(owner)).at(-1)).toMatchObject({
    sourceDate: '2027-04-05',
    deliveredAt: '2027-04-04T23:30:00.000Z',
  });
});

it('delivers nothing for an event that is entered days after it happened', async () => {
  const owner = await createOwner(server);
  await runJobsAt(server, '09:00', '2027-01-15');
  await addEvent(owner, { reminderMinutes: 30 });
  await runJobsAt(server, '09:10', '2027-01-15');
  expect(await listDeliveredReminders(owner)).toEqual([]);
});

it('reminds of an all-day event at 09:00, four weeks and a daylight-saving change earlier', async () => {
  const owner = await createOwner(server);
  await addEvent(owner, {
    allDay: true,
    start: '2027-04-10',
    end: '2027-04-10',
    reminderMinutes: 28 * 24 * 60,
  });
  await runJobsAt(server, '09:00', '2027-03-13');
  expect(await listDeliveryTimes(owner)).toEqual(['2027-03-12T22:00Z']);
});

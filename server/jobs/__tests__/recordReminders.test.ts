import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import {
  addManagedPerson,
  createOwner,
  createTestHousehold,
} from '../../../dev/harness/households';
import { addRecord } from '../../../dev/harness/records';
import { executeSql } from '../../../dev/harness/testServer';
import { createId } from '../../../domain/core/ids';
import { runJobsAt, listDeliveredReminders, listDeliveryTimes } from './reminderFixtures';

const server = setUpTestServer();
const MEDICATION = { category: 'medication', medicationTimes: ['23:00'] };
const RENEWAL = { area: 'records', renewalDate: '2027-02-11' };

async function listRecipientIds(sourceId) {
  const statement = 'select recipient_id from notifications where source_id = $1';
  return (await executeSql(server, null, statement, [sourceId])).rows.map(row => row.recipient_id);
}

it('reminds of a renewal at 09:00, 30 and 7 days before', async () => {
  const owner = await createOwner(server);
  await addRecord(owner, RENEWAL);
  for (const date of ['2027-01-12', '2027-01-13', '2027-02-04', '2027-02-05']) {
    await runJobsAt(server, '09:00', date);
  }
  expect(await listDeliveryTimes(owner)).toEqual(['2027-01-11T22:00Z', '2027-02-03T22:00Z']);
});

it('lets a medication through quiet hours', async () => {
  const owner = await createOwner(server);
  await addRecord(owner, MEDICATION);
  await runJobsAt(server, '23:00');
  expect(await listDeliveryTimes(owner)).toEqual(['2027-01-11T12:00Z']);
});

it('does not remind of doses from before a medication was added', async () => {
  const owner = await createOwner(server);
  await addRecord(owner, { ...MEDICATION, medicationTimes: ['08:00', '20:00'] });
  await runJobsAt(server, '09:05');
  expect(await listDeliveredReminders(owner)).toEqual([]);
});

it('does not remind of a dose that has been taken', async () => {
  const owner = await createOwner(server);
  const recordId = await addRecord(owner, MEDICATION);
  await owner.mutate('logMedicationDose', { id: createId(), recordId, dueTime: '23:00' });
  await runJobsAt(server, '23:00');
  expect(await listDeliveredReminders(owner)).toEqual([]);
});

it.each([
  ['renewal', RENEWAL],
  ['medication', MEDICATION],
])("sends a private %s's reminder to its owner alone", async (_kind, fields) => {
  const { member } = await createTestHousehold(server);
  const recordId = await addRecord(member, fields);
  await runJobsAt(server, '09:00', '2027-01-12');
  expect(await listRecipientIds(recordId)).toEqual([member.personId]);
});

it("moves a managed person's reminders to their new carer", async () => {
  const { owner, member } = await createTestHousehold(server);
  const leoId = await addManagedPerson(owner, 'Leo', owner);
  const recordId = await addRecord(owner, { ...MEDICATION, subjectId: leoId });
  await owner.mutate('updatePerson', { id: leoId, carerId: member.personId });
  await runJobsAt(server, '23:00');
  expect(await listRecipientIds(recordId)).toEqual([member.personId]);
});

import { setUpTestPhones, setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import {
  addManagedPerson,
  createOwner,
  createTestHousehold,
} from '../../../dev/harness/households';
import { buildDailyChoreInput } from '../../../dev/harness/taskInputs';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';
import { waitUntil } from '../../../dev/harness/waitUntil';
import { createId } from '../../../domain/core/ids';

const COLLECTIONS = ['tasks', 'taskOccurrences', 'absences', 'regularStays', 'regularStayItems'];

function buildAbsenceInput(personId, overrides = {}) {
  return { id: createId(), personId, from: '2027-01-12', to: '2027-01-14', ...overrides };
}

async function executeTaskMutations(phone, ownerId, memberId) {
  const task = buildDailyChoreInput({ assigneeIds: [ownerId, memberId] });
  const { id } = task;
  const findOccurrence = date =>
    phone.listRows('taskOccurrences').find(row => row.dueDate === date);
  const absence = buildAbsenceInput(memberId, {
    defaultCoverPersonId: ownerId,
    coverOverrides: [{ seriesId: id, dueDate: '2027-01-13', coverPersonId: null }],
  });
  await phone.mutate('createTask', task);
  await phone.mutate('completeOccurrence', findOccurrence('2027-01-11'));
  await phone.mutate('completeOccurrence', findOccurrence('2027-01-12'));
  await phone.mutate('createAbsence', absence);
  await phone.mutate('reopenOccurrence', findOccurrence('2027-01-12'));
  await phone.mutate('updateAbsence', { id: absence.id, to: '2027-01-13' });
  await phone.mutate('skipOccurrence', findOccurrence('2027-01-15'));
  await phone.mutate('reassignOccurrence', {
    ...findOccurrence('2027-01-16'),
    assigneeId: memberId,
  });
  const changedFields = { assignmentMode: 'rotation' };
  await phone.mutate('changeTaskFromDate', {
    id,
    nextVersionId: createId(),
    effectiveDate: '2027-01-20',
    changedFields,
  });
  await phone.mutate('pauseTask', { id, pausedFrom: '2027-01-18' });
  await phone.mutate('resumeTask', { id, resumeDate: '2027-01-25' });
  await phone.mutate('updateTask', { id, title: 'Renamed' });
}

async function executeStayMutations(phone) {
  const [stayId, firstId, secondId] = [createId(), createId(), createId()];
  await phone.mutate('createRegularStay', { id: stayId, name: 'Leo at Nan’s' });
  await phone.mutate('updateRegularStay', { id: stayId, frequency: 'Monthly' });
  await phone.mutate('createRegularStayItem', {
    id: firstId,
    stayId,
    direction: 'going',
    text: 'Hat',
  });
  await phone.mutate('createRegularStayItem', {
    id: secondId,
    stayId,
    direction: 'going',
    text: 'Teddy',
  });
  await phone.mutate('reorderRegularStayItems', { id: stayId, itemIds: [secondId, firstId] });
  await phone.mutate('copyGoingItems', { id: stayId });
  await phone.mutate('updateRegularStayItem', { id: firstId, checked: true });
  await phone.mutate('deleteRegularStayItem', { id: secondId });
  await phone.mutate('startNextVisit', { id: stayId });
}

async function getRowsById(source) {
  const rows = await Promise.all(COLLECTIONS.map(collection => source.listRows(collection)));
  return Object.fromEntries(rows.flat().map(row => [row.id, row]));
}

describe.each(STORAGE_KINDS)('tasks on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  const openPhone = setUpTestPhones(server);

  it('stores the rows that the phone showed offline', async () => {
    const { owner, member } = await createTestHousehold(server);
    const phone = await openPhone(member);
    phone.setOnline(false);
    await executeTaskMutations(phone, owner.personId, member.personId);
    await executeStayMutations(phone);
    const offlineRows = await getRowsById(phone);
    phone.setOnline(true);
    await phone.sync();
    expect(await getRowsById(owner)).toEqual(offlineRows);
  });

  it('lets a carer replace their managed assignee in a series of several versions', async () => {
    const { owner, member } = await createTestHousehold(server);
    const task = buildDailyChoreInput({
      assigneeIds: [await addManagedPerson(owner, 'Leo', member)],
    });
    const change = {
      nextVersionId: createId(),
      effectiveDate: '2027-01-20',
      changedFields: { assigneeIds: [owner.personId] },
    };
    await owner.mutate('createTask', task);
    await member.mutate('changeTaskFromDate', { id: task.id, ...change });
    await member.mutate('updateTask', { id: task.id, assigneeIds: [member.personId] });
    expect((await owner.listRows('tasks')).map(row => row.assigneeIds)).toEqual([
      [member.personId],
      [member.personId],
    ]);
  });

  it('deletes every version of a series', async () => {
    const { member } = await createTestHousehold(server);
    const task = buildDailyChoreInput();
    await member.mutate('createTask', task);
    await member.mutate('changeTaskFromDate', {
      id: task.id,
      nextVersionId: createId(),
      effectiveDate: '2027-01-20',
      changedFields: {},
    });
    await member.mutate('deleteTask', { id: task.id });
    expect(await member.listRows('tasks')).toEqual([]);
  });

  it.each([
    [1, 'active'],
    [4, 'ended'],
  ])('after %i days, advances a planned absence to %s', async (dayCount, expectedState) => {
    const { owner, member } = await createTestHousehold(server);
    const absence = buildAbsenceInput(await addManagedPerson(owner, 'Leo', member));
    const getState = async () => (await owner.getRow('absences', absence.id)).state;
    await member.mutate('createAbsence', absence);
    server.clock.advanceDays(dayCount);
    await waitUntil(async () => (await getState()) !== 'planned');
    expect(await getState()).toBe(expectedState);
  });

  it.each([
    [{ title: '  ' }, 'must not be empty'],
    [{ title: 'x'.repeat(121) }, 'must not exceed 120 code points'],
    [{ rrule: 'FREQ=HOURLY' }, 'rrule (FREQ=HOURLY): must be a supported'],
    [
      { rrule: 'FREQ=DAILY;UNTIL=20270110' },
      'UNTIL (2027-01-10) must not precede startDate (2027-01-11)',
    ],
    [{ kind: 'oneoff' }, 'must be null when kind is oneoff'],
    [
      { pausedFrom: '2027-01-11', pausedUntil: '2027-01-04' },
      'pausedUntil (2027-01-04) must not precede',
    ],
  ])('returns 400 for a task with %j', async (overrides, expectedText) => {
    const owner = await createOwner(server);
    await expect(owner.mutate('createTask', buildDailyChoreInput(overrides))).rejects.toMatchObject(
      {
        status: 400,
        message: expect.stringContaining(expectedText),
      },
    );
  });

  it('returns 400 for an absence that ends before it starts', async () => {
    const owner = await createOwner(server);
    const absence = buildAbsenceInput(owner.personId, { to: '2027-01-11' });
    await expect(owner.mutate('createAbsence', absence)).rejects.toMatchObject({
      status: 400,
      code: 'end_before_start',
    });
  });
});

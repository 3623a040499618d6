import { JO, MIA, SAM } from '../../../dev/storybook/fixtures';
import { createId } from '../../core/ids';
import { transferTasks } from '../transferTasks';
import { MemoryHousehold } from './MemoryHousehold';

let household;

beforeEach(() => {
  household = new MemoryHousehold();
});

function transferTasksToMia() {
  return transferTasks(household.store, household, { personId: JO.id, successorId: MIA.id });
}

function createAbsence(person, coverPerson) {
  const period = { personId: person.id, from: '2027-01-11', to: '2027-06-30' };
  return household.mutate('createAbsence', {
    id: createId(),
    ...period,
    defaultCoverPersonId: coverPerson.id,
  });
}

it('transfers overdue and future occurrences, and leaves completions', async () => {
  await household.createTask({ assigneeIds: [JO.id] });
  await household.mutate('completeOccurrence', household.getOccurrence('2027-01-11'), {
    person: JO,
  });
  await household.runJobsAt('2027-01-13');
  await transferTasksToMia();
  expect(household.listAssignments('2027-01-11', '2027-01-13')).toEqual([
    '01-11 Jo',
    '01-12 Mia',
    '01-13 Mia',
  ]);
});

it('lists a successor who already shares the task once', async () => {
  await household.createTask({ assigneeIds: [JO.id, MIA.id], assignmentMode: 'each' });
  await transferTasksToMia();
  expect(household.listAssignments('2027-01-11')).toEqual(['01-11 Mia']);
});

it.each(['2027-01-11', '2027-03-01'])('transfers the cover assignment of %s', async date => {
  await household.createTask();
  await createAbsence(SAM, JO);
  await transferTasksToMia();
  await household.runJobsAt(date);
  expect(household.getOccurrence(date)).toMatchObject({ assigneeId: MIA.id, coverForId: SAM.id });
});

it('does not make the successor their own cover', async () => {
  await createAbsence(MIA, JO);
  await transferTasksToMia();
  expect(household.listRows('absences')).toMatchObject([{ defaultCoverPersonId: null }]);
});

it("deletes the person's unfinished absence", async () => {
  await createAbsence(JO, SAM);
  await transferTasksToMia();
  expect(household.listRows('absences')).toEqual([]);
});

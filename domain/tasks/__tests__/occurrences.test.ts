import { JO, LEO, MIA, SAM, TIMEZONE } from '../../../dev/storybook/fixtures';
import { getLocalDate } from '../../dates/zonedTime';
import { generateOccurrences } from '../generateOccurrences';
import { listTaskSummaries } from '../taskSummaries';
import { areWeekItemsEqual, buildWeek, listActionTargets } from '../week';
import { MemoryHousehold } from './MemoryHousehold';

const STORE_METHOD_NAMES = ['getRow', 'listRows', 'insertRows', 'updateRow', 'deleteRows'];

let household;

beforeEach(() => {
  household = new MemoryHousehold();
});

function getWeek(personId = null) {
  return buildWeek(household.store.getTables(), household.today, personId);
}

function listWeekItems(personId) {
  return getWeek(personId).days.flatMap(day => day.items);
}

async function countStoreCalls(operation) {
  const spies = STORE_METHOD_NAMES.map(name => jest.spyOn(household.store, name));
  await operation();
  return spies.flatMap(spy => spy.mock.calls).length;
}

describe('generation', () => {
  it('gives seven rows across the end of daylight saving when it runs twice', async () => {
    await household.createTask();
    const today = getLocalDate('2027-04-01T13:30:00Z', TIMEZONE);
    await household.runJobsAt(today);
    await household.runJobsAt(today);
    expect(listWeekItems().map(item => item.occurrence.dueDate.slice(5))).toEqual([
      '04-02',
      '04-03',
      '04-04',
      '04-05',
      '04-06',
      '04-07',
      '04-08',
    ]);
  });

  it('makes one Store call when no new date is due', async () => {
    await household.createTask({ rrule: 'FREQ=WEEKLY' });
    await household.createTask({ kind: 'oneoff', rrule: null });
    expect(await countStoreCalls(() => generateOccurrences(household.store, '2027-01-13'))).toBe(1);
  });
});

describe('a tick', () => {
  it('makes two Store calls', async () => {
    await household.createTask();
    const occurrence = household.getOccurrence('2027-01-11');
    expect(await countStoreCalls(() => household.mutate('completeOccurrence', occurrence))).toBe(2);
  });

  it('changes one item of the week', async () => {
    await household.createTask({ assigneeIds: [JO.id, MIA.id] });
    const previousItems = listWeekItems();
    await household.mutate('completeOccurrence', household.getOccurrence('2027-01-12'));
    expect(
      listWeekItems().filter((item, index) => !areWeekItemsEqual(item, previousItems[index])),
    ).toHaveLength(1);
  });

  it('records the carer of a managed assignee', async () => {
    await household.createTask({ assigneeIds: [LEO.id] });
    await household.mutate('completeOccurrence', household.getOccurrence('2027-01-11'), {
      person: JO,
    });
    expect(household.getOccurrence('2027-01-11')).toMatchObject({
      assigneeId: LEO.id,
      doneBy: JO.id,
    });
  });

  it.each([
    ['any', [SAM.id, SAM.id]],
    ['each', [SAM.id, null]],
  ])('completes the right occurrences in mode %s', async (assignmentMode, expectedDoneBy) => {
    await household.createTask({ assigneeIds: [JO.id, MIA.id], assignmentMode });
    await household.mutate('completeOccurrence', { id: household.getOccurrence('2027-01-11').id });
    expect(household.listOccurrences('2027-01-11').map(row => row.doneBy)).toEqual(expectedDoneBy);
  });

  it("replaces a new assignee's occurrence when it syncs after the edit", async () => {
    const id = await household.createTask({ assigneeIds: [JO.id] });
    const occurrence = household.getOccurrence('2027-01-11');
    await household.mutate('updateTask', { id, assigneeIds: [MIA.id] });
    await household.mutate('completeOccurrence', occurrence, { person: JO });
    expect(household.listOccurrences('2027-01-11')).toMatchObject([{ doneBy: JO.id }]);
  });

  it('survives a skip that syncs after it', async () => {
    await household.createTask();
    await household.mutate('completeOccurrence', household.getOccurrence('2027-01-11'));
    await household.mutate('skipOccurrence', household.getOccurrence('2027-01-11'));
    expect(household.getOccurrence('2027-01-11').status).toBe('done');
  });
});

it('keeps a reassignment of one date through a change of the task', async () => {
  const id = await household.createTask();
  await household.mutate('reassignOccurrence', {
    ...household.getOccurrence('2027-01-13'),
    assigneeId: MIA.id,
  });
  await household.changeTaskFromDate(id, '2027-01-12', { title: 'New' });
  expect(listWeekItems(MIA.id).map(item => item.occurrence.dueDate)).toEqual(['2027-01-13']);
});

describe('Overdue', () => {
  it.each([
    ['chore', '2027-01-17', 1],
    ['chore', '2027-01-18', 0],
    ['chore', '2027-01-26', 1],
    ['routine', '2027-01-17', 0],
  ])('for a missed Monday %s, on %s has %i rows', async (kind, date, expectedRowCount) => {
    await household.createTask({
      kind,
      rrule: 'FREQ=WEEKLY',
      assigneeIds: [JO.id, MIA.id],
      assignmentMode: 'each',
    });
    await household.runJobsAt(date);
    expect(getWeek().overdueItems).toHaveLength(expectedRowCount);
  });

  it("targets only the acting person's occurrence when several people missed theirs", async () => {
    await household.createTask({
      rrule: 'FREQ=WEEKLY',
      assigneeIds: [JO.id, MIA.id],
      assignmentMode: 'each',
    });
    await household.runJobsAt('2027-01-12');
    expect(listActionTargets(getWeek().overdueItems[0], MIA.id)).toMatchObject([
      { assigneeId: MIA.id },
    ]);
  });
});

it('classifies tasks as active, finished or paused', async () => {
  await household.createTask({ title: 'B', kind: 'oneoff', rrule: null });
  await household.mutate('completeOccurrence', household.getOccurrence('2027-01-11'));
  await household.createTask({ title: 'A', rrule: 'FREQ=YEARLY', startDate: '2027-09-01' });
  await household.createTask({ title: 'C', pausedFrom: '2027-01-11' });
  const summaries = listTaskSummaries(household.store.getTables(), household.today);
  expect(summaries.map(summary => summary.state)).toEqual(['active', 'finished', 'paused']);
});

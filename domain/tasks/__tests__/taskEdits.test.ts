import { JO, LEO, MIA } from '../../../dev/storybook/fixtures';
import { MemoryHousehold } from './MemoryHousehold';

const FORTNIGHTLY = 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU';

let household;

beforeEach(() => {
  household = new MemoryHousehold();
});

describe('change from date', () => {
  it('keeps the fortnightly phase for a new assignee', async () => {
    const id = await household.createTask({
      rrule: FORTNIGHTLY,
      startDate: '2027-03-02',
      assigneeIds: [JO.id],
    });
    await household.changeTaskFromDate(id, '2027-03-22', { assigneeIds: [MIA.id] });
    await household.runJobsAt('2027-03-20');
    expect(household.listAssignments('2027-03-01', '2027-04-19')).toEqual([
      '03-02 Jo',
      '03-16 Jo',
      '03-30 Mia',
      '04-13 Mia',
    ]);
  });

  it('closes the old version and links it to the new one', async () => {
    const id = await household.createTask();
    const nextVersionId = await household.changeTaskFromDate(id, '2027-01-20', { title: 'New' });
    expect(household.listRows('tasks')).toMatchObject([
      { id, title: 'Put the bins out', supersededOn: '2027-01-20', nextVersionId },
      { id: nextVersionId, title: 'New', startDate: '2027-01-20', supersededOn: null },
    ]);
  });

  it('keeps the count of an unchanged rule', async () => {
    const id = await household.createTask({ rrule: 'FREQ=DAILY;COUNT=3' });
    await household.changeTaskFromDate(id, '2027-01-13', { assigneeIds: [JO.id] });
    expect(household.listAssignments('2027-01-11', '2027-02-10')).toEqual([
      '01-11 Sam',
      '01-12 Sam',
      '01-13 Jo',
    ]);
  });

  it('keeps the order of turns', async () => {
    const id = await household.createTask({
      assigneeIds: [JO.id, MIA.id],
      assignmentMode: 'rotation',
    });
    await household.changeTaskFromDate(id, '2027-01-12', { title: 'New' });
    expect(household.listAssignments('2027-01-11', '2027-01-13')).toEqual([
      '01-11 Jo',
      '01-12 Mia',
      '01-13 Jo',
    ]);
  });

  it('reaches later versions and keeps their other changes', async () => {
    const id = await household.createTask();
    const laterId = await household.changeTaskFromDate(id, '2027-01-20', { title: 'Later' });
    await household.changeTaskFromDate(laterId, '2027-01-15', { assigneeIds: [JO.id] });
    expect(await household.store.getRow('tasks', laterId)).toMatchObject({
      title: 'Later',
      assigneeIds: [JO.id],
    });
  });
});

describe('edit', () => {
  it('starts a fortnightly rule on its first matching date', async () => {
    const id = await household.createTask();
    await household.mutate('updateTask', { id, rrule: FORTNIGHTLY, startDate: '2027-01-17' });
    expect(household.listDueDates('2027-01-11', '2027-02-10')).toEqual([
      '2027-01-19',
      '2027-02-02',
    ]);
  });

  it('keeps past occurrences', async () => {
    const id = await household.createTask();
    await household.runJobsAt('2027-01-12');
    await household.mutate('updateTask', { id, assigneeIds: [JO.id] });
    expect(household.listAssignments('2027-01-11', '2027-01-12')).toEqual([
      '01-11 Sam',
      '01-12 Jo',
    ]);
  });

  it('keeps the phase when only the ending changes', async () => {
    const id = await household.createTask({ rrule: FORTNIGHTLY });
    await household.runJobsAt('2027-01-18');
    await household.mutate('updateTask', { id, rrule: `${FORTNIGHTLY};UNTIL=20270205` });
    expect(household.listDueDates('2027-01-18', '2027-02-17')).toEqual(['2027-01-26']);
  });

  it.each([
    ['completeOccurrence', 'done'],
    ['skipOccurrence', 'skipped'],
  ])('after %s, leaves the date %s for a new assignee', async (mutationName, status) => {
    const id = await household.createTask();
    await household.mutate(mutationName, household.getOccurrence('2027-01-11'));
    await household.mutate('updateTask', { id, assigneeIds: [JO.id] });
    expect(household.listOccurrences('2027-01-11')).toMatchObject([{ status }]);
  });

  it('moves an overdue one-off to its new date', async () => {
    const id = await household.createTask({ kind: 'oneoff', rrule: null });
    await household.runJobsAt('2027-03-01');
    await household.mutate('updateTask', { id, startDate: '2027-03-02' });
    expect(household.listDueDates('2027-01-01', '2027-12-31')).toEqual(['2027-03-02']);
  });

  it('reaches every generated date when it syncs weeks late', async () => {
    const id = await household.createTask();
    await household.runJobsAt('2027-03-01');
    await household.mutate('updateTask', { id, assigneeIds: [JO.id] }, { editDate: '2027-01-12' });
    expect(household.listAssignments('2027-03-31')).toEqual(['03-31 Jo']);
  });

  it('is refused to a Member who is only an assignee', async () => {
    const id = await household.createTask({ assigneeIds: [MIA.id, LEO.id] });
    await expect(
      household.mutate('updateTask', { id, title: 'New' }, { person: MIA }),
    ).rejects.toMatchObject({ status: 403 });
  });
});

describe('pause', () => {
  it('includes both bounds, across versions', async () => {
    const id = await household.createTask();
    await household.changeTaskFromDate(id, '2027-01-13', { title: 'New' });
    await household.mutate('pauseTask', {
      id,
      pausedFrom: '2027-01-12',
      pausedUntil: '2027-01-14',
    });
    expect(household.listDueDates('2027-01-11', '2027-01-15')).toEqual([
      '2027-01-11',
      '2027-01-15',
    ]);
  });

  it('ends by itself beyond the horizon', async () => {
    const id = await household.createTask();
    await household.mutate('pauseTask', {
      id,
      pausedFrom: '2027-01-11',
      pausedUntil: '2027-05-31',
    });
    await household.runJobsAt('2027-05-02');
    expect(household.listDueDates('2027-01-11', '2027-12-31')).toEqual(['2027-06-01']);
  });

  it('resumes in phase without filling the paused dates', async () => {
    const id = await household.createTask({ rrule: FORTNIGHTLY });
    await household.mutate('pauseTask', { id, pausedFrom: '2027-01-11' });
    await household.runJobsAt('2027-03-01');
    await household.mutate('resumeTask', { id, resumeDate: '2027-03-01' });
    expect(household.listDueDates('2027-01-11', '2027-03-31')).toEqual([
      '2027-03-09',
      '2027-03-23',
    ]);
  });

  it('removes a paused occurrence once it is unticked', async () => {
    const id = await household.createTask();
    await household.mutate('completeOccurrence', household.getOccurrence('2027-01-11'));
    await household.mutate('pauseTask', { id, pausedFrom: '2027-01-11' });
    await household.mutate('reopenOccurrence', household.getOccurrence('2027-01-11'));
    expect(household.listRows('taskOccurrences')).toEqual([]);
  });
});

describe('delete', () => {
  it('removes every version of a task that was never completed', async () => {
    const laterId = await household.changeTaskFromDate(
      await household.createTask(),
      '2027-01-20',
      {},
    );
    await household.mutate('deleteTask', { id: laterId });
    expect([...household.listRows('tasks'), ...household.listRows('taskOccurrences')]).toEqual([]);
  });

  it('keeps completions and generates nothing more', async () => {
    const id = await household.createTask();
    await household.mutate('completeOccurrence', household.getOccurrence('2027-01-11'));
    await household.mutate('deleteTask', { id });
    await household.runJobsAt('2027-02-01');
    expect(household.listRows('taskOccurrences')).toMatchObject([{ status: 'done' }]);
  });
});

import { JO, LEO, MIA, SAM } from '../../../dev/storybook/fixtures';
import { createId } from '../../core/ids';
import { MemoryHousehold } from '../../tasks/__tests__/MemoryHousehold';
import { buildWeek } from '../../tasks/week';
import { listAffectedOccurrences } from '../affectedOccurrences';

const WEDNESDAY = '2027-01-13';

let household;
let seriesId;

beforeEach(async () => {
  household = new MemoryHousehold();
  seriesId = await household.createTask({ assigneeIds: [JO.id] });
});

/** Jo is away from Tuesday to Thursday and Mia covers, unless `overrides` say otherwise. */
async function createAbsence(overrides = {}, options = {}) {
  const id = createId();
  const absence = {
    id,
    personId: JO.id,
    from: '2027-01-12',
    to: '2027-01-14',
    defaultCoverPersonId: MIA.id,
  };
  await household.mutate('createAbsence', { ...absence, ...overrides }, options);
  return id;
}

function buildWednesdayOverride(coverPersonId) {
  return { coverOverrides: [{ seriesId, dueDate: WEDNESDAY, coverPersonId }] };
}

function listUncoveredDates() {
  const { days } = buildWeek(household.store.getTables(), household.today, null);
  return days.filter(day => day.items.some(item => item.isCoverNeeded)).map(day => day.date);
}

it('applies the default and the overrides within its dates only', async () => {
  await createAbsence(buildWednesdayOverride(SAM.id));
  expect(household.listAssignments('2027-01-11', '2027-01-15')).toEqual([
    '01-11 Jo',
    '01-12 Mia',
    '01-13 Sam',
    '01-14 Mia',
    '01-15 Jo',
  ]);
});

it('covers a task that is added later', async () => {
  await createAbsence({ personId: SAM.id });
  await household.createTask();
  expect(household.listOccurrences(WEDNESDAY)[1]).toMatchObject({
    assigneeId: MIA.id,
    coverForId: SAM.id,
  });
});

it('covers dates beyond the horizon', async () => {
  await createAbsence({ from: '2027-06-01', to: '2027-06-01' });
  await household.runJobsAt('2027-05-20');
  expect(household.listAssignments('2027-06-01', '2027-06-02')).toEqual(['06-01 Mia', '06-02 Jo']);
});

it('offers a choice for dates beyond the horizon', () => {
  const period = { personId: JO.id, from: '2027-06-01', to: '2027-06-02' };
  const affectedOccurrences = listAffectedOccurrences(
    household.store.getTables(),
    period,
    household.today,
  );
  expect(affectedOccurrences.map(({ occurrence }) => occurrence.dueDate)).toEqual([
    '2027-06-01',
    '2027-06-02',
  ]);
});

it('restores a skipped occurrence when it is shortened', async () => {
  const id = await createAbsence(buildWednesdayOverride(null));
  await household.mutate('updateAbsence', { id, to: '2027-01-12' });
  expect(household.getOccurrence(WEDNESDAY)).toMatchObject({
    status: 'pending',
    assigneeId: JO.id,
  });
});

it('leaves an occurrence that a person skipped when it is deleted', async () => {
  const id = await createAbsence();
  await household.mutate('skipOccurrence', household.getOccurrence(WEDNESDAY));
  await household.mutate('deleteAbsence', { id });
  expect(household.getOccurrence(WEDNESDAY).status).toBe('skipped');
});

it('does not skip an occurrence again after a person restored it', async () => {
  const id = await createAbsence(buildWednesdayOverride(null));
  await household.mutate('reopenOccurrence', household.getOccurrence(WEDNESDAY));
  await household.mutate('updateAbsence', { id, to: '2027-01-20' });
  expect(household.getOccurrence(WEDNESDAY).status).toBe('pending');
});

it.each([
  ['2027-01-20', '01-13 Sam'],
  ['2027-01-12', '01-13 Jo'],
])('after Sam takes over one date, an end of %s gives %s', async (to, expectedAssignment) => {
  const id = await createAbsence();
  await household.mutate('reassignOccurrence', {
    ...household.getOccurrence(WEDNESDAY),
    assigneeId: SAM.id,
  });
  await household.mutate('updateAbsence', { id, to });
  expect(household.listAssignments(WEDNESDAY)).toEqual([expectedAssignment]);
});

it('needs cover where no choice was made', async () => {
  await createAbsence({ defaultCoverPersonId: null, ...buildWednesdayOverride(SAM.id) });
  expect(listUncoveredDates()).toEqual(['2027-01-12', '2027-01-14']);
});

it('needs cover where the cover is away too', async () => {
  await createAbsence();
  await createAbsence({
    personId: MIA.id,
    from: WEDNESDAY,
    to: WEDNESDAY,
    defaultCoverPersonId: JO.id,
  });
  expect(listUncoveredDates()).toEqual([WEDNESDAY]);
});

it('needs no cover for a task that someone at home shares', async () => {
  await household.mutate('updateTask', { id: seriesId, assigneeIds: [JO.id, SAM.id] });
  await createAbsence({ defaultCoverPersonId: null });
  expect(listUncoveredDates()).toEqual([]);
});

it('needs no cover for an overdue task once its assignee is back', async () => {
  await household.createTask({
    kind: 'oneoff',
    rrule: null,
    startDate: WEDNESDAY,
    assigneeIds: [JO.id],
  });
  await createAbsence({ defaultCoverPersonId: null });
  const { overdueItems } = buildWeek(household.store.getTables(), '2027-01-15', null);
  expect(overdueItems).toMatchObject([{ isCoverNeeded: false }]);
});

it("refuses a Member who is not the absent person's carer", async () => {
  await expect(createAbsence({ personId: LEO.id }, { person: MIA })).rejects.toMatchObject({
    status: 403,
  });
});

it('refuses the absent person as their own cover', async () => {
  await expect(createAbsence(buildWednesdayOverride(JO.id))).rejects.toMatchObject({ status: 400 });
});

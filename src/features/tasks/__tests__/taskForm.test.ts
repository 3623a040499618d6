import { JO, TODAY } from '../../../../dev/storybook/fixtures';
import { MemoryHousehold } from '../../../../domain/tasks/__tests__/MemoryHousehold';
import { loadVersions } from '../../../../domain/tasks/series';
import { buildStoredTaskValues, listTaskEdits } from '../taskForm';

it.each([
  ['2027-01-12', ['01-12 Jo', '01-13 Jo', '01-14 Jo']],
  ['2027-01-14', ['01-12 Sam', '01-13 Sam', '01-14 Jo']],
])('moves a change saved for 2027-01-13 to %s', async (date, expectedAssignments) => {
  const household = new MemoryHousehold();
  const id = await household.createTask();
  await household.changeTaskFromDate(id, '2027-01-13', { assigneeIds: [JO.id] });
  const versions = await loadVersions(household.store, id);
  const values = buildStoredTaskValues(versions[1], date);
  for (const edit of listTaskEdits(versions, '2027-01-13', values, TODAY)) {
    await household.changeTaskFromDate(id, edit.effectiveDate, edit.changedFields);
  }
  expect(household.listAssignments('2027-01-12', '2027-01-14')).toEqual(expectedAssignments);
});

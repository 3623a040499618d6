import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createTestHousehold } from '../../../dev/harness/households';
import { buildTaskInput } from '../../../dev/harness/taskInputs';
import { executeSql } from '../../../dev/harness/testServer';
import { createId } from '../../../domain/core/ids';

const server = setUpTestServer();

it.each([
  `update tasks set title = 'Changed'`,
  'delete from tasks',
  `update absences set "to" = '2027-02-01'`,
  'delete from absences',
])("lets a Member reach none of the Owner's rows with: %s", async statement => {
  const { owner, member } = await createTestHousehold(server);
  await owner.mutate('createTask', buildTaskInput({ assigneeIds: [member.personId] }));
  await owner.mutate('createAbsence', {
    id: createId(),
    personId: owner.personId,
    from: '2027-01-12',
    to: '2027-01-14',
  });
  expect((await executeSql(server, member, statement)).rowCount).toBe(0);
});

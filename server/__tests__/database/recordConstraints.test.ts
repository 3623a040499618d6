import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { addMember, createOwner, createTestHousehold } from '../../../dev/harness/households';
import { addRecord, logDose, uploadPhoto } from '../../../dev/harness/records';
import { executeSql } from '../../../dev/harness/testServer';

const server = setUpTestServer();
let owner, member;

beforeEach(async () => {
  ({ owner, member } = await createTestHousehold(server));
});

async function listChildHouseholdIds(recordId) {
  const statement = `select household_id from record_attachments where record_id = $1
    union all select household_id from medication_doses where record_id = $1`;
  return (await executeSql(server, null, statement, [recordId])).rows.map(row => row.household_id);
}

describe.each(['note', 'lifeplan'])("the author's update of a %s", area => {
  it.each([
    ['shared_with = array(select id from persons)', 'notes_and_life_plans_are_not_shared'],
    ['is_shared_with_household = true', 'notes_and_life_plans_are_not_shared'],
    [`area = 'records'`, 'permission denied'],
  ])('cannot set %s', async (assignment, expectedMessage) => {
    await addRecord(member, { area });
    await expect(executeSql(server, member, `update records set ${assignment}`)).rejects.toThrow(
      expectedMessage,
    );
  });
});

it("refuses a dose that is logged in another person's name", async () => {
  const recordId = await addRecord(member, { category: 'medication' });
  const statement =
    'insert into medication_doses values (get_current_household_id(), gen_random_uuid(), $1, current_date, null, $2, now())';
  await expect(executeSql(server, member, statement, [recordId, owner.personId])).rejects.toThrow(
    'row-level security',
  );
});

it('deletes the content of a deleted photo', async () => {
  const id = await addRecord(member);
  await member.mutate('deleteAttachment', { id, attachmentId: await uploadPhoto(member, id) });
  expect(await listChildHouseholdIds(id)).toEqual([]);
});

it('drops a removed person from sharedWith instead of refusing the edit', async () => {
  const { personId: removedId } = await addMember(owner, 'Mia');
  const id = await addRecord(member, { sharedWith: [removedId] });
  await executeSql(server, null, 'update persons set removed_at = now() where id = $1', [
    removedId,
  ]);
  await member.mutate('updateRecord', { id, sharedWith: [removedId, owner.personId] });
  expect((await member.getRow('records', id)).sharedWith).toEqual([owner.personId]);
});

describe('a shared medication with a photo and a dose', () => {
  let id;

  beforeEach(async () => {
    id = await addRecord(member, {
      category: 'medication',
      sharedWith: [owner.personId],
      isSharedWithHousehold: true,
    });
    await uploadPhoto(member, id);
    await logDose(member, id);
  });

  async function moveToNewHousehold() {
    const [{ householdId }] = await (await createOwner(server)).listRows('households');
    await executeSql(
      server,
      null,
      `insert into persons (household_id, id, role, display_name, color_index) values ($1, $2, 'member', 'Jo', 1)`,
      [householdId, member.personId],
    );
    const { rows } = await executeSql(
      server,
      null,
      'update records set household_id = $1 where id = $2 returning *',
      [householdId, id],
    );
    return rows[0];
  }

  it('loses its child rows when it is deleted', async () => {
    await member.mutate('deleteRecord', { id });
    expect(await listChildHouseholdIds(id)).toEqual([]);
  });

  it('takes its child rows to another household', async () => {
    const { household_id: householdId } = await moveToNewHousehold();
    expect(await listChildHouseholdIds(id)).toEqual([householdId, householdId]);
  });

  it('becomes private in another household', async () => {
    expect(await moveToNewHousehold()).toMatchObject({
      shared_with: [],
      is_shared_with_household: false,
    });
  });
});

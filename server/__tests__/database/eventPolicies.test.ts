import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { addEvent } from '../../../dev/harness/events';
import { addMember, createOwner } from '../../../dev/harness/households';
import { executeSql } from '../../../dev/harness/testServer';

const INSUFFICIENT_PRIVILEGE = { code: '42501' };
const CHECK_VIOLATION = { code: '23514' };

const server = setUpTestServer();
const persons = {};

beforeAll(async () => {
  persons.owner = await createOwner(server);
  persons.author = await addMember(persons.owner, 'Jo');
  persons.viewer = await addMember(persons.owner, 'Mia');
  persons.otherHousehold = await createOwner(server);
});

async function executeOnNewEvent(personName, visibility, statement) {
  const id = await addEvent(persons.author, { visibility, viewerIds: [persons.viewer.personId] });
  return executeSql(server, persons[personName], `${statement} where id = $1`, [id]);
}

describe.each([
  { visibility: 'private', readers: ['author'], editors: ['author'] },
  { visibility: 'chosen', readers: ['author', 'viewer'], editors: ['author'] },
  {
    visibility: 'all',
    readers: ['owner', 'author', 'viewer'],
    editors: ['owner', 'author', 'viewer'],
  },
])('an event with visibility $visibility', ({ visibility, readers, editors }) => {
  it.each([
    ['select from events', readers],
    ["update events set title = 'Changed'", editors],
    ['delete from events', editors],
  ])('permits "%s" to %j', async (statement, expectedNames) => {
    const permittedNames = [];
    for (const name of Object.keys(persons)) {
      if ((await executeOnNewEvent(name, visibility, statement)).rowCount === 1) {
        permittedNames.push(name);
      }
    }
    expect(permittedNames).toEqual(expectedNames);
  });
});

it.each([
  "update events set visibility = 'private'",
  "update events set visibility = 'chosen', viewer_ids = array[get_current_person_id()]",
  'update events set owner_id = get_current_person_id()',
  `insert into events (household_id, id, owner_id, title, type, start, "end", timezone)
   select household_id, gen_random_uuid(), owner_id, title, type, start, "end", timezone from events`,
])("refuses the Owner, on a Member's household-wide event: %s", async statement => {
  await expect(executeOnNewEvent('owner', 'all', statement)).rejects.toMatchObject(
    INSUFFICIENT_PRIVILEGE,
  );
});

it.each(['all_day = true', `"end" = '2020-01-01T00:00:00.000Z'`, "visibility = 'private'"])(
  'refuses %s on a timed event with viewers',
  async assignment => {
    await expect(
      executeOnNewEvent('author', 'chosen', `update events set ${assignment}`),
    ).rejects.toMatchObject(CHECK_VIOLATION);
  },
);

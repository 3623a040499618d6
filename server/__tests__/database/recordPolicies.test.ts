import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { addManagedPerson, addMember, createOwner } from '../../../dev/harness/households';
import { addRecord, logDose, uploadPhoto } from '../../../dev/harness/records';
import { executeSql } from '../../../dev/harness/testServer';

const INSUFFICIENT_PRIVILEGE = '42501';

const server = setUpTestServer();
const persons = {};
let managedPersonId, householdId;

beforeAll(async () => {
  persons.owner = await createOwner(server);
  for (const name of ['author', 'recipient', 'otherMember', 'carer', 'formerCarer']) {
    persons[name] = await addMember(persons.owner, name);
  }
  persons.otherHousehold = await createOwner(server);
  managedPersonId = await addManagedPerson(persons.owner, 'Leo', persons.formerCarer);
  await persons.owner.mutate('updatePerson', {
    id: managedPersonId,
    carerId: persons.carer.personId,
  });
  [{ householdId }] = await persons.owner.listRows('households');
});

/** Lists the persons for whom `statement` affects a row. `getId` supplies $1. */
async function listPermittedNames(statement, getId) {
  const names = [];
  let id = await getId();
  for (const [name, person] of Object.entries(persons)) {
    const { rowCount } = await executeSql(server, person, statement, [id]).catch(error =>
      error.code === INSUFFICIENT_PRIVILEGE ? { rowCount: 0 } : Promise.reject(error),
    );
    if (rowCount > 0) {
      names.push(name);
      // The statement can have deleted the row.
      id = await getId();
    }
  }
  return names;
}

function addScenarioRecord({ area, editor, audience }) {
  return addRecord(persons[editor], {
    area,
    category: 'medication',
    subjectId: editor === 'carer' ? managedPersonId : null,
    sharedWith: audience === 'shared' ? [persons.recipient.personId] : [],
    isSharedWithHousehold: audience === 'household-wide',
  });
}

const HOUSEHOLD_NAMES = ['owner', 'author', 'recipient', 'otherMember', 'carer', 'formerCarer'];

const SCENARIOS = [
  ...['records', 'health'].flatMap(area => [
    { area, audience: 'private', editor: 'author', readers: ['author'] },
    { area, audience: 'shared', editor: 'author', readers: ['author', 'recipient'] },
    { area, audience: 'household-wide', editor: 'author', readers: HOUSEHOLD_NAMES },
    { area, audience: 'private', editor: 'carer', readers: ['carer'] },
    { area, audience: 'shared', editor: 'carer', readers: ['recipient', 'carer'] },
  ]),
  { area: 'note', audience: 'private', editor: 'author', readers: ['author'] },
  { area: 'lifeplan', audience: 'private', editor: 'author', readers: ['author'] },
];

describe.each(SCENARIOS)('a $audience row in $area that the $editor keeps', scenario => {
  async function addRecordWithPhoto() {
    const recordId = await addScenarioRecord(scenario);
    await uploadPhoto(persons[scenario.editor], recordId);
    return recordId;
  }

  it.each([
    'select from records where id = $1',
    'select from record_attachments where record_id = $1',
  ])('lets only its readers %s', async statement => {
    expect(await listPermittedNames(statement, addRecordWithPhoto)).toEqual(scenario.readers);
  });

  it.each([
    `update records set title = 'Edited' where id = $1`,
    'delete from records where id = $1',
    `insert into record_attachments values (get_current_household_id(), gen_random_uuid(), $1, 'image/png', 'a')`,
    'delete from record_attachments where record_id = $1',
  ])('lets only its editor %s', async statement => {
    expect(await listPermittedNames(statement, addRecordWithPhoto)).toEqual([scenario.editor]);
  });
});

describe.each(SCENARIOS.filter(({ area }) => area === 'health'))(
  'the log of a $audience medication that the $editor keeps',
  scenario => {
    async function addRecordWithDose() {
      const recordId = await addScenarioRecord(scenario);
      await logDose(persons[scenario.editor], recordId);
      return recordId;
    }

    it('is visible only to its readers', async () => {
      expect(
        await listPermittedNames(
          'select from medication_doses where record_id = $1',
          addRecordWithDose,
        ),
      ).toEqual(scenario.readers);
    });

    it.each([
      'insert into medication_doses values (get_current_household_id(), gen_random_uuid(), $1, current_date, null, get_current_person_id(), now())',
      'delete from medication_doses where record_id = $1',
    ])('lets only its editor %s', async statement => {
      expect(await listPermittedNames(statement, addRecordWithDose)).toEqual([scenario.editor]);
    });
  },
);

describe.each([
  ['records', ['carer']],
  ['health', ['carer']],
  ['note', []],
  ['lifeplan', []],
])('an insert into %s', (area, expectedCarerNames) => {
  const buildStatement =
    () => `insert into records (household_id, id, owner_id, subject_id, area, title)
    values ('${householdId}', gen_random_uuid(), $1, $1, '${area}', 'Inserted')`;

  it("in a Member's name is permitted only to that Member", async () => {
    expect(await listPermittedNames(buildStatement(), () => persons.author.personId)).toEqual([
      'author',
    ]);
  });

  it(`in a managed person's name is permitted to [${expectedCarerNames}]`, async () => {
    expect(await listPermittedNames(buildStatement(), () => managedPersonId)).toEqual(
      expectedCarerNames,
    );
  });
});

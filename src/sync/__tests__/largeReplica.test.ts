import { setUpTestPhones, setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createOwner } from '../../../dev/harness/households';
import { executeSql } from '../../../dev/harness/testServer';

const server = setUpTestServer();
const openPhone = setUpTestPhones(server);

describe('600 records of 4,000 characters and a queued edit', () => {
  let phone, editedId;

  beforeEach(async () => {
    const owner = await createOwner(server);
    await executeSql(
      server,
      owner,
      `insert into records (household_id, id, owner_id, subject_id, area, title, body)
       select get_current_household_id(), gen_random_uuid(), $1, $1, 'records', 'Manual', repeat('a', 4000)
       from generate_series(1, 600)`,
      [owner.personId],
    );
    phone = await openPhone(owner);
    phone.setOnline(false);
    editedId = phone.listRows('records')[0].id;
    await phone.mutate('updateRecord', { id: editedId, title: 'Edited' });
  });

  function expectRecordsWithEdit() {
    const { records } = phone.getVisibleData().tables;
    expect([records.size, records.get(editedId).title]).toEqual([600, 'Edited']);
  }

  it('survive an offline restart', async () => {
    await phone.restart();
    expectRecordsWithEdit();
  });

  it('are recovered from a snapshot when one cache key is unreadable', async () => {
    phone.storage.unreadableKeys.add(
      [...phone.storage.values.keys()].find(key => key.includes('/records/')),
    );
    await phone.restart();
    phone.setOnline(true);
    await phone.sync();
    expectRecordsWithEdit();
  });
});

import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createOwner, createTestHousehold } from '../../../dev/harness/households';
import { addRecord, RECEIPT_PHOTO, uploadPhoto } from '../../../dev/harness/records';
import { executeSql } from '../../../dev/harness/testServer';
import { createSessionRequestLimit } from '../../auth/sessionRequestLimit';

const server = setUpTestServer();

describe('a household with 500,000 rows', () => {
  let owner, recordId;

  beforeEach(async () => {
    owner = await createOwner(server);
    recordId = await addRecord(owner);
    await executeSql(server, null, 'update households set row_count = 500000 where owner_id = $1', [
      owner.personId,
    ]);
  });

  it('gets 409 limit_reached for another row', async () => {
    await expect(addRecord(owner)).rejects.toMatchObject({ status: 409, code: 'limit_reached' });
  });

  it('can add a row after deleting one', async () => {
    await owner.mutate('deleteRecord', { id: recordId });
    await addRecord(owner);
    expect(await owner.listRows('records')).toHaveLength(1);
  });
});

it("counts a leaving Member's rows in their new household", async () => {
  const { member } = await createTestHousehold(server);
  await addRecord(member);
  await member.sendRequest('POST', `/persons/${member.personId}/remove`);
  expect((await executeSql(server, member, 'select row_count from households')).rows).toEqual([
    { row_count: 2 },
  ]);
});

it("returns 409 photo_storage_full above the household's limit", async () => {
  await executeSql(
    server,
    null,
    `create or replace trigger limit_photo_storage after insert on record_attachments
     for each row execute function limit_photo_storage('${RECEIPT_PHOTO.length}')`,
  );
  const { owner, member } = await createTestHousehold(server);
  await uploadPhoto(member, await addRecord(member));
  await expect(uploadPhoto(owner, await addRecord(owner))).rejects.toMatchObject({
    status: 409,
    code: 'photo_storage_full',
  });
});

describe('a session that exceeded 500,000 requests in an hour', () => {
  let countRequest;

  beforeEach(async () => {
    countRequest = createSessionRequestLimit(server);
    for (let index = 0; index < 2_000; index++) {
      if (index === 1_000) {
        await executeSql(
          server,
          null,
          `update rate_limits set request_count = 500 where key like 'requestBatches%'`,
        );
      }
      await Promise.allSettled([countRequest('token-hash')]);
    }
  });

  it('gets 429 for each further request', async () => {
    await expect(countRequest('token-hash')).rejects.toMatchObject({ status: 429 });
  });

  it('is served again in the next hour', async () => {
    server.clock.advanceMinutes(61);
    await expect(countRequest('token-hash')).resolves.toBeUndefined();
  });
});

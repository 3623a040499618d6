import { setUpTestPhones, setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createTestHousehold, setSubscription } from '../../../dev/harness/households';
import { createId } from '../../../domain/core/ids';

const server = setUpTestServer();
const openPhone = setUpTestPhones(server);
let owner, member, phone;

beforeEach(async () => {
  ({ owner, member } = await createTestHousehold(server));
  phone = await openPhone(member);
});

describe('when another phone has deleted a buy item', () => {
  async function updateDeletedItem(changes) {
    const id = createId();
    await owner.mutate('createBuyItem', { id, text: 'Gas' });
    await phone.sync();
    phone.setOnline(false);
    await phone.mutate('updateBuyItem', { id, ...changes });
    await owner.mutate('deleteBuyItem', { id });
    phone.setOnline(true);
    await phone.sync();
  }

  it('lists a queued tick under "Not saved"', async () => {
    await updateDeletedItem({ done: true });
    expect(phone.getVisibleData().failedEntries).toHaveLength(1);
  });

  it('lists queued text as not saved', async () => {
    await updateDeletedItem({ done: true, text: 'Gas, 9 kg' });
    expect(phone.getVisibleData().failedEntries).toHaveLength(1);
  });
});

it('keeps a record private when Retry sends a share that was since withdrawn', async () => {
  const id = createId();
  await phone.mutate('createRecord', { id, area: 'health', title: 'Blood test' });
  await phone.sync();
  phone.setOnline(false);
  await phone.mutate('updateRecord', { id, title: 'Iron test' });
  await phone.mutate('updateRecord', { id, sharedWith: [owner.personId] });
  await phone.mutate('updateRecord', { id, sharedWith: [] });
  await setSubscription(owner, 'expired');
  phone.setOnline(true);
  await phone.sync();

  await setSubscription(owner, 'active');
  await phone.getSession().retryEdit(phone.getVisibleData().failedEntries[0].id);
  await phone.sync();
  expect(await member.listRows('records')).toMatchObject([{ title: 'Iron test', sharedWith: [] }]);
});

it('keeps a private record when a row of another collection with its id is deleted', async () => {
  const id = createId();
  await member.mutate('createRecord', { id, area: 'health', title: 'Blood test' });
  await owner.mutate('createBuyItem', { id, text: 'Gas' });
  await phone.sync();
  await owner.mutate('deleteBuyItem', { id });
  await phone.sync();
  expect([phone.listRows('records').length, phone.listRows('buyItems').length]).toEqual([1, 0]);
});

it('saves on Retry a record that its author shared offline before being removed', async () => {
  phone.setOnline(false);
  const record = { id: createId(), area: 'health', title: 'Blood test' };
  await phone.mutate('createRecord', { ...record, sharedWith: [owner.personId] });
  await owner.sendRequest('POST', `/persons/${member.personId}/remove`);
  phone.setOnline(true);
  await phone.sync();
  await phone.getSession().retryEdit(phone.getVisibleData().failedEntries[0].id);
  await phone.sync();
  expect(await member.listRows('records')).toMatchObject([{ ...record, sharedWith: [] }]);
});

import { AxiosError } from 'axios';
import { setUpTestPhones, setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createOwner, setSubscription } from '../../../dev/harness/households';
import { buildTaskInput } from '../../../dev/harness/taskInputs';

const server = setUpTestServer();
const openPhone = setUpTestPhones(server);
let owner, phone;

beforeEach(async () => {
  owner = await createOwner(server);
  phone = await openPhone(owner);
});

function listFailures() {
  return phone
    .getVisibleData()
    .failedEntries.map(entry => [entry.mutationName, entry.failure.errorCode]);
}

describe('when the server refuses a queued edit', () => {
  beforeEach(async () => {
    const task = buildTaskInput();
    phone.setOnline(false);
    await phone.mutate('createTask', task);
    await phone.mutate('updateTask', { id: task.id, title: 'Renamed' });
    await phone.mutate('updatePerson', { id: owner.personId, quietStart: '21:00' });
    await setSubscription(owner, 'expired');
    phone.setOnline(true);
    await phone.sync();
  });

  it('lists it with the later edits of its row, across a restart', async () => {
    await phone.restart();
    expect(listFailures()).toEqual([
      ['createTask', 'subscription_expired'],
      ['updateTask', 'earlier_edit_failed'],
    ]);
  });

  it('removes its rows from the screen', () => {
    expect(phone.listRows('tasks')).toEqual([]);
  });

  it('still sends unrelated edits', async () => {
    expect(await owner.getRow('persons', owner.personId)).toMatchObject({ quietStart: '21:00' });
  });

  it('sends it and the edits that it blocked on Retry', async () => {
    await setSubscription(owner, 'active');
    await phone.getSession().retryEdit(phone.getVisibleData().failedEntries[0].id);
    await phone.sync();
    expect(await owner.listRows('tasks')).toMatchObject([{ title: 'Renamed' }]);
  });

  it('removes only that edit on Discard', async () => {
    await phone.getSession().database.discardEntry(phone.getVisibleData().failedEntries[0].id);
    expect(listFailures()).toEqual([['updateTask', 'earlier_edit_failed']]);
  });
});

function failWritesWithStatus(status, code, failureCount) {
  let remainingCount = failureCount;
  phone.onRequest = request => {
    if (request.method === 'post' && remainingCount-- > 0) {
      throw new AxiosError('failed', undefined, request, null, {
        status,
        data: { error: { code, message: 'failed' } },
      });
    }
  };
}

it('lists an edit after a repeated 500', async () => {
  failWritesWithStatus(500, 'internal_error', 3);
  await phone.mutate('createTask', buildTaskInput());
  await phone.sync();
  expect(listFailures()).toEqual([['createTask', 'internal_error']]);
});

it.each([429, 502, 503, 504])('keeps retrying after status %d', async status => {
  failWritesWithStatus(status, 'unavailable', 10);
  await phone.mutate('createTask', buildTaskInput());
  await phone.sync();
  expect(await owner.listRows('tasks')).toHaveLength(1);
});

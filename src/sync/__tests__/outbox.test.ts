import { setTimeout as sleep } from 'node:timers/promises';
import { setUpTestPhones, setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createTestHousehold } from '../../../dev/harness/households';
import { buildTaskInput } from '../../../dev/harness/taskInputs';

const server = setUpTestServer();
const openPhone = setUpTestPhones(server);
let owner, member, phone;

beforeEach(async () => {
  ({ owner, member } = await createTestHousehold(server));
  phone = await openPhone(owner);
});

function throwNetworkError() {
  throw new Error('the network dropped the message');
}

describe('an edit that the API did not receive before a restart', () => {
  beforeEach(async () => {
    phone.onRequest = throwNetworkError;
    await phone.mutate('createTask', buildTaskInput());
    await phone.restart();
    phone.onRequest = null;
    await phone.sync();
  });

  it('is sent after the restart', async () => {
    expect(await owner.listRows('tasks')).toHaveLength(1);
  });

  it('is then removed from storage', () => {
    expect([...phone.storage.values.keys()].filter(key => key.includes('/outbox/'))).toEqual([]);
  });
});

describe('five offline edits, sent with the first request delayed by 2 s', () => {
  let sentMethods, shownStatuses;

  beforeEach(async () => {
    const [keptTask, deletedTask] = [buildTaskInput(), buildTaskInput()];
    phone.setOnline(false);
    await phone.mutate('createTask', keptTask);
    await phone.mutate('updateTask', { id: keptTask.id, title: 'Renamed' });
    await phone.mutate('completeOccurrence', { id: phone.listRows('taskOccurrences')[0].id });
    await phone.mutate('createTask', deletedTask);
    await phone.mutate('deleteTask', { id: deletedTask.id });

    [sentMethods, shownStatuses] = [[], new Set()];
    phone
      .getSession()
      .queryClient.getQueryCache()
      .subscribe(() => shownStatuses.add(phone.listRows('taskOccurrences')[0]?.status));
    phone.onRequest = async ({ method }) => {
      if (method !== 'get' && sentMethods.push(method) === 1) {
        await sleep(2_000);
      }
    };
    phone.setOnline(true);
    phone.appLifecycle.setValue(true);
    await phone.sync();
  });

  it('reach the server once each, in order', async () => {
    expect(sentMethods).toEqual(['post', 'patch', 'post', 'post', 'delete']);
    expect((await owner.sync()).rows).toMatchObject({
      tasks: [{ title: 'Renamed' }],
      taskOccurrences: [{ status: 'done' }],
    });
  });

  it('never remove the tick from the screen', () => {
    expect([...shownStatuses]).toEqual(['done']);
  });
});

it('creates one row when the response is lost and the request is retried', async () => {
  phone.onResponse = ({ method }) => {
    if (method === 'post') {
      phone.onResponse = null;
      throwNetworkError();
    }
  };
  await phone.mutate('createTask', buildTaskInput());
  await phone.sync();
  expect(await owner.listRows('tasks')).toHaveLength(1);
  expect(phone.getVisibleData().failedEntries).toEqual([]);
});

it("keeps both an offline rename and another phone's tick", async () => {
  const task = buildTaskInput();
  await phone.mutate('createTask', task);
  await phone.sync();
  phone.setOnline(false);
  await phone.mutate('updateTask', { id: task.id, title: 'Renamed' });
  await member.mutate('completeOccurrence', { id: phone.listRows('taskOccurrences')[0].id });
  phone.setOnline(true);
  await phone.sync();
  expect(phone.listRows('tasks')).toMatchObject([{ title: 'Renamed' }]);
  expect(phone.listRows('taskOccurrences')).toMatchObject([{ doneBy: member.personId }]);
});

it('treats a 404 on DELETE as success', async () => {
  const task = buildTaskInput();
  await phone.mutate('createTask', task);
  await phone.sync();
  phone.setOnline(false);
  await phone.mutate('deleteTask', { id: task.id });
  await owner.mutate('deleteTask', { id: task.id });
  phone.setOnline(true);
  await phone.sync();
  expect(phone.getVisibleData().failedEntries).toEqual([]);
});

it('refuses an edit and shows nothing of it when storage is full', async () => {
  phone.storage.isFull = true;
  await expect(phone.mutate('createTask', buildTaskInput())).rejects.toMatchObject({
    code: 'phone_storage_full',
  });
  expect(phone.listRows('tasks')).toEqual([]);
});

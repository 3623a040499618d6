import { setUpTestPhones, setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createOwner } from '../../../dev/harness/households';
import { buildDailyChoreInput, buildTaskInput } from '../../../dev/harness/taskInputs';
import { waitUntil } from '../../../dev/harness/waitUntil';

const server = setUpTestServer();
const openPhone = setUpTestPhones(server);

describe('27 days after three ticks that never reached the server', () => {
  let phone;

  beforeEach(async () => {
    const owner = await createOwner(server);
    for (let index = 0; index < 12; index++) {
      await owner.mutate('createTask', buildDailyChoreInput());
    }
    phone = await openPhone(owner);
    phone.onRequest = () => Promise.reject(new Error('timeout of 15000ms exceeded'));
    for (const { id } of listOccurrences('2027-01-11', '2027-01-11').slice(0, 3)) {
      await phone.mutate('completeOccurrence', { id });
    }
    phone.clock.advanceDays(27);
    await phone.restart();
  });

  function listOccurrences(fromDate, toDate) {
    return phone
      .listRows('taskOccurrences')
      .filter(row => row.dueDate >= fromDate && row.dueDate <= toDate);
  }

  it('shows 3 of the 12 items ticked', () => {
    const statuses = listOccurrences('2027-01-11', '2027-01-11').map(row => row.status);
    expect(statuses.sort()).toEqual([...Array(3).fill('done'), ...Array(9).fill('pending')]);
  });

  it('keeps the three edits queued', () => {
    expect(phone.getVisibleData().pendingEditCount).toBe(3);
  });

  it('reports that it is offline', async () => {
    await waitUntil(() => !phone.getSession().syncLoop.getStatus().isRefreshing);
    expect(phone.getSession().syncLoop.getStatus().isOffline).toBe(true);
  });

  it('derives a full week', () => {
    expect(listOccurrences('2027-02-07', '2027-02-13')).toHaveLength(12 * 7);
  });
});

describe('with one cache key unreadable', () => {
  let phone;

  beforeEach(async () => {
    const owner = await createOwner(server);
    await owner.mutate('createTask', buildTaskInput({ title: 'Synced' }));
    phone = await openPhone(owner);
    phone.setOnline(false);
    await phone.mutate('createTask', buildTaskInput({ title: 'Queued' }));
    phone.storage.unreadableKeys.add(
      [...phone.storage.values.keys()].find(key => key.includes('/tasks/')),
    );
    await phone.restart();
  });

  it('starts and keeps the outbox', () => {
    expect(phone.getVisibleData().pendingEditCount).toBe(1);
  });

  it('recovers every row from a snapshot', async () => {
    phone.setOnline(true);
    await phone.sync();
    expect(
      phone
        .listRows('tasks')
        .map(task => task.title)
        .sort(),
    ).toEqual(['Queued', 'Synced']);
  });
});

it('stores a completion of an occurrence that only the phone derived', async () => {
  const owner = await createOwner(server);
  await owner.mutate('createTask', buildDailyChoreInput());
  const phone = await openPhone(owner);
  phone.clock.advanceDays(33);
  await phone.restart();
  const occurrence = phone.listRows('taskOccurrences').find(row => row.dueDate === '2027-02-13');
  await phone.mutate('completeOccurrence', occurrence);
  await phone.sync();
  expect(await owner.getRow('taskOccurrences', occurrence.id)).toMatchObject({ status: 'done' });
});

it('removes a deleted row from storage', async () => {
  const owner = await createOwner(server);
  const task = buildTaskInput({ title: 'Deleted task' });
  await owner.mutate('createTask', task);
  const phone = await openPhone(owner);
  await owner.mutate('deleteTask', { id: task.id });
  await phone.sync();
  expect([...phone.storage.values.values()].join()).not.toContain('Deleted task');
});

import { MemoryStore } from '../memoryStore';
import { createTables } from '../tables';

const TASK = { id: 'task-1', title: 'Feed the dog' };

it('leaves earlier tables unchanged by a write', async () => {
  const tables = createTables({ tasks: [TASK] });
  await new MemoryStore(tables).updateRow('tasks', TASK.id, { title: 'Renamed' });
  expect(tables.tasks.get(TASK.id).title).toBe('Feed the dog');
});

it('keeps the identity of a table that was not written', async () => {
  const tables = createTables();
  const store = new MemoryStore(tables);
  await store.insertRows('tasks', [TASK]);
  expect(store.getTables().persons).toBe(tables.persons);
});

it('reverts the writes of a transaction that throws', async () => {
  const store = new MemoryStore(createTables({ tasks: [TASK] }));
  const transaction = store.runTransaction(() => store.deleteRows('tasks', [TASK.id, 'absent-id']));
  await expect(transaction).rejects.toMatchObject({ status: 404 });
  expect(await store.listRows('tasks')).toEqual([TASK]);
});

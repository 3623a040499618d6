import { buildTaskInput } from '../../../dev/harness/taskInputs';
import { TestClient } from '../../../dev/harness/TestClient';
import { queryAsAdministrator } from '../../../dev/harness/testDatabase';
import { waitUntil } from '../../../dev/harness/waitUntil';
import { setUpDeployment } from './deployment';

const deployment = setUpDeployment();

/** Sends 100 concurrent writes and causes the fault after the 20th. Returns the acknowledged ids. */
async function writeDuringFault(owner, causeFault) {
  const acknowledgedIds = [];
  const results = await Promise.allSettled(
    Array.from({ length: 100 }, async () => {
      const task = buildTaskInput();
      await owner.mutate('createTask', task);
      if (acknowledgedIds.push(task.id) === 20) {
        await causeFault();
      }
    }),
  );
  return {
    acknowledgedIds,
    failureStatuses: results.flatMap(result => result.reason?.status ?? []),
  };
}

function terminateConnections() {
  const databaseName = new URL(deployment.database.url).pathname.slice(1);
  return queryAsAdministrator(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${databaseName}'`,
  );
}

async function listTaskIds(client) {
  await waitUntil(async () => (await fetch(`${client.apiUrl}/health`)).ok);
  return (await client.listRows('tasks')).map(task => task.id);
}

it('keeps every acknowledged write when the server is killed', async () => {
  const owner = await deployment.createOwner();
  const { acknowledgedIds } = await writeDuringFault(owner, () =>
    deployment.server.stop('SIGKILL'),
  );
  const { url } = await deployment.startServer();
  expect(await listTaskIds(new TestClient(url, owner.token))).toEqual(
    expect.arrayContaining(acknowledgedIds),
  );
});

it('recovers by itself, with every acknowledged write, when its connections are terminated', async () => {
  const owner = await deployment.createOwner();
  const { acknowledgedIds } = await writeDuringFault(owner, terminateConnections);
  expect(await listTaskIds(owner)).toEqual(expect.arrayContaining(acknowledgedIds));
});

it('answers a write that loses its connection with 503, which phones retry', async () => {
  const { failureStatuses } = await writeDuringFault(
    await deployment.createOwner(),
    terminateConnections,
  );
  expect(failureStatuses.filter(status => status !== 503)).toEqual([]);
});

it.each([
  ['', () => undefined],
  [' after both lost their connections', terminateConnections],
])("wakes a long poll with another server process's write%s", async (_description, causeFault) => {
  const owner = await deployment.createOwner();
  const otherClient = new TestClient((await deployment.startServer()).url, owner.token);
  await causeFault();
  await Promise.all([owner, otherClient].map(listTaskIds));
  const poll = otherClient.sync((await owner.sync()).cursor, 25);
  await otherClient.sync();
  await owner.mutate('createTask', buildTaskInput());
  expect((await poll).rows.tasks).toHaveLength(1);
});

it('answers waiting long polls and exits with status 0 on SIGTERM', async () => {
  const owner = await deployment.createOwner();
  const poll = owner.sync((await owner.sync()).cursor, 25);
  await owner.sync();
  expect(await deployment.server.stop()).toBe(0);
  expect(await poll).toMatchObject({ rows: {} });
});

it('returns 503 mail_unavailable when the SMTP server is unreachable', async () => {
  await deployment.smtp.stop();
  await expect(deployment.createOwner()).rejects.toMatchObject({
    status: 503,
    code: 'mail_unavailable',
  });
});

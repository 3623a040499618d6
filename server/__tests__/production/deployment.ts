import { createUnsubscribedOwner } from '../../../dev/harness/households';
import { createActivationCode, startProductionServer } from '../../../dev/harness/productionServer';
import { startSmtpServer } from '../../../dev/harness/smtpServer';
import { TestClient } from '../../../dev/harness/TestClient';
import { createTestDatabase } from '../../../dev/harness/testDatabase';
import { createId } from '../../../domain/core/ids';

/** Gives each test a database, an SMTP server and the built server in a child process. */
export function setUpDeployment() {
  let servers = [];

  const deployment = {
    async startServer(settings = {}) {
      const server = await startProductionServer({
        DATABASE_URL: deployment.database.url,
        SMTP_URL: deployment.smtp.url,
        ...settings,
      });
      servers.push(server);
      return server;
    },

    async createUnsubscribedOwner() {
      const email = `${createId()}@example.com`;
      const client = new TestClient(deployment.server.url);
      await client.sendRequest('POST', '/auth/code', { email });
      const [, code] = deployment.smtp.messages.at(-1).match(/code is (\d{6})/);
      const { token } = await client.sendRequest('POST', '/auth/verify', { email, code });
      return createUnsubscribedOwner(new TestClient(deployment.server.url, token));
    },

    async createOwner(receipt = createActivationCode(deployment.database.url)) {
      const owner = await deployment.createUnsubscribedOwner();
      await owner.sendRequest('PUT', '/household/subscription', { receipt });
      return owner;
    },
  };

  beforeEach(async () => {
    servers = [];
    deployment.database = await createTestDatabase();
    deployment.smtp = await startSmtpServer();
    deployment.server = await deployment.startServer();
  });

  afterEach(async () => {
    await Promise.all([...servers, deployment.smtp].map(server => server.stop()));
    await deployment.database.drop();
  });

  return deployment;
}

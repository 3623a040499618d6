import { createServer as createViteServer } from 'vite';
import { runCommand } from '../server/cli/runCommand';
import { applyMigrations } from '../server/database/applyMigrations';
import { seedDemoHousehold } from './demo/seedDemoHousehold';
import { startFakedServer } from './harness/startFakedServer';
import { DEFAULT_API_PORT, DEFAULT_PREVIEW_PORT } from './ports';
import { createApiProxy, PREVIEW_CONFIG_FILE } from './preview/previewServer';
import { TEST_LOGINS } from './testLogins';

function formatTestLogins(previewUrl: string): string[] {
  return Object.entries(TEST_LOGINS).map(
    ([name, login]) =>
      `  ${`${login.displayName} (${login.description})`.padEnd(26)}${login.email.padEnd(18)}${previewUrl}?login=${name}`,
  );
}

runCommand(async () => {
  const databaseUrl = process.env.DATABASE_URL || null;
  if (databaseUrl !== null) {
    await applyMigrations(databaseUrl);
  }
  const server = await startFakedServer({
    databaseUrl,
    host: '0.0.0.0',
    port: Number(process.env.PORT || DEFAULT_API_PORT),
  });
  server.mailer.onSend = mail => console.log(`Email to ${mail.to}: ${mail.text.split('\n')[0]}`);
  await seedDemoHousehold(server);

  const preview = await createViteServer({
    configFile: PREVIEW_CONFIG_FILE,
    server: {
      port: Number(process.env.PREVIEW_PORT || DEFAULT_PREVIEW_PORT),
      proxy: createApiProxy(server.url),
    },
  });
  await preview.listen();
  const previewUrl = preview.resolvedUrls?.local[0] ?? '';

  const storageDescription =
    databaseUrl === null ? 'in memory, because DATABASE_URL is unset' : 'on PostgreSQL';
  console.log(
    [
      '',
      `Preview  ${previewUrl}`,
      `API      ${server.url} (${storageDescription})`,
      '',
      'Test logins. Open a link, or type the email in the app and read the code here:',
      ...formatTestLogins(previewUrl),
      '',
    ].join('\n'),
  );
});

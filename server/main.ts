import { pino } from 'pino';
import { createSmtpMailer } from './auth/mailer';
import { createActivationCodeVerifier } from './billing/activationCodes';
import { runCommand } from './cli/runCommand';
import { Database } from './database/Database';
import { createPostgresStorage } from './database/postgresStorage';
import { readServerSettings } from './settings';
import { startServer } from './startServer';

runCommand(async () => {
  const settings = readServerSettings(process.env);
  const logger = pino({ level: settings.LOG_LEVEL });
  const database = new Database(settings.DATABASE_URL, logger);
  const server = await startServer(
    {
      storage: await createPostgresStorage(database, logger),
      mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      receiptVerifier: createActivationCodeVerifier(database),
      clock: { getNow: () => new Date() },
      logger,
      plan: { period: 'year', priceCents: settings.PLAN_PRICE_CENTS ?? null },
      trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    },
    { host: settings.HOST, port: settings.PORT },
  );
  logger.info({ host: settings.HOST, port: server.port }, 'server is listening');

  await new Promise(resolve => {
    process.once('SIGTERM', resolve);
    process.once('SIGINT', resolve);
  });
  await server.stop();
  logger.info('server has stopped');
});

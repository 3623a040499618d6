import { pino } from 'pino';
import { Database } from '../../server/database/Database';
import { createPostgresStorage } from '../../server/database/postgresStorage';
import { startServer } from '../../server/startServer';
import type { ServerStorage } from '../../server/storage';
import { createDevRoutes } from '../devRoutes';
import { FakeClock } from '../fakes/FakeClock';
import { FakeMailer } from '../fakes/FakeMailer';
import { fakeReceiptVerifier } from '../fakes/fakeReceipts';
import { createMemoryStorage } from '../fakes/memoryStorage';

export interface FakedServer {
  url: string;
  clock: FakeClock;
  mailer: FakeMailer;
  storage: ServerStorage;
  stop(): Promise<void>;
}

interface FakedServerOptions {
  /** `null` selects the in-memory storage. */
  databaseUrl: string | null;
  clock?: FakeClock;
  host?: string;
  port?: number;
}

/** Starts the real server with a fake mailer, receipt verifier and clock. */
export async function startFakedServer({
  databaseUrl,
  clock = new FakeClock(),
  host = '127.0.0.1',
  port = 0,
}: FakedServerOptions): Promise<FakedServer> {
  const logger = pino({ level: 'error' }, process.stderr);
  const mailer = new FakeMailer();
  const storage =
    databaseUrl === null
      ? createMemoryStorage()
      : await createPostgresStorage(new Database(databaseUrl, logger), logger);
  const server = await startServer(
    {
      storage,
      mailer,
      receiptVerifier: fakeReceiptVerifier,
      clock,
      logger,
      plan: { period: 'year', priceCents: null },
      trustedProxyCount: 0,
    },
    { host, port, additionalRoutes: createDevRoutes(storage, mailer) },
  );
  return {
    url: `http://127.0.0.1:${server.port}`,
    clock,
    mailer,
    storage,
    stop: () => server.stop(),
  };
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ServerDependencies } from './dependencies';
import { createRequestListener } from './http/requestListener';
import { createRoutes } from './http/routes';
import type { Route } from './http/router';
import { startJobWorker } from './jobs/jobWorker';

// Longer than the idle timeout of common reverse proxies, so that the proxy closes a connection first.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

interface ListenOptions {
  host: string;
  port: number;
  additionalRoutes?: Route[];
}

interface RunningServer {
  port: number;
  /** Answers waiting long polls, finishes current requests and jobs, then closes the storage. */
  stop(): Promise<void>;
}

export async function startServer(
  dependencies: ServerDependencies,
  { host, port, additionalRoutes = [] }: ListenOptions,
): Promise<RunningServer> {
  const shutdown = new AbortController();
  const routes = [...createRoutes(dependencies, shutdown.signal), ...additionalRoutes];
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createRequestListener(routes, dependencies, shutdown.signal),
  );
  await once(server.listen(port, host), 'listening');
  const jobWorker = startJobWorker(dependencies, shutdown.signal);

  async function stop(): Promise<void> {
    shutdown.abort();
    const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([once(server.close(), 'close'), jobWorker]);
    clearTimeout(timeout);
    await dependencies.storage.close();
  }

  return { port: (server.address() as AddressInfo).port, stop };
}

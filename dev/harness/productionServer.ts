import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ProductionServer {
  url: string;
  process: ChildProcess;
  /** Resolves with the exit code, which is null if the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export function buildProductionServer(): void {
  execFileSync('npm', ['run', '--silent', 'build:server']);
}

export function createActivationCode(databaseUrl: string): string {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return execFileSync(process.execPath, ['build/server/cli/createActivationCode.js'], {
    env,
    encoding: 'utf8',
  }).trim();
}

/** Runs the result of `buildProductionServer` in a child process. `settings` are its environment. */
export async function startProductionServer(settings: {
  DATABASE_URL: string;
  SMTP_URL: string;
  PORT?: string;
}): Promise<ProductionServer> {
  const child = spawn(process.execPath, ['build/server/main.js'], {
    env: { MAIL_FROM: 'Homeroam <hello@example.com>', PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    child.once('exit', code =>
      reject(new Error(`the server exited with code ${code} before listening`)),
    );
    createInterface(child.stdout).once('line', line =>
      resolve((JSON.parse(line) as { port: number }).port),
    );
  });
  return {
    url: `http://127.0.0.1:${port}`,
    process: child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}

import { randomBytes } from 'node:crypto';
import { Client, type QueryResult } from 'pg';

const ADMINISTRATOR_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';

interface TestDatabase {
  /** Connects as the database's owner, who is no superuser, as on managed PostgreSQL. */
  url: string;
  drop(): Promise<void>;
}

export function createRandomName(): string {
  return `homeroam_test_${randomBytes(6).toString('hex')}`;
}

export async function queryAsAdministrator<Row extends object>(
  statement: string,
): Promise<QueryResult<Row>> {
  const client = new Client(ADMINISTRATOR_URL);
  try {
    await client.connect();
  } catch (error) {
    const { host } = new URL(ADMINISTRATOR_URL);
    throw new Error(`Cannot connect to PostgreSQL at ${host}. Start it, or set DATABASE_URL.`, {
      cause: error,
    });
  }
  try {
    return await client.query<Row>(statement);
  } finally {
    await client.end();
  }
}

/** Copies the migrated database that `createTemplateDatabase` made for this run. */
export async function createTestDatabase({
  isEmpty = false,
}: { isEmpty?: boolean } = {}): Promise<TestDatabase> {
  if (process.env.TEMPLATE_DATABASE_URL === undefined) {
    throw new Error('createTemplateDatabase must run before createTestDatabase');
  }
  const url = new URL(process.env.TEMPLATE_DATABASE_URL);
  const name = createRandomName();
  const templateName = isEmpty ? 'template0' : url.pathname.slice(1);
  await queryAsAdministrator(
    `create database ${name} template ${templateName} owner ${url.username}`,
  );
  url.pathname = name;
  return {
    url: url.href,
    async drop() {
      await queryAsAdministrator(`drop database ${name} with (force)`);
    },
  };
}

export function buildDatabaseUrl(name: string, password: string): string {
  return Object.assign(new URL(ADMINISTRATOR_URL), { username: name, password, pathname: name })
    .href;
}

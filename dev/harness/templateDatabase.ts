import { randomUUID } from 'node:crypto';
import { applyMigrations } from '../../server/database/applyMigrations';
import { buildDatabaseUrl, createRandomName, queryAsAdministrator } from './testDatabase';

/** Creates this run's database owner and migrated template. Worker processes inherit its URL. */
export async function createTemplateDatabase(): Promise<void> {
  const name = createRandomName();
  const password = randomUUID();
  await queryAsAdministrator(`
    do $$ begin
      create role homeroam_request nologin;
    exception when duplicate_object or unique_violation then null;
    end $$;
    create role ${name} login password '${password}' in role homeroam_request role current_user`);
  await queryAsAdministrator(
    `create database ${name} owner ${name} template template0 encoding 'UTF8'`,
  );
  process.env.TEMPLATE_DATABASE_URL = buildDatabaseUrl(name, password);
  try {
    await applyMigrations(process.env.TEMPLATE_DATABASE_URL);
  } catch (error) {
    await dropTemplateDatabase();
    throw error;
  }
}

/** Drops this run's owner and every database of theirs. */
export async function dropTemplateDatabase(): Promise<void> {
  const ownerName = new URL(process.env.TEMPLATE_DATABASE_URL ?? '').username;
  const { rows } = await queryAsAdministrator<{ datname: string }>(
    `select datname from pg_database where datdba = '${ownerName}'::regrole`,
  );
  for (const { datname } of rows) {
    await queryAsAdministrator(`drop database ${datname} with (force)`);
  }
  await queryAsAdministrator(`drop role ${ownerName}`);
}

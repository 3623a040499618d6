import { resolve } from 'node:path';

/** Applies the pending migrations and returns their names. The working directory is the project's root. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  // node-pg-migrate is published only as an ES module.
  const { runner } = await import('node-pg-migrate');
  const migrations = await runner({
    databaseUrl,
    dir: resolve('server/migrations'),
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    log: () => undefined,
  });
  return migrations.map(migration => migration.name);
}

import { applyMigrations } from '../database/applyMigrations';
import { readDatabaseUrl } from '../settings';
import { runCommand } from './runCommand';

runCommand(async () => {
  const appliedNames = await applyMigrations(readDatabaseUrl(process.env));
  console.log([...appliedNames, `Applied ${appliedNames.length} migrations.`].join('\n'));
});

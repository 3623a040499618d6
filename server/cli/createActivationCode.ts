import { pino } from 'pino';
import { createActivationCode } from '../billing/activationCodes';
import { Database } from '../database/Database';
import { readDatabaseUrl } from '../settings';
import { runCommand } from './runCommand';

runCommand(async () => {
  const database = new Database(readDatabaseUrl(process.env), pino(process.stderr));
  console.log(await createActivationCode(database));
  await database.close();
});

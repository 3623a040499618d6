import { getLocalDate } from '../../domain/dates/zonedTime';
import {
  addManagedPerson,
  addMember,
  createUnsubscribedOwner,
  setSubscription,
  signIn,
} from '../harness/households';
import type { FakedServer } from '../harness/startFakedServer';
import { TEST_LOGINS } from '../testLogins';
import { DEMO_TIMEZONE, type DemoHousehold } from './demoHousehold';
import { seedInbox } from './seedInbox';
import { seedCalendar } from './seedCalendar';
import { seedMoney } from './seedMoney';
import { seedRecords } from './seedRecords';
import { seedRegularStays } from './seedRegularStays';
import { seedTasks } from './seedTasks';
import { seedTravel } from './seedTravel';

/** Creates the demo household through the API, unless the database already holds it. */
export async function seedDemoHousehold(server: FakedServer): Promise<void> {
  const account = await signIn(server, TEST_LOGINS.sam.email);
  if (account.personId !== '') {
    await account.sendRequest('DELETE', '/auth/session');
    return;
  }
  const sam = await createUnsubscribedOwner(account);
  await setSubscription(sam, 'active');
  const jo = await addMember(
    sam,
    TEST_LOGINS.jo.displayName,
    await signIn(server, TEST_LOGINS.jo.email),
  );
  const mia = await addMember(
    sam,
    TEST_LOGINS.mia.displayName,
    await signIn(server, TEST_LOGINS.mia.email),
  );
  const leoId = await addManagedPerson(sam, 'Leo', jo);
  const household: DemoHousehold = {
    sam,
    jo,
    mia,
    leoId,
    today: getLocalDate(server.clock.getNow(), DEMO_TIMEZONE),
  };

  await seedMoney(household);
  await seedCalendar(household);
  await seedRecords(household);
  await seedTasks(household);
  await seedRegularStays(household);
  await seedTravel(household);
  await seedInbox(household, server.clock.getNow());
}

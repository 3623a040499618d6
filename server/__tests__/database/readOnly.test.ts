import { seedDemoHousehold } from '../../../dev/demo/seedDemoHousehold';
import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createInviteCode, setSubscription, signIn } from '../../../dev/harness/households';
import { mutations } from '../../../domain/mutations';
import { buildMinimalInput } from '../sampleInputs';

// Reminders keep working, so their settings and the Inbox stay writable.
const ALLOWED_MUTATION_NAMES = ['markNotificationsRead', 'updatePerson'];
const REFUSED_MUTATION_NAMES = Object.keys(mutations).filter(
  name => !ALLOWED_MUTATION_NAMES.includes(name),
);

const server = setUpTestServer();
let owner, rows;

beforeAll(async () => {
  await seedDemoHousehold(server);
  owner = await signIn(server, 'sam@example.com');
  ({ rows } = await owner.sync());
  await setSubscription(owner, 'expired');
});

function listIds(rowsByCollection) {
  return Object.values(rowsByCollection).flatMap(collectionRows =>
    collectionRows.map(row => row.id),
  );
}

it.each(REFUSED_MUTATION_NAMES)('refuses %s', async name => {
  await expect(owner.mutate(name, buildMinimalInput(mutations[name], rows))).rejects.toMatchObject({
    status: 403,
    code: 'subscription_expired',
  });
});

it('refuses a change of display name', async () => {
  await expect(
    owner.mutate('updatePerson', { id: owner.personId, displayName: 'Samuel' }),
  ).rejects.toMatchObject({ code: 'subscription_expired' });
});

it('refuses a new invite', async () => {
  await expect(createInviteCode(owner)).rejects.toMatchObject({ code: 'subscription_expired' });
});

it('keeps every row readable', async () => {
  expect(listIds((await owner.sync()).rows)).toEqual(expect.arrayContaining(listIds(rows)));
});

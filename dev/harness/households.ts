import type { SessionCredentials } from '../../domain/accounts/inputs';
import { createId } from '../../domain/core/ids';
import { createFakeReceipt, type FakeReceiptStatus } from '../fakes/fakeReceipts';
import { createSessionWithoutCode } from '../devRoutes';
import type { FakedServer } from './startFakedServer';
import { TestClient } from './TestClient';

export interface TestHousehold {
  /** Sam */
  owner: TestClient;
  /** Jo */
  member: TestClient;
}

export async function signIn(
  server: FakedServer,
  email = `${createId()}@example.com`,
): Promise<TestClient> {
  const { token, personId } = await createSessionWithoutCode(
    server.storage,
    email,
    server.clock.getNow(),
  );
  return new TestClient(server.url, token, personId ?? '');
}

export async function setSubscription(owner: TestClient, status: FakeReceiptStatus): Promise<void> {
  await owner.sendRequest('PUT', '/household/subscription', { receipt: createFakeReceipt(status) });
}

/** Creates a Sydney household whose subscription status is `none`, and returns its Owner, Sam. */
export async function createUnsubscribedOwner(account: TestClient): Promise<TestClient> {
  const { personId } = await account.sendRequest<{ personId: string }>('POST', '/households', {
    name: 'The Taylors',
    displayName: 'Sam',
    country: 'AU',
    region: 'NSW',
    timezone: 'Australia/Sydney',
  });
  return new TestClient(account.apiUrl, account.token, personId);
}

export async function createOwner(server: FakedServer, email?: string): Promise<TestClient> {
  const owner = await createUnsubscribedOwner(await signIn(server, email));
  await setSubscription(owner, 'active');
  return owner;
}

export async function createInviteCode(owner: TestClient): Promise<string> {
  return (await owner.sendRequest<{ code: string }>('POST', '/invites')).code;
}

/** Without `account`, the Member has no email. */
export async function addMember(
  owner: TestClient,
  displayName: string,
  account = new TestClient(owner.apiUrl),
): Promise<TestClient> {
  const code = await createInviteCode(owner);
  const { token, personId } = await account.sendRequest<SessionCredentials>('POST', '/join', {
    code,
    displayName,
  });
  return new TestClient(owner.apiUrl, token, personId ?? '');
}

/** Returns the managed person's id. */
export async function addManagedPerson(
  owner: TestClient,
  displayName: string,
  carer: TestClient,
): Promise<string> {
  const id = createId();
  await owner.mutate('createManagedPerson', { id, displayName, carerId: carer.personId });
  return id;
}

export async function createTestHousehold(server: FakedServer): Promise<TestHousehold> {
  const owner = await createOwner(server);
  return { owner, member: await addMember(owner, 'Jo') };
}

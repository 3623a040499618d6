import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import {
  createOwner,
  createTestHousehold,
  setSubscription,
  signIn,
} from '../../../dev/harness/households';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';
import { createId } from '../../../domain/core/ids';

describe.each(STORAGE_KINDS)('accounts on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  let owner, member, email;

  beforeEach(async () => {
    ({ owner, member } = await createTestHousehold(server));
    email = `${createId()}@example.com`;
    // Every request below must also work while the household is read-only.
    await setSubscription(owner, 'expired');
  });

  async function addEmail(person) {
    await person.sendRequest('POST', '/auth/code', { email });
    await person.sendRequest('PUT', '/account/email', {
      email,
      code: server.mailer.getLatestCode(email),
    });
  }

  async function getSessionPath(person) {
    const { sessions } = await person.sendRequest('GET', '/account');
    return `/account/sessions/${sessions.find(session => session.isCurrent).id}`;
  }

  it('restores the same person through an email that was added after joining', async () => {
    await addEmail(member);
    expect((await signIn(server, email)).personId).toBe(member.personId);
  });

  it('takes over an email whose account has no household', async () => {
    await signIn(server, email);
    await addEmail(member);
    expect((await signIn(server, email)).personId).toBe(member.personId);
  });

  it("returns 409 email_in_use for another person's email", async () => {
    await createOwner(server, email);
    await expect(addEmail(member)).rejects.toMatchObject({ status: 409, code: 'email_in_use' });
  });

  it('refuses an email without its code', async () => {
    await expect(
      member.sendRequest('PUT', '/account/email', { email, code: '123456' }),
    ).rejects.toMatchObject({ status: 400 });
  });

  it("hides a Member's email from the Owner", async () => {
    await addEmail(member);
    expect(
      JSON.stringify([await owner.sync(), await owner.sendRequest('GET', '/account')]),
    ).not.toContain(email);
  });

  it("ends a revoked device's long poll with 401", async () => {
    await addEmail(member);
    const newPhone = await signIn(server, email);
    const poll = member.sync((await member.sync()).cursor, 25).catch(error => error);
    await newPhone.sendRequest('DELETE', await getSessionPath(member));
    expect(await poll).toMatchObject({ status: 401 });
  });

  it("returns 404 when the Owner revokes a Member's device", async () => {
    await expect(owner.sendRequest('DELETE', await getSessionPath(member))).rejects.toMatchObject({
      status: 404,
    });
  });

  it('ends the sessions of a deleted account', async () => {
    await member.sendRequest('DELETE', '/account');
    await expect(member.sync()).rejects.toMatchObject({ status: 401 });
  });

  it("keeps a deleted Member's name in the household", async () => {
    await member.sendRequest('DELETE', '/account');
    expect(await owner.getRow('persons', member.personId)).toMatchObject({
      displayName: 'Jo',
      removedAt: expect.any(String),
    });
  });

  it("refuses to delete the Owner's account while Members remain", async () => {
    await expect(owner.sendRequest('DELETE', '/account')).rejects.toMatchObject({
      status: 409,
      code: 'ownership_transfer_required',
    });
  });

  it('deletes an account that has no household', async () => {
    const account = await signIn(server, email);
    await account.sendRequest('DELETE', '/account');
    await expect(account.sendRequest('GET', '/account')).rejects.toMatchObject({ status: 401 });
  });

  it('swaps the two roles on a transfer of ownership', async () => {
    await owner.sendRequest('PUT', '/household/owner', { personId: member.personId });
    const roles = (await owner.listRows('persons')).map(person => [
      person.displayName,
      person.role,
    ]);
    expect(Object.fromEntries(roles)).toEqual({ Sam: 'member', Jo: 'owner' });
  });
});

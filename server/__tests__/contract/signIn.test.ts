import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createOwner } from '../../../dev/harness/households';
import { TestClient } from '../../../dev/harness/TestClient';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';
import { createId } from '../../../domain/core/ids';

describe.each(STORAGE_KINDS)('sign-in on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  let email;
  beforeEach(() => {
    email = `${createId()}@example.com`;
  });

  async function requestCode() {
    await new TestClient(server.url).sendRequest('POST', '/auth/code', { email });
    return server.mailer.getLatestCode(email);
  }

  function verifyCode(code, typedEmail = email) {
    return new TestClient(server.url).sendRequest('POST', '/auth/verify', {
      email: typedEmail,
      code,
    });
  }

  function getIncorrectCode(code) {
    return code === '000000' ? '000001' : '000000';
  }

  it('returns a token and no person for a new email', async () => {
    expect(await verifyCode(await requestCode())).toEqual({
      token: expect.any(String),
      personId: null,
    });
  });

  it('returns the same person for a known email', async () => {
    const owner = await createOwner(server, email);
    expect(await verifyCode(await requestCode())).toMatchObject({ personId: owner.personId });
  });

  it('ignores case and spaces in the email and separators in the code', async () => {
    const code = await requestCode();
    const result = await verifyCode(
      ` ${code.slice(0, 3)}-${code.slice(3)}`,
      ` ${email.toUpperCase()} `,
    );
    expect(result).toHaveProperty('token');
  });

  it('returns 400 code_incorrect for another code', async () => {
    const code = await requestCode();
    await expect(verifyCode(getIncorrectCode(code))).rejects.toMatchObject({
      status: 400,
      code: 'code_incorrect',
    });
  });

  it('accepts a code once', async () => {
    const code = await requestCode();
    await verifyCode(code);
    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('expires a code after 10 minutes', async () => {
    const code = await requestCode();
    server.clock.advanceMinutes(10);
    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('expires a code after 5 incorrect attempts', async () => {
    const code = await requestCode();
    await Promise.allSettled(Array.from({ length: 5 }, () => verifyCode(getIncorrectCode(code))));
    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('returns 429 for the sixth code to one email', async () => {
    await Promise.all(Array.from({ length: 5 }, requestCode));
    await expect(requestCode()).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
  });

  it('returns 401 after sign-out', async () => {
    const owner = await createOwner(server);
    await owner.sendRequest('DELETE', '/auth/session');
    await expect(owner.sync()).rejects.toMatchObject({ status: 401 });
  });

  it('returns 401 without a token', async () => {
    await expect(new TestClient(server.url).sync()).rejects.toMatchObject({ status: 401 });
  });
});

import {
  requestCodeInputSchema,
  verifyCodeInputSchema,
  type SessionCredentials,
} from '../../../domain/accounts/inputs';
import { consumeEmailCode, sendEmailCode } from '../../auth/emailCodes';
import { calculateHash, createSessionToken } from '../../auth/secrets';
import type { ServerDependencies } from '../../dependencies';
import type { ApiRequest } from '../ApiRequest';
import type { Route } from '../router';

export function createAuthRoutes(dependencies: ServerDependencies): Route[] {
  const { storage, trustedProxyCount } = dependencies;

  async function requestCode(request: ApiRequest): Promise<void> {
    const { email } = await request.readInput(requestCodeInputSchema);
    await sendEmailCode(dependencies, email, request.getClientAddress(trustedProxyCount));
  }

  async function verifyCode(request: ApiRequest): Promise<SessionCredentials> {
    const { email, code, deviceName } = await request.readInput(verifyCodeInputSchema);
    await consumeEmailCode(dependencies, email, code);
    const token = createSessionToken();
    const session = { tokenHash: calculateHash(token), deviceName, now: request.now };
    return { token, personId: await storage.accounts.createSession(email, session) };
  }

  async function signOut(request: ApiRequest): Promise<void> {
    await storage.accounts.deleteSession(request.getCaller().tokenHash);
  }

  return [
    { method: 'POST', path: '/auth/code', handle: requestCode },
    { method: 'POST', path: '/auth/verify', handle: verifyCode },
    { method: 'DELETE', path: '/auth/session', handle: signOut },
  ];
}

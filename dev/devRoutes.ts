import { z } from 'zod';
import type { SessionCredentials } from '../domain/accounts/inputs';
import { createForbiddenError } from '../domain/core/errors';
import { calculateHash, createSessionToken } from '../server/auth/secrets';
import type { ApiRequest } from '../server/http/ApiRequest';
import type { Route } from '../server/http/router';
import type { ServerStorage } from '../server/storage';
import type { FakeMailer } from './fakes/FakeMailer';
import { TEST_LOGIN_NAMES, TEST_LOGINS } from './testLogins';

const testLoginInputSchema = z.object({ login: z.enum(TEST_LOGIN_NAMES) });

export async function createSessionWithoutCode(
  storage: ServerStorage,
  email: string,
  now: Date,
): Promise<SessionCredentials> {
  const token = createSessionToken();
  const session = { tokenHash: calculateHash(token), deviceName: 'Test phone', now };
  return { token, personId: await storage.accounts.createSession(email, session) };
}

/** The development server listens on the local network so that phones reach it. These routes must not. */
function assertLoopbackClient(request: ApiRequest): void {
  const address = request.getClientAddress(0);
  if (address !== '127.0.0.1') {
    throw createForbiddenError(`client address (${address}) must be 127.0.0.1`);
  }
}

/** Routes for the preview's controls. */
export function createDevRoutes(storage: ServerStorage, mailer: FakeMailer): Route[] {
  return [
    {
      method: 'GET',
      path: '/dev/mails',
      async handle(request) {
        assertLoopbackClient(request);
        return { mails: mailer.sentMails.slice(-5).reverse() };
      },
    },
    {
      method: 'POST',
      path: '/dev/sessions',
      async handle(request) {
        assertLoopbackClient(request);
        const { login } = await request.readInput(testLoginInputSchema);
        return createSessionWithoutCode(storage, TEST_LOGINS[login].email, request.now);
      },
    },
  ];
}

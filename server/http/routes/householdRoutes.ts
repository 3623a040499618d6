import {
  createHouseholdInputSchema,
  joinInputSchema,
  type SessionCredentials,
} from '../../../domain/accounts/inputs';
import { limitFailedAttempts } from '../../auth/rateLimits';
import { calculateHash, createSessionToken } from '../../auth/secrets';
import type { ServerDependencies } from '../../dependencies';
import type { ApiRequest } from '../ApiRequest';
import type { Route } from '../router';

export function createHouseholdRoutes(dependencies: ServerDependencies): Route[] {
  const { storage, trustedProxyCount } = dependencies;

  async function createHousehold(request: ApiRequest): Promise<{ personId: string }> {
    const caller = request.getCaller();
    const input = await request.readInput(createHouseholdInputSchema);
    return { personId: await storage.households.createHousehold(caller, input) };
  }

  async function joinHousehold(request: ApiRequest): Promise<SessionCredentials> {
    const { code, displayName, deviceName } = await request.readInput(joinInputSchema);
    const currentToken = request.getToken();
    const token = currentToken ?? createSessionToken();
    const session = { tokenHash: calculateHash(token), deviceName, now: request.now };
    const clientAddress = request.getClientAddress(trustedProxyCount);
    const personId = await limitFailedAttempts(
      dependencies,
      'failedJoinsPerAddress',
      clientAddress,
      () =>
        limitFailedAttempts(dependencies, 'failedJoinsPerServer', '', () =>
          storage.households.joinHousehold({
            code,
            displayName,
            session,
            isNewAccount: currentToken === null,
          }),
        ),
    );
    return { token, personId };
  }

  return [
    { method: 'POST', path: '/households', handle: createHousehold },
    { method: 'POST', path: '/join', handle: joinHousehold },
  ];
}

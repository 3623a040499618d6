import { verifyCodeInputSchema } from '../../../domain/accounts/inputs';
import { rowIdInputSchema } from '../../../domain/core/fields';
import { consumeEmailCode } from '../../auth/emailCodes';
import type { ServerDependencies } from '../../dependencies';
import type { ApiRequest } from '../ApiRequest';
import type { Route } from '../router';

export function createAccountRoutes(dependencies: ServerDependencies): Route[] {
  const { accounts, membership } = dependencies.storage;

  async function setEmail(request: ApiRequest): Promise<void> {
    const caller = request.getCaller();
    const { email, code } = await request.readInput(verifyCodeInputSchema);
    await consumeEmailCode(dependencies, email, code);
    await accounts.setEmail(caller, email);
  }

  async function revokeSession(request: ApiRequest): Promise<void> {
    const caller = request.getCaller();
    await accounts.revokeSession(caller, (await request.readInput(rowIdInputSchema)).id);
  }

  return [
    {
      method: 'GET',
      path: '/account',
      handle: request => accounts.getAccount(request.getCaller()),
    },
    {
      method: 'DELETE',
      path: '/account',
      handle: request => membership.deleteAccount(request.getCaller()),
    },
    { method: 'PUT', path: '/account/email', handle: setEmail },
    { method: 'DELETE', path: '/account/sessions/:id', handle: revokeSession },
  ];
}

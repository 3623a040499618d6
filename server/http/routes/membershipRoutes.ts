import { z } from 'zod';
import { idSchema } from '../../../domain/core/fields';
import { removePersonInputSchema } from '../../../domain/crew/removal';
import type { ServerDependencies } from '../../dependencies';
import type { ApiRequest } from '../ApiRequest';
import type { Route } from '../router';

const transferInputSchema = z.object({ personId: idSchema });

export function createMembershipRoutes({ storage }: ServerDependencies): Route[] {
  async function removePerson(request: ApiRequest): Promise<void> {
    await storage.membership.removePerson(
      request.getCaller(),
      await request.readInput(removePersonInputSchema),
    );
  }

  async function transferOwnership(request: ApiRequest): Promise<void> {
    const caller = request.getCaller();
    const { personId } = await request.readInput(transferInputSchema);
    await storage.membership.transferOwnership(caller, personId);
  }

  return [
    { method: 'POST', path: '/persons/:id/remove', handle: removePerson },
    { method: 'PUT', path: '/household/owner', handle: transferOwnership },
  ];
}

import type { ServerDependencies } from '../../dependencies';
import type { Route } from '../router';
import { createAccountRoutes } from './accountRoutes';
import { createAttachmentRoutes } from './attachmentRoutes';
import { createAuthRoutes } from './authRoutes';
import { createCollectionRoutes } from './collectionRoutes';
import { createExportRoute } from './exportRoute';
import { createHouseholdRoutes } from './householdRoutes';
import { createInviteRoutes } from './inviteRoutes';
import { createMembershipRoutes } from './membershipRoutes';
import { createMutationRoutes } from './mutationRoutes';
import { createSubscriptionRoutes } from './subscriptionRoutes';
import { createSyncRoute } from './syncRoute';

export function createRoutes(
  dependencies: ServerDependencies,
  shutdownSignal: AbortSignal,
): Route[] {
  return [
    { method: 'GET', path: '/health', handle: () => dependencies.storage.checkHealth() },
    createSyncRoute(dependencies, shutdownSignal),
    createExportRoute(dependencies),
    ...createAccountRoutes(dependencies),
    ...createAttachmentRoutes(dependencies),
    ...createAuthRoutes(dependencies),
    ...createCollectionRoutes(dependencies),
    ...createHouseholdRoutes(dependencies),
    ...createInviteRoutes(dependencies),
    ...createMembershipRoutes(dependencies),
    ...createMutationRoutes(dependencies),
    ...createSubscriptionRoutes(dependencies),
  ];
}

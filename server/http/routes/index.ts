import type { ServerDependencies } from '../../dependencies';
import type { Route } from '../router';
import { createAttachmentRoutes } from './attachmentRoutes';
import { createAuthRoutes } from './authRoutes';
import { createCollectionRoutes } from './collectionRoutes';
import { createHouseholdRoutes } from './householdRoutes';
import { createInviteRoutes } from './inviteRoutes';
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
    ...createAttachmentRoutes(dependencies),
    ...createAuthRoutes(dependencies),
    ...createCollectionRoutes(dependencies),
    ...createHouseholdRoutes(dependencies),
    ...createInviteRoutes(dependencies),
    ...createMutationRoutes(dependencies),
    ...createSubscriptionRoutes(dependencies),
  ];
}

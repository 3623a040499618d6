import { z } from 'zod';
import { idSchema } from '../core/fields';
import { defineMutation, type MutationContext } from '../core/mutation';
import type { Store } from '../core/store';

export const MAX_MARKED_ID_COUNT = 500;

const markReadInputSchema = z.object({ ids: z.array(idSchema).min(1).max(MAX_MARKED_ID_COUNT) });

/** Ignores an absent id: the row can have expired, or exist only on a phone that was offline. */
async function markNotificationsRead(
  store: Store,
  context: MutationContext,
  { ids }: z.output<typeof markReadInputSchema>,
): Promise<void> {
  for (const { id } of await store.listRows('notifications', { readAt: null, id: { in: ids } })) {
    await store.updateRow('notifications', id, { readAt: context.editedAt });
  }
}

export const notificationMutations = {
  markNotificationsRead: defineMutation({
    method: 'POST',
    path: '/notifications/mark-read',
    inputSchema: markReadInputSchema,
    execute: markNotificationsRead,
    isAllowedWhenReadOnly: true,
  }),
};

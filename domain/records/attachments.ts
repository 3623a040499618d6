import { z } from 'zod';
import { RequestError } from '../core/errors';
import { idSchema } from '../core/fields';
import { defineMutation, type MutationContext } from '../core/mutation';
import type { Store } from '../core/store';
import { requireEditableRecord } from './permissions';

export const MAX_ATTACHMENT_COUNT = 10;

export const ATTACHMENT_PATH = '/records/:id/attachments/:attachmentId';

export const attachmentKeySchema = z.object({ id: idSchema, attachmentId: idSchema });

/** Throws when a record that has `attachmentCount` attachments cannot take another. */
export function assertAttachmentCapacity(attachmentCount: number): void {
  if (attachmentCount >= MAX_ATTACHMENT_COUNT) {
    const message = `a record has at most ${MAX_ATTACHMENT_COUNT} attachments`;
    throw new RequestError(409, 'photo_limit_reached', message);
  }
}

/** A trigger deletes the content of an attachment that its record no longer lists. */
async function deleteAttachment(
  store: Store,
  context: MutationContext,
  { id, attachmentId }: z.output<typeof attachmentKeySchema>,
): Promise<void> {
  const { attachments } = await requireEditableRecord(store, context, id);
  await store.updateRow('records', id, {
    attachments: attachments.filter(listedId => listedId !== attachmentId),
  });
}

export const attachmentMutations = {
  deleteAttachment: defineMutation({
    method: 'DELETE',
    path: ATTACHMENT_PATH,
    inputSchema: attachmentKeySchema,
    execute: deleteAttachment,
  }),
};

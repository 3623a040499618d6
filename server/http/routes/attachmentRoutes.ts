import { createNotFoundError } from '../../../domain/core/errors';
import { parseInput } from '../../../domain/core/validation';
import {
  assertAttachmentCapacity,
  ATTACHMENT_PATH,
  attachmentKeySchema,
} from '../../../domain/records/attachments';
import { requireEditableRecord } from '../../../domain/records/permissions';
import { MAX_PHOTO_BYTE_COUNT, parsePhoto } from '../../../domain/records/photos/photo';
import { assertWritable } from '../../../domain/subscription/status';
import type { ServerDependencies } from '../../dependencies';
import type { ApiRequest } from '../ApiRequest';
import { BinaryResponse, type Route } from '../router';

/** DELETE on the same path is a mutation. */
export function createAttachmentRoutes({ storage }: ServerDependencies): Route[] {
  async function getAttachment(request: ApiRequest): Promise<BinaryResponse> {
    const caller = request.getCaller();
    const { id, attachmentId } = parseInput(attachmentKeySchema, request.pathParameters);
    const photo = await storage.attachments.runRead(caller, ({ getPhoto }) =>
      getPhoto(id, attachmentId),
    );
    if (photo === null) {
      throw createNotFoundError('attachments', attachmentId);
    }
    return new BinaryResponse(photo.contentType, Buffer.from(photo.content));
  }

  async function putAttachment(request: ApiRequest): Promise<void> {
    const caller = request.getCaller();
    const { id, attachmentId } = parseInput(attachmentKeySchema, request.pathParameters);
    // Only a caller who may edit the record makes the server buffer a body of this size.
    await storage.rows.runRead(caller, (store, actor) => requireEditableRecord(store, actor, id));
    const photo = parsePhoto(await request.readBody(MAX_PHOTO_BYTE_COUNT));

    await storage.attachments.runWrite(caller, async ({ actor, store, getPhoto, insertPhoto }) => {
      const { attachments } = await requireEditableRecord(store, actor, id);
      const storedPhoto = await getPhoto(id, attachmentId);
      const isRetry =
        storedPhoto !== null && Buffer.compare(storedPhoto.content, photo.content) === 0;
      if (isRetry) {
        return;
      }
      assertWritable(actor.subscriptionStatus);
      assertAttachmentCapacity(attachments.length);
      await insertPhoto(id, attachmentId, photo);
      await store.updateRow('records', id, { attachments: [...attachments, attachmentId] });
    });
  }

  return [
    { method: 'GET', path: ATTACHMENT_PATH, handle: getAttachment },
    { method: 'PUT', path: ATTACHMENT_PATH, handle: putAttachment },
  ];
}

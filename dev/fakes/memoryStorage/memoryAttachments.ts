import { RequestError } from '../../../domain/core/errors';
import type { Actor } from '../../../domain/core/mutation';
import type { Store } from '../../../domain/core/store';
import type { Photo } from '../../../domain/records/photos/photo';
import type { AttachmentStorage, AttachmentTransaction } from '../../../server/attachmentStorage';
import type { RowStorage } from '../../../server/storage';
import type { MemoryState } from './MemoryState';

/** A photo exists while a record lists it. Its content is released when the process ends. */
export function createMemoryAttachments(state: MemoryState, rows: RowStorage): AttachmentStorage {
  const photosByKey = new Map<string, Photo>();

  function createTransaction(store: Store, actor: Actor): AttachmentTransaction {
    return {
      actor,
      store,
      async getPhoto(recordId, attachmentId) {
        const record = await store.getRow('records', recordId);
        const photo = photosByKey.get(`${recordId}/${attachmentId}`);
        return photo && record?.attachments.includes(attachmentId) ? photo : null;
      },
      async insertPhoto(recordId, attachmentId, photo) {
        const { records } = state.getHousehold(actor.householdId).tables;
        if ([...records.values()].some(record => record.attachments.includes(attachmentId))) {
          throw new RequestError(409, 'already_exists', `attachmentId (${attachmentId}) exists`);
        }
        photosByKey.set(`${recordId}/${attachmentId}`, photo);
      },
    };
  }

  return {
    runRead: (caller, operation) =>
      rows.runRead(caller, (store, actor) => operation(createTransaction(store, actor))),
    runWrite: (caller, operation) =>
      rows.runWrite(caller, null, (store, actor) => operation(createTransaction(store, actor))),
  };
}

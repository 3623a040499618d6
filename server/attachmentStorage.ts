import type { Actor } from '../domain/core/mutation';
import type { Store } from '../domain/core/store';
import type { Photo } from '../domain/records/photos/photo';
import type { Caller } from './storage';

/** A transaction over the caller's rows and the content of their attachments. */
export interface AttachmentTransaction {
  actor: Actor;
  store: Store;
  /** Resolves null when the attachment is absent or its record is unreadable. */
  getPhoto: (recordId: string, attachmentId: string) => Promise<Photo | null>;
  /** Rejects with 409 when `attachmentId` exists. */
  insertPhoto: (recordId: string, attachmentId: string, photo: Photo) => Promise<void>;
}

type AttachmentOperation<Result> = (transaction: AttachmentTransaction) => Promise<Result>;

export interface AttachmentStorage {
  runRead<Result>(caller: Caller, operation: AttachmentOperation<Result>): Promise<Result>;
  runWrite(caller: Caller, operation: AttachmentOperation<void>): Promise<void>;
}

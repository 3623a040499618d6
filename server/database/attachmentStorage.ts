import type { Photo } from '../../domain/records/photos/photo';
import type { AttachmentStorage, AttachmentTransaction } from '../attachmentStorage';
import type { Connection } from './Connection';
import type { HouseholdTransactions } from './HouseholdTransactions';
import { PostgresStore } from './PostgresStore';
import type { RequestSession } from './requestSession';

function createTransaction(
  connection: Connection,
  { actor }: RequestSession,
): AttachmentTransaction {
  return {
    actor,
    store: new PostgresStore(connection, actor.householdId),
    async getPhoto(recordId, attachmentId) {
      const { rows } = await connection.query<Photo>(
        `select content_type as "contentType", content from record_attachments
         where household_id = $1 and record_id = $2 and id = $3`,
        [actor.householdId, recordId, attachmentId],
      );
      return rows[0] ?? null;
    },
    async insertPhoto(recordId, attachmentId, { contentType, content }) {
      await connection.query(
        `insert into record_attachments (household_id, record_id, id, content_type, content)
         values ($1, $2, $3, $4, $5)`,
        [actor.householdId, recordId, attachmentId, contentType, content],
      );
    },
  };
}

export function createAttachmentStorage(transactions: HouseholdTransactions): AttachmentStorage {
  return {
    runRead: (caller, operation) =>
      transactions.runRead(caller, (connection, session) =>
        operation(createTransaction(connection, session)),
      ),
    runWrite: (caller, operation) =>
      transactions.runWrite(caller, (connection, session) =>
        operation(createTransaction(connection, session)),
      ),
  };
}

import { COLLECTION_NAMES, type CollectionName, type Row } from '../../../domain/collections';
import type { Store } from '../../../domain/core/store';
import type { RowsByCollection } from '../../../domain/core/tables';
import type { ServerDependencies } from '../../dependencies';
import type { Caller } from '../../storage';
import type { ApiRequest } from '../ApiRequest';
import { StreamedResponse, type Route } from '../router';
import { streamZipArchive, type ArchiveFile } from '../streamZipArchive';

const EXPORT_FORMAT_VERSION = 1;

async function readAllRows(store: Store): Promise<RowsByCollection> {
  const rows: Partial<Record<CollectionName, Row[]>> = {};
  for (const collection of COLLECTION_NAMES) {
    rows[collection] = await store.listRows(collection);
  }
  return rows as RowsByCollection;
}

/** Everything that the caller can read, as homeroam.json and photos/<record id>/<photo id>. */
export function createExportRoute({ storage }: ServerDependencies): Route {
  /** Reads one photo at a time, so that a slow download holds neither memory nor a connection. */
  async function* readFiles(
    caller: Caller,
    data: { rows: RowsByCollection },
  ): AsyncIterable<ArchiveFile> {
    yield { path: 'homeroam.json', content: Buffer.from(JSON.stringify(data, null, 2)) };
    for (const record of data.rows.records ?? []) {
      for (const attachmentId of record.attachments) {
        const photo = await storage.attachments.runRead(caller, transaction =>
          transaction.getPhoto(record.id, attachmentId),
        );
        if (photo !== null) {
          const extension = photo.contentType.replace('image/', '');
          yield {
            path: `photos/${record.id}/${attachmentId}.${extension}`,
            content: photo.content,
          };
        }
      }
    }
  }

  async function exportData(request: ApiRequest): Promise<StreamedResponse> {
    const caller = request.getCaller();
    const data = {
      formatVersion: EXPORT_FORMAT_VERSION,
      exportedAt: request.now,
      account: await storage.accounts.getAccount(caller),
      rows: await storage.rows.runRead(caller, readAllRows),
    };
    return new StreamedResponse('application/zip', streamZipArchive(readFiles(caller, data)));
  }

  return { method: 'GET', path: '/export', handle: exportData };
}

import { readFileSync } from 'node:fs';
import { createId } from '../../domain/core/ids';
import type { MutationInput } from '../../domain/mutations';
import type { TestClient } from './TestClient';

/** A JPEG without metadata. */
export const RECEIPT_PHOTO = readFileSync('dev/demo/receipt.jpg');

/** Creates a private health record unless `overrides` says otherwise. Returns its id. */
export async function addRecord(
  author: Pick<TestClient, 'mutate'>,
  overrides: Partial<MutationInput<'createRecord'>> = {},
): Promise<string> {
  const id = createId();
  await author.mutate('createRecord', { area: 'health', title: 'Allergy list', ...overrides, id });
  return id;
}

/** Returns the dose's id. */
export async function logDose(
  author: Pick<TestClient, 'mutate'>,
  recordId: string,
): Promise<string> {
  const id = createId();
  await author.mutate('logMedicationDose', { id, recordId });
  return id;
}

/** Returns the attachment's id. */
export async function uploadPhoto(
  client: TestClient,
  recordId: string,
  content: Uint8Array = RECEIPT_PHOTO,
  attachmentId = createId(),
): Promise<string> {
  await client.fetchResponse(
    'PUT',
    `/records/${recordId}/attachments/${attachmentId}`,
    new Uint8Array(content),
  );
  return attachmentId;
}

export function downloadPhoto(
  client: TestClient,
  recordId: string,
  attachmentId: string,
): Promise<Response> {
  return client.fetchResponse('GET', `/records/${recordId}/attachments/${attachmentId}`);
}

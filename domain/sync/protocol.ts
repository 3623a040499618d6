import type { RowsByCollection } from '../core/tables';

export const MAX_SYNC_WAIT_SECONDS = 25;
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
export const EDITED_AT_HEADER = 'edited-at';

export interface SyncResponse {
  cursor: string;
  /** A snapshot replaces the replica and lists every collection. A delta lists the changed ones. */
  isSnapshot: boolean;
  rows: RowsByCollection;
  /** Ids, from any collection, of rows that were deleted or are no longer readable. */
  deletedIds: string[];
}

export function hasChanges({ isSnapshot, rows, deletedIds }: SyncResponse): boolean {
  return isSnapshot || Object.keys(rows).length > 0 || deletedIds.length > 0;
}

import { v4, v5 } from 'uuid';

// Stored ids depend on this value.
const DERIVED_ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9d35-2c7be4a190f8';

export function createId(): string {
  return v4();
}

/**
 * Returns the same id on every phone and on the server. `kind` keeps ids distinct between
 * collections, which sync requires because a tombstone names no collection.
 */
export function deriveId(kind: string, ...sourceParts: string[]): string {
  return v5([kind, ...sourceParts].join('/'), DERIVED_ID_NAMESPACE);
}

import { RequestError } from '../../domain/core/errors';
import type { KeyValueStorage } from '../services/storage';

const STORAGE_FORMAT_VERSION = 1;

// Below SQLite's limit on the parameters of one statement.
const KEY_BATCH_SIZE = 500;

/** A 401 purges the `cache` area and keeps the `unsent` area. Signing out purges both. */
type StorageArea = 'cache' | 'unsent';

export function getKeyPrefix(personId: string, area: StorageArea): string {
  return `v${STORAGE_FORMAT_VERSION}/${personId}/${area}/`;
}

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / KEY_BATCH_SIZE) }, (_, index) =>
    keys.slice(index * KEY_BATCH_SIZE, (index + 1) * KEY_BATCH_SIZE),
  );
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

export async function readValues(
  storage: KeyValueStorage,
  keys: string[],
): Promise<(string | null)[]> {
  const values: (string | null)[] = [];
  for (const batch of splitIntoBatches(keys)) {
    const valuesByKey = await storage.getMany(batch);
    values.push(...batch.map(key => valuesByKey[key] ?? null));
  }
  return values;
}

export async function writeValues(
  storage: KeyValueStorage,
  entries: Record<string, string>,
): Promise<void> {
  try {
    await storage.setMany(entries);
  } catch (error) {
    throw new RequestError(
      507,
      'phone_storage_full',
      `writing to storage failed: ${String(error)}`,
    );
  }
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  for (const batch of splitIntoBatches(keys)) {
    await storage.removeMany(batch);
  }
}

export async function purgeArea(
  storage: KeyValueStorage,
  personId: string,
  area: StorageArea,
): Promise<void> {
  await removeKeys(storage, await listKeys(storage, getKeyPrefix(personId, area)));
}

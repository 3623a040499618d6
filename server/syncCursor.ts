export interface SyncCursor {
  householdId: string;
  personId: string;
  version: number;
}

export function formatSyncCursor({ householdId, personId, version }: SyncCursor): string {
  return `${householdId}.${personId}.${version}`;
}

export function parseSyncCursor(cursor: string | null): SyncCursor | null {
  const [householdId, personId, version = ''] = cursor?.split('.') ?? [];
  if (!householdId || !personId || !/^\d{1,15}$/.test(version)) {
    return null;
  }
  return { householdId, personId, version: Number(version) };
}

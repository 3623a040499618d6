import type { Table } from '../../domain/core/tables';
import type { MutationName } from '../../domain/mutations';

/** The lists of person ids in edits of the rows that move with a person to another household. */
const PERSON_LIST_FIELD_NAMES: Partial<Record<MutationName, string[]>> = {
  createRecord: ['sharedWith'],
  updateRecord: ['sharedWith'],
  createEvent: ['personIds', 'viewerIds'],
  updateEvent: ['personIds', 'viewerIds'],
};

export interface OutboxEntry {
  /** Sent as the idempotency key. */
  id: string;
  sequenceNumber: number;
  mutationName: MutationName;
  input: Record<string, unknown>;
  editedAt: string;
  /** The id that the input names, and the ids of the rows that the edit inserted. */
  affectedIds: string[];
  isUnsharing: boolean;
  /** Set while the entry is on the "Not saved" list. */
  failure: { errorCode: string; blockingEntryId: string | null } | null;
}

/** Lists the entries of `laterEntries` that edit a row of `failedEntry`, or a child of one. */
export function listDependentEntries(
  failedEntry: OutboxEntry,
  laterEntries: OutboxEntry[],
): OutboxEntry[] {
  const blockedIds = new Set<unknown>(failedEntry.affectedIds);
  const dependentEntries: OutboxEntry[] = [];
  for (const entry of laterEntries) {
    const referencesBlockedRow = Object.values(entry.input)
      .flat()
      .some(value => blockedIds.has(value));
    if (referencesBlockedRow && !entry.isUnsharing) {
      dependentEntries.push(entry);
      entry.affectedIds.forEach(id => blockedIds.add(id));
    }
  }
  return dependentEntries;
}

/** Gives `entry` the values of `laterEntry` for the input fields that both set. */
export function overrideInput(entry: OutboxEntry, laterEntry: OutboxEntry): OutboxEntry {
  const commonFields = Object.entries(laterEntry.input).filter(([name]) => name in entry.input);
  return { ...entry, input: { ...entry.input, ...Object.fromEntries(commonFields) } };
}

/** An edit made before its author's removal can name persons whom their new household lacks. */
export function omitUnknownPersons(entry: OutboxEntry, persons: Table<'persons'>): OutboxEntry {
  const input = { ...entry.input };
  for (const fieldName of PERSON_LIST_FIELD_NAMES[entry.mutationName] ?? []) {
    const personIds = input[fieldName] as string[] | undefined;
    if (personIds !== undefined) {
      input[fieldName] = personIds.filter(id => persons.has(id));
    }
  }
  return { ...entry, input };
}

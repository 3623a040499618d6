import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { CollectionName, Row } from '../../domain/collections';
import type { Actor } from '../../domain/core/mutation';
import type { Table } from '../../domain/core/tables';
import type { Household, Person } from '../../domain/crew/rows';
import type { Mutate } from '../../domain/mutations';
import { usePersonSession } from '../session/sessionContexts';
import { SYNC_STATUS_KEY, VISIBLE_DATA_KEY, type SyncStatus, type VisibleData } from './queryCache';

/** Renders again when the selection changes identity, so `select` must not build a new object. */
export function useVisibleData<Selection>(select: (data: VisibleData) => Selection): Selection {
  // A session publishes both queries before any of its screens mounts.
  return useQuery({ queryKey: VISIBLE_DATA_KEY, queryFn: skipToken, select }).data as Selection;
}

export function useSyncStatus(): SyncStatus {
  return useQuery<SyncStatus>({ queryKey: SYNC_STATUS_KEY, queryFn: skipToken }).data as SyncStatus;
}

export function useTable<Name extends CollectionName>(collection: Name): Table<Name> {
  return useVisibleData(data => data.tables[collection]);
}

/** The order of the rows is unspecified. */
export function useRows<Name extends CollectionName>(collection: Name): readonly Row<Name>[] {
  const table = useTable(collection);
  return useMemo(() => [...table.values()], [table]);
}

/** Returns undefined for an absent row. Another phone can delete a row while its screen is open. */
export function useRow<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): Row<Name> | undefined {
  return useVisibleData(data => {
    const table: Table<Name> = data.tables[collection];
    return id ? table.get(id) : undefined;
  });
}

/**
 * The row as it was when the screen opened. An editor compares its values with this, so that
 * saving does not undo what another phone changed in the meantime.
 */
export function useInitialRow<Name extends CollectionName>(
  collection: Name,
  id: string | undefined,
): Row<Name> | undefined {
  const [initialRow] = useState(useRow(collection, id));
  return initialRow;
}

export function useActor(): Actor {
  const actor = useVisibleData(data => data.actor);
  if (actor === null) {
    throw new Error('useActor was called before the first snapshot');
  }
  return actor;
}

export function useCurrentPerson(): Person {
  const person = useRow('persons', useActor().personId);
  if (person === undefined) {
    throw new Error('useCurrentPerson was called before the first snapshot');
  }
  return person;
}

export function useHousehold(): Household {
  const household = useRow('households', useActor().householdId);
  if (household === undefined) {
    throw new Error('useHousehold was called before the first snapshot');
  }
  return household;
}

/** The current Crew in order of joining. `useTable('persons')` also holds removed persons. */
export function useCrew(): Person[] {
  const persons = useRows('persons');
  return useMemo(
    () =>
      persons
        .filter(person => person.removedAt === null)
        .sort((left, right) => left.colorIndex - right.colorIndex),
    [persons],
  );
}

export function useToday(): string {
  return useVisibleData(data => data.today);
}

export function useMutate(): Mutate {
  return usePersonSession().mutate;
}

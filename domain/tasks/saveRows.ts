import type { Row } from '../collections';
import { hasFields, pickChangedFields } from '../core/changedFields';
import type { Store } from '../core/store';

/** Inserts the `nextRows` that `storedRows` lack, then updates the changed fields of the others. */
export async function saveRows<Name extends 'tasks' | 'taskOccurrences' | 'absences'>(
  store: Store,
  collection: Name,
  storedRows: readonly Row<Name>[],
  nextRows: readonly Row<Name>[],
): Promise<void> {
  const storedRowsById = new Map(storedRows.map(row => [row.id, row]));
  await store.insertRows(
    collection,
    nextRows.filter(row => !storedRowsById.has(row.id)),
  );
  for (const row of nextRows) {
    const storedRow = storedRowsById.get(row.id);
    const changes = storedRow && pickChangedFields(storedRow, row);
    if (changes && hasFields(changes)) {
      await store.updateRow(collection, row.id, changes);
    }
  }
}

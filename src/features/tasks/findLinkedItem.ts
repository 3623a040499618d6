import type { Tables } from '../../../domain/core/tables';
import type { Person } from '../../../domain/crew/rows';
import type { TaskOccurrence } from '../../../domain/tasks/rows';
import { buildWeek, type WeekItem } from '../../../domain/tasks/week';

/**
 * Finds the date's item for the viewer or someone in their care, preferring one that is pending.
 * The date can precede today, as it does for a reminder that was held overnight.
 */
export function findLinkedItem(
  tables: Pick<Tables, 'tasks' | 'taskOccurrences' | 'absences'>,
  { seriesId, dueDate }: Pick<TaskOccurrence, 'seriesId' | 'dueDate'>,
  viewerId: string,
  crew: readonly Person[],
): WeekItem | null {
  const personIds = crew
    .filter(({ id, carerId }) => (carerId ?? id) === viewerId)
    .map(({ id }) => id);
  const [day] = buildWeek(tables, dueDate, null).days;
  const items = (day?.items ?? []).filter(
    ({ task, occurrences }) =>
      task.seriesId === seriesId && occurrences.some(row => personIds.includes(row.assigneeId)),
  );
  return items.find(item => item.occurrence.status === 'pending') ?? items[0] ?? null;
}

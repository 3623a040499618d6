import type { Person } from '../../../domain/crew/rows';
import type { TaskOccurrence } from '../../../domain/tasks/rows';
import type { Week, WeekItem } from '../../../domain/tasks/week';

/** Finds the date's item for the viewer or someone in their care, preferring one that is pending. */
export function findLinkedItem(
  week: Week,
  { seriesId, dueDate }: Pick<TaskOccurrence, 'seriesId' | 'dueDate'>,
  viewerId: string,
  crew: readonly Person[],
): WeekItem | null {
  const personIds = crew
    .filter(({ id, carerId }) => (carerId ?? id) === viewerId)
    .map(({ id }) => id);
  const items = [...week.overdueItems, ...week.days.flatMap(day => day.items)].filter(item =>
    item.occurrences.some(
      row =>
        row.seriesId === seriesId && row.dueDate === dueDate && personIds.includes(row.assigneeId),
    ),
  );
  return items.find(item => item.occurrence.status === 'pending') ?? items[0] ?? null;
}

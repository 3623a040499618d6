import { addDays } from '../dates/calendarDates';
import type { TaskOccurrence } from './rows';

const RETENTION_DAYS = 35;

export function getRetentionStartDate(today: string): string {
  return addDays(today, -RETENTION_DAYS);
}

/**
 * A phone keeps the occurrences due from the retention start onward, and those on each series'
 * latest past date, which can still be overdue. Returns the ids of all others.
 */
export function listUnretainedOccurrenceIds(
  occurrences: Iterable<TaskOccurrence>,
  today: string,
): string[] {
  const pastOccurrences = [...occurrences].filter(occurrence => occurrence.dueDate < today);
  const latestDateBySeries = new Map<string, string>();
  for (const { seriesId, dueDate } of pastOccurrences) {
    if (dueDate > (latestDateBySeries.get(seriesId) ?? '')) {
      latestDateBySeries.set(seriesId, dueDate);
    }
  }
  const startDate = getRetentionStartDate(today);
  return pastOccurrences
    .filter(
      ({ seriesId, dueDate }) =>
        dueDate < startDate && dueDate !== latestDateBySeries.get(seriesId),
    )
    .map(occurrence => occurrence.id);
}

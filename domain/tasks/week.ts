import { compareStrings, groupBy } from '../core/lists';
import type { Tables } from '../core/tables';
import { addDays, listDates } from '../dates/calendarDates';
import type { Task, TaskOccurrence } from './rows';

export interface WeekItem {
  task: Task;
  occurrence: TaskOccurrence;
}

export interface WeekDay {
  date: string;
  items: WeekItem[];
}

export function getWeekEndDate(today: string): string {
  return addDays(today, 6);
}

function compareWeekItems(left: WeekItem, right: WeekItem): number {
  return (
    compareStrings(left.task.reminderTime ?? '24:00', right.task.reminderTime ?? '24:00') ||
    left.task.title.localeCompare(right.task.title) ||
    compareStrings(left.occurrence.assigneeId, right.occurrence.assigneeId)
  );
}

/** Lists today and the next six days. A `personId` of `null` includes everyone's tasks. */
export function listWeekDays(
  { tasks, taskOccurrences }: Pick<Tables, 'tasks' | 'taskOccurrences'>,
  today: string,
  personId: string | null,
): WeekDay[] {
  const endDate = getWeekEndDate(today);
  const items: WeekItem[] = [];
  for (const occurrence of taskOccurrences.values()) {
    const isInWeek = occurrence.dueDate >= today && occurrence.dueDate <= endDate;
    const task = isInWeek ? tasks.get(occurrence.taskId) : undefined;
    if (task && (personId === null || occurrence.assigneeId === personId)) {
      items.push({ task, occurrence });
    }
  }
  const itemsByDate = groupBy(items, item => item.occurrence.dueDate);
  return listDates(today, endDate).map(date => ({
    date,
    items: (itemsByDate.get(date) ?? []).sort(compareWeekItems),
  }));
}

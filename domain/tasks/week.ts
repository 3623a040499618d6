import { isAwayOn } from '../absences/cover';
import type { Absence } from '../absences/rows';
import { compareStrings, groupBy } from '../core/lists';
import type { Table, Tables } from '../core/tables';
import { addDays, getLaterDate, listDates } from '../dates/calendarDates';
import type { Task, TaskOccurrence } from './rows';

type WeekTables = Pick<Tables, 'tasks' | 'taskOccurrences' | 'absences'>;

/** One row of This Week. */
export interface WeekItem {
  task: Task;
  /** The first of `occurrences`, which all have its date and status. */
  occurrence: TaskOccurrence;
  occurrences: TaskOccurrence[];
  isCoverNeeded: boolean;
}

export interface WeekDay {
  date: string;
  items: WeekItem[];
}

export interface Week {
  overdueItems: WeekItem[];
  days: WeekDay[];
  /** Those that touch the seven days, soonest first. */
  absences: Absence[];
}

export function getWeekEndDate(today: string): string {
  return addDays(today, 6);
}

/** Equal for the occurrences that one tick completes together. */
export function getItemKey({ id, isShared, seriesId, dueDate }: TaskOccurrence): string {
  return isShared ? `${seriesId}/${dueDate}` : id;
}

// Comparing titles is slow on Hermes, and a tick leaves the table of tasks unchanged.
const taskRanksByTable = new WeakMap<Table<'tasks'>, Map<string, number>>();

function getTaskRanks(tasks: Table<'tasks'>): Map<string, number> {
  let ranks = taskRanksByTable.get(tasks);
  if (ranks === undefined) {
    const sortedTasks = [...tasks.values()].sort(
      (left, right) =>
        compareStrings(left.reminderTime ?? '24:00', right.reminderTime ?? '24:00') ||
        left.title.localeCompare(right.title) ||
        compareStrings(left.id, right.id),
    );
    ranks = new Map(sortedTasks.map((task, index) => [task.id, index]));
    taskRanksByTable.set(tasks, ranks);
  }
  return ranks;
}

/** Builds one item from each group of occurrences that involves `personId`, in display order. */
function buildItems(
  tables: WeekTables,
  groups: Iterable<TaskOccurrence[]>,
  today: string,
  personId: string | null,
): WeekItem[] {
  const absences = [...tables.absences.values()];
  const items: WeekItem[] = [];
  for (const group of groups) {
    // One person's absence can skip their part of a shared item, which leaves it to the others.
    const unskippedRows = group.filter(row => row.status !== 'skipped');
    const occurrences = (unskippedRows.length > 0 ? unskippedRows : group).sort((left, right) =>
      compareStrings(left.originalAssigneeId, right.originalAssigneeId),
    );
    const [occurrence] = occurrences;
    const task = occurrence && tables.tasks.get(occurrence.taskId);
    if (task && (personId === null || occurrences.some(row => row.assigneeId === personId))) {
      const earliestDate = getLaterDate(occurrence.dueDate, today);
      const isCoverNeeded = occurrences.every(
        row => row.status === 'pending' && isAwayOn(absences, row.assigneeId, earliestDate),
      );
      items.push({ task, occurrence, occurrences, isCoverNeeded });
    }
  }
  const ranks = getTaskRanks(tables.tasks);
  return items.sort(
    (left, right) =>
      compareStrings(left.occurrence.dueDate, right.occurrence.dueDate) ||
      (ranks.get(left.task.id) ?? 0) - (ranks.get(right.task.id) ?? 0) ||
      compareStrings(left.occurrence.originalAssigneeId, right.occurrence.originalAssigneeId),
  );
}

function isOverdue(occurrence: TaskOccurrence, tasks: Table<'tasks'>, today: string): boolean {
  const task = tasks.get(occurrence.taskId);
  return (
    occurrence.status === 'pending' &&
    occurrence.dueDate < today &&
    task?.deletedOn === null &&
    task.kind !== 'routine'
  );
}

/** Lists what is overdue, then today and the next six days. A `personId` of `null` is everyone. */
export function buildWeek(tables: WeekTables, today: string, personId: string | null): Week {
  const endDate = getWeekEndDate(today);
  const weekRows: TaskOccurrence[] = [];
  // Only the latest date on which a series fell due can be overdue.
  const latestRowsBySeries = new Map<string, TaskOccurrence[]>();
  for (const row of tables.taskOccurrences.values()) {
    if (row.dueDate >= today && row.dueDate <= endDate) {
      weekRows.push(row);
    }
    if (row.dueDate <= today) {
      const latestRows = latestRowsBySeries.get(row.seriesId);
      const latestDate = latestRows?.[0]?.dueDate ?? '';
      if (row.dueDate > latestDate) {
        latestRowsBySeries.set(row.seriesId, [row]);
      } else if (row.dueDate === latestDate) {
        latestRows?.push(row);
      }
    }
  }

  const overdueGroups = [...latestRowsBySeries.values()].map(rows =>
    rows.filter(row => isOverdue(row, tables.tasks, today)),
  );
  const weekGroups = groupBy(weekRows, getItemKey);
  const itemsByDate = groupBy(
    buildItems(tables, weekGroups.values(), today, personId),
    item => item.occurrence.dueDate,
  );
  return {
    overdueItems: buildItems(tables, overdueGroups, today, personId),
    days: listDates(today, endDate).map(date => ({ date, items: itemsByDate.get(date) ?? [] })),
    absences: [...tables.absences.values()]
      .filter(({ from, to }) => from <= endDate && to >= today)
      .sort((left, right) => compareStrings(left.from, right.from)),
  };
}

/**
 * The occurrences that an action on `item` must name. An overdue item can hold several people's
 * separate occurrences; if `personId` has one of them, the action leaves the others alone.
 */
export function listActionTargets(item: WeekItem, personId: string): TaskOccurrence[] {
  if (item.occurrence.isShared) {
    return [item.occurrence];
  }
  const ownRows = item.occurrences.filter(row => row.assigneeId === personId);
  return ownRows.length > 0 ? ownRows : item.occurrences;
}

export function areWeekItemsEqual(left: WeekItem, right: WeekItem): boolean {
  return (
    left.task === right.task &&
    left.isCoverNeeded === right.isCoverNeeded &&
    left.occurrences.length === right.occurrences.length &&
    left.occurrences.every((row, index) => row === right.occurrences[index])
  );
}

import { compareStrings, groupBy } from '../core/lists';
import type { Tables } from '../core/tables';
import { getRetentionStartDate } from './retention';
import type { Task } from './rows';
import { hasUnfinishedPause, isPausedOn } from './schedule';
import { getVersionOn, listVersions } from './series';
import { buildWeek, getItemKey } from './week';

type TaskTables = Pick<Tables, 'tasks' | 'taskOccurrences' | 'absences'>;

export const TASK_STATES = ['active', 'paused', 'finished'] as const;

export interface Completion {
  id: string;
  task: Task;
  doneBy: string;
  doneAt: string;
}

export interface TaskSummary {
  /** The version in force today. */
  task: Task;
  versions: Task[];
  state: (typeof TASK_STATES)[number];
  isOverdue: boolean;
  lastCompletion: Completion | null;
}

/** Lists completions, the latest first. One tick of a shared item counts once. */
function listCompletions({ tasks, taskOccurrences }: TaskTables): Completion[] {
  const completionsByKey = new Map<string, Completion>();
  for (const occurrence of taskOccurrences.values()) {
    const { id, taskId, doneBy, doneAt } = occurrence;
    const task = tasks.get(taskId);
    if (task && doneBy !== null && doneAt !== null) {
      completionsByKey.set(getItemKey(occurrence), { id, task, doneBy, doneAt });
    }
  }
  return [...completionsByKey.values()].sort((left, right) =>
    compareStrings(right.doneAt, left.doneAt),
  );
}

/** Omits the older completions that a phone keeps as each series' latest. */
export function listRecentCompletions(tables: TaskTables, today: string): Completion[] {
  const startDate = getRetentionStartDate(today);
  return listCompletions(tables).filter(({ doneAt }) => doneAt >= startDate);
}

function getTaskState(
  versions: Task[],
  hasOpenOccurrence: boolean,
  today: string,
): TaskSummary['state'] {
  const task = getVersionOn(versions, today);
  if (isPausedOn(task, today)) {
    return 'paused';
  }
  if (hasOpenOccurrence || versions.some(version => version.nextGenerationDate !== null)) {
    return 'active';
  }
  return hasUnfinishedPause(task, today) ? 'paused' : 'finished';
}

/** Summarises each series that is not deleted, in order of title. */
export function listTaskSummaries(tables: TaskTables, today: string): TaskSummary[] {
  const completionsBySeries = groupBy(listCompletions(tables), ({ task }) => task.seriesId);
  const { overdueItems } = buildWeek(tables, today, null);
  const overdueSeriesIds = new Set(overdueItems.map(item => item.task.seriesId));
  const upcomingSeriesIds = new Set(
    [...tables.taskOccurrences.values()]
      .filter(row => row.status === 'pending' && row.dueDate >= today)
      .map(row => row.seriesId),
  );
  return [...tables.tasks.values()]
    .filter(task => task.id === task.seriesId && task.deletedOn === null)
    .map(({ seriesId }) => {
      const versions = listVersions(tables.tasks, seriesId);
      const isOverdue = overdueSeriesIds.has(seriesId);
      return {
        task: getVersionOn(versions, today),
        versions,
        state: getTaskState(versions, isOverdue || upcomingSeriesIds.has(seriesId), today),
        isOverdue,
        lastCompletion: completionsBySeries.get(seriesId)?.[0] ?? null,
      };
    })
    .sort((left, right) => left.task.title.localeCompare(right.task.title));
}

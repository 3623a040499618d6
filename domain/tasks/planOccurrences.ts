import { applyCover } from '../absences/cover';
import type { Absence } from '../absences/rows';
import { deriveId } from '../core/ids';
import { groupBy } from '../core/lists';
import type { Task, TaskOccurrence } from './rows';
import { getTaskRecurrence, listDueDates, listRotationOrder, type DateRange } from './schedule';

export function deriveOccurrenceId(seriesId: string, dueDate: string, assigneeId: string): string {
  return deriveId('occurrence', seriesId, dueDate, assigneeId);
}

function isSharedTask({ assignmentMode, assigneeIds }: Task): boolean {
  return assignmentMode === 'any' && assigneeIds.length > 1;
}

export function buildOccurrence(task: Task, dueDate: string, assigneeId: string): TaskOccurrence {
  return {
    id: deriveOccurrenceId(task.seriesId, dueDate, assigneeId),
    householdId: task.householdId,
    taskId: task.id,
    seriesId: task.seriesId,
    dueDate,
    assigneeId,
    originalAssigneeId: assigneeId,
    reassignedToId: null,
    chosenCoverId: null,
    coverForId: null,
    status: 'pending',
    isSkippedByAbsence: false,
    isShared: isSharedTask(task),
    doneBy: null,
    doneAt: null,
  };
}

function listAssigneeIds(version: Task, dueDate: string): string[] {
  return version.assignmentMode === 'rotation'
    ? listRotationOrder(version.assigneeIds, getTaskRecurrence(version), dueDate).slice(0, 1)
    : version.assigneeIds;
}

function planDate(version: Task, dueDate: string, storedRows: TaskOccurrence[]): TaskOccurrence[] {
  // Unless each assignee does the task, a date that is done or skipped stays so for a new assignee.
  const settlingRows = version.assignmentMode === 'each' ? [] : storedRows;
  const doneRows = settlingRows.filter(row => row.status === 'done');
  if (doneRows.length > 0) {
    return doneRows;
  }
  const isSkipped =
    settlingRows.length > 0 &&
    settlingRows.every(row => row.status === 'skipped' && !row.isSkippedByAbsence);

  return listAssigneeIds(version, dueDate).map(assigneeId => {
    const storedRow = storedRows.find(row => row.originalAssigneeId === assigneeId);
    if (storedRow === undefined) {
      const status = isSkipped ? 'skipped' : 'pending';
      return { ...buildOccurrence(version, dueDate, assigneeId), status };
    }
    return storedRow.status === 'done'
      ? storedRow
      : { ...storedRow, taskId: version.id, isShared: isSharedTask(version) };
  });
}

/**
 * Lists the occurrences that `versions` of one series schedule in `range`. They keep the
 * completions, skips and reassignments of the series' `storedRows`, and take cover from `absences`.
 */
export function planOccurrences(
  versions: readonly Task[],
  range: DateRange,
  storedRows: readonly TaskOccurrence[],
  absences: readonly Absence[],
): TaskOccurrence[] {
  const storedRowsByDate = groupBy(storedRows, row => row.dueDate);
  return versions
    .flatMap(version =>
      listDueDates(version, range).flatMap(dueDate =>
        planDate(version, dueDate, storedRowsByDate.get(dueDate) ?? []),
      ),
    )
    .map(occurrence => applyCover(occurrence, absences));
}

import { compareStrings, groupBy } from '../core/lists';
import type { Tables } from '../core/tables';
import { addDays, getEarlierDate, getLaterDate } from '../dates/calendarDates';
import { planOccurrences } from '../tasks/planOccurrences';
import type { Task, TaskOccurrence } from '../tasks/rows';
import { getResponsiblePersonId, setOverride } from './cover';
import type { AbsencePeriod, CoverPlan } from './rows';

/** Later dates take the absence's default, and can be chosen singly when they come within range. */
const MAX_LISTED_DAY_COUNT = 366;

export interface AffectedOccurrence {
  task: Task;
  occurrence: TaskOccurrence;
}

/** Lists what the absent person would still have to do, beyond the generation horizon too. */
export function listAffectedOccurrences(
  { tasks, taskOccurrences }: Pick<Tables, 'tasks' | 'taskOccurrences'>,
  { personId, from, to }: AbsencePeriod,
  today: string,
): AffectedOccurrence[] {
  const fromDate = getLaterDate(from, today);
  const range = {
    fromDate,
    toDate: getEarlierDate(to, addDays(fromDate, MAX_LISTED_DAY_COUNT - 1)),
  };
  const storedRowsBySeries = groupBy(taskOccurrences.values(), row => row.seriesId);
  const isAffected = (row: TaskOccurrence): boolean =>
    getResponsiblePersonId(row) === personId &&
    (row.status === 'pending' || row.isSkippedByAbsence);

  return [...tasks.values()]
    .flatMap(task => {
      const storedRows = storedRowsBySeries.get(task.seriesId) ?? [];
      if (!task.assigneeIds.includes(personId) && !storedRows.some(isAffected)) {
        return [];
      }
      const rows = planOccurrences([task], range, storedRows, []).filter(isAffected);
      // One choice serves all of a person's occurrences of a task on one date.
      const rowsByDate = new Map(rows.map(row => [row.dueDate, row]));
      return [...rowsByDate.values()].map(row => ({
        task,
        occurrence: taskOccurrences.get(row.id) ?? row,
      }));
    })
    .sort(
      (left, right) =>
        compareStrings(left.occurrence.dueDate, right.occurrence.dueDate) ||
        left.task.title.localeCompare(right.task.title),
    );
}

/** The choices in force during `period`, including cover that was chosen on single occurrences. */
export function buildCoverPlan(
  storedPlan: CoverPlan | undefined,
  period: AbsencePeriod,
  affectedOccurrences: readonly AffectedOccurrence[],
): CoverPlan {
  let coverOverrides = (storedPlan?.coverOverrides ?? []).filter(
    ({ dueDate }) => dueDate >= period.from && dueDate <= period.to,
  );
  for (const { occurrence } of affectedOccurrences) {
    if (occurrence.chosenCoverId !== null && occurrence.chosenCoverId !== period.personId) {
      coverOverrides = setOverride(coverOverrides, occurrence, occurrence.chosenCoverId);
    }
  }
  return {
    defaultCoverPersonId: storedPlan?.defaultCoverPersonId ?? null,
    isSkippedByDefault: storedPlan?.isSkippedByDefault ?? false,
    coverOverrides,
  };
}

import { compareStrings } from '../core/lists';
import type { Tables } from '../core/tables';
import type { Person } from '../crew/rows';
import type { TaskOccurrence } from '../tasks/rows';
import { getItemKey } from '../tasks/week';
import { getAbsenceState } from './absenceState';
import { getResponsiblePersonId, isAwayOn } from './cover';
import type { Absence } from './rows';

export interface AbsenceSummary {
  absence: Absence;
  person: Person;
  /** Follows the phone's date, because the stored state lags while the phone is offline. */
  state: Absence['state'];
  coverPersons: Person[];
  /** The person's upcoming occurrences that have no cover. */
  uncoveredCount: number;
}

/** Lists the absences of current Crew: unfinished ones soonest first, ended ones latest first. */
export function listAbsenceSummaries(
  tables: Pick<Tables, 'absences' | 'persons' | 'taskOccurrences'>,
  today: string,
): AbsenceSummary[] {
  const absences = [...tables.absences.values()].sort((left, right) =>
    compareStrings(left.from, right.from),
  );
  const occurrences = [...tables.taskOccurrences.values()];
  const openRows = occurrences.filter(row => row.status === 'pending' && row.dueDate >= today);
  const attendedItemKeys = new Set(
    openRows.filter(row => !isAwayOn(absences, row.assigneeId, row.dueDate)).map(getItemKey),
  );

  const summaries = absences.flatMap(absence => {
    const person = tables.persons.get(absence.personId);
    if (person?.removedAt !== null) {
      return [];
    }
    const isAffected = (row: TaskOccurrence): boolean =>
      isAwayOn([absence], getResponsiblePersonId(row), row.dueDate);
    const coverPersonIds = new Set([
      absence.defaultCoverPersonId,
      ...occurrences
        .filter(row => row.coverForId !== null && isAffected(row))
        .map(row => row.assigneeId),
    ]);
    return {
      absence,
      person,
      state: getAbsenceState(absence, today),
      coverPersons: [...tables.persons.values()].filter(({ id }) => coverPersonIds.has(id)),
      uncoveredCount: openRows.filter(
        row => isAffected(row) && !attendedItemKeys.has(getItemKey(row)),
      ).length,
    };
  });
  return [
    ...summaries.filter(summary => summary.state !== 'ended'),
    ...summaries.filter(summary => summary.state === 'ended').reverse(),
  ];
}

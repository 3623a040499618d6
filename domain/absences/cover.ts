import { compareStrings } from '../core/lists';
import type { TaskOccurrence } from '../tasks/rows';
import type { Absence, AbsencePeriod, CoverOverride, CoverPlan } from './rows';

type OccurrenceKey = Pick<TaskOccurrence, 'seriesId' | 'dueDate'>;

/** A `coverPersonId` of `null` skips the occurrence. */
export type CoverChoice = Pick<CoverOverride, 'coverPersonId'>;

/** The person who does the occurrence when nobody is away. */
export function getResponsiblePersonId(occurrence: TaskOccurrence): string {
  return occurrence.reassignedToId ?? occurrence.originalAssigneeId;
}

function isWithinAbsence(absence: AbsencePeriod, personId: string, date: string): boolean {
  return absence.personId === personId && absence.from <= date && date <= absence.to;
}

export function isAwayOn(
  absences: readonly AbsencePeriod[],
  personId: string,
  date: string,
): boolean {
  return absences.some(absence => isWithinAbsence(absence, personId, date));
}

function findOverride(
  overrides: readonly CoverOverride[],
  { seriesId, dueDate }: OccurrenceKey,
): CoverOverride | undefined {
  return overrides.find(override => override.seriesId === seriesId && override.dueDate === dueDate);
}

export function setOverride(
  overrides: readonly CoverOverride[],
  { seriesId, dueDate }: OccurrenceKey,
  coverPersonId: string | null,
): CoverOverride[] {
  const replacedOverride = findOverride(overrides, { seriesId, dueDate });
  return [
    ...overrides.filter(override => override !== replacedOverride),
    { seriesId, dueDate, coverPersonId },
  ];
}

/** Returns undefined when `plan` leaves the occurrence without cover. */
export function findCoverChoice(plan: CoverPlan, key: OccurrenceKey): CoverChoice | undefined {
  const hasDefault = plan.defaultCoverPersonId !== null || plan.isSkippedByDefault;
  const defaultChoice = hasDefault ? { coverPersonId: plan.defaultCoverPersonId } : undefined;
  return findOverride(plan.coverOverrides, key) ?? defaultChoice;
}

/**
 * Derives an occurrence's assignee and status from `absences`, whatever cover it had before.
 * Where absences overlap, the latest to start that makes a choice decides.
 */
export function applyCover(
  occurrence: TaskOccurrence,
  absences: readonly Absence[],
): TaskOccurrence {
  if (occurrence.status === 'done') {
    return occurrence;
  }
  const personId = getResponsiblePersonId(occurrence);
  const currentAbsences = absences
    .filter(absence => isWithinAbsence(absence, personId, occurrence.dueDate))
    .sort(
      (left, right) => compareStrings(right.from, left.from) || compareStrings(left.id, right.id),
    );
  const chosenCoverId = currentAbsences.length > 0 ? occurrence.chosenCoverId : null;
  const [choice] = currentAbsences.flatMap(absence => findCoverChoice(absence, occurrence) ?? []);
  const assigneeId = chosenCoverId ?? choice?.coverPersonId ?? personId;

  const isSkippedByPerson = occurrence.status === 'skipped' && !occurrence.isSkippedByAbsence;
  const isSkippedByAbsence =
    !isSkippedByPerson && chosenCoverId === null && choice?.coverPersonId === null;
  return {
    ...occurrence,
    assigneeId,
    chosenCoverId,
    coverForId: assigneeId === personId ? null : personId,
    status: isSkippedByPerson || isSkippedByAbsence ? 'skipped' : 'pending',
    isSkippedByAbsence,
  };
}

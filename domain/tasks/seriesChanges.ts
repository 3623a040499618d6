import { createInvalidInputError } from '../core/errors';
import { assertRangeOrder } from '../core/validation';
import { getLaterDate } from '../dates/calendarDates';
import { alignStartDate } from '../recurrence/recurrenceRule';
import { getUntilDate, removeRuleEnd } from '../recurrence/ruleParts';
import type { Task, TaskChanges } from './rows';
import { getEffectiveDate, getVersionOn } from './series';

type Schedule = Pick<Task, 'rrule' | 'startDate' | 'anchorDate'>;

export function assertValidVersion({
  kind,
  rrule,
  anchorDate,
  pausedFrom,
  pausedUntil,
}: Task): void {
  if (rrule !== null && kind === 'oneoff') {
    throw createInvalidInputError(`rrule (${rrule}) must be null when kind is oneoff`);
  }
  if (rrule !== null) {
    assertRangeOrder(
      { name: 'startDate', value: anchorDate },
      { name: 'UNTIL', value: getUntilDate(rrule) ?? anchorDate },
    );
  }
  if (pausedUntil === null) {
    return;
  }
  if (pausedFrom === null) {
    throw createInvalidInputError(`pausedUntil (${pausedUntil}) requires pausedFrom`);
  }
  assertRangeOrder(
    { name: 'pausedFrom', value: pausedFrom },
    { name: 'pausedUntil', value: pausedUntil },
  );
}

/** A version never starts before it takes effect, or two versions would share a date. */
function clampStartDate(versions: readonly Task[], version: Task, startDate: string): string {
  return getLaterDate(startDate, getEffectiveDate(versions, version) ?? startDate);
}

/** Returns the schedule from `effectiveDate` onward, or null if `changes` do not concern it. */
function resolveSchedule(
  versions: readonly Task[],
  changes: TaskChanges,
  effectiveDate: string,
): Schedule | null {
  if (changes.rrule === undefined && changes.startDate === undefined && changes.kind !== 'oneoff') {
    return null;
  }
  const version = getVersionOn(versions, effectiveDate);
  const { rrule = changes.kind === 'oneoff' ? null : version.rrule } = changes;
  const hasSamePattern = removeRuleEnd(rrule ?? '') === removeRuleEnd(version.rrule ?? '');
  if (hasSamePattern && changes.startDate === undefined) {
    return { rrule, startDate: version.startDate, anchorDate: version.anchorDate };
  }
  const startDate = changes.startDate ?? getLaterDate(version.startDate, effectiveDate);
  const anchorDate =
    rrule === null
      ? clampStartDate(versions, version, startDate)
      : alignStartDate({ rrule, startDate });
  return { rrule, startDate, anchorDate };
}

/** Applies `changes` to the version in force on `effectiveDate` and to every later one. */
export function changeVersions(
  versions: readonly Task[],
  changes: TaskChanges,
  effectiveDate: string,
): Task[] {
  const firstIndex = versions.indexOf(getVersionOn(versions, effectiveDate));
  const schedule = resolveSchedule(versions, changes, effectiveDate);
  return versions.map((version, index) => {
    if (index < firstIndex) {
      return version;
    }
    const startDate = clampStartDate(versions, version, (schedule ?? version).startDate);
    return { ...version, ...changes, ...schedule, startDate };
  });
}

/** Closes the version in force on `effectiveDate`, and continues it under `nextVersionId`. */
export function splitVersions(
  versions: readonly Task[],
  effectiveDate: string,
  nextVersionId: string,
): Task[] {
  const splitVersion = getVersionOn(versions, effectiveDate);
  const startDate = getLaterDate(splitVersion.startDate, effectiveDate);
  return versions.flatMap(version =>
    version === splitVersion
      ? [
          { ...version, supersededOn: effectiveDate, nextVersionId },
          { ...version, id: nextVersionId, startDate },
        ]
      : [version],
  );
}

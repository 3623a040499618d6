import { addDays, getLaterDate } from '../dates/calendarDates';
import { expandRecurrence, getDateIndex, listNextDates } from '../recurrence/expandRecurrence';
import type { Recurrence } from '../recurrence/recurrenceRule';
import type { Task } from './rows';

const GENERATION_HORIZON_DAYS = 30;

/** Both bounds are inclusive. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export type Pause = Pick<Task, 'pausedFrom' | 'pausedUntil'>;

export function getHorizonDate(today: string): string {
  return addDays(today, GENERATION_HORIZON_DAYS);
}

export function getTaskRecurrence({ rrule, anchorDate }: Task): Recurrence {
  return { rrule, startDate: anchorDate };
}

export function isPausedOn({ pausedFrom, pausedUntil }: Pause, date: string): boolean {
  return pausedFrom !== null && date >= pausedFrom && date <= (pausedUntil ?? date);
}

/** True for a pause that is running or still to come. */
export function hasUnfinishedPause({ pausedFrom, pausedUntil }: Pause, today: string): boolean {
  return pausedFrom !== null && today <= (pausedUntil ?? today);
}

/** Lists at most `dateCount` dates of `recurrence` from `fromDate`, without those in `pause`. */
export function listNextUnpausedDates(
  recurrence: Recurrence,
  pause: Pause,
  fromDate: string,
  dateCount: number,
): string[] {
  const dates = listNextDates({ ...recurrence, fromDate }, dateCount);
  const pausedIndex = dates.findIndex(date => isPausedOn(pause, date));
  if (pausedIndex === -1) {
    return dates;
  }
  const resumedDates =
    pause.pausedUntil === null
      ? []
      : listNextDates(
          { ...recurrence, fromDate: addDays(pause.pausedUntil, 1) },
          dateCount - pausedIndex,
        );
  return [...dates.slice(0, pausedIndex), ...resumedDates];
}

function isInForceOn(version: Task, date: string): boolean {
  const isSuperseded = version.supersededOn !== null && date >= version.supersededOn;
  return version.deletedOn === null && !isSuperseded && !isPausedOn(version, date);
}

export function listDueDates(version: Task, { fromDate, toDate }: DateRange): string[] {
  return expandRecurrence({
    ...getTaskRecurrence(version),
    fromDate: getLaterDate(fromDate, version.startDate),
    toDate,
  }).filter(date => isInForceOn(version, date));
}

/** Returns the version's first due date from `fromDate` onward, or null if it has none. */
export function findNextDueDate(version: Task, fromDate: string): string | null {
  const [date] = listNextDates(
    { ...getTaskRecurrence(version), fromDate: getLaterDate(fromDate, version.startDate) },
    1,
  );
  if (date === undefined) {
    return null;
  }
  if (version.pausedUntil !== null && isPausedOn(version, date)) {
    return findNextDueDate(version, addDays(version.pausedUntil, 1));
  }
  return isInForceOn(version, date) ? date : null;
}

/** Orders `assigneeIds` by turn, starting with the person whose turn falls on `dueDate`. */
export function listRotationOrder(
  assigneeIds: readonly string[],
  recurrence: Recurrence,
  dueDate: string,
): string[] {
  const turnIndex = getDateIndex(recurrence, dueDate) % assigneeIds.length;
  return [...assigneeIds.slice(turnIndex), ...assigneeIds.slice(0, turnIndex)];
}

import { applyCover, getResponsiblePersonId } from '../absences/cover';
import type { Absence } from '../absences/rows';
import type { MutationContext } from '../core/mutation';
import { deleteMatchingRows, type Store } from '../core/store';
import { deriveOccurrenceId } from './planOccurrences';
import type { Task } from './rows';
import { saveRows } from './saveRows';
import { saveSeries } from './saveSeries';
import { loadVersions } from './series';

interface TaskTransfer {
  personId: string;
  successorId: string;
}

function replaceCoverPerson(absence: Absence, { personId, successorId }: TaskTransfer): Absence {
  // Nobody covers their own absence, so those occurrences need cover again.
  const coverPersonId = successorId === absence.personId ? null : successorId;
  return {
    ...absence,
    defaultCoverPersonId:
      absence.defaultCoverPersonId === personId ? coverPersonId : absence.defaultCoverPersonId,
    coverOverrides: absence.coverOverrides.flatMap(override => {
      if (override.coverPersonId !== personId) {
        return [override];
      }
      return coverPersonId === null ? [] : [{ ...override, coverPersonId }];
    }),
  };
}

function replaceAssignee(version: Task, { personId, successorId }: TaskTransfer): Task {
  const assigneeIds = version.assigneeIds.map(id => (id === personId ? successorId : id));
  return { ...version, assigneeIds: [...new Set(assigneeIds)] };
}

async function transferAbsenceCover(
  store: Store,
  transfer: TaskTransfer,
  today: string,
): Promise<void> {
  await deleteMatchingRows(store, 'absences', { personId: transfer.personId, to: { gte: today } });
  const absences = await store.listRows('absences');
  const nextAbsences = absences.map(absence => replaceCoverPerson(absence, transfer));
  await saveRows(store, 'absences', absences, nextAbsences);
}

/** Whether `task` occurs once, and the person has already done or skipped their part. */
async function isFinishedBy(store: Store, task: Task, personId: string): Promise<boolean> {
  if (task.rrule !== null) {
    return false;
  }
  const occurrenceId = deriveOccurrenceId(task.seriesId, task.anchorDate, personId);
  const occurrence = await store.getRow('taskOccurrences', occurrenceId);
  return occurrence !== null && occurrence.status !== 'pending' && !occurrence.isSkippedByAbsence;
}

async function transferEditRights(
  store: Store,
  { personId, successorId }: TaskTransfer,
): Promise<void> {
  for (const { id } of await store.listRows('tasks', { createdBy: personId, deletedOn: null })) {
    await store.updateRow('tasks', id, { createdBy: successorId });
  }
}

async function transferSeries(store: Store, transfer: TaskTransfer, today: string): Promise<void> {
  const tasks = await store.listRows('tasks', { deletedOn: null });
  const seriesIds = new Set<string>();
  for (const task of tasks.filter(({ assigneeIds }) => assigneeIds.includes(transfer.personId))) {
    if (!(await isFinishedBy(store, task, transfer.personId))) {
      seriesIds.add(task.seriesId);
    }
  }
  for (const seriesId of seriesIds) {
    const versions = await loadVersions(store, seriesId);
    const nextVersions = versions.map(version => replaceAssignee(version, transfer));
    await saveSeries(store, { versions }, nextVersions, today);
  }
}

/** Transfers the occurrences that `transferSeries` does not: overdue, reassigned and covered ones. */
async function transferOccurrences(
  store: Store,
  { personId, successorId }: TaskTransfer,
): Promise<void> {
  const absences = await store.listRows('absences');
  const openRows = await store.listRows('taskOccurrences', {
    status: { in: ['pending', 'skipped'] },
  });
  const nextRows = openRows
    .filter(row => row.assigneeId === personId || getResponsiblePersonId(row) === personId)
    .map(row => ({
      ...row,
      reassignedToId: getResponsiblePersonId(row) === personId ? successorId : row.reassignedToId,
      chosenCoverId: row.chosenCoverId === personId ? successorId : row.chosenCoverId,
    }))
    .map(row => applyCover(row, absences));
  await saveRows(store, 'taskOccurrences', openRows, nextRows);
}

/**
 * Transfers the tasks, open occurrences, cover assignments and edit rights of `personId` to
 * `successorId`, and deletes their unfinished absences. Completions keep their `doneBy`.
 * `store` must have access to every row.
 */
export async function transferTasks(
  store: Store,
  { today }: Pick<MutationContext, 'today'>,
  transfer: TaskTransfer,
): Promise<void> {
  await transferAbsenceCover(store, transfer, today);
  await transferSeries(store, transfer, today);
  await transferOccurrences(store, transfer);
  await transferEditRights(store, transfer);
}

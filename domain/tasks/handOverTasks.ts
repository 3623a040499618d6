import { applyCover, getResponsiblePersonId } from '../absences/cover';
import type { Absence } from '../absences/rows';
import type { MutationContext } from '../core/mutation';
import { deleteMatchingRows, type Store } from '../core/store';
import { deriveOccurrenceId } from './planOccurrences';
import type { Task } from './rows';
import { saveRows } from './saveRows';
import { saveSeries } from './saveSeries';
import { loadVersions } from './series';

interface Handover {
  personId: string;
  successorId: string;
}

function replaceCoverPerson(absence: Absence, { personId, successorId }: Handover): Absence {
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

function replaceAssignee(version: Task, { personId, successorId }: Handover): Task {
  const assigneeIds = version.assigneeIds.map(id => (id === personId ? successorId : id));
  return { ...version, assigneeIds: [...new Set(assigneeIds)] };
}

async function handOverAbsences(store: Store, handover: Handover, today: string): Promise<void> {
  await deleteMatchingRows(store, 'absences', { personId: handover.personId, to: { gte: today } });
  const absences = await store.listRows('absences');
  const nextAbsences = absences.map(absence => replaceCoverPerson(absence, handover));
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

async function handOverEditRights(
  store: Store,
  { personId, successorId }: Handover,
): Promise<void> {
  for (const { id } of await store.listRows('tasks', { createdBy: personId, deletedOn: null })) {
    await store.updateRow('tasks', id, { createdBy: successorId });
  }
}

async function handOverSeries(store: Store, handover: Handover, today: string): Promise<void> {
  const tasks = await store.listRows('tasks', { deletedOn: null });
  const seriesIds = new Set<string>();
  for (const task of tasks.filter(({ assigneeIds }) => assigneeIds.includes(handover.personId))) {
    if (!(await isFinishedBy(store, task, handover.personId))) {
      seriesIds.add(task.seriesId);
    }
  }
  for (const seriesId of seriesIds) {
    const versions = await loadVersions(store, seriesId);
    const nextVersions = versions.map(version => replaceAssignee(version, handover));
    await saveSeries(store, { versions }, nextVersions, today);
  }
}

/** Moves what no schedule does: overdue occurrences, reassigned ones and cover duties. */
async function handOverOccurrences(
  store: Store,
  { personId, successorId }: Handover,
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
 * Passes a departing person's tasks, open occurrences, cover duties and edit rights to
 * `successorId`, and deletes their unfinished absences. Completions keep their name.
 * `store` must reach every row.
 */
export async function handOverTasks(
  store: Store,
  { today }: Pick<MutationContext, 'today'>,
  handover: Handover,
): Promise<void> {
  await handOverAbsences(store, handover, today);
  await handOverSeries(store, handover, today);
  await handOverOccurrences(store, handover);
  await handOverEditRights(store, handover);
}

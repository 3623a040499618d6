import type { Tables } from '../core/tables';
import { toInstant } from '../dates/zonedTime';
import type { CandidateScope, ReminderCandidate } from './reminder';

export function listTaskCandidates(tables: Tables, scope: CandidateScope): ReminderCandidate[] {
  const candidates: ReminderCandidate[] = [];
  for (const occurrence of tables.taskOccurrences.values()) {
    const { dueDate } = occurrence;
    if (
      dueDate < scope.fromDate ||
      dueDate > scope.toDate ||
      occurrence.status !== 'pending' ||
      !scope.subjectIds.includes(occurrence.assigneeId)
    ) {
      continue;
    }
    const task = tables.tasks.get(occurrence.taskId);
    if (!task?.reminderTime || task.deletedOn !== null) {
      continue;
    }
    const dueAt = toInstant(dueDate, task.reminderTime, scope.timezone);
    // Without its seconds, so that a time within the minute of the edit still counts.
    if (dueAt >= (task.reminderSetAt?.slice(0, 16) ?? '')) {
      candidates.push({
        kind: 'task',
        sourceId: task.seriesId,
        sourceDate: dueDate,
        // With the local time in the key, a change of zone does not repeat the reminder.
        key: `${task.seriesId}/${dueDate}/${task.reminderTime}`,
        subjectId: occurrence.assigneeId,
        important: task.important,
        dueAt,
      });
    }
  }
  return candidates;
}

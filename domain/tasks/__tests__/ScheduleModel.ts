import { JO, TODAY } from '../../../dev/storybook/fixtures';
import { addDays, listDates } from '../../dates/calendarDates';

export const MODEL_DATES = listDates(TODAY, addDays(TODAY, 700));

/** What a daily chore for Jo should become, written out day by day without versions or rules. */
export class ScheduleModel {
  days = MODEL_DATES.map((_date, index) => ({ turnIndex: index, assigneeIds: [JO.id] }));
  pause = null;
  absencesByPerson = new Map();

  constructor(assignmentMode) {
    this.assignmentMode = assignmentMode;
  }

  setAssignees(firstIndex, assigneeIds) {
    this.days.slice(firstIndex).forEach(day => (day.assigneeIds = assigneeIds));
  }

  /** A day whose `turnIndex` is not an integer has no occurrence. */
  setInterval(firstIndex, interval) {
    this.days.slice(firstIndex).forEach((day, offset) => (day.turnIndex = offset / interval));
  }

  listOpenOccurrences(dayIndex) {
    const { turnIndex, assigneeIds } = this.days[dayIndex];
    const includesDay = range =>
      range && dayIndex >= range.firstIndex && dayIndex <= range.lastIndex;
    if (!Number.isInteger(turnIndex) || includesDay(this.pause)) {
      return [];
    }
    const personIds =
      this.assignmentMode === 'rotation'
        ? [assigneeIds[turnIndex % assigneeIds.length]]
        : assigneeIds;
    return personIds.map(personId => {
      const absence = this.absencesByPerson.get(personId);
      const coverPersonId = includesDay(absence) ? absence.coverPersonId : personId;
      return {
        dueDate: MODEL_DATES[dayIndex],
        originalAssigneeId: personId,
        assigneeId: coverPersonId ?? personId,
        status: coverPersonId === null ? 'skipped' : 'pending',
      };
    });
  }
}

import { getAbsenceState } from '../../domain/absences/absenceState';
import type { Absence } from '../../domain/absences/rows';
import { deriveId } from '../../domain/core/ids';
import { createTables, type Tables } from '../../domain/core/tables';
import type { Person } from '../../domain/crew/rows';
import { toInstant } from '../../domain/dates/zonedTime';
import { planOccurrences } from '../../domain/tasks/planOccurrences';
import type { Task, TaskOccurrence } from '../../domain/tasks/rows';
import {
  HOUSEHOLD_ID,
  JO,
  LEO,
  LONG_NAMED_PERSON,
  LONG_TITLE,
  MIA,
  PERSONS,
  SAM,
  TIMEZONE,
  TODAY,
} from './fixtures';

const GENERATED_RANGE = { fromDate: '2027-01-08', toDate: '2027-01-31' };

export function buildTask(title: string, assignees: Person[], overrides: Partial<Task> = {}): Task {
  const id = deriveId('task', title);
  return {
    id,
    householdId: HOUSEHOLD_ID,
    title,
    kind: 'chore',
    assigneeIds: assignees.map(person => person.id),
    assignmentMode: 'any',
    startDate: TODAY,
    anchorDate: overrides.startDate ?? TODAY,
    rrule: overrides.kind === 'oneoff' ? null : 'FREQ=WEEKLY',
    reminderTime: null,
    important: false,
    seriesId: id,
    createdBy: SAM.id,
    pausedFrom: null,
    pausedUntil: null,
    supersededOn: null,
    nextVersionId: null,
    deletedOn: null,
    rescheduledOn: TODAY,
    reminderSetAt: null,
    nextGenerationDate: null,
    ...overrides,
  };
}

export function buildAbsence(
  person: Person,
  from: string,
  to: string,
  overrides: Partial<Absence> = {},
): Absence {
  const period = { personId: person.id, from, to };
  return {
    ...period,
    id: deriveId('absence', person.id, from),
    householdId: HOUSEHOLD_ID,
    state: getAbsenceState(period, TODAY),
    defaultCoverPersonId: null,
    isSkippedByDefault: false,
    coverOverrides: [],
    ...overrides,
  };
}

function completeOccurrence(occurrence: TaskOccurrence): TaskOccurrence {
  const doneAt = toInstant(occurrence.dueDate, '07:12', TIMEZONE);
  return { ...occurrence, status: 'done', doneBy: occurrence.assigneeId, doneAt };
}

/** Generates the occurrences of `tasks`, with each routine ticked up to today. */
export function buildTaskTables(tasks: Task[], absences: Absence[] = []): Tables {
  const taskOccurrences = tasks.flatMap(task =>
    planOccurrences([task], GENERATED_RANGE, [], absences).map(row =>
      task.kind === 'routine' && row.dueDate <= TODAY ? completeOccurrence(row) : row,
    ),
  );
  return createTables({ tasks, taskOccurrences, absences, persons: [...PERSONS.values()] });
}

export const BINS_TASK = buildTask('Put the bins out', [JO, MIA], {
  assignmentMode: 'rotation',
  reminderTime: '18:30',
});

export const TASKS = [
  buildTask('Feed the dog', [MIA], {
    kind: 'routine',
    rrule: 'FREQ=DAILY',
    startDate: '2027-01-09',
    reminderTime: '07:00',
  }),
  BINS_TASK,
  buildTask('Pack swimming bag', [LEO], { reminderTime: '19:00', important: true }),
  buildTask('Water the garden', [SAM, MIA], {
    startDate: '2027-01-12',
    rrule: 'FREQ=DAILY;INTERVAL=2',
  }),
  buildTask('Cook dinner', [JO], { startDate: '2027-01-12', rrule: 'FREQ=WEEKLY;BYDAY=TU,TH' }),
  buildTask('Walk the dog', [JO], { startDate: '2027-01-13' }),
  buildTask('Pack school lunches', [SAM], {
    rrule: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
    pausedFrom: '2026-12-18',
    pausedUntil: '2027-01-27',
  }),
];

export const OVERDUE_TASK = buildTask('Book car service', [SAM], {
  kind: 'oneoff',
  startDate: '2027-01-08',
});

export const LONG_ABSENCE = buildAbsence(LONG_NAMED_PERSON, '2026-12-28', '2027-02-14', {
  defaultCoverPersonId: LEO.id,
});

export const LONG_TEXT_TABLES = buildTaskTables(
  [
    buildTask(LONG_TITLE, [LONG_NAMED_PERSON, SAM, JO, MIA], {
      rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,WE,SA',
      important: true,
    }),
  ],
  [LONG_ABSENCE],
);

import fc from 'fast-check';
import { buildDailyChoreInput } from '../../../dev/harness/taskInputs';
import { JO, LEO, MIA, SAM } from '../../../dev/storybook/fixtures';
import { createId } from '../../core/ids';
import { MemoryHousehold } from './MemoryHousehold';
import { MODEL_DATES, ScheduleModel } from './ScheduleModel';

const PERSON_IDS = [JO.id, MIA.id, LEO.id];

/** Applies each step to a household and to the model, and logs the edits. */
class Scenario {
  household = new MemoryHousehold();
  taskId = createId();
  dayIndex = 0;
  edits = [];
  completedIds = [];

  constructor(assignmentMode) {
    this.model = new ScheduleModel(assignmentMode);
  }

  mutate(name, input) {
    this.edits.push({ name, input, editDate: this.household.today });
    return this.household.mutate(name, input);
  }

  getRange({ offset, length }) {
    const [firstIndex, lastIndex] = [this.dayIndex + offset, this.dayIndex + offset + length];
    return { firstIndex, lastIndex, from: MODEL_DATES[firstIndex], to: MODEL_DATES[lastIndex] };
  }

  changeTask(effectiveDate, changedFields) {
    const id = this.taskId;
    return effectiveDate === this.household.today
      ? this.mutate('updateTask', { id, ...changedFields })
      : this.mutate('changeTaskFromDate', {
          id,
          nextVersionId: createId(),
          effectiveDate,
          changedFields,
        });
  }

  advanceClock({ offset }) {
    this.dayIndex += offset;
    return this.household.runJobsAt(MODEL_DATES[this.dayIndex]);
  }

  pauseTask(step) {
    const { from, to } = (this.model.pause = this.getRange(step));
    return this.mutate('pauseTask', { id: this.taskId, pausedFrom: from, pausedUntil: to });
  }

  resumeTask() {
    this.model.pause = null;
    return this.mutate('resumeTask', { id: this.taskId });
  }

  changeAssignees(step) {
    const { firstIndex, from } = this.getRange(step);
    this.model.setAssignees(firstIndex, step.personIds);
    return this.changeTask(from, { assigneeIds: step.personIds });
  }

  changeRule(step) {
    const { firstIndex, from } = this.getRange(step);
    this.model.setInterval(firstIndex, step.interval);
    return this.changeTask(from, {
      rrule: `FREQ=DAILY;INTERVAL=${step.interval}`,
      startDate: from,
    });
  }

  saveAbsence({ personIds: [personId], coverPersonId, ...step }) {
    const storedId = this.model.absencesByPerson.get(personId)?.id;
    const absence = { ...this.getRange(step), id: storedId ?? createId(), coverPersonId };
    this.model.absencesByPerson.set(personId, absence);
    const { id, from, to } = absence;
    const fields = { id, from, to, defaultCoverPersonId: coverPersonId, isSkippedByDefault: true };
    return storedId
      ? this.mutate('updateAbsence', fields)
      : this.mutate('createAbsence', { ...fields, personId });
  }

  async deleteAbsence({ personIds: [personId] }) {
    const absence = this.model.absencesByPerson.get(personId);
    if (this.model.absencesByPerson.delete(personId)) {
      await this.mutate('deleteAbsence', { id: absence.id });
    }
  }

  async completeOccurrence({ length }) {
    const occurrence = this.household.getOccurrence(MODEL_DATES[this.dayIndex + length]);
    if (occurrence) {
      this.completedIds.push(occurrence.id);
      await this.mutate('completeOccurrence', occurrence);
    }
  }
}

const stepArbitrary = fc.record({
  methodName: fc.constantFrom(
    'advanceClock',
    'pauseTask',
    'resumeTask',
    'changeAssignees',
    'changeRule',
    'saveAbsence',
    'deleteAbsence',
    'completeOccurrence',
  ),
  offset: fc.oneof(fc.nat(2), fc.nat(40)),
  length: fc.nat(14),
  interval: fc.integer({ min: 1, max: 4 }),
  personIds: fc.shuffledSubarray(PERSON_IDS, { minLength: 1 }),
  coverPersonId: fc.constantFrom(SAM.id, null),
});

/** Calls `checkScenario` at the end of each of many random sequences of steps. */
function assertAfterRandomSteps(checkScenario) {
  const property = fc.asyncProperty(
    fc.constantFrom('any', 'each', 'rotation'),
    fc.array(stepArbitrary, { maxLength: 15, size: 'max' }),
    async (assignmentMode, steps) => {
      const scenario = new Scenario(assignmentMode);
      await scenario.mutate(
        'createTask',
        buildDailyChoreInput({ id: scenario.taskId, assigneeIds: [JO.id], assignmentMode }),
      );
      for (const step of steps) {
        await scenario[step.methodName](step);
      }
      await checkScenario(scenario);
    },
  );
  return fc.assert(property, { seed: 3, numRuns: 60 });
}

function formatOccurrence({ dueDate, originalAssigneeId, assigneeId, status }) {
  return [dueDate, originalAssigneeId, assigneeId, status].join(' ');
}

async function replayEdits(household, { edits, dayIndex }) {
  for (const { name, input, editDate } of edits) {
    await household.mutate(name, input, { editDate });
  }
  await household.runJobsAt(MODEL_DATES[dayIndex]);
}

function getOccurrencesById(household) {
  return Object.fromEntries(household.store.getTables().taskOccurrences);
}

it('neither duplicates nor omits an occurrence', () =>
  assertAfterRandomSteps(({ household, model, dayIndex }) => {
    const rows = household.listOccurrences(household.today, MODEL_DATES.at(-1));
    const isCompleted = ({ dueDate, originalAssigneeId }) =>
      rows.some(
        row =>
          row.status === 'done' &&
          row.dueDate === dueDate &&
          (model.assignmentMode !== 'each' || row.originalAssigneeId === originalAssigneeId),
      );
    const expectedRows = Array.from({ length: 31 }, (_, offset) => dayIndex + offset)
      .flatMap(index => model.listOpenOccurrences(index))
      .filter(row => !isCompleted(row));
    const openRows = rows.filter(row => row.status !== 'done');
    expect(openRows.map(formatOccurrence).sort()).toEqual(
      expectedRows.map(formatOccurrence).sort(),
    );
  }));

it('loses no completion', () =>
  assertAfterRandomSteps(({ household, completedIds }) => {
    const occurrencesById = getOccurrencesById(household);
    expect(completedIds.filter(id => occurrencesById[id]?.status !== 'done')).toEqual([]);
  }));

it('gives the same rows when the edits are replayed on a stale replica', () =>
  assertAfterRandomSteps(async scenario => {
    const replica = new MemoryHousehold();
    await replayEdits(replica, scenario);
    expect(getOccurrencesById(replica)).toEqual(getOccurrencesById(scenario.household));
  }));

it('gives the same rows when the edits reach a server that has generated further', () =>
  assertAfterRandomSteps(async ({ edits: [creation, ...edits], dayIndex, household }) => {
    const server = new MemoryHousehold();
    await replayEdits(server, { edits: [creation], dayIndex });
    await replayEdits(server, { edits, dayIndex });
    expect(getOccurrencesById(server)).toEqual(getOccurrencesById(household));
  }));

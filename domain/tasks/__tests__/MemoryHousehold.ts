import { CREW, HOUSEHOLD_ID, PERSONS, SAM, TIMEZONE, TODAY } from '../../../dev/storybook/fixtures';
import { buildDailyChoreInput } from '../../../dev/harness/taskInputs';
import { createId } from '../../core/ids';
import { MemoryStore } from '../../core/memoryStore';
import { createMutationContext } from '../../core/mutation';
import { createTables } from '../../core/tables';
import { parseInput } from '../../core/validation';
import { toInstant } from '../../dates/zonedTime';
import { mutations } from '../../mutations';
import { generateOccurrences } from '../generateOccurrences';

/** Runs mutations in memory for Sam (the Owner), Jo, Mia and Leo (managed by Jo). */
export class MemoryHousehold {
  store = new MemoryStore(createTables({ persons: CREW }));
  today = TODAY;

  /** An earlier `editDate` makes the edit one that syncs late. */
  async mutate(name, input, { person = SAM, editDate = this.today } = {}) {
    const actor = {
      householdId: HOUSEHOLD_ID,
      personId: person.id,
      role: person.role,
      timezone: TIMEZONE,
    };
    const context = createMutationContext(actor, toInstant(editDate, '09:00', TIMEZONE));
    const { execute, inputSchema } = mutations[name];
    await this.store.runTransaction(() =>
      execute(this.store, context, parseInput(inputSchema, input)),
    );
  }

  /** Creates a daily chore, unless `overrides` say otherwise, and returns its id. */
  async createTask(overrides = {}, options = {}) {
    const input = buildDailyChoreInput(overrides);
    await this.mutate('createTask', input, options);
    return input.id;
  }

  async changeTaskFromDate(id, effectiveDate, changedFields) {
    const nextVersionId = createId();
    await this.mutate('changeTaskFromDate', { id, nextVersionId, effectiveDate, changedFields });
    return nextVersionId;
  }

  async runJobsAt(date) {
    this.today = date;
    await generateOccurrences(this.store, date);
  }

  listRows(collection) {
    return [...this.store.getTables()[collection].values()];
  }

  listOccurrences(fromDate, toDate = fromDate) {
    return this.listRows('taskOccurrences')
      .filter(row => row.dueDate >= fromDate && row.dueDate <= toDate)
      .sort((left, right) => left.dueDate.localeCompare(right.dueDate));
  }

  getOccurrence(date) {
    return this.listOccurrences(date)[0];
  }

  listDueDates(fromDate, toDate) {
    return this.listOccurrences(fromDate, toDate).map(row => row.dueDate);
  }

  /** One `MM-DD Name` for each occurrence. */
  listAssignments(fromDate, toDate) {
    return this.listOccurrences(fromDate, toDate)
      .map(row => `${row.dueDate.slice(5)} ${PERSONS.get(row.assigneeId).displayName}`)
      .sort();
  }
}

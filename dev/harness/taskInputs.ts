import { createId } from '../../domain/core/ids';
import type { MutationInput } from '../../domain/mutations';

type TaskInput = MutationInput<'createTask'>;

/** A one-off for its creator, due on the day on which test clocks start. */
export function buildTaskInput(overrides: Partial<TaskInput> = {}): TaskInput {
  return {
    id: createId(),
    title: 'Put the bins out',
    kind: 'oneoff',
    startDate: '2027-01-11',
    ...overrides,
  };
}

export function buildDailyChoreInput(overrides: Partial<TaskInput> = {}): TaskInput {
  return buildTaskInput({ kind: 'chore', rrule: 'FREQ=DAILY', ...overrides });
}

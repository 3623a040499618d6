import type { z } from 'zod';
import { crewMutations } from './crew/mutations';
import { allRecordMutations } from './records/mutations';
import { moneyMutations } from './money/mutations';
import { allTaskMutations } from './tasks/mutations';
import { travelMutations } from './travel/mutations';

/** Every write that works offline. Outboxes on phones store these names. */
export const mutations = {
  ...crewMutations,
  ...allRecordMutations,
  ...moneyMutations,
  ...allTaskMutations,
  ...travelMutations,
};

export type MutationName = keyof typeof mutations;

export type MutationInput<Name extends MutationName> = z.input<
  (typeof mutations)[Name]['inputSchema']
>;

export type Mutate = <Name extends MutationName>(
  name: Name,
  input: MutationInput<Name>,
) => Promise<void>;

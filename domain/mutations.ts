import type { z } from 'zod';
import { absenceMutations } from './absences/mutations';
import { calendarMutations } from './calendar/mutations';
import { householdMutations } from './crew/householdMutations';
import { crewMutations } from './crew/mutations';
import { allRecordMutations } from './records/mutations';
import { moneyMutations } from './money/mutations';
import { notificationMutations } from './notifications/mutations';
import { regularStayMutations } from './regularStays/mutations';
import { allTaskMutations } from './tasks/mutations';
import { travelMutations } from './travel/mutations';

/** Every write that works offline. Outboxes on phones store these names. */
export const mutations = {
  ...absenceMutations,
  ...calendarMutations,
  ...crewMutations,
  ...householdMutations,
  ...allRecordMutations,
  ...moneyMutations,
  ...notificationMutations,
  ...regularStayMutations,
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

import type { z } from 'zod';
import { defineMutation, type MutationContext } from '../core/mutation';
import type { Store } from '../core/store';
import { assertOwner } from './persons';
import { householdSchema } from './rows';

export const householdDetailsSchema = householdSchema.pick({
  name: true,
  region: true,
  timezone: true,
});

const updateHouseholdInputSchema = householdDetailsSchema.partial().strict();

async function updateHousehold(
  store: Store,
  context: MutationContext,
  changes: z.output<typeof updateHouseholdInputSchema>,
): Promise<void> {
  assertOwner(context);
  await store.updateRow('households', context.householdId, changes);
}

export const householdMutations = {
  updateHousehold: defineMutation({
    method: 'PATCH',
    path: '/household',
    inputSchema: updateHouseholdInputSchema,
    execute: updateHousehold,
  }),
};

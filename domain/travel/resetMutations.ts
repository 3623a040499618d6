import { z } from 'zod';
import { isItemChecked } from '../checklists/checklist';
import { rowIdInputSchema, type RowIdInput } from '../core/fields';
import { defineMutation, type MutationContext } from '../core/mutation';
import { requireRow, type RowFilter, type Store } from '../core/store';
import { getLaterDate } from '../dates/calendarDates';
import { RESETTABLE_CHECKLISTS } from './checks';
import { setupTypeSchema, type CheckItem } from './rows';
import { getTravelSetupId } from './setups';

// "Moving on" advances `resetAt` and changes no `checkedAt`, so ticks and resets give the same
// result in whichever order they reach the server.

const resetSetupChecksInputSchema = z.object({ setupType: setupTypeSchema });

/** The latest "Moving on" that applies to `item`. */
export async function getResetAt(store: Store, item: CheckItem): Promise<string | null> {
  if (!RESETTABLE_CHECKLISTS.includes(item.checklist)) {
    return null;
  }
  const parent =
    item.tripId === null
      ? await store.getRow('travelSetups', getTravelSetupId(item.setupType))
      : await store.getRow('trips', item.tripId);
  return parent?.resetAt ?? null;
}

async function recalculateDoneFlags(
  store: Store,
  filter: RowFilter<'checkItems'>,
  resetAt: string,
): Promise<void> {
  const doneItems = await store.listRows('checkItems', {
    ...filter,
    checklist: { in: RESETTABLE_CHECKLISTS },
    done: true,
  });
  for (const { id } of doneItems.filter(item => !isItemChecked(item.checkedAt, resetAt))) {
    await store.updateRow('checkItems', id, { done: false });
  }
}

async function resetTripChecks(
  store: Store,
  { editedAt }: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  const trip = await requireRow(store, 'trips', id);
  const resetAt = getLaterDate(trip.resetAt ?? editedAt, editedAt);
  await store.updateRow('trips', id, { resetAt });
  await recalculateDoneFlags(store, { tripId: id }, resetAt);
}

async function resetSetupChecks(
  store: Store,
  { editedAt }: MutationContext,
  { setupType }: z.output<typeof resetSetupChecksInputSchema>,
): Promise<void> {
  const setup = await requireRow(store, 'travelSetups', getTravelSetupId(setupType));
  const resetAt = getLaterDate(setup.resetAt ?? editedAt, editedAt);
  await store.updateRow('travelSetups', setup.id, { resetAt });
  await recalculateDoneFlags(store, { tripId: null, setupType }, resetAt);
}

export const resetMutations = {
  resetTripChecks: defineMutation({
    method: 'POST',
    path: '/trips/:id/reset-checks',
    inputSchema: rowIdInputSchema,
    execute: resetTripChecks,
  }),
  resetSetupChecks: defineMutation({
    method: 'POST',
    path: '/travel-setups/:setupType/reset-checks',
    inputSchema: resetSetupChecksInputSchema,
    execute: resetSetupChecks,
  }),
};

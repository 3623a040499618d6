import { z } from 'zod';
import { createForbiddenError } from '../core/errors';
import { idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { defineMutation, type MutationContext } from '../core/mutation';
import { deleteMatchingRows, requireRow, type Store } from '../core/store';
import { assertRangeOrder } from '../core/validation';
import { resolvePersonIds } from '../crew/personIds';
import { copyMissingItems } from './copyLists';
import { tripFields, type Trip } from './rows';
import { canDeleteTrip } from './trips';

const createTripInputSchema = z.object({
  id: idSchema,
  ...tripFields,
  stage: tripFields.stage.default('plan'),
  budgetCents: tripFields.budgetCents.default(0),
  travellerIds: tripFields.travellerIds.default([]),
});

const updateTripInputSchema = z.strictObject(tripFields).partial().extend({ id: idSchema });

function assertDateOrder({ startDate, endDate }: Trip): void {
  assertRangeOrder({ name: 'startDate', value: startDate }, { name: 'endDate', value: endDate });
}

async function createTrip(
  store: Store,
  context: MutationContext,
  input: z.output<typeof createTripInputSchema>,
): Promise<void> {
  const trip: Trip = {
    ...input,
    householdId: context.householdId,
    travellerIds: await resolvePersonIds(store, 'travellerIds', input.travellerIds),
    createdBy: context.personId,
    completedAt: null,
    resetAt: null,
  };
  assertDateOrder(trip);
  await store.insertRows('trips', [trip]);
  await copyMissingItems(store, trip);
}

async function updateTrip(
  store: Store,
  _context: MutationContext,
  { id, ...changes }: z.output<typeof updateTripInputSchema>,
): Promise<void> {
  const previousTrip = await requireRow(store, 'trips', id);
  const trip = { ...previousTrip, ...changes };
  assertDateOrder(trip);
  const travellerIds =
    changes.travellerIds && (await resolvePersonIds(store, 'travellerIds', changes.travellerIds));
  await store.updateRow('trips', id, { ...changes, travellerIds });
  if (trip.setupType !== previousTrip.setupType) {
    await copyMissingItems(store, trip);
  }
}

async function completeTrip(
  store: Store,
  context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  await store.updateRow('trips', id, { stage: 'homeReset', completedAt: context.editedAt });
}

async function reopenTrip(
  store: Store,
  _context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  await store.updateRow('trips', id, { completedAt: null });
}

/** Deletes the buy items that came from the trip's packing list, and keeps the others. */
async function detachBuyItems(store: Store, tripId: string): Promise<void> {
  for (const item of await store.listRows('buyItems', {
    sourceTripId: tripId,
    packingItemId: null,
  })) {
    await store.updateRow('buyItems', item.id, { sourceTripId: null });
  }
  await deleteMatchingRows(store, 'buyItems', { sourceTripId: tripId });
}

async function deleteTrip(
  store: Store,
  context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  if (!canDeleteTrip(await requireRow(store, 'trips', id), context)) {
    throw createForbiddenError(`trip ${id} is deletable only by its creator or the Owner`);
  }
  await detachBuyItems(store, id);
  await deleteMatchingRows(store, 'packingItems', { tripId: id });
  await deleteMatchingRows(store, 'checkItems', { tripId: id });
  await deleteMatchingRows(store, 'tripStays', { tripId: id });
  await deleteMatchingRows(store, 'transactions', { tripId: id });
  await store.deleteRows('trips', [id]);
}

export const tripMutations = {
  createTrip: defineMutation({
    method: 'POST',
    path: '/trips',
    inputSchema: createTripInputSchema,
    execute: createTrip,
  }),
  updateTrip: defineMutation({
    method: 'PATCH',
    path: '/trips/:id',
    inputSchema: updateTripInputSchema,
    execute: updateTrip,
  }),
  completeTrip: defineMutation({
    method: 'POST',
    path: '/trips/:id/complete',
    inputSchema: rowIdInputSchema,
    execute: completeTrip,
  }),
  reopenTrip: defineMutation({
    method: 'POST',
    path: '/trips/:id/reopen',
    inputSchema: rowIdInputSchema,
    execute: reopenTrip,
  }),
  deleteTrip: defineMutation({
    method: 'DELETE',
    path: '/trips/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteTrip,
  }),
};

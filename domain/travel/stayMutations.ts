import { z } from 'zod';
import { idSchema, rowIdInputSchema, unsetFieldSchema, type RowIdInput } from '../core/fields';
import { deriveId } from '../core/ids';
import { defineMutation, type MutationContext } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import { STAY_CATEGORY, tripStayFields, type TripStay } from './rows';

const createTripStayInputSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  ...tripStayFields,
  nights: tripStayFields.nights.default(1),
  costCents: tripStayFields.costCents.default(0),
  paid: tripStayFields.paid.default(false),
  address: tripStayFields.address.default(''),
  phone: tripStayFields.phone.default(''),
  bookingReference: tripStayFields.bookingReference.default(''),
  transactionId: unsetFieldSchema,
});

const updateTripStayInputSchema = z.strictObject(tripStayFields).partial().extend({ id: idSchema });

/** Leaves a paid stay with exactly one transaction of its cost, and an unpaid stay with none. */
async function reconcileTransaction(
  store: Store,
  context: MutationContext,
  stay: TripStay,
): Promise<void> {
  const stayFields = { amountCents: stay.costCents, note: stay.place };
  if (stay.paid && stay.transactionId !== null) {
    await store.updateRow('transactions', stay.transactionId, stayFields);
  } else if (stay.paid) {
    const transactionId = deriveId('stayTransaction', stay.id);
    await store.insertRows('transactions', [
      {
        ...stayFields,
        id: transactionId,
        householdId: stay.householdId,
        budgetId: null,
        tripId: stay.tripId,
        category: STAY_CATEGORY,
        date: context.today,
        sharedWith: [],
        shareCents: [],
        paidBy: context.personId,
        createdBy: context.personId,
      },
    ]);
    await store.updateRow('tripStays', stay.id, { transactionId });
  } else if (stay.transactionId !== null) {
    await store.updateRow('tripStays', stay.id, { transactionId: null });
    await store.deleteRows('transactions', [stay.transactionId]);
  }
}

async function createTripStay(
  store: Store,
  context: MutationContext,
  input: z.output<typeof createTripStayInputSchema>,
): Promise<void> {
  await requireRow(store, 'trips', input.tripId);
  const stay: TripStay = { ...input, householdId: context.householdId };
  await store.insertRows('tripStays', [stay]);
  await reconcileTransaction(store, context, stay);
}

async function updateTripStay(
  store: Store,
  context: MutationContext,
  { id, ...changes }: z.output<typeof updateTripStayInputSchema>,
): Promise<void> {
  const stay = await requireRow(store, 'tripStays', id);
  await store.updateRow('tripStays', id, changes);
  await reconcileTransaction(store, context, { ...stay, ...changes });
}

async function deleteTripStay(
  store: Store,
  _context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  const { transactionId } = await requireRow(store, 'tripStays', id);
  await store.deleteRows('tripStays', [id]);
  if (transactionId !== null) {
    await store.deleteRows('transactions', [transactionId]);
  }
}

export const stayMutations = {
  createTripStay: defineMutation({
    method: 'POST',
    path: '/trip-stays',
    inputSchema: createTripStayInputSchema,
    execute: createTripStay,
  }),
  updateTripStay: defineMutation({
    method: 'PATCH',
    path: '/trip-stays/:id',
    inputSchema: updateTripStayInputSchema,
    execute: updateTripStay,
  }),
  deleteTripStay: defineMutation({
    method: 'DELETE',
    path: '/trip-stays/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteTripStay,
  }),
};

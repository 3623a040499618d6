import { z } from 'zod';
import { idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { deriveId } from '../core/ids';
import { defineMutation, type MutationContext } from '../core/mutation';
import { deleteMatchingRows, requireRow, type Store } from '../core/store';
import { appendItems, newItemFields, stayItemMutations } from './itemMutations';
import { regularStayFields, STAY_DIRECTIONS } from './rows';

const newListSchema = z.array(z.object({ id: idSchema.optional(), ...newItemFields })).default([]);

const createStayInputSchema = z.object({
  id: idSchema,
  name: regularStayFields.name,
  frequency: regularStayFields.frequency.default(''),
  goingItems: newListSchema,
  returningItems: newListSchema,
});

const updateStayInputSchema = z.strictObject(regularStayFields).partial().extend({ id: idSchema });

async function createRegularStay(
  store: Store,
  context: MutationContext,
  { goingItems, returningItems, ...stay }: z.output<typeof createStayInputSchema>,
): Promise<void> {
  await store.insertRows('regularStays', [
    { ...stay, householdId: context.householdId, resetAt: null },
  ]);
  const lists = { going: goingItems, returning: returningItems };
  for (const direction of STAY_DIRECTIONS) {
    const items = lists[direction].map((item, index) => ({
      ...item,
      id: item.id ?? deriveId('regularStayItem', stay.id, direction, String(index)),
      stayId: stay.id,
      direction,
    }));
    await appendItems(store, context, [], items);
  }
}

async function updateRegularStay(
  store: Store,
  _context: MutationContext,
  { id, ...changes }: z.output<typeof updateStayInputSchema>,
): Promise<void> {
  await store.updateRow('regularStays', id, changes);
}

async function deleteRegularStay(
  store: Store,
  _context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  await deleteMatchingRows(store, 'regularStayItems', { stayId: id });
  await store.deleteRows('regularStays', [id]);
}

async function startNextVisit(
  store: Store,
  { editedAt }: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  const { resetAt } = await requireRow(store, 'regularStays', id);
  // A reset that syncs late must not restore the ticks that a newer one cleared.
  if (resetAt === null || editedAt > resetAt) {
    await store.updateRow('regularStays', id, { resetAt: editedAt });
  }
}

export const regularStayMutations = {
  createRegularStay: defineMutation({
    method: 'POST',
    path: '/regular-stays',
    inputSchema: createStayInputSchema,
    execute: createRegularStay,
  }),
  updateRegularStay: defineMutation({
    method: 'PATCH',
    path: '/regular-stays/:id',
    inputSchema: updateStayInputSchema,
    execute: updateRegularStay,
  }),
  deleteRegularStay: defineMutation({
    method: 'DELETE',
    path: '/regular-stays/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteRegularStay,
  }),
  startNextVisit: defineMutation({
    method: 'POST',
    path: '/regular-stays/:id/start-next-visit',
    inputSchema: rowIdInputSchema,
    execute: startNextVisit,
  }),
  ...stayItemMutations,
};

import { z } from 'zod';
import { getNextOrder } from '../checklists/checklist';
import { idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { deriveId } from '../core/ids';
import { defineMutation, type MutationContext } from '../core/mutation';
import { deleteMatchingRows, requireRow, type Store } from '../core/store';
import { listItemFields, type BuyItem, type PackingItem } from './rows';

export const MAX_CLEARED_ITEM_COUNT = 2_000;

const createBuyItemInputSchema = z.object({
  id: idSchema,
  text: listItemFields.text,
  done: listItemFields.done.default(false),
  sourceTripId: idSchema.nullable().default(null),
});

const updateBuyItemInputSchema = z.strictObject(listItemFields).partial().extend({ id: idSchema });

/** Names the rows, so that a late sync does not clear what someone else has bought since. */
const clearBoughtItemsInputSchema = z.object({
  ids: z.array(idSchema).max(MAX_CLEARED_ITEM_COUNT),
});

async function appendBuyItem(store: Store, item: Omit<BuyItem, 'order'>): Promise<void> {
  const order = getNextOrder(await store.listRows('buyItems'));
  await store.insertRows('buyItems', [{ ...item, order }]);
}

/** Leaves a flagged packing item with exactly one unbought buy item. */
export async function upsertLinkedBuyItem(store: Store, packingItem: PackingItem): Promise<void> {
  const id = deriveId('linkedBuyItem', packingItem.id);
  const fields = { text: packingItem.text, done: false };
  if (await store.getRow('buyItems', id)) {
    await store.updateRow('buyItems', id, fields);
    return;
  }
  await appendBuyItem(store, {
    ...fields,
    id,
    householdId: packingItem.householdId,
    sourceTripId: packingItem.tripId,
    packingItemId: packingItem.id,
  });
}

async function setLinkedPurchaseFlag(
  store: Store,
  { packingItemId }: BuyItem,
  isRequired: boolean,
): Promise<void> {
  if (packingItemId !== null) {
    const { packed } = await requireRow(store, 'packingItems', packingItemId);
    await store.updateRow('packingItems', packingItemId, {
      isPurchaseRequired: isRequired && !packed,
    });
  }
}

async function createBuyItem(
  store: Store,
  context: MutationContext,
  input: z.output<typeof createBuyItemInputSchema>,
): Promise<void> {
  if (input.sourceTripId !== null) {
    await requireRow(store, 'trips', input.sourceTripId);
  }
  await appendBuyItem(store, { ...input, householdId: context.householdId, packingItemId: null });
}

async function updateBuyItem(
  store: Store,
  _context: MutationContext,
  { id, ...changes }: z.output<typeof updateBuyItemInputSchema>,
): Promise<void> {
  const item = await requireRow(store, 'buyItems', id);
  await store.updateRow('buyItems', id, changes);
  if (changes.done !== undefined) {
    await setLinkedPurchaseFlag(store, item, !changes.done);
  }
}

async function deleteBuyItem(
  store: Store,
  _context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  await setLinkedPurchaseFlag(store, await requireRow(store, 'buyItems', id), false);
  await store.deleteRows('buyItems', [id]);
}

async function clearBoughtItems(
  store: Store,
  _context: MutationContext,
  { ids }: z.output<typeof clearBoughtItemsInputSchema>,
): Promise<void> {
  await deleteMatchingRows(store, 'buyItems', { id: { in: ids }, done: true });
}

export const buyMutations = {
  createBuyItem: defineMutation({
    method: 'POST',
    path: '/buy-items',
    inputSchema: createBuyItemInputSchema,
    execute: createBuyItem,
  }),
  updateBuyItem: defineMutation({
    method: 'PATCH',
    path: '/buy-items/:id',
    inputSchema: updateBuyItemInputSchema,
    execute: updateBuyItem,
  }),
  deleteBuyItem: defineMutation({
    method: 'DELETE',
    path: '/buy-items/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteBuyItem,
  }),
  clearBoughtItems: defineMutation({
    method: 'POST',
    path: '/buy-items/clear-bought',
    inputSchema: clearBoughtItemsInputSchema,
    execute: clearBoughtItems,
  }),
};

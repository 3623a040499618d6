import { z } from 'zod';
import { getNextOrder } from '../checklists/checklist';
import { createLimitReachedError } from '../core/errors';
import { idSchema, rowIdInputSchema, titleSchema, type RowIdInput } from '../core/fields';
import { defineMutation, type MutationContext } from '../core/mutation';
import { requireRow, type RowChanges, type Store } from '../core/store';
import { getLaterDate } from '../dates/calendarDates';
import { STAY_DIRECTIONS, type RegularStayItem } from './rows';
import {
  buildStayLists,
  deriveReturningItemId,
  listUncopiedItems,
  type StayLists,
} from './stayLists';

const MAX_LIST_ITEM_COUNT = 500;
const MAX_ITEM_ORDER = 1_000_000;

export const newItemFields = {
  text: titleSchema,
  checked: z.boolean().optional(),
  /** Defaults to the end of the list. */
  order: z.int().min(0).max(MAX_ITEM_ORDER).optional(),
};

const createItemInputSchema = z.object({
  id: idSchema,
  stayId: idSchema,
  direction: z.enum(STAY_DIRECTIONS),
  ...newItemFields,
});
type NewItem = z.output<typeof createItemInputSchema>;

const updateItemInputSchema = z.strictObject({
  id: idSchema,
  text: titleSchema.optional(),
  checked: z.boolean().optional(),
});

const reorderInputSchema = z.object({
  id: idSchema,
  itemIds: z.array(idSchema).max(MAX_LIST_ITEM_COUNT),
});

async function loadStayLists(store: Store, stayId: string): Promise<StayLists> {
  await requireRow(store, 'regularStays', stayId);
  return buildStayLists(await store.listRows('regularStayItems', { stayId }), stayId);
}

export async function appendItems(
  store: Store,
  { householdId, editedAt }: MutationContext,
  list: RegularStayItem[],
  newItems: NewItem[],
): Promise<void> {
  if (list.length + newItems.length > MAX_LIST_ITEM_COUNT) {
    throw createLimitReachedError(`a list has at most ${MAX_LIST_ITEM_COUNT} items`);
  }
  const firstOrder = getNextOrder(list);
  await store.insertRows(
    'regularStayItems',
    newItems.map(({ checked, order, ...item }, index) => ({
      ...item,
      householdId,
      order: order ?? firstOrder + index,
      checkedAt: checked ? editedAt : null,
    })),
  );
}

async function createRegularStayItem(
  store: Store,
  context: MutationContext,
  item: NewItem,
): Promise<void> {
  const lists = await loadStayLists(store, item.stayId);
  await appendItems(store, context, lists[item.direction], [item]);
}

async function updateRegularStayItem(
  store: Store,
  { editedAt }: MutationContext,
  { id, text, checked }: z.output<typeof updateItemInputSchema>,
): Promise<void> {
  const { checkedAt } = await requireRow(store, 'regularStayItems', id);
  const changes: RowChanges<'regularStayItems'> = { text };
  if (checked !== undefined) {
    // A tick that syncs late must not replace a newer one, which can follow a reset.
    changes.checkedAt = checked ? getLaterDate(checkedAt ?? editedAt, editedAt) : null;
  }
  await store.updateRow('regularStayItems', id, changes);
}

async function deleteRegularStayItem(
  store: Store,
  _context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  await store.deleteRows('regularStayItems', [id]);
}

/** Another phone can have added or deleted items, so `itemIds` need not match the list exactly. */
async function reorderRegularStayItems(
  store: Store,
  _context: MutationContext,
  { id, itemIds }: z.output<typeof reorderInputSchema>,
): Promise<void> {
  const { going, returning } = await loadStayLists(store, id);
  for (const item of [...going, ...returning]) {
    const order = itemIds.indexOf(item.id);
    if (order !== -1 && order !== item.order) {
      await store.updateRow('regularStayItems', item.id, { order });
    }
  }
}

async function copyGoingItems(
  store: Store,
  context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  const lists = await loadStayLists(store, id);
  const copies = listUncopiedItems(lists).map((item): NewItem => ({
    id: deriveReturningItemId(item),
    stayId: id,
    direction: 'returning',
    text: item.text,
  }));
  await appendItems(store, context, lists.returning, copies);
}

export const stayItemMutations = {
  createRegularStayItem: defineMutation({
    method: 'POST',
    path: '/regular-stay-items',
    inputSchema: createItemInputSchema,
    execute: createRegularStayItem,
  }),
  updateRegularStayItem: defineMutation({
    method: 'PATCH',
    path: '/regular-stay-items/:id',
    inputSchema: updateItemInputSchema,
    execute: updateRegularStayItem,
  }),
  deleteRegularStayItem: defineMutation({
    method: 'DELETE',
    path: '/regular-stay-items/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteRegularStayItem,
  }),
  reorderRegularStayItems: defineMutation({
    method: 'POST',
    path: '/regular-stays/:id/reorder-items',
    inputSchema: reorderInputSchema,
    execute: reorderRegularStayItems,
  }),
  copyGoingItems: defineMutation({
    method: 'POST',
    path: '/regular-stays/:id/copy-going-items',
    inputSchema: rowIdInputSchema,
    execute: copyGoingItems,
  }),
};

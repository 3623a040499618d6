import { z } from 'zod';
import { getNextOrder, isItemChecked } from '../checklists/checklist';
import { idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { deriveId } from '../core/ids';
import { defineMutation, type MutationContext } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import { getLaterDate } from '../dates/calendarDates';
import { hasTemplate } from './checks';
import { getResetAt } from './resetMutations';
import { checklistNameSchema, listItemFields, setupTypeSchema, type CheckItem } from './rows';

const createCheckItemInputSchema = z.object({
  id: idSchema,
  setupType: setupTypeSchema,
  text: listItemFields.text,
  done: listItemFields.done.default(false),
  checklist: checklistNameSchema.default('preDeparture'),
  tripId: idSchema.nullable().default(null),
});

const updateCheckItemInputSchema = z
  .strictObject(listItemFields)
  .partial()
  .extend({ id: idSchema });

/** Inserts the item, unticked, at the end of its checklist. */
async function appendCheckItem(
  store: Store,
  fields: Omit<CheckItem, 'done' | 'checkedAt' | 'order'>,
): Promise<CheckItem> {
  const { tripId, checklist } = fields;
  const order = getNextOrder(await store.listRows('checkItems', { tripId, checklist }));
  const item = { ...fields, done: false, checkedAt: null, order };
  await store.insertRows('checkItems', [item]);
  return item;
}

async function markChecked(store: Store, item: CheckItem, editedAt: string): Promise<void> {
  // A tick that syncs late must not replace a newer one, which can follow a reset.
  const checkedAt = getLaterDate(item.checkedAt ?? editedAt, editedAt);
  const done = isItemChecked(checkedAt, await getResetAt(store, item));
  await store.updateRow('checkItems', item.id, { checkedAt, done });
}

async function createCheckItem(
  store: Store,
  context: MutationContext,
  { done, ...input }: z.output<typeof createCheckItemInputSchema>,
): Promise<void> {
  if (input.tripId !== null) {
    await requireRow(store, 'trips', input.tripId);
  }
  const item = await appendCheckItem(store, { ...input, householdId: context.householdId });
  if (done) {
    await markChecked(store, item, context.editedAt);
  }
}

async function updateCheckItem(
  store: Store,
  context: MutationContext,
  { id, text, done }: z.output<typeof updateCheckItemInputSchema>,
): Promise<void> {
  const item = await requireRow(store, 'checkItems', id);
  await store.updateRow('checkItems', id, { text });
  if (done === true) {
    await markChecked(store, item, context.editedAt);
  } else if (done === false) {
    await store.updateRow('checkItems', id, { done, checkedAt: null });
  }
}

/** Adds a trip's item to the templates of its setup. */
async function keepCheckItem(
  store: Store,
  _context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  const item = await requireRow(store, 'checkItems', id);
  if (hasTemplate(item, await store.listRows('checkItems', { tripId: null }))) {
    return;
  }
  const templateId = deriveId('templateCheckItem', id);
  if (await store.getRow('checkItems', templateId)) {
    await store.updateRow('checkItems', templateId, { text: item.text });
  } else {
    await appendCheckItem(store, { ...item, id: templateId, tripId: null });
  }
}

async function deleteCheckItem(
  store: Store,
  _context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  await store.deleteRows('checkItems', [id]);
}

export const checkMutations = {
  createCheckItem: defineMutation({
    method: 'POST',
    path: '/check-items',
    inputSchema: createCheckItemInputSchema,
    execute: createCheckItem,
  }),
  updateCheckItem: defineMutation({
    method: 'PATCH',
    path: '/check-items/:id',
    inputSchema: updateCheckItemInputSchema,
    execute: updateCheckItem,
  }),
  keepCheckItem: defineMutation({
    method: 'POST',
    path: '/check-items/:id/keep',
    inputSchema: rowIdInputSchema,
    execute: keepCheckItem,
  }),
  deleteCheckItem: defineMutation({
    method: 'DELETE',
    path: '/check-items/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteCheckItem,
  }),
};

import { z } from 'zod';
import { getNextOrder } from '../checklists/checklist';
import { idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { deriveId } from '../core/ids';
import { defineMutation, type MutationContext } from '../core/mutation';
import { deleteMatchingRows, requireRow, type Store } from '../core/store';
import { describeRule } from '../core/validation';
import { resolvePersonId } from '../crew/personIds';
import { DEFAULT_CATEGORY } from '../money/rows';
import { upsertLinkedBuyItem } from './buyMutations';
import { packingItemFields, type PackingItem } from './rows';

const createPackingItemInputSchema = z
  .object({
    id: idSchema,
    tripId: idSchema.nullable().default(null),
    permanent: z.boolean().optional(),
    text: packingItemFields.text,
    category: packingItemFields.category.default(DEFAULT_CATEGORY),
    quantity: packingItemFields.quantity.default(1),
    personId: packingItemFields.personId.default(null),
    setupTypes: packingItemFields.setupTypes.default([]),
    packed: packingItemFields.packed.default(false),
    isPurchaseRequired: packingItemFields.isPurchaseRequired.default(false),
  })
  .refine(
    ({ permanent, tripId }) => permanent === undefined || permanent === (tripId === null),
    describeRule(
      { code: 'invalid_input', description: 'must be true exactly when tripId is null' },
      'permanent',
    ),
  );

const updatePackingItemInputSchema = z
  .strictObject(packingItemFields)
  .partial()
  .extend({ id: idSchema });

async function createPackingItem(
  store: Store,
  context: MutationContext,
  input: z.output<typeof createPackingItemInputSchema>,
): Promise<void> {
  const { tripId, personId } = input;
  if (tripId !== null) {
    await requireRow(store, 'trips', tripId);
  }
  const item: PackingItem = {
    ...input,
    householdId: context.householdId,
    personId: await resolvePersonId(store, 'personId', personId),
    permanent: tripId === null,
    permanentItemId: null,
    isPurchaseRequired: input.isPurchaseRequired && !input.packed,
    order: getNextOrder(await store.listRows('packingItems', { tripId })),
  };
  await store.insertRows('packingItems', [item]);
  if (item.isPurchaseRequired) {
    await upsertLinkedBuyItem(store, item);
  }
}

async function updatePackingItem(
  store: Store,
  _context: MutationContext,
  { id, ...changes }: z.output<typeof updatePackingItemInputSchema>,
): Promise<void> {
  const item = { ...(await requireRow(store, 'packingItems', id)), ...changes };
  const personId = changes.personId && (await resolvePersonId(store, 'personId', changes.personId));
  const isPurchaseRequired = item.isPurchaseRequired && !item.packed;
  await store.updateRow('packingItems', id, { ...changes, personId, isPurchaseRequired });
  if (changes.packed === true || changes.isPurchaseRequired === false) {
    await deleteMatchingRows(store, 'buyItems', { packingItemId: id });
  } else if (isPurchaseRequired && ('isPurchaseRequired' in changes || 'text' in changes)) {
    await upsertLinkedBuyItem(store, item);
  }
}

/** Adds a trip's item to the permanent list, for every setup. */
async function keepPackingItem(
  store: Store,
  _context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  const item = await requireRow(store, 'packingItems', id);
  const permanentItemId = item.permanentItemId ?? deriveId('permanentPackingItem', id);
  if (item.permanent || (await store.getRow('packingItems', permanentItemId))) {
    return;
  }
  await store.insertRows('packingItems', [
    {
      ...item,
      id: permanentItemId,
      permanent: true,
      tripId: null,
      permanentItemId: null,
      setupTypes: [],
      packed: false,
      isPurchaseRequired: false,
      order: getNextOrder(await store.listRows('packingItems', { tripId: null })),
    },
  ]);
  await store.updateRow('packingItems', id, { permanentItemId });
}

async function deletePackingItem(
  store: Store,
  _context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  await deleteMatchingRows(store, 'buyItems', { packingItemId: id });
  await store.deleteRows('packingItems', [id]);
}

export const packingMutations = {
  createPackingItem: defineMutation({
    method: 'POST',
    path: '/packing-items',
    inputSchema: createPackingItemInputSchema,
    execute: createPackingItem,
  }),
  updatePackingItem: defineMutation({
    method: 'PATCH',
    path: '/packing-items/:id',
    inputSchema: updatePackingItemInputSchema,
    execute: updatePackingItem,
  }),
  keepPackingItem: defineMutation({
    method: 'POST',
    path: '/packing-items/:id/keep',
    inputSchema: rowIdInputSchema,
    execute: keepPackingItem,
  }),
  deletePackingItem: defineMutation({
    method: 'DELETE',
    path: '/packing-items/:id',
    inputSchema: rowIdInputSchema,
    execute: deletePackingItem,
  }),
};

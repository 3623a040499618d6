import { z } from 'zod';
import { deriveId } from '../core/ids';
import { defineMutation, type MutationContext } from '../core/mutation';
import type { Store } from '../core/store';
import { PACKING_ITEM_DEFAULTS, setupTypeSchema, type SetupType } from './rows';
import { getTravelSetupId, matchesSetup } from './setups';
import { listStarterCheckItems } from './starter/checkItems';
import { STARTER_PACKING_ITEMS } from './starter/packingItems';

const setTravelSetupInputSchema = z.object({
  setupType: setupTypeSchema,
  isSelected: z.boolean().default(true),
});

async function insertStarterItems(
  store: Store,
  householdId: string,
  setupType: SetupType,
): Promise<void> {
  // An item that an earlier setup supplied either exists or was deleted on purpose.
  const earlierSetups = await store.listRows('travelSetups');
  const packingItems = STARTER_PACKING_ITEMS.filter(
    item =>
      matchesSetup(item, setupType) &&
      !earlierSetups.some(setup => matchesSetup(item, setup.setupType)),
  );
  await store.insertRows(
    'packingItems',
    packingItems.map(item => ({
      ...PACKING_ITEM_DEFAULTS,
      ...item,
      id: deriveId('starterPackingItem', item.text),
      householdId,
    })),
  );
  await store.insertRows(
    'checkItems',
    listStarterCheckItems(setupType).map(item => ({
      ...item,
      id: deriveId('starterCheckItem', setupType, item.checklist, item.text),
      householdId,
      setupType,
      tripId: null,
      done: false,
      checkedAt: null,
    })),
  );
}

/** Adds a setup's starter items once. Deselecting it deletes nothing. */
async function setTravelSetup(
  store: Store,
  { householdId }: MutationContext,
  { setupType, isSelected }: z.output<typeof setTravelSetupInputSchema>,
): Promise<void> {
  const id = getTravelSetupId(setupType);
  if (await store.getRow('travelSetups', id)) {
    await store.updateRow('travelSetups', id, { isSelected });
  } else if (isSelected) {
    await insertStarterItems(store, householdId, setupType);
    await store.insertRows('travelSetups', [
      { id, householdId, setupType, isSelected, resetAt: null },
    ]);
  }
}

export const setupMutations = {
  setTravelSetup: defineMutation({
    method: 'PUT',
    path: '/travel-setups/:setupType',
    inputSchema: setTravelSetupInputSchema,
    execute: setTravelSetup,
  }),
};

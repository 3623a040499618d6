import { compareItemOrder, isItemChecked, type ChecklistProgress } from '../checklists/checklist';
import { deriveId } from '../core/ids';
import type { RegularStay, RegularStayItem, StayDirection } from './rows';

export type StayLists = Record<StayDirection, RegularStayItem[]>;

/** Selects one stay's two lists from `items`, each in order. */
export function buildStayLists(items: readonly RegularStayItem[], stayId: string): StayLists {
  const stayItems = items.filter(item => item.stayId === stayId).sort(compareItemOrder);
  return {
    going: stayItems.filter(item => item.direction === 'going'),
    returning: stayItems.filter(item => item.direction === 'returning'),
  };
}

export function calculateListProgress(
  stay: RegularStay,
  items: readonly RegularStayItem[],
): ChecklistProgress {
  const checkedItems = items.filter(item => isItemChecked(item.checkedAt, stay.resetAt));
  return { checkedCount: checkedItems.length, itemCount: items.length };
}

/** Two phones that copy the same item offline create one row. */
export function deriveReturningItemId(goingItem: RegularStayItem): string {
  return deriveId('returningItem', goingItem.id);
}

/** The going items that the returning list holds neither as a copy nor by their text. */
export function listUncopiedItems({ going, returning }: StayLists): RegularStayItem[] {
  const returningIds = new Set(returning.map(item => item.id));
  const returningTexts = new Set(returning.map(item => item.text.toLowerCase()));
  return going.filter(
    item =>
      !returningTexts.has(item.text.toLowerCase()) &&
      !returningIds.has(deriveReturningItemId(item)),
  );
}

/** The ids of `items` after moving `itemId` to `targetIndex`. */
export function listReorderedIds(
  items: readonly RegularStayItem[],
  itemId: string,
  targetIndex: number,
): string[] {
  const otherIds = items.map(item => item.id).filter(id => id !== itemId);
  return [...otherIds.slice(0, targetIndex), itemId, ...otherIds.slice(targetIndex)];
}

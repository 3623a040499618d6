import { compareStrings } from '../core/lists';
import type { CheckItem, ChecklistName, SetupType } from './rows';

/** The checklists that "Moving on" clears. */
export const RESETTABLE_CHECKLISTS: readonly ChecklistName[] = [
  'preDeparture',
  'setUp',
  'packDown',
];

/** A trip's own checklists or, while `tripId` is null, the templates of `setupType`. */
export interface CheckScope {
  tripId: string | null;
  setupType: SetupType;
}

/** Setups hold separate rows for a check that they share, so equal text identifies it. */
export function getCheckKey({ checklist, text }: CheckItem): string {
  return `${checklist}/${text.toLowerCase()}`;
}

export function listCheckItems(
  items: readonly CheckItem[],
  { tripId, setupType }: CheckScope,
): CheckItem[] {
  return items.filter(
    item => item.tripId === tripId && (tripId !== null || item.setupType === setupType),
  );
}

export function hasTemplate(item: CheckItem, items: readonly CheckItem[]): boolean {
  return listCheckItems(items, { tripId: null, setupType: item.setupType }).some(
    template => getCheckKey(template) === getCheckKey(item),
  );
}

/** Includes ticks that "Moving on" has since cleared. */
export function findLastCheckedAt(items: readonly CheckItem[]): string | null {
  return (
    items
      .flatMap(item => item.checkedAt ?? [])
      .sort(compareStrings)
      .at(-1) ?? null
  );
}

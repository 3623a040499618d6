import { compareItemOrder } from '../checklists/checklist';
import { groupBy } from '../core/lists';
import { DEFAULT_CATEGORY } from '../money/rows';
import type { PackingItem, SetupType } from './rows';
import { STARTER_CATEGORIES, STARTER_PACKING_ITEMS } from './starter/packingItems';

interface PackingGroup {
  category: string;
  items: PackingItem[];
}

/** The starter categories in use, then the household's own, then always `DEFAULT_CATEGORY`. */
export function listPackingCategories(items: readonly PackingItem[]): string[] {
  const usedCategories = new Set(items.map(item => item.category));
  usedCategories.delete(DEFAULT_CATEGORY);
  const customCategories = [...usedCategories]
    .filter(category => !STARTER_CATEGORIES.includes(category))
    .sort((left, right) => left.localeCompare(right));
  return [
    ...STARTER_CATEGORIES.filter(category => usedCategories.has(category)),
    ...customCategories,
    DEFAULT_CATEGORY,
  ];
}

export function groupPackingItems(items: readonly PackingItem[]): PackingGroup[] {
  const itemsByCategory = groupBy([...items].sort(compareItemOrder), item => item.category);
  return listPackingCategories(items).map(category => ({
    category,
    items: itemsByCategory.get(category) ?? [],
  }));
}

/** The `setupTypes` of a new item: one setup under a category such as "Caravan gear", else all. */
export function listCategorySetupTypes(category: string): SetupType[] {
  const items = STARTER_PACKING_ITEMS.filter(item => item.category === category);
  const setupTypes = [...new Set(items.flatMap(item => item.setupTypes))];
  const hasUniversalItem = items.some(item => item.setupTypes.length === 0);
  return setupTypes.length === 1 && !hasUniversalItem ? setupTypes : [];
}

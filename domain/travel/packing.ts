import { compareItemOrder } from '../checklists/checklist';
import { groupBy } from '../core/lists';
import { DEFAULT_CATEGORY } from '../money/rows';
import type { PackingItem } from './rows';
import { STARTER_CATEGORIES } from './starter/packingItems';

export interface PackingGroup {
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

import { z } from 'zod';
import { titleSchema } from '../core/fields';
import { compareStrings } from '../core/lists';
import { describeRule } from '../core/validation';

const MAX_PASTED_ITEM_COUNT = 200;

export type ChecklistProgress = {
  checkedCount: number;
  itemCount: number;
};

const LIST_MARKER = /^([-*•◦▪–—]\s+)?(\[[ xX]?\]\s*|[☐☑✓✔•]\s*|\d{1,3}[.)]\s+)?/;

/** Resetting a list only advances its `resetAt`, so a tick that syncs late stays cleared. */
export function isItemChecked(checkedAt: string | null, resetAt: string | null): boolean {
  return checkedAt !== null && (resetAt === null || checkedAt > resetAt);
}

/** Splits pasted text into one item a line, without the list markers that notes apps add. */
export function splitItemLines(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map(line => line.trim().replace(LIST_MARKER, ''))
    .filter(line => line !== '');
}

export const itemLinesSchema = z
  .string()
  .transform(splitItemLines)
  .refine(
    lines => lines.length <= MAX_PASTED_ITEM_COUNT,
    describeRule({
      code: 'too_many_items',
      description: `must not exceed ${MAX_PASTED_ITEM_COUNT} lines`,
      maximum: MAX_PASTED_ITEM_COUNT,
    }),
  )
  .pipe(z.array(titleSchema));

interface OrderedItem {
  id: string;
  order: number;
}

/** Two phones can assign one `order` offline. The id breaks the tie in the same way on both. */
export function compareItemOrder(left: OrderedItem, right: OrderedItem): number {
  return left.order - right.order || compareStrings(left.id, right.id);
}

export function getNextOrder(items: readonly OrderedItem[]): number {
  return items.reduce((nextOrder, item) => Math.max(nextOrder, item.order + 1), 0);
}

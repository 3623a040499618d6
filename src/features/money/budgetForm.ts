import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { hasFields, pickChangedFields } from '../../../domain/core/changedFields';
import { idSchema } from '../../../domain/core/fields';
import { createId } from '../../../domain/core/ids';
import { describeRule } from '../../../domain/core/validation';
import { amountTextSchema } from '../../../domain/money/amount';
import { isSameCategory } from '../../../domain/money/budgets';
import {
  budgetFields,
  budgetLineFields,
  type Budget,
  type BudgetLine,
} from '../../../domain/money/rows';
import type { Mutate } from '../../../domain/mutations';
import { formatAmountText } from '../../components';

const DUPLICATE_CATEGORY_RULE = {
  code: 'category_exists',
  description: 'must be unique in the budget',
};

const linesSchema = z
  .array(
    z.object({
      lineId: idSchema,
      category: budgetLineFields.category,
      limitCents: amountTextSchema,
    }),
  )
  .refine(
    lines => lines.length > 0,
    describeRule({ code: 'category_required', description: 'must not be empty' }),
  )
  .superRefine((lines, context) => {
    lines.forEach(({ category }, index) => {
      if (lines.slice(0, index).some(line => isSameCategory(line.category, category))) {
        context.addIssue({
          code: 'custom',
          params: DUPLICATE_CATEGORY_RULE,
          path: [index, 'category'],
        });
      }
    });
  });

export const budgetFormSchema = z.object({ ...budgetFields, lines: linesSchema });
export type BudgetFormInput = z.input<typeof budgetFormSchema>;
export type BudgetValues = z.output<typeof budgetFormSchema>;
export type BudgetFormControl = Control<BudgetFormInput, unknown, BudgetValues>;

export function buildBudgetFormInput(
  { period, anchorDate }: Pick<Budget, 'period' | 'anchorDate'>,
  lines: readonly BudgetLine[],
): BudgetFormInput {
  return {
    period,
    anchorDate,
    lines: lines.map(({ id, category, limitCents }) => ({
      lineId: id,
      category,
      limitCents: formatAmountText(limitCents),
    })),
  };
}

/** Sends only what differs from `budget` and `storedLines`, so that another phone's edits survive. */
export async function saveBudgetChanges(
  mutate: Mutate,
  budget: Budget,
  storedLines: readonly BudgetLine[],
  { lines, ...schedule }: BudgetValues,
): Promise<void> {
  const scheduleChanges = pickChangedFields(budget, schedule);
  if (hasFields(scheduleChanges)) {
    await mutate('updateBudget', { id: budget.id, ...scheduleChanges });
  }

  // A name matches before an id does, so that no rename collides with a name that is still in use.
  const renamableLines = storedLines.filter(
    stored => !lines.some(line => isSameCategory(line.category, stored.category)),
  );
  const matches = lines.map(({ lineId, ...fields }) => ({
    fields,
    storedLine:
      storedLines.find(stored => isSameCategory(stored.category, fields.category)) ??
      renamableLines.find(stored => stored.id === lineId),
  }));

  for (const { id } of storedLines) {
    if (!matches.some(match => match.storedLine?.id === id)) {
      await mutate('deleteBudgetLine', { id });
    }
  }
  for (const { fields, storedLine } of matches) {
    if (storedLine && storedLine.category !== fields.category) {
      await mutate('updateBudgetLine', {
        id: storedLine.id,
        ...pickChangedFields(storedLine, fields),
      });
    } else if (storedLine?.limitCents !== fields.limitCents) {
      await mutate('setBudgetLine', { id: createId(), budgetId: budget.id, ...fields });
    }
  }
}

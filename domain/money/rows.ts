import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idListSchema,
  idSchema,
  noteSchema,
  rowKeyFields,
} from '../core/fields';
import { MAX_TITLE_LENGTH } from '../core/limits';
import { amountCentsSchema } from './amount';

export const DEFAULT_CATEGORY = 'Other';

/** Free text. An empty category becomes `DEFAULT_CATEGORY`. */
export const categorySchema = createTextSchema(MAX_TITLE_LENGTH).overwrite(
  category => category || DEFAULT_CATEGORY,
);

/** The fields that a person edits. */
export const transactionFields = {
  amountCents: amountCentsSchema,
  category: categorySchema,
  date: dateSchema,
  note: noteSchema,
  sharedWith: idListSchema,
  paidBy: idSchema,
};

export const transactionSchema = z.object({
  ...rowKeyFields,
  ...transactionFields,
  /** A trip's transaction has none, so that it counts once. */
  budgetId: idSchema.nullable(),
  tripId: idSchema.nullable(),
  createdBy: idSchema,
});
export type Transaction = z.output<typeof transactionSchema>;

export const moneyRowSchemas = { transactions: transactionSchema };

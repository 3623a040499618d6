import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idListSchema,
  idSchema,
  noteSchema,
  rowKeyFields,
  titleSchema,
} from '../core/fields';
import { MAX_ID_LIST_LENGTH, MAX_TITLE_LENGTH } from '../core/limits';
import { amountCentsSchema } from './amount';

export const DEFAULT_CATEGORY = 'Other';

/** Free text. An empty category becomes `DEFAULT_CATEGORY`. */
export const categorySchema = createTextSchema(MAX_TITLE_LENGTH).overwrite(
  category => category || DEFAULT_CATEGORY,
);

export const MONEY_SCOPES = ['household', 'personal'] as const;
export const scopeSchema = z.enum(MONEY_SCOPES);
export type MoneyScope = z.output<typeof scopeSchema>;

export const BUDGET_PERIODS = ['week', 'fortnight', 'month'] as const;
export const MAX_BUDGET_LINE_COUNT = 50;

export const budgetFields = {
  period: z.enum(BUDGET_PERIODS),
  /** A pay day. Fortnights start a multiple of 14 days from it. */
  anchorDate: dateSchema,
};

const budgetSchema = z.object({
  ...rowKeyFields,
  ...budgetFields,
  scope: scopeSchema,
  ownerId: idSchema,
});
export type Budget = z.output<typeof budgetSchema>;

export const budgetLineFields = { category: titleSchema, limitCents: amountCentsSchema };

const budgetLineSchema = z.object({
  ...rowKeyFields,
  ...budgetLineFields,
  budgetId: idSchema,
  /** Spending under these names still counts toward the line, so a rename rewrites no transaction. */
  formerCategories: z.array(titleSchema),
});
export type BudgetLine = z.output<typeof budgetLineSchema>;

export const shareCentsSchema = z.array(amountCentsSchema).max(MAX_ID_LIST_LENGTH);

/** The fields that a person edits. */
export const transactionFields = {
  amountCents: amountCentsSchema,
  category: categorySchema,
  date: dateSchema,
  note: noteSchema,
  /** The participants, who each bear a share. The payer bears one only if listed. */
  sharedWith: idListSchema,
  paidBy: idSchema,
};

export const transactionSchema = z.object({
  ...rowKeyFields,
  ...transactionFields,
  /** The share of the participant at the same index of `sharedWith`. */
  shareCents: shareCentsSchema,
  /** A trip's transaction has none, so that it counts once. */
  budgetId: idSchema.nullable(),
  tripId: idSchema.nullable(),
  createdBy: idSchema,
});
export type Transaction = z.output<typeof transactionSchema>;

export const repaymentFields = {
  amountCents: amountCentsSchema,
  date: dateSchema,
  note: noteSchema,
};

const repaymentSchema = z.object({
  ...rowKeyFields,
  ...repaymentFields,
  paidBy: idSchema,
  paidTo: idSchema,
  createdBy: idSchema,
});
export type Repayment = z.output<typeof repaymentSchema>;

export const savingsGoalFields = {
  name: titleSchema,
  targetCents: amountCentsSchema,
  targetDate: dateSchema.nullable(),
};

const savingsGoalSchema = z.object({
  ...rowKeyFields,
  ...savingsGoalFields,
  scope: scopeSchema,
  ownerId: idSchema,
  /** Contributions less withdrawals. Withdrawals on two offline phones can make it negative. */
  savedCents: z.int(),
});
export type SavingsGoal = z.output<typeof savingsGoalSchema>;

export const contributionFields = {
  amountCents: amountCentsSchema,
  isWithdrawal: z.boolean(),
  date: dateSchema,
  note: noteSchema,
};

const savingsContributionSchema = z.object({
  ...rowKeyFields,
  ...contributionFields,
  goalId: idSchema,
  createdBy: idSchema,
});
export type SavingsContribution = z.output<typeof savingsContributionSchema>;

export const moneyRowSchemas = {
  budgets: budgetSchema,
  budgetLines: budgetLineSchema,
  transactions: transactionSchema,
  repayments: repaymentSchema,
  savingsGoals: savingsGoalSchema,
  savingsContributions: savingsContributionSchema,
};

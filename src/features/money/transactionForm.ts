import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { pickChangedFields } from '../../../domain/core/changedFields';
import { idSchema } from '../../../domain/core/fields';
import { describeRule, getValidationRule } from '../../../domain/core/validation';
import { amountTextSchema, optionalAmountTextSchema, sumCents } from '../../../domain/money/amount';
import { isSharedCost } from '../../../domain/money/permissions';
import { transactionFields, type Transaction } from '../../../domain/money/rows';
import { calculateEqualShares, getShareCents, hasEqualShares } from '../../../domain/money/shares';
import { formatAmountText } from '../../components';
import type { MoneyViewer } from './hooks/useMoneyViewer';

export const SPLIT_METHODS = ['equalShares', 'exactShares'] as const;

const fieldsSchema = z.object({
  ...transactionFields,
  amountCents: amountTextSchema,
  budgetId: idSchema.nullable(),
  isShared: z.boolean(),
  splitMethod: z.enum(SPLIT_METHODS),
  /** Exact shares as typed, by person id. Only those of participants are validated. */
  shareTexts: z.record(z.string(), z.string()),
});
type ParsedFields = z.output<typeof fieldsSchema>;

export type TransactionValues = Omit<Transaction, 'id' | 'householdId' | 'tripId' | 'createdBy'>;

function parseExactShares(
  { amountCents, sharedWith, shareTexts }: ParsedFields,
  context: z.RefinementCtx,
): number[] {
  const shareCents = sharedWith.map(personId => {
    const result = optionalAmountTextSchema.safeParse(shareTexts[personId] ?? '');
    for (const issue of result.error?.issues ?? []) {
      context.addIssue({
        code: 'custom',
        params: getValidationRule(issue) ?? undefined,
        path: ['shareTexts', personId],
      });
    }
    return result.data ?? 0;
  });
  if (sumCents(shareCents) !== amountCents) {
    const rule = { code: 'shares_mismatch', description: 'shares must sum to amountCents' };
    context.addIssue({ code: 'custom', ...describeRule(rule, 'splitMethod') });
  }
  return shareCents;
}

function toTransactionValues(fields: ParsedFields, context: z.RefinementCtx): TransactionValues {
  const { isShared, splitMethod, shareTexts, ...values } = fields;
  if (!isShared) {
    return { ...values, sharedWith: [], shareCents: [] };
  }
  const shareCents =
    splitMethod === 'exactShares'
      ? parseExactShares(fields, context)
      : calculateEqualShares(values);
  return { ...values, shareCents };
}

export const transactionFormSchema = fieldsSchema
  .refine(
    ({ isShared, sharedWith, paidBy }) => !isShared || sharedWith.some(id => id !== paidBy),
    describeRule(
      { code: 'other_participant_required', description: 'must hold a person other than paidBy' },
      'sharedWith',
    ),
  )
  .transform(toTransactionValues);
export type TransactionFormInput = z.input<typeof transactionFormSchema>;
export type TransactionFormControl = Control<TransactionFormInput, unknown, TransactionValues>;

/** Spending in `budgetId`, or without one a shared cost. */
export function buildNewTransactionInput(
  { personId, persons, today }: MoneyViewer,
  { budgetId = null, category = '', date = today }: Partial<TransactionValues> = {},
): TransactionFormInput {
  return {
    amountCents: '',
    budgetId,
    category,
    date,
    note: '',
    paidBy: personId,
    isShared: budgetId === null,
    sharedWith: [personId],
    splitMethod: 'equalShares',
    shareTexts: Object.fromEntries([...persons.keys()].map(id => [id, ''])),
  };
}

export function buildTransactionInput(
  viewer: MoneyViewer,
  transaction: Transaction,
): TransactionFormInput {
  const defaults = buildNewTransactionInput(viewer);
  const isShared = isSharedCost(transaction);
  const exactShareIds = hasEqualShares(transaction) ? [] : transaction.sharedWith;
  const exactShareTexts = exactShareIds.map(
    id => [id, formatAmountText(getShareCents(transaction, id))] as const,
  );
  return {
    ...transaction,
    amountCents: formatAmountText(transaction.amountCents),
    isShared,
    sharedWith: isShared ? transaction.sharedWith : defaults.sharedWith,
    splitMethod: exactShareIds.length > 0 ? 'exactShares' : 'equalShares',
    shareTexts: { ...defaults.shareTexts, ...Object.fromEntries(exactShareTexts) },
  };
}

/** The amount, participants and shares must agree, so a change to the split sends all three. */
export function pickTransactionChanges(
  transaction: Transaction,
  values: TransactionValues,
): Partial<TransactionValues> {
  const { shareCents, ...changes } = pickChangedFields(transaction, values);
  const { amountCents, sharedWith } = values;
  const changesSplit = [shareCents, changes.sharedWith, changes.paidBy].some(
    value => value !== undefined,
  );
  return changesSplit && sharedWith.length > 0
    ? { ...changes, amountCents, sharedWith, shareCents: values.shareCents }
    : changes;
}

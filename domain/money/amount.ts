import { z } from 'zod';
import { describeRule, type ValidationRule } from '../core/validation';

/** Applies to each input, not to totals. */
export const MAX_AMOUNT_CENTS = 10_000_000;

export const amountCentsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);

const CURRENCY_PREFIX = /^(AUD?|A)?\s*\$\s*|^AUD\s*/i;
const DECIMAL_NUMBER = /^(?=.*\d)[\d,]*(\.[\d,]*)?$/;
const GROUPED_DOLLARS = /^(\d*|[1-9]\d{0,2}(,\d{3})+)$/;

/** Returns the cents, or the rule that `text` breaks. No step uses a fractional number. */
function readAmount(text: string): number | ValidationRule {
  const numberText = text.trim().replace(CURRENCY_PREFIX, '');
  if (numberText === '') {
    return { code: 'amount_required', description: 'must not be empty' };
  }
  if (/^[-−–]/.test(numberText)) {
    return { code: 'amount_negative', description: 'must not be negative' };
  }
  if (!DECIMAL_NUMBER.test(numberText)) {
    return { code: 'amount_not_numeric', description: 'must be a decimal number' };
  }
  const [dollars = '', cents = ''] = numberText.split('.');
  if (!GROUPED_DOLLARS.test(dollars) || cents.includes(',')) {
    return { code: 'amount_misplaced_comma', description: 'must use commas only for thousands' };
  }
  if (cents.length > 2) {
    return { code: 'amount_too_precise', description: 'must have at most two decimal places' };
  }
  const amountCents = Number(dollars.replace(/,/g, '') + cents.padEnd(2, '0'));
  if (amountCents > MAX_AMOUNT_CENTS) {
    return {
      code: 'amount_too_large',
      description: `must not exceed ${MAX_AMOUNT_CENTS} cents`,
      maximum: MAX_AMOUNT_CENTS / 100,
    };
  }
  return amountCents;
}

/** Parses dollars as people type them, such as `$2,480.75`. Returns null for invalid text. */
export function parseAmountCents(text: string): number | null {
  const result = readAmount(text);
  return typeof result === 'number' ? result : null;
}

/** A form field: typed dollars in, cents out. Its error names the cause. */
export const amountTextSchema = z.string().transform((text, context) => {
  const result = readAmount(text);
  if (typeof result === 'number') {
    return result;
  }
  context.issues.push({ code: 'custom', input: text, ...describeRule(result) });
  return z.NEVER;
});

/** Like `amountTextSchema`, but an empty field is zero. */
export const optionalAmountTextSchema = z
  .string()
  .transform(text => text.trim() || '0')
  .pipe(amountTextSchema);

export function sumCents(amountsCents: readonly number[]): number {
  return amountsCents.reduce((sum, amountCents) => sum + amountCents, 0);
}

export function sumAmountCents(rows: readonly { amountCents: number }[]): number {
  return sumCents(rows.map(row => row.amountCents));
}

import type { z } from 'zod';
import { createInvalidInputError, RequestError } from './errors';

/**
 * Schemas carry no message text. A failed refinement has a `code`, which a form translates into
 * the user's words, and a technical `description`, which the API returns.
 */
export interface ValidationRule {
  code: string;
  description: string;
  /** Interpolated into the user's text. */
  maximum?: number;
}

const MAX_QUOTED_VALUE_LENGTH = 40;

/** Builds the second argument of `refine`. `fieldName` is for refinements of an object. */
export function describeRule(
  rule: ValidationRule,
  fieldName?: string,
): { params: ValidationRule; path: string[] } {
  return { params: rule, path: fieldName === undefined ? [] : [fieldName] };
}

export function getValidationRule(
  issue: z.core.$ZodRawIssue | z.core.$ZodIssue,
): ValidationRule | null {
  return issue.code === 'custom' && issue.params ? (issue.params as ValidationRule) : null;
}

function formatIssue(issue: z.core.$ZodIssue): string {
  const fieldName = issue.path.join('.') || 'input';
  const description = getValidationRule(issue)?.description ?? issue.message;
  if (typeof issue.input !== 'string' && typeof issue.input !== 'number') {
    return `${fieldName}: ${description}`;
  }
  return `${fieldName} (${String(issue.input).slice(0, MAX_QUOTED_VALUE_LENGTH)}): ${description}`;
}

/** Returns the normalised input, or throws a 400 error that names the invalid fields. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) {
    const message = result.error.issues.slice(0, 5).map(formatIssue).join('; ');
    throw createInvalidInputError(message);
  }
  return result.data;
}

interface NamedValue {
  name: string;
  value: string;
}

/** For updates, whose input can hold one end of a range while the stored row holds the other. */
export function assertRangeOrder(start: NamedValue, end: NamedValue): void {
  if (end.value < start.value) {
    const message = `${end.name} (${end.value}) must not precede ${start.name} (${start.value})`;
    throw new RequestError(400, 'end_before_start', message);
  }
}

import type { z } from 'zod';
import { getValidationRule } from '../../domain/core/validation';
import { getErrorCode } from '../api/apiErrors';
import { i18n } from '.';
import { NAMESPACES } from './resources';

export function describeErrorCode(code: string, maximum?: number): string {
  return i18n.t(`errors.${code}`, {
    ns: NAMESPACES,
    maximum: maximum?.toLocaleString('en-AU'),
    defaultValue: i18n.t('errors.unexpected'),
  });
}

/** Returns the user's words for any thrown value. */
export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}

/** A zod error map that returns the user's words. */
export function describeValidationIssue(issue: z.core.$ZodRawIssue): string {
  const rule = getValidationRule(issue);
  if (rule !== null) {
    return describeErrorCode(rule.code, rule.maximum);
  }
  return describeErrorCode(
    issue.input === null || issue.input === undefined ? 'required' : 'invalid_input',
  );
}

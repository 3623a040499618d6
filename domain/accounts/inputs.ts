import { z } from 'zod';
import { timezoneSchema, titleSchema } from '../core/fields';
import { describeRule } from '../core/validation';
import { regionSchema } from '../crew/rows';
import { HOUR_MS } from '../dates/durations';

export const SIGN_IN_CODE_LIFETIME_MS = 10 * 60 * 1000;
export const MAX_SIGN_IN_ATTEMPT_COUNT = 5;
export const INVITE_LIFETIME_MS = 48 * HOUR_MS;

const emailFormat = z.email().max(254);

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    email => emailFormat.safeParse(email).success,
    describeRule({ code: 'email_invalid', description: 'must be an email address' }),
  );

/** Removes spaces, and the hyphens and dashes that keyboards and messaging apps substitute. */
export function removeCodeSeparators(code: string): string {
  return code.replace(/[\s\u2010-\u2015-]/g, '');
}

const sixDigitCodeSchema = z
  .string()
  .overwrite(removeCodeSeparators)
  .refine(
    code => /^\d{6}$/.test(code),
    describeRule({ code: 'code_format', description: 'must have six digits' }),
  );

const deviceNameSchema = titleSchema.default('Phone');

export const requestCodeInputSchema = z.object({ email: emailSchema });

export const verifyCodeInputSchema = z.object({
  email: emailSchema,
  code: sixDigitCodeSchema,
  deviceName: deviceNameSchema,
});

export const joinInputSchema = z.object({
  code: sixDigitCodeSchema,
  displayName: titleSchema,
  deviceName: deviceNameSchema,
});

export const createHouseholdInputSchema = z.object({
  name: titleSchema,
  displayName: titleSchema,
  country: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/)
    .default('AU'),
  region: regionSchema.nullable().default(null),
  timezone: timezoneSchema,
});
export type CreateHouseholdInput = z.output<typeof createHouseholdInputSchema>;

export interface SessionCredentials {
  token: string;
  /** `null` until the account creates or joins a household. */
  personId: string | null;
}

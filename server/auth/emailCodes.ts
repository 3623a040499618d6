import { MAX_SIGN_IN_ATTEMPT_COUNT, SIGN_IN_CODE_LIFETIME_MS } from '../../domain/accounts/inputs';
import { RequestError } from '../../domain/core/errors';
import type { ServerDependencies } from '../dependencies';
import { describeErrorForLog } from '../logging';
import type { Mail } from './mailer';
import { enforceRateLimit } from './rateLimits';
import { calculateHash, createSixDigitCode } from './secrets';

function hashEmailCode(email: string, code: string): string {
  return calculateHash(`${email}:${code}`);
}

function buildCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Homeroam code',
    text: [
      `Your Homeroam code is ${code}.`,
      `It works for ${SIGN_IN_CODE_LIFETIME_MS / 60_000} minutes. Don't share it with anyone.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}

export async function sendEmailCode(
  dependencies: ServerDependencies,
  email: string,
  clientAddress: string,
): Promise<void> {
  const { storage, mailer, clock, logger } = dependencies;
  await enforceRateLimit(dependencies, 'codesPerAddress', clientAddress);
  await enforceRateLimit(dependencies, 'codesPerEmail', email);
  await enforceRateLimit(dependencies, 'dailyCodesPerEmail', email);
  const code = createSixDigitCode();
  const expiresAt = new Date(clock.getNow().getTime() + SIGN_IN_CODE_LIFETIME_MS);
  await storage.accounts.saveSignInCode(email, hashEmailCode(email, code), expiresAt);
  try {
    await mailer.sendMail(buildCodeMail(email, code));
  } catch (error) {
    logger.error({ error: describeErrorForLog(error) }, 'sending mail failed');
    throw new RequestError(503, 'mail_unavailable', 'the SMTP server did not accept the message');
  }
}

/** Throws unless `code` is the current code for `email`. A code works once. */
export async function consumeEmailCode(
  { storage, clock }: ServerDependencies,
  email: string,
  code: string,
): Promise<void> {
  const storedCode = await storage.accounts.countSignInAttempt(email);
  if (
    storedCode === null ||
    storedCode.attemptCount > MAX_SIGN_IN_ATTEMPT_COUNT ||
    new Date(storedCode.expiresAt) <= clock.getNow()
  ) {
    throw new RequestError(400, 'code_expired', 'email has no current code; request another');
  }
  if (!(await storage.accounts.deleteSignInCode(email, hashEmailCode(email, code)))) {
    throw new RequestError(400, 'code_incorrect', 'code does not match the one sent to email');
  }
}

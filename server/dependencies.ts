import type { Logger } from 'pino';
import type { Plan } from '../domain/subscription/status';
import type { Mailer } from './auth/mailer';
import type { ReceiptVerifier } from './billing/receiptVerifier';
import type { ServerStorage } from './storage';

/** An entry point constructs these and passes them to `startServer`. */
export interface ServerDependencies {
  storage: ServerStorage;
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier;
  clock: { getNow: () => Date };
  logger: Logger;
  plan: Plan;
  /** The number of reverse proxies that append to `X-Forwarded-For`. */
  trustedProxyCount: number;
}

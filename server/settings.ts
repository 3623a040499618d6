import { z } from 'zod';

const databaseSettingsSchema = z.object({ DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//) });

const serverSettingsSchema = databaseSettingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  PLAN_PRICE_CENTS: z.coerce.number().int().min(0).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

/** The message names each invalid setting but not its value, which can hold a password. */
function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const values = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return name in values
      ? `Setting ${name} is invalid: ${issue.message}`
      : `Setting ${name} is missing`;
  });
  throw new Error(problems.join('\n'));
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseSettings(databaseSettingsSchema, environment).DATABASE_URL;
}

export function readServerSettings(
  environment: NodeJS.ProcessEnv,
): z.output<typeof serverSettingsSchema> {
  return parseSettings(serverSettingsSchema, environment);
}

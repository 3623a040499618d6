interface LoggedError {
  name: string;
  code?: unknown;
  stackFrames?: string[];
}

/** Omits the message and details, in which PostgreSQL and SMTP servers quote personal data. */
export function describeErrorForLog(error: unknown): LoggedError {
  if (!(error instanceof Error)) {
    return { name: typeof error };
  }
  return {
    name: error.name,
    code: 'code' in error ? error.code : undefined,
    stackFrames: error.stack
      ?.split('\n')
      .filter(line => line.startsWith('    at '))
      .map(line => line.trim()),
  };
}

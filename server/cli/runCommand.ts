function getErrorMessage(error: unknown): string {
  // Node reports a refused connection to a host with several addresses as an AggregateError.
  if (error instanceof AggregateError) {
    return error.errors.map(getErrorMessage).join('\n');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Runs a process's main function. A failure prints its message and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exit(1);
  });
}

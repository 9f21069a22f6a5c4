/** Failure reporting shared by the entry points: one plain message and exit code 1. */

/** Makes Nest reject with a startup error instead of printing its stack and aborting. */
export const STARTUP_OPTIONS = { abortOnError: false, logger: false } as const;

function getFailureReason(error: unknown): string {
  // A refused connection to a host with several addresses has no message of its own.
  if (error instanceof AggregateError) return error.errors.map(getFailureReason).join('\n');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}\n${getFailureReason(error.cause)}` : error.message;
}

export function runCommand(failureMessage: string, command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(`${failureMessage}:\n${getFailureReason(error)}`);
    process.exit(1);
  });
}

/** Reports a start-up failure as one line on stderr and exits with status 1. */
export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
  try {
    await start();
  } catch (error) {
    console.error(formatErrorMessage(error));
    process.exit(1);
  }
}

function formatErrorMessage(error: unknown): string {
  // A connection to a host with several addresses fails with an empty top-level message.
  if (error instanceof AggregateError) return error.errors.map(formatErrorMessage).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message} (${formatErrorMessage(error.cause)})` : error.message;
}

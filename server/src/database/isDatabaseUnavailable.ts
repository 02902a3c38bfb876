const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOENT',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

// Connection failure, exhausted resources, shutdown or timeout, a database that refuses
// connections or is missing during a restore, and a read-only standby after a failover.
const SQLSTATE_PATTERN = /^(08...|53...|57...|55000|3D000|25006|25P03)$/;

// node-postgres gives these errors no code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered a connection error)/;

/** Whether `error`, or one of its causes, is an outage that a later retry can survive. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    NETWORK_ERROR_CODES.has(code) ||
    SQLSTATE_PATTERN.test(code) ||
    DRIVER_MESSAGE_PATTERN.test(error.message) ||
    isDatabaseUnavailable(error.cause)
  );
}

const NETWORK_CODES = new Set([
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
]);

/** SQLSTATEs: connection lost, server starting or stopping, no free slot, session timed out. */
const OUTAGE_STATES = /^(08(?!P01)...|57P0.|53300|25P03)$/;

/** `pg` gives its own connection errors no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Client (has encountered a connection error|was closed) and is not queryable|Cannot use a pool after calling end)/;

/** Whether a query failed because the database is away, so that the same request may work later. */
export function isDatabaseUnreachable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = "", syscall } = error as NodeJS.ErrnoException;
  const socketFileMissing = code === "ENOENT" && syscall === "connect";
  return (
    socketFileMissing ||
    NETWORK_CODES.has(code) ||
    OUTAGE_STATES.test(code) ||
    DRIVER_MESSAGES.test(error.message) ||
    isDatabaseUnreachable(error.cause)
  );
}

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

/** SQLSTATEs: connection lost, server starting or stopping, no disk, memory or slot, disk fault, session timed out, read-only. */
const OUTAGE_STATES = /^(08(?!P01)...|57P0.|53...|58...|25P03|25006)$/;

/** `pg` gives its own connection errors no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Client (has encountered a connection error|was closed) and is not queryable|Cannot use a pool after calling end)/;

/** The embedded database cannot work for now. Its message is the whole report. */
export class DatabaseAway extends Error {
  constructor(message = "The embedded database has stopped.") {
    super(message);
  }
}

/** Whether a query failed because the database is away or can store nothing, so that the same request may work later. */
export function isDatabaseUnreachable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = "", syscall } = error as NodeJS.ErrnoException;
  const socketFileMissing = code === "ENOENT" && syscall === "connect";
  return (
    error instanceof DatabaseAway ||
    socketFileMissing ||
    NETWORK_CODES.has(code) ||
    OUTAGE_STATES.test(code) ||
    DRIVER_MESSAGES.test(error.message) ||
    isDatabaseUnreachable(error.cause)
  );
}

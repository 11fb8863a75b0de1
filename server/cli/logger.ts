import pino, { type Logger } from "pino";

/** JSON lines on standard error, which leaves standard output to what is meant for a person. */
export function createLogger(level: string): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime },
    // A log on a full disk must not end the server, nor fill its memory.
    pino
      .destination({ fd: 2, sync: true, maxLength: 1024 * 1024 })
      .on("error", () => {}),
  );
}

import pino, { type Logger } from "pino";

/** JSON lines on standard error, which leaves standard output to what is meant for a person. */
export function createLogger(level: string): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime },
    pino.destination({ fd: 2, sync: true }),
  );
}

import type { Logger } from "pino";
import { isDatabaseUnreachable } from "../db/unreachable";
import { Failure } from "../failure";

/** What a requester is told about an error. Faults of ours are logged, and their details kept back. */
export function asFailure(error: unknown, logger: Logger): Failure {
  if (error instanceof Failure) return error;
  if (isDatabaseUnreachable(error)) return new Failure("unavailable");
  logger.error({ err: error }, "Unexpected error");
  return new Failure("internal");
}

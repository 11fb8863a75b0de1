import type { ErrorRequestHandler } from "express";
import { RateLimited } from "../accounts/rate-limits";
import { Failure, invalidField } from "../failure";
import { asFailure } from "../workflows/as-failure";
import type { Runtime } from "../workflows/runtime";
import { stampTime } from "./mount-routes";

/** Express and its body parsers give a 4xx status to the errors that are the requester's. */
function refusalByExpress(error: unknown): Failure | undefined {
  const { status = 500, type } = error as { status?: number; type?: string };
  if (error instanceof Failure || status >= 500) return undefined;
  if (status === 413) return new Failure("too_large");
  if (error instanceof URIError)
    return invalidField("path", "is not a valid URL");
  return invalidField(
    "body",
    type === "entity.parse.failed"
      ? "must be a JSON object"
      : "could not be read",
  );
}

export function replyWithFailure(runtime: Runtime): ErrorRequestHandler {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const failure =
      refusalByExpress(error) ??
      asFailure(
        error,
        runtime.logger.child({
          method: request.method,
          route: request.route?.path,
        }),
      );
    if (failure instanceof RateLimited)
      response.setHeader("Retry-After", failure.retryAfterSeconds);
    stampTime(response, runtime).status(failure.status).json(failure.body);
  };
}

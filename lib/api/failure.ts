import type { Translate } from "@/lib/i18n";
import {
  FAILURES,
  type FailureBody,
  type FailureCode,
  type FailureDetails,
} from "@/shared/failures";

/** `unreachable` and `timeout` mean no reply, so the server may or may not have acted. */
export type ApiFailureCode = FailureCode | "unreachable" | "timeout";

export class ApiFailure extends Error {
  constructor(
    readonly code: ApiFailureCode,
    readonly field?: string,
    readonly details: FailureDetails = {},
  ) {
    super(code);
  }
}

/** A write that left the phone and got no reply. */
export class UnansweredWrite extends ApiFailure {}

/** A write was edited after its reply was lost, and the earlier try turns out to have landed. */
export class EarlierTryLanded extends Error {}

export const failureCode = (error: unknown): ApiFailureCode | undefined =>
  error instanceof ApiFailure ? error.code : undefined;

export const failureDetails = (error: unknown): FailureDetails =>
  error instanceof ApiFailure ? error.details : {};

export const gotNoReply = (error: unknown): boolean =>
  failureCode(error) === "unreachable" || failureCode(error) === "timeout";

/** Undefined when no reply came. */
export function failureStatus(error: unknown): number | undefined {
  const code = failureCode(error);
  return code && code in FAILURES
    ? FAILURES[code as FailureCode][0]
    : undefined;
}

/** The server said no, so the same request would fail again. */
export const wasRefused = (error: unknown): boolean =>
  (failureStatus(error) ?? 500) < 500 && failureCode(error) !== "rate_limited";

/** A reply without one of our codes comes from a proxy, or from a newer server. */
export function failureOfReply(status: number, body: unknown): ApiFailure {
  const reply = (body ?? {}) as Partial<FailureBody>;
  if (reply.code && reply.code in FAILURES)
    return new ApiFailure(reply.code, reply.field, reply);
  if (status === 413) return new ApiFailure("too_large");
  return new ApiFailure(reply.code ? "internal" : "unreachable");
}

export function failureText(error: unknown, t: Translate): string {
  if (error instanceof EarlierTryLanded) return t("common.write.earlierTry");
  const text = t(`errors.${failureCode(error) ?? "unexpected"}`);
  return error instanceof UnansweredWrite
    ? `${text} ${t("common.write.unanswered")}`
    : text;
}

import type { Translate } from "@/lib/i18n";
import { FAILURES, type FailureCode } from "@/shared/failures";

/** `unreachable` and `timeout` mean no reply, so the server may or may not have acted. */
export type ApiFailureCode = FailureCode | "unreachable" | "timeout";

export class ApiFailure extends Error {
  constructor(
    readonly code: ApiFailureCode,
    readonly field?: string,
  ) {
    super(code);
  }
}

export const failureCode = (error: unknown): ApiFailureCode | undefined =>
  error instanceof ApiFailure ? error.code : undefined;

export const gotNoReply = (error: unknown): boolean =>
  failureCode(error) === "unreachable" || failureCode(error) === "timeout";

/** A reply without one of our codes comes from a proxy, or from a newer server. */
export function failureOfReply(status: number, body: unknown): ApiFailure {
  const { code, field } = (body ?? {}) as { code?: string; field?: string };
  if (code && code in FAILURES)
    return new ApiFailure(code as FailureCode, field);
  if (status === 413) return new ApiFailure("too_large");
  return new ApiFailure(code ? "internal" : "unreachable");
}

export const failureText = (error: unknown, t: Translate): string =>
  t(`errors.${failureCode(error) ?? "unexpected"}`);

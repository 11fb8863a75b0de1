import { useLayoutEffect } from "react";
import { failureText } from "@/lib/api/failure";
import { markFailureShown } from "@/lib/writes/unshown-failures";
import { useT } from "./use-language";

/** For a component that shows a write's failure in its own way, so that `FailureHost` does not repeat it. */
export function useFailureShown(error: unknown): void {
  useLayoutEffect(() => markFailureShown(error), [error]);
}

/** The words for a failure that the calling component shows. */
export function useFailureText(error: unknown): string | undefined {
  const t = useT();
  useFailureShown(error);
  return error ? failureText(error, t) : undefined;
}

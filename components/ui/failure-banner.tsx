import type { ReactElement } from "react";
import { useT } from "@/hooks/use-language";
import { failureText } from "@/lib/api/failure";
import { Banner } from "./banner";

/** Says why a request failed, and draws nothing while none has. */
export function FailureBanner({
  error,
}: {
  error: unknown;
}): ReactElement | null {
  const t = useT();
  return error ? <Banner tone="bad" message={failureText(error, t)} /> : null;
}

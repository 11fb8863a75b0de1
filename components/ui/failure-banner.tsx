import type { ReactElement } from "react";
import { useFailureText } from "@/hooks/use-failure";
import { Banner } from "./banner";

/** Says why a request failed, and draws nothing while none has. */
export function FailureBanner({
  error,
}: {
  error: unknown;
}): ReactElement | null {
  const message = useFailureText(error);
  return message ? <Banner tone="bad" message={message} /> : null;
}

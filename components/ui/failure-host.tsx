import type { ReactElement } from "react";
import { useT } from "@/hooks/use-language";
import { failureCode, failureText, wasRefused } from "@/lib/api/failure";
import {
  markFailureShown,
  useUnshownFailure,
} from "@/lib/writes/unshown-failures";
import { Banner } from "./banner";
import { Button } from "./button";
import { Sheet } from "./sheet";

/** Shows a failure whose own button or sheet has gone, until it is dismissed. */
export function FailureHost(): ReactElement | null {
  const t = useT();
  const error = useUnshownFailure((state) => state.error);
  // Sign-in explains a session that has ended.
  if (!error || failureCode(error) === "unauthenticated") return null;
  const dismiss = () => markFailureShown(error);
  return (
    <Sheet
      title={t(
        wasRefused(error) ? "common.write.refused" : "common.write.unconfirmed",
      )}
      onClose={dismiss}
      footer={<Button label={t("common.dismiss")} onPress={dismiss} />}
    >
      <Banner tone="bad" message={failureText(error, t)} />
    </Sheet>
  );
}

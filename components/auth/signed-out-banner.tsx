import { useEffect, useState, type ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { useT } from "@/hooks/use-language";
import {
  readUnansweredChange,
  type AccountChange,
} from "@/lib/session/unanswered-change";

/** Says why the server ended the last session. */
export function SignedOutBanner(): ReactElement | null {
  const t = useT();
  const [cause, setCause] = useState<AccountChange | "unknown">();
  useEffect(() => {
    void readUnansweredChange()
      .catch(() => null)
      .then((change) => setCause(change ?? "unknown"));
  }, []);
  return cause ? <Banner message={t(`auth.signedOut.${cause}`)} /> : null;
}

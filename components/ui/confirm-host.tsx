import type { ReactElement } from "react";
import { useT } from "@/hooks/use-language";
import { useQuestionStore } from "@/lib/device/ask";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Sheet } from "./sheet";

/** Shows the question that `askToConfirm` put, where the platform has no alert of its own. */
export function ConfirmHost(): ReactElement | null {
  const t = useT();
  const open = useQuestionStore((state) => state.open);
  if (!open) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } =
    open;
  return (
    <Sheet
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button
            label={confirmLabel}
            tone={destructive ? "bad" : "brand"}
            onPress={() => answer(true)}
          />
          <Button
            label={cancelLabel ?? t("common.notNow")}
            variant="plain"
            tone="neutral"
            onPress={() => answer(false)}
          />
        </>
      }
    >
      {message ? <AppText muted>{message}</AppText> : null}
    </Sheet>
  );
}

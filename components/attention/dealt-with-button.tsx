import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { useT } from "@/hooks/use-language";
import { markDealtWith } from "@/lib/data/diary";
import { askToConfirm } from "@/lib/device/ask";
import { useWrite } from "@/lib/writes";
import type { AttentionItem } from "@/shared/contract";
import { isOpen } from "@/shared/statuses";

export function DealtWithButton({
  item: { booking, concerns },
  half,
}: {
  item: AttentionItem;
  half?: boolean;
}): ReactElement {
  const t = useT();
  const { mutate, isPending } = useWrite(markDealtWith);
  const label = t("diary.attention.dealtWith");

  async function mark(): Promise<void> {
    // A slip would hide a customer who is still waiting.
    const agreed =
      !isOpen(booking.status) ||
      (await askToConfirm({
        title: t("diary.attention.ask"),
        message: t("diary.attention.askHint"),
        confirmLabel: label,
      }));
    if (agreed) mutate({ id: booking.id, concerns });
  }

  return (
    <Button
      label={label}
      variant="outlined"
      tone="neutral"
      compact
      half={half}
      loading={isPending}
      onPress={mark}
    />
  );
}

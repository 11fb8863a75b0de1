import type { ReactElement } from "react";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { RowContent } from "@/components/ui/row-content";
import { STATUS_TONES, type Tone } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import type { Booking, HistoryEntry } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import type { OfferOutcome } from "@/shared/vocabulary";

export const OFFER_TONES: Record<OfferOutcome, Tone> = {
  accepted: "good",
  declined: "bad",
  lapsed: "caution",
  withdrawn: "neutral",
  closed: "neutral",
};

export function HistoryList({
  entries,
  booking,
}: {
  entries: HistoryEntry[];
  booking: Booking;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);

  function look({
    kind,
    status = "requested",
    outcome = "closed",
    person,
    by,
    distanceKm,
  }: HistoryEntry) {
    const name = person ? formats.personName(person) : "";
    if (kind === "offer_made") {
      const detail =
        distanceKm === undefined ? "" : formats.distance(distanceKm);
      return {
        icon: "send-outline",
        tone: "info",
        title: t("operator.history.offered", { name }),
        detail,
      } as const;
    }
    if (kind === "offer_ended")
      return {
        icon: "reply-outline",
        tone: OFFER_TONES[outcome],
        title: t(`operator.history.${outcome}`, { name }),
        detail: "",
      } as const;
    const detail = name || (by === "system" ? "" : t(`common.roles.${by}`));
    return {
      icon: "flag-outline",
      tone: STATUS_TONES[status],
      title: t(`common.status.${status}`),
      detail,
    } as const;
  }

  return (
    <Card testID="booking-history">
      {entries.map((entry, index) => {
        const { icon, tone, title, detail } = look(entry);
        return (
          <RowContent
            key={index}
            leading={<IconTile icon={icon} tone={tone} size={32} />}
            title={title}
            caption={[formats.dayAndTime(entry.at, booking, now), detail]
              .filter(Boolean)
              .join(" · ")}
          />
        );
      })}
    </Card>
  );
}

import { useEffect, useState, type ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { useT } from "@/hooks/use-language";
import { dispatchConfirm, useDrafts } from "@/lib/booking/drafts";
import type { Booking } from "@/shared/contract";
import { isOpen } from "@/shared/statuses";

/** Ends a Confirm, now that its booking has been seen, and says so if its reply was lost. */
export function ConfirmOutcome({
  booking: { serviceTypeId, reference, status },
}: {
  booking: Booking;
}): ReactElement | null {
  const t = useT();
  const unseen = useDrafts(({ confirms }) => {
    const state = confirms[serviceTypeId];
    return state?.phase === "booked" && state.reference === reference
      ? state.outcome
      : undefined;
  });
  const [outcome, setOutcome] = useState(unseen);
  if (unseen && unseen !== outcome) setOutcome(unseen);

  useEffect(() => {
    if (unseen) dispatchConfirm(serviceTypeId, { type: "dismissed" });
  }, [unseen, serviceTypeId]);

  if (!outcome || outcome === "answered") return null;
  if (outcome === "recovered" && !isOpen(status)) return null;
  return (
    <Banner
      tone={outcome === "editsLost" ? "caution" : "good"}
      title={t("booking.wentThrough")}
      message={t(`booking.doubt.${outcome}`)}
    />
  );
}

import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { useBooking } from "@/hooks/use-bookings";
import { useT } from "@/hooks/use-language";

/** Why this booking took the place of another. */
export function ReplacementNote({
  replacesId,
}: {
  replacesId: string;
}): ReactElement | null {
  const t = useT();
  const { cancelCause, cancelReason } = useBooking(replacesId).data ?? {};
  if (cancelCause !== "provider_dropped" && cancelCause !== "rescheduled")
    return null;
  const reason = cancelReason
    ? `\n${t("status.reasonGiven", { reason: cancelReason })}`
    : "";
  return (
    <Banner
      icon="swap-horizontal"
      title={t(`status.ended.${cancelCause}`)}
      message={t("status.carriedOver") + reason}
    />
  );
}

import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { useBooking } from "@/lib/data/bookings";
import { useT } from "@/hooks/use-language";
import { whyCancelled } from "@/lib/booking/cancel-cause";

/** Why this booking took the place of another. */
export function ReplacementNote({
  replacesId,
}: {
  replacesId: string;
}): ReactElement | null {
  const t = useT();
  const replaced = useBooking(replacesId).data;
  const cause = replaced && whyCancelled(replaced);
  if (!replaced || !cause) return null;
  const reason = replaced.cancelReason
    ? `\n${t("status.reasonGiven", { reason: replaced.cancelReason })}`
    : "";
  return (
    <Banner
      icon="swap-horizontal"
      title={t(`status.ended.${cause}`)}
      message={t("status.carriedOver") + reason}
    />
  );
}

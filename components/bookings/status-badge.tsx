import type { ReactElement } from "react";
import { Badge } from "@/components/ui/badge";
import { STATUS_TONES } from "@/constants/theme";
import { useHoursAnswered } from "@/hooks/booking/use-hours-answered";
import { useT } from "@/hooks/use-language";
import { waitingKind } from "@/lib/booking/waiting-kind";
import type { Booking } from "@/shared/contract";

type Props = {
  booking: Pick<
    Booking,
    "status" | "late" | "replacedById" | "scheduledFor" | "reserved"
  >;
};

function MainBadge({ booking }: Props): ReactElement {
  const t = useT();
  const waiting = waitingKind(booking, useHoursAnswered());
  if (booking.replacedById)
    return <Badge label={t("common.replaced")} tone="neutral" />;
  return (
    <Badge
      label={t(
        waiting ? `status.${waiting}.badge` : `common.status.${booking.status}`,
      )}
      tone={waiting === "reserved" ? "brand" : STATUS_TONES[booking.status]}
    />
  );
}

/** The status, and Late beside it. Put it in a `Row`. */
export function StatusBadge({ booking }: Props): ReactElement {
  const t = useT();
  return (
    <>
      <MainBadge booking={booking} />
      {booking.late && (
        <Badge label={t("common.late")} tone="bad" icon="clock-alert-outline" />
      )}
    </>
  );
}

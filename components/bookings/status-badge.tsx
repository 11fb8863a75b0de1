import type { ReactElement } from "react";
import { Badge } from "@/components/ui/badge";
import { STATUS_TONES } from "@/constants/theme";
import { useT } from "@/hooks/use-language";
import type { Booking } from "@/shared/contract";

type Props = { booking: Pick<Booking, "status" | "late" | "replacedById"> };

/** The status, and Late beside it. Put it in a `Row`. */
export function StatusBadge({ booking }: Props): ReactElement {
  const t = useT();
  return (
    <>
      {booking.replacedById ? (
        <Badge label={t("common.replaced")} tone="neutral" />
      ) : (
        <Badge
          label={t(`common.status.${booking.status}`)}
          tone={STATUS_TONES[booking.status]}
        />
      )}
      {booking.late && (
        <Badge label={t("common.late")} tone="bad" icon="clock-alert-outline" />
      )}
    </>
  );
}

import { useState, type ReactElement } from "react";
import { CancelWithReasonSheet } from "@/components/bookings/cancel-with-reason-sheet";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { eraseCaller } from "@/lib/data/callers";
import { askToConfirm } from "@/lib/device/ask";
import { useWrite } from "@/lib/writes";
import type { Booking } from "@/shared/contract";
import { isOpen } from "@/shared/statuses";

const QUIET = { variant: "plain", tone: "bad", compact: true } as const;

/** Cancel an open booking, or erase the caller of one that has ended. */
export function EndingActions({ booking }: { booking: Booking }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const erase = useWrite(eraseCaller);
  const [cancelling, setCancelling] = useState(false);
  const caller =
    booking.byPhone && booking.customer?.name ? booking.customer : undefined;

  async function askToErase(name: string): Promise<void> {
    const agreed = await askToConfirm({
      title: t("diary.caller.askErase", { name }),
      message: t("diary.caller.eraseHint"),
      confirmLabel: t("diary.caller.erase"),
      destructive: true,
    });
    if (agreed) erase.mutate(booking.customerId);
  }

  return (
    <>
      <FailureBanner error={erase.error} />
      {isOpen(booking.status) ? (
        <Button
          {...QUIET}
          label={t("operator.bookings.cancel")}
          onPress={() => setCancelling(true)}
        />
      ) : (
        caller && (
          <Button
            {...QUIET}
            label={t("diary.caller.erase")}
            loading={erase.isPending}
            onPress={() => askToErase(formats.personName(caller))}
          />
        )
      )}
      {cancelling && (
        <CancelWithReasonSheet
          booking={booking}
          by="operator"
          onClose={() => setCancelling(false)}
        />
      )}
    </>
  );
}

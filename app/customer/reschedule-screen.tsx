import type { ReactElement } from "react";
import { MoveBooking } from "@/components/schedule/move-booking";
import { useOpenStatus } from "@/hooks/booking/use-open-status";
import type { ScreenProps } from "@/lib/navigation/screens";

export function RescheduleScreen({
  route: { params },
}: ScreenProps<"Reschedule">): ReactElement {
  return (
    <MoveBooking
      bookingId={params.bookingId}
      suggested={Date.parse(params.at ?? "") || undefined}
      onOpen={useOpenStatus()}
    />
  );
}

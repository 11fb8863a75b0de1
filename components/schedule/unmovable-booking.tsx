import type { ReactElement } from "react";
import { BookingListCard } from "@/components/bookings/booking-list-card";
import { Banner } from "@/components/ui/banner";
import { EmptyCard } from "@/components/ui/states";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { jobTimeIn } from "@/lib/booking/when";
import { useBooking } from "@/lib/data/bookings";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";

type Props = {
  booking: Booking;
  /** A move that ended in a failure, which may still have landed. */
  failedMove?: Pick<Booking, "scheduledFor">;
  onOpen: (bookingId: string) => void;
};

/** In place of the calendar, once a booking has been replaced or has gone too far to move. */
export function UnmovableBooking({
  booking,
  failedMove,
  onOpen,
}: Props): ReactElement {
  const t = useT();
  const now = useServerNow(MINUTE);
  const liveId = booking.liveId ?? booking.id;
  const live = useBooking(liveId).data;
  const moved = live && jobTimeIn(live) !== jobTimeIn(booking);
  return (
    <>
      {live && failedMove && jobTimeIn(failedMove) !== jobTimeIn(live) && (
        <Banner tone="bad" message={t("booking.move.notApplied")} />
      )}
      {live && <BookingListCard booking={live} now={now} />}
      <EmptyCard
        icon="calendar-lock-outline"
        title={t(
          moved ? "booking.move.movedAlready" : "errors.invalid_transition",
        )}
        action={{
          label: t("status.action.open"),
          onPress: () => onOpen(liveId),
        }}
      />
    </>
  );
}

import type { ReactElement } from "react";
import { ServiceTile } from "@/components/ui/icon-tile";
import { RowContent } from "@/components/ui/row-content";
import { useFormats } from "@/hooks/use-formats";
import { bookingTime } from "@/lib/format/booking-time";
import { joinFacts } from "@/lib/format/facts";
import type { Booking } from "@/shared/contract";

/** A booking's time, over its service and reference. */
export function BookingHeading({
  booking,
  now,
}: {
  booking: Booking;
  now: number;
}): ReactElement {
  const formats = useFormats();
  return (
    <RowContent
      leading={<ServiceTile service={booking.service} size={40} />}
      title={formats.moment(bookingTime(booking), booking, now)}
      caption={joinFacts(
        formats.serviceName(booking.service),
        formats.ltr(`#${booking.reference}`),
      )}
    />
  );
}

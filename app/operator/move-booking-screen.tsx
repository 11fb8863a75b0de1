import type { ReactElement } from "react";
import { MoveBooking } from "@/components/schedule/move-booking";
import type { ScreenProps } from "@/lib/navigation/screens";

/** The details underneath follow the booking to its replacement by themselves. */
export function MoveBookingScreen({
  route,
  navigation,
}: ScreenProps<"MoveBooking">): ReactElement {
  return (
    <MoveBooking
      bookingId={route.params.bookingId}
      onOpen={() => navigation.goBack()}
    />
  );
}

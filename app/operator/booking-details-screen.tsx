import type { ReactElement } from "react";
import { BookingDetails } from "@/components/booking-desk/booking-details";
import { Screen } from "@/components/ui/screen";
import { useT } from "@/hooks/use-language";
import type { ScreenProps } from "@/lib/navigation/screens";

export function BookingDetailsScreen({
  route,
}: ScreenProps<"BookingDetails">): ReactElement {
  const t = useT();
  return (
    <Screen title={t("operator.bookings.title")}>
      <BookingDetails bookingId={route.params.bookingId} />
    </Screen>
  );
}

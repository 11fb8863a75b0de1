import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement } from "react";
import { AssignedProvider } from "@/components/status/assigned-provider";
import { BookingReceipt } from "@/components/status/booking-receipt";
import { LiveTrip } from "@/components/status/live-trip";
import { ReplacementNote } from "@/components/status/replacement-note";
import {
  ChangeActions,
  EndedActions,
} from "@/components/status/status-actions";
import { StatusLead } from "@/components/status/status-lead";
import { StatusTimeline } from "@/components/status/status-timeline";
import { GroupLabel } from "@/components/ui/group-label";
import { ServiceTile } from "@/components/ui/icon-tile";
import { Screen } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { useBooking } from "@/lib/data/bookings";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import type { ScreenProps } from "@/lib/navigation/screens";
import type { Booking } from "@/shared/contract";
import { isBeforeArrival, isOpen } from "@/shared/statuses";

type Props = ScreenProps<"BookingStatus">;

/** A booking that ends while being watched leads on, once: to its replacement, or to Rate. One opened from the past stays put. */
function useFollowEnding(
  booking: Booking | undefined,
  navigation: Props["navigation"],
): void {
  const watching = useRef(false);
  const focused = useIsFocused();
  useEffect(() => {
    if (!booking) return;
    if (isOpen(booking.status)) watching.current = true;
    if (isOpen(booking.status) || !watching.current || !focused) return;
    if (booking.replacedById)
      return navigation.setParams({ bookingId: booking.replacedById });
    watching.current = false;
    if (booking.status === "completed" && !booking.rating)
      navigation.navigate("Rate", { bookingId: booking.id });
  }, [booking, focused, navigation]);
}

function StatusDetails({ booking }: { booking: Booking }): ReactElement {
  const t = useT();
  const { status, address, replacesId } = booking;
  return (
    <>
      {replacesId && status === "requested" && (
        <ReplacementNote replacesId={replacesId} />
      )}
      <StatusLead booking={booking} />
      <AssignedProvider booking={booking} />
      {address && (status === "accepted" || status === "en_route") && (
        <LiveTrip booking={booking} pin={address} />
      )}
      <GroupLabel
        label={t(status === "completed" ? "status.receipt" : "status.details")}
      />
      <BookingReceipt booking={booking} />
      <GroupLabel label={t("status.timeline")} />
      <StatusTimeline booking={booking} />
    </>
  );
}

function actionsFor(booking: Booking): ReactElement | undefined {
  if (isBeforeArrival(booking.status))
    return <ChangeActions key={booking.id} booking={booking} />;
  return isOpen(booking.status) ? undefined : (
    <EndedActions booking={booking} />
  );
}

export function BookingStatusScreen({
  route,
  navigation,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const query = useBooking(route.params.bookingId);
  const booking = query.data;
  useFollowEnding(booking, navigation);

  return (
    <Screen
      title={
        booking ? formats.serviceName(booking.service) : t("status.details")
      }
      action={booking && <ServiceTile service={booking.service} />}
      onRefresh={query.refetch}
      footer={booking && actionsFor(booking)}
    >
      <Loaded query={query}>
        {(loaded) => <StatusDetails key={loaded.id} booking={loaded} />}
      </Loaded>
    </Screen>
  );
}

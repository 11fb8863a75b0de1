import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement } from "react";
import {
  ChangeActions,
  EndedActions,
} from "@/components/status/status-actions";
import { StatusDetails } from "@/components/status/status-details";
import { Banner } from "@/components/ui/banner";
import { ServiceTile } from "@/components/ui/icon-tile";
import { Screen } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { useFailureText } from "@/hooks/use-failure";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useBooking, useCancelBooking } from "@/lib/data/bookings";
import type { ScreenProps } from "@/lib/navigation/screens";
import type { Booking } from "@/shared/contract";
import { isBeforeArrival, isOpen } from "@/shared/statuses";

type Props = ScreenProps<"BookingStatus">;

/** A replaced booking leads to the live one. A job that ends while being watched leads to Rate, once. */
function useFollowEnding(
  booking: Booking | undefined,
  navigation: Props["navigation"],
): void {
  const watching = useRef(false);
  const focused = useIsFocused();
  useEffect(() => {
    if (!booking) return;
    if (isOpen(booking.status)) watching.current = true;
    if (isOpen(booking.status) || !focused) return;
    if (booking.liveId)
      return navigation.setParams({ bookingId: booking.liveId });
    if (watching.current && booking.status === "completed" && !booking.rating)
      navigation.navigate("Rate", { bookingId: booking.id });
    watching.current = false;
  }, [booking, focused, navigation]);
}

export function BookingStatusScreen({
  route,
  navigation,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const query = useBooking(route.params.bookingId);
  // Held here, so that its refusal outlasts the Cancel button.
  const cancel = useCancelBooking();
  const failure = useFailureText(cancel.error);
  const booking = query.data;
  useFollowEnding(booking, navigation);

  function footerFor(shown: Booking): ReactElement | undefined {
    const { status } = shown;
    const onSite = isOpen(status) && !isBeforeArrival(status);
    const tooLate = onSite || status === "completed";
    const refusal =
      failure && status !== "cancelled" ? (
        <Banner
          tone="bad"
          message={tooLate ? t("status.cancel.tooLate") : failure}
        />
      ) : undefined;
    if (onSite) return refusal;
    return (
      <>
        {refusal}
        {isOpen(status) ? (
          <ChangeActions key={shown.id} booking={shown} cancel={cancel} />
        ) : (
          <EndedActions booking={shown} />
        )}
      </>
    );
  }

  return (
    <Screen
      title={
        booking ? formats.serviceName(booking.service) : t("status.details")
      }
      subtitle={
        booking?.reference
          ? t("status.reference", { reference: formats.ltr(booking.reference) })
          : undefined
      }
      action={booking && <ServiceTile service={booking.service} />}
      onRefresh={query.refetch}
      footer={booking && !booking.liveId && footerFor(booking)}
    >
      <Loaded query={query}>
        {(loaded) => <StatusDetails booking={loaded} />}
      </Loaded>
    </Screen>
  );
}

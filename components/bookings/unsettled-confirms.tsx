import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import type { ConfirmState } from "@/lib/booking/confirm-state";
import { dispatchConfirm, useDrafts } from "@/lib/booking/drafts";
import { useBookings } from "@/lib/data/bookings";
import { useServiceTypes } from "@/lib/data/service-types";

type Props = { serviceTypeId: string; state: ConfirmState };

function UnsettledConfirm({
  serviceTypeId,
  state,
}: Props): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const navigation = useNavigation();
  const found = useServiceTypes().data?.find(({ id }) => id === serviceTypeId);
  const open = useBookings("upcoming").items;
  if (state.phase === "idle") return null;
  // One that has ended since has a notice of its own.
  if (
    state.phase === "booked" &&
    !open?.some(({ reference }) => reference === state.reference)
  )
    return null;
  const service = found ? formats.serviceName(found) : t("status.details");
  const booked = state.phase === "booked";
  const whole = booked && state.outcome !== "editsLost";
  const tone = whole ? "good" : "caution";
  const kind = state.phase === "sending" ? "unanswered" : state.phase;

  return (
    <Banner
      tone={tone}
      icon={kind === "unanswered" ? "cloud-question-outline" : undefined}
      title={t(`booking.doubt.${kind}`, { service })}
      message={t(
        kind === "booked"
          ? `booking.doubt.${whole ? "recovered" : "editsLost"}`
          : `booking.doubt.${kind}Hint`,
      )}
    >
      <Button
        compact
        variant="outlined"
        tone={tone}
        label={t(booked ? "status.action.open" : "booking.doubt.openForm")}
        onPress={() =>
          booked
            ? navigation.navigate("BookingStatus", {
                bookingId: state.bookingId,
              })
            : navigation.navigate("Booking", { serviceTypeId })
        }
      />
      {kind !== "unanswered" && (
        <Button
          compact
          variant="plain"
          tone={tone}
          label={t("common.dismiss")}
          onPress={() => dispatchConfirm(serviceTypeId, { type: "dismissed" })}
        />
      )}
    </Banner>
  );
}

/** Every Confirm whose outcome the customer has not seen. */
export function UnsettledConfirms(): ReactElement[] {
  const confirms = useDrafts((drafts) => drafts.confirms);
  return Object.entries(confirms).map(([serviceTypeId, state]) => (
    <UnsettledConfirm
      key={serviceTypeId}
      serviceTypeId={serviceTypeId}
      state={state}
    />
  ));
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { Row } from "@/components/ui/layout";
import { useCancelBooking, useMoveBooking } from "@/lib/data/bookings";
import { useT } from "@/hooks/use-language";
import { useOpenStatus } from "@/hooks/booking/use-open-status";
import { draftAgain } from "@/lib/booking/drafts";
import { askToConfirm } from "@/lib/device/ask";
import type { Booking } from "@/shared/contract";
import { mayCancel, mayReschedule } from "@/shared/statuses";

type Props = { booking: Booking };

/** What the customer can still change before the provider arrives. */
export function ChangeActions({
  booking: { id, status, late },
}: Props): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const cancel = useCancelBooking(id);
  const move = useMoveBooking(id);

  async function askToCancel(): Promise<void> {
    const sure = await askToConfirm({
      title: t("status.cancel.title"),
      message: t("booking.freeToCancel"),
      confirmLabel: t("status.cancel.confirm"),
      cancelLabel: t("status.cancel.keep"),
      destructive: true,
    });
    if (sure) cancel.mutate();
  }

  return (
    <>
      <FailureBanner error={cancel.error ?? move.error} />
      {late && (
        <Button
          label={t("status.action.someoneElse")}
          loading={move.isPending}
          onPress={() => move.mutate(null)}
        />
      )}
      <Row wrap>
        {mayReschedule(status, late) && (
          <Button
            variant="tinted"
            label={t("status.action.reschedule")}
            half
            onPress={() => navigation.navigate("Reschedule", { bookingId: id })}
          />
        )}
        {mayCancel("customer", status) && (
          <Button
            variant="tinted"
            tone="bad"
            label={t("common.cancel")}
            loading={cancel.isPending}
            half
            onPress={askToCancel}
          />
        )}
      </Row>
    </>
  );
}

/** The next step once a booking has ended. */
export function EndedActions({ booking }: Props): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const openStatus = useOpenStatus();
  const { id, replacedById, serviceTypeId } = booking;
  if (replacedById)
    return (
      <Button
        label={t("status.action.openNew")}
        onPress={() => openStatus(replacedById)}
      />
    );

  const unrated = booking.status === "completed" && !booking.rating;
  return (
    <Row wrap>
      <Button
        variant={unrated ? "tinted" : "solid"}
        label={t("status.action.again")}
        half
        onPress={() => {
          draftAgain(booking);
          navigation.navigate("Booking", { serviceTypeId });
        }}
      />
      {unrated && (
        <Button
          label={t("status.action.rate")}
          half
          onPress={() => navigation.navigate("Rate", { bookingId: id })}
        />
      )}
    </Row>
  );
}

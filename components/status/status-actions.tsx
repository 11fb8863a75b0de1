import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { Row } from "@/components/ui/layout";
import { useMoveBooking, type useCancelBooking } from "@/lib/data/bookings";
import { useT } from "@/hooks/use-language";
import { useOpenForm } from "@/hooks/booking/use-open-form";
import { askToConfirm } from "@/lib/device/ask";
import type { Booking } from "@/shared/contract";
import { mayCancel, mayReschedule } from "@/shared/statuses";

type Props = { booking: Booking };

/** What the customer can still change before the provider arrives. */
export function ChangeActions({
  booking: { id, status, late },
  cancel,
}: Props & { cancel: ReturnType<typeof useCancelBooking> }): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const move = useMoveBooking();
  const movable = mayReschedule(status, late);

  async function askToCancel(): Promise<void> {
    const sure = await askToConfirm({
      title: t("status.cancel.title"),
      message: t("booking.freeToCancel"),
      confirmLabel: t("status.cancel.confirm"),
      cancelLabel: t("status.cancel.keep"),
      destructive: true,
    });
    if (sure) cancel.mutate({ id });
  }

  return (
    <>
      <FailureBanner error={move.error} />
      {late && (
        <Button
          label={t("status.action.someoneElse")}
          loading={move.isPending}
          onPress={() => move.mutate({ id, scheduledFor: null })}
        />
      )}
      <Row wrap>
        {movable && (
          <Button
            variant="tinted"
            label={t("status.action.reschedule")}
            half
            onPress={() => navigation.navigate("Reschedule", { bookingId: id })}
          />
        )}
        {mayCancel("customer", status) && (
          <Button
            variant={movable ? "tinted" : "plain"}
            compact={!movable}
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
  const { bookAgain } = useOpenForm();
  const unrated = booking.status === "completed" && !booking.rating;
  return (
    <Row wrap>
      <Button
        variant={unrated || booking.status === "expired" ? "tinted" : "solid"}
        label={t("status.action.again")}
        half
        onPress={() => bookAgain(booking)}
      />
      {unrated && (
        <Button
          label={t("status.action.rate")}
          half
          onPress={() => navigation.navigate("Rate", { bookingId: booking.id })}
        />
      )}
    </Row>
  );
}

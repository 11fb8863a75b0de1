import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { DealtWithButton } from "@/components/attention/dealt-with-button";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { Row } from "@/components/ui/layout";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { findSomeoneElse } from "@/lib/data/operator-bookings";
import { askToConfirm } from "@/lib/device/ask";
import { useWrite } from "@/lib/writes";
import type { AttentionItem, Booking } from "@/shared/contract";
import { isBeforeArrival, isOpen, mayReschedule } from "@/shared/statuses";
import { ProviderChoices } from "./provider-choices";

type Props = {
  booking: Booking;
  attention: AttentionItem | undefined;
  now: number;
};

const ACTION = { variant: "tinted", compact: true, half: true } as const;

/** The ways to get a booking someone. The providers are listed at once if it has nobody, or is in trouble. */
export function RescueActions({
  booking,
  attention,
  now,
}: Props): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const navigation = useNavigation();
  const search = useWrite(findSomeoneElse);
  const [reassigning, setReassigning] = useState(false);
  const { id, provider, status } = booking;
  const canRescue = isBeforeArrival(status);
  const choosing = !provider || attention !== undefined || reassigning;
  const canRebook = !isOpen(status) && Boolean(booking.customer?.phone);
  if (!canRescue && !canRebook && !attention) return null;

  async function searchAgain(name: string): Promise<void> {
    const agreed = await askToConfirm({
      title: t("diary.assign.askElse", { name }),
      message: t("diary.assign.elseHint"),
      confirmLabel: t("diary.assign.someoneElse"),
    });
    if (agreed) search.mutate(id);
  }

  return (
    <>
      {canRescue && choosing && <ProviderChoices booking={booking} now={now} />}
      <FailureBanner error={search.error} />
      <Row wrap>
        {canRescue && !choosing && (
          <Button
            {...ACTION}
            icon="account-switch-outline"
            label={t("diary.assign.reassign")}
            onPress={() => setReassigning(true)}
          />
        )}
        {mayReschedule(status, booking.late) && (
          <Button
            {...ACTION}
            icon="calendar-edit"
            label={t("diary.assign.move")}
            onPress={() =>
              navigation.navigate("MoveBooking", { bookingId: id })
            }
          />
        )}
        {canRescue && provider && (
          <Button
            {...ACTION}
            label={t("diary.assign.someoneElse")}
            loading={search.isPending}
            onPress={() => searchAgain(formats.personName(provider))}
          />
        )}
        {canRebook && (
          <Button
            {...ACTION}
            label={t("diary.caller.again")}
            onPress={() =>
              navigation.navigate("CallerBooking", { againOf: id })
            }
          />
        )}
        {attention && <DealtWithButton item={attention} half />}
      </Row>
    </>
  );
}

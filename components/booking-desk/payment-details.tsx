import type { ReactElement } from "react";
import { PriceLines } from "@/components/bookings/price-lines";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { GroupLabel } from "@/components/ui/group-label";
import { Row } from "@/components/ui/layout";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useBookingHistory } from "@/lib/data/bookings";
import { PAYMENT_TONES } from "@/lib/diary/history-wording";
import { joinFacts } from "@/lib/format/facts";
import { savedCardLabel } from "@/lib/payments/card-label";
import type { Booking } from "@/shared/contract";
import { SettleButton } from "./settle-button";

/** The price, and who settled it and how. */
export function PaymentDetails({
  booking,
  now,
}: {
  booking: Booking;
  now: number;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { paymentStatus, paymentCard } = booking;
  const settled = useBookingHistory(booking.id).data?.find(
    (entry) => entry.paymentStatus === "paid",
  );
  const method =
    paymentCard && settled?.by !== "operator"
      ? savedCardLabel(paymentCard, t)
      : t(
          `diary.paidBy.${settled?.paidBy ?? (settled?.by === "operator" ? "other" : booking.paymentMethod)}`,
        );

  return (
    <>
      <GroupLabel label={t("operator.bookings.payment")} />
      <Card testID="payment">
        <PriceLines
          service={booking.service}
          price={booking}
          couponCode={booking.couponCode}
        />
        <Row wrap spread>
          <AppText>{method}</AppText>
          <Badge
            label={t(`diary.payment.${paymentStatus}`)}
            tone={PAYMENT_TONES[paymentStatus]}
          />
        </Row>
        {settled && (
          <AppText variant="caption" muted>
            {joinFacts(
              settled.person &&
                t("diary.settledBy", {
                  name: formats.personName(settled.person),
                }),
              formats.dayAndTime(settled.at, booking, now),
            )}
          </AppText>
        )}
        {paymentStatus === "unpaid" && (
          <Row wrap>
            <SettleButton booking={booking} />
          </Row>
        )}
      </Card>
    </>
  );
}

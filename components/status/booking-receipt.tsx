import type { ReactElement } from "react";
import { Divider } from "react-native-paper";
import { AddressDetails } from "@/components/address/address-details";
import { PriceLines } from "@/components/bookings/price-lines";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Quote } from "@/components/ui/quote";
import { RowContent } from "@/components/ui/row-content";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { useFirm } from "@/lib/data/installation";
import { bookingTime } from "@/lib/format/booking-time";
import { savedCardLabel } from "@/lib/payments/card-label";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { isOpen } from "@/shared/statuses";

const tile = (icon: IconName) => (
  <IconTile icon={icon} tone="neutral" size={40} />
);

function paymentState({
  status,
  paymentStatus,
  paymentMethod,
  totalMinor,
}: Booking) {
  if (totalMinor === 0) return "nothing";
  if (paymentStatus === "unpaid" && paymentMethod === "cash")
    return "unpaidCash";
  return status === "completed" && paymentStatus === "authorized"
    ? "collecting"
    : paymentStatus;
}

export function BookingReceipt({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const firm = useFirm();
  const { status, paymentMethod, paymentCard, rating } = booking;
  const time = bookingTime(booking);
  const payable = isOpen(status) || status === "completed";

  return (
    <Card testID="receipt">
      {firm.name && (
        <AppText variant="strong">{formats.userText(firm.name)}</AppText>
      )}
      <RowContent
        leading={tile("calendar-clock")}
        title={
          formats.nowSince(booking) ??
          t("common.time.dayAndTime", {
            day: isOpen(status)
              ? formats.day(time, booking, now)
              : formats.at(time, booking, "date"),
            time: formats.time(time, booking),
          })
        }
        caption={formats.zoneNote(time, booking)}
      />
      <AddressDetails booking={booking} />
      {payable && (
        <RowContent
          leading={tile(
            paymentMethod === "cash" ? "cash" : "credit-card-outline",
          )}
          title={
            paymentCard
              ? savedCardLabel(paymentCard, t)
              : t(`common.payBy.${paymentMethod}`)
          }
          caption={t(`status.payment.${paymentState(booking)}`)}
        />
      )}
      {rating && (
        <RowContent
          leading={tile("star")}
          title={t("chat.rate.stars", { stars: rating.stars })}
        />
      )}
      {booking.note ? <Quote folded text={booking.note} /> : null}
      {payable && (
        <>
          <Divider />
          <PriceLines
            service={booking.service}
            price={booking}
            couponCode={booking.couponCode}
          />
        </>
      )}
    </Card>
  );
}

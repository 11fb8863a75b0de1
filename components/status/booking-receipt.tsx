import type { ReactElement } from "react";
import { Divider } from "react-native-paper";
import { PriceLines } from "@/components/bookings/price-lines";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Quote } from "@/components/ui/quote";
import { RowContent } from "@/components/ui/row-content";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { bookingTime } from "@/lib/format/booking-time";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { isOpen } from "@/shared/statuses";

const tile = (icon: IconName) => <IconTile icon={icon} size={36} />;

export function BookingReceipt({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const { address, status, paymentMethod, rating } = booking;
  const time = bookingTime(booking);
  const payable = isOpen(status) || status === "completed";
  const collecting =
    status === "completed" && booking.paymentStatus === "authorized";
  const payment = collecting
    ? "collecting"
    : booking.totalMinor > 0
      ? booking.paymentStatus
      : "nothing";

  return (
    <Card testID="receipt">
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
      {address && (
        <RowContent
          leading={tile("map-marker-outline")}
          title={formats.userText(address.label)}
        />
      )}
      {payable && (
        <RowContent
          leading={tile(
            paymentMethod === "cash" ? "cash" : "credit-card-outline",
          )}
          title={t(`common.payBy.${paymentMethod}`)}
          caption={t(`status.payment.${payment}`)}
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

import type { ReactElement, ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { ServiceTile } from "@/components/ui/icon-tile";
import { Column, Row } from "@/components/ui/layout";
import { serviceTone, SPACE } from "@/constants/theme";
import { useSessionUser } from "@/lib/data/account";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { bookingTime } from "@/lib/format/booking-time";
import type { Booking } from "@/shared/contract";
import { isBeforeArrival, isOpen } from "@/shared/statuses";
import { StatusBadge } from "./status-badge";

type Props = {
  booking: Booking;
  onPress?: (booking: Booking) => void;
  /** The server's time. Given where no heading names the booking's day, it makes the card name the day. */
  now?: number;
  /** More lines at the foot. Buttons only if there is no `onPress`. */
  children?: ReactNode;
};

/** Time, then service, then the other person. */
export function BookingListCard({
  booking,
  onPress,
  now,
  children,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const person =
    useSessionUser()?.role === "customer" ? booking.provider : booking.customer;
  const instant = bookingTime(booking);
  const time =
    now === undefined
      ? formats.time(instant, booking)
      : formats.dayAndTime(instant, booking, now);
  const zoneNote = formats.zoneNote(instant, booking);
  const open = isOpen(booking.status);
  const detail = [
    person && formats.personName(person),
    booking.address && formats.userText(booking.address.label),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <Card
      stripe={serviceTone(booking.service)}
      onPress={onPress && (() => onPress(booking))}
      testID="booking-card"
    >
      <Row gap={SPACE.md}>
        <Column grow gap={2}>
          <AppText variant="strong">
            {formats.nowSince(booking) ?? time}
          </AppText>
          {zoneNote && (
            <AppText variant="caption" tone="info">
              {zoneNote}
            </AppText>
          )}
          <AppText>
            {[
              formats.serviceName(booking.service),
              booking.reference && formats.ltr(`#${booking.reference}`),
            ]
              .filter(Boolean)
              .join(" · ")}
          </AppText>
          {detail ? (
            <AppText variant="caption" muted numberOfLines={1}>
              {detail}
            </AppText>
          ) : null}
        </Column>
        <ServiceTile service={booking.service} />
      </Row>
      <Row wrap spread>
        <Row wrap gap={6}>
          <StatusBadge booking={booking} />
          {booking.expectedAt && isBeforeArrival(booking.status) && (
            <Badge
              tone="caution"
              icon="clock-outline"
              label={t("status.late.badge", {
                time: formats.time(booking.expectedAt, booking),
              })}
            />
          )}
          {booking.unreadMessages > 0 && (
            <Badge
              tone="bad"
              icon="chat-outline"
              label={t("chat.unread", { count: booking.unreadMessages })}
            />
          )}
        </Row>
        {(open || booking.status === "completed") && (
          <AppText variant="row">
            {formats.money(booking.totalMinor, booking.currency)}
          </AppText>
        )}
      </Row>
      {children}
    </Card>
  );
}

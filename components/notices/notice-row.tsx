import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Column, Row } from "@/components/ui/layout";
import { Quote } from "@/components/ui/quote";
import { SPACE } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { useBookings } from "@/lib/data/bookings";
import { markNoticesSeen } from "@/lib/data/notices";
import { bookingTime } from "@/lib/format/booking-time";
import { noticeTitle, otherPartyName } from "@/lib/notices/wording";
import { useSessionStore } from "@/lib/stores/session";
import type { Notice } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { NextStep } from "./next-step";
import { NOTICE_PRESENTATION } from "./notice-kinds";

type Props = {
  notice: Notice;
  /** On the booking's own screen, which names it and is the next step. */
  onBooking: boolean;
};

export function NoticeRow({ notice, onBooking }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const role = useSessionStore(({ user }) => user?.role);
  const { id, kind, bookingId, booking, at } = notice;
  const listed = useBookings("upcoming").items?.find(
    (one) => one.id === bookingId,
  );
  const title = noticeTitle(notice, t, formats, otherPartyName(role, listed));
  const [icon, tone, step] = NOTICE_PRESENTATION[kind];
  // A provider earns credit too, but has no Rewards screen.
  const hasStep = !onBooking && (step !== "rewards" || role === "customer");

  return (
    <Card stripe={tone} style={styles.card} testID="notice">
      <Row gap={SPACE.md} style={styles.top}>
        <IconTile icon={icon} tone={tone} size={36} />
        <Column grow gap={SPACE.sm}>
          <Row gap={0} style={styles.top}>
            <Column grow gap={2} role="status">
              <AppText variant="row">{title}</AppText>
              <AppText variant="caption" muted>
                {booking && !onBooking
                  ? `${formats.serviceName(booking.service)} · ${formats.moment(bookingTime(booking), booking, now)}`
                  : formats.dayAndTime(at, undefined, now)}
              </AppText>
            </Column>
            <Column style={styles.dismiss}>
              <IconButton
                icon="close"
                quiet
                label={`${t("common.dismiss")}: ${title}`}
                onPress={() => markNoticesSeen([id])}
              />
            </Column>
          </Row>
          {booking?.cancelReason ? (
            <Quote text={booking.cancelReason} folded />
          ) : null}
          {hasStep && <NextStep notice={notice} step={step} />}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md, paddingEnd: SPACE.md },
  top: { alignItems: "flex-start" },
  dismiss: { marginVertical: -SPACE.row, marginEnd: -SPACE.sm },
});

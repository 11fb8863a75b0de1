import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { StatusBadge } from "@/components/bookings/status-badge";
import { OtherFreeTimes } from "@/components/schedule/other-free-times";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { Quote } from "@/components/ui/quote";
import { SPACE, STATUS_TONES, type Tone } from "@/constants/theme";
import { useHoursAnswered } from "@/hooks/booking/use-hours-answered";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { statusStory } from "@/lib/booking/status-story";
import { waitingKind } from "@/lib/booking/waiting-kind";
import { countdownText } from "@/lib/format/time";
import type { Booking } from "@/shared/contract";
import { HOUR, MINUTE } from "@/shared/durations";
import type { BookingStatus } from "@/shared/statuses";

const ICONS: Record<BookingStatus, IconName> = {
  requested: "calendar-clock-outline",
  accepted: "account-check-outline",
  en_route: "truck-fast-outline",
  arrived: "map-marker-check-outline",
  in_progress: "tools",
  completed: "check-circle-outline",
  cancelled: "close-circle-outline",
  expired: "timer-sand-complete",
};

function emblemOf(booking: Booking, hoursAnswered: boolean): [IconName, Tone] {
  if (booking.late) return ["clock-alert-outline", "bad"];
  if (booking.replacedById) return ["swap-horizontal", "neutral"];
  if (waitingKind(booking, hoursAnswered) === "reserved")
    return ["calendar-check-outline", "brand"];
  return [ICONS[booking.status], STATUS_TONES[booking.status]];
}

function SearchCountdown({
  booking,
  tone,
}: {
  booking: Booking;
  tone: Tone;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { ink, edge } = useAppTheme().tones[tone];
  const end = Date.parse(booking.expiresAt);
  const whole = end - Date.parse(booking.offersOpenAt);
  const left = Math.min(whole, Math.max(0, end - useServerNow()));
  return (
    <Column gap={6}>
      <Row wrap spread>
        <AppText variant="label">{t("status.searching.left")}</AppText>
        <AppText
          variant="section"
          tone={tone}
          role="timer"
          testID="countdown"
          style={styles.digits}
        >
          {left < HOUR ? countdownText(left) : formats.duration(left)}
        </AppText>
      </Row>
      <View style={[styles.bar, { backgroundColor: edge }]}>
        <View
          style={[
            styles.bar,
            { backgroundColor: ink, width: `${(100 * left) / whole}%` },
          ]}
        />
      </View>
    </Column>
  );
}

export function StatusLead({ booking }: { booking: Booking }): ReactElement {
  const t = useT();
  const hoursAnswered = useHoursAnswered();
  const story = statusStory(booking, {
    now: useServerNow(MINUTE),
    hoursAnswered,
    t,
    formats: useFormats(),
  });
  const [icon, tone] = emblemOf(booking, hoursAnswered);
  return (
    <Card tone={tone} testID="status-lead">
      <Row gap={SPACE.xs} wrap spread>
        <Icon name={story.searching ? "radar" : icon} tone={tone} size={32} />
        <Row gap={SPACE.xs} wrap>
          <StatusBadge booking={booking} />
        </Row>
      </Row>
      <Column gap={SPACE.xs} aria-live="polite">
        <AppText variant="title" heading>
          {story.title}
        </AppText>
        {story.time && (
          <AppText variant="strong" tone={tone}>
            {story.time}
          </AppText>
        )}
        {story.zoneNote && (
          <AppText variant="label" tone={tone}>
            {story.zoneNote}
          </AppText>
        )}
        <AppText>{story.next}</AppText>
      </Column>
      {booking.cancelReason ? (
        <Quote label={t("status.reason")} text={booking.cancelReason} />
      ) : null}
      {story.needsOtherTime && <OtherFreeTimes bookingId={booking.id} />}
      {story.searching && <SearchCountdown booking={booking} tone={tone} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
  digits: { fontVariant: ["tabular-nums"] },
});

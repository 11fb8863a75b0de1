import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { StatusBadge } from "@/components/bookings/status-badge";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { Quote } from "@/components/ui/quote";
import { SPACE, STATUS_TONES, type Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { statusStory } from "@/lib/booking/status-story";
import { countdownText } from "@/lib/format/time";
import type { Booking } from "@/shared/contract";
import { HOUR, MINUTE } from "@/shared/durations";
import type { BookingStatus } from "@/shared/statuses";

const ICONS: Record<BookingStatus, IconName> = {
  requested: "calendar-check-outline",
  accepted: "account-check-outline",
  en_route: "truck-fast-outline",
  arrived: "map-marker-check-outline",
  in_progress: "tools",
  completed: "check-circle-outline",
  cancelled: "close-circle-outline",
  expired: "timer-sand-complete",
};

function iconOf({ status, late, replacedById }: Booking): IconName {
  if (late) return "clock-alert-outline";
  return replacedById ? "swap-horizontal" : ICONS[status];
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
  const { title, next, searching, zoneNote } = statusStory(
    booking,
    useServerNow(MINUTE),
    t,
    useFormats(),
  );
  const usual = booking.replacedById ? "neutral" : STATUS_TONES[booking.status];
  const tone = booking.late ? "bad" : usual;
  return (
    <Card tone={tone} testID="status-lead">
      <Row gap={SPACE.xs} wrap spread>
        <Icon
          name={searching ? "radar" : iconOf(booking)}
          tone={tone}
          size={32}
        />
        <Row gap={SPACE.xs} wrap>
          <StatusBadge booking={booking} />
        </Row>
      </Row>
      <Column gap={SPACE.xs} aria-live="polite">
        <AppText variant="title" heading>
          {title}
        </AppText>
        {zoneNote && (
          <AppText variant="label" tone={tone}>
            {zoneNote}
          </AppText>
        )}
        <AppText>{next}</AppText>
      </Column>
      {booking.cancelReason ? (
        <Quote label={t("status.reason")} text={booking.cancelReason} />
      ) : null}
      {searching && <SearchCountdown booking={booking} tone={tone} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
  digits: { fontVariant: ["tabular-nums"] },
});

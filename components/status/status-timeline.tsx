import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { SPACE, STATUS_TONES } from "@/constants/theme";
import { useHoursAnswered } from "@/hooks/booking/use-hours-answered";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { timelineOf, type TimelineStep } from "@/lib/booking/timeline";
import { useBookingHistory } from "@/lib/data/bookings";
import { dayNumber } from "@/lib/format/time";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { isOpen } from "@/shared/statuses";

export function StatusTimeline({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { colors } = useAppTheme();
  const now = useServerNow(MINUTE);
  const { id, status } = booking;
  const steps = timelineOf(booking, useBookingHistory(id).data, {
    t,
    formats,
    hoursAnswered: useHoursAnswered(),
  });
  const zoneNote = formats.zoneNote(booking.createdAt, booking);
  const ending = status === "completed" ? "check-circle" : "close-circle";
  const marks: Record<TimelineStep["place"], ComponentProps<typeof Icon>> = {
    past: { name: "check-circle", color: colors.brand },
    aside: { name: "circle-medium", color: colors.brand },
    current: {
      name: isOpen(status) ? "record-circle" : ending,
      tone: STATUS_TONES[status],
    },
    ahead: { name: "circle-outline", color: colors.outline },
  };

  const timeText = (at: string, before?: string): string =>
    before && dayNumber(before, booking) === dayNumber(at, booking)
      ? formats.time(at, booking)
      : formats.dayAndTime(at, booking, now);

  return (
    <Card testID="timeline">
      <View role="list">
        {steps.map(({ label, at, place }, index) => (
          <View key={index} role="listitem">
            {index > 0 && (
              <View
                style={[
                  styles.link,
                  {
                    backgroundColor:
                      place === "ahead" ? colors.line : colors.brand,
                  },
                ]}
              />
            )}
            <Row gap={SPACE.md}>
              <Icon {...marks[place]} size={20} />
              <Row grow wrap spread gap={2}>
                <AppText
                  variant={place === "current" ? "row" : "body"}
                  muted={place === "ahead" || place === "aside"}
                  style={styles.label}
                >
                  {label}
                </AppText>
                {at && (
                  <AppText variant="caption" muted>
                    {timeText(at, steps[index - 1]?.at)}
                  </AppText>
                )}
              </Row>
            </Row>
          </View>
        ))}
      </View>
      {zoneNote && (
        <AppText variant="caption" tone="info">
          {zoneNote}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { width: 2, height: 12, marginStart: 9 },
  label: { flexShrink: 1 },
});

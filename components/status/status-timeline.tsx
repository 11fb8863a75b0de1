import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { SPACE, STATUS_TONES } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useBookingHistory } from "@/lib/data/bookings";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { isOpen, STATUS_CHAIN, type BookingStatus } from "@/shared/statuses";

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
  const history = useBookingHistory(id).data;

  const known: Partial<Record<BookingStatus, string>> = {
    [status]: booking.endedAt,
    requested: booking.createdAt,
    accepted: booking.acceptedAt,
  };
  const reachedAt = (step: BookingStatus) =>
    known[step] ??
    history?.find((entry) => entry.kind === "status" && entry.status === step)
      ?.at;
  const stopped = !isOpen(status) && status !== "completed";
  const steps: readonly BookingStatus[] = stopped
    ? [...STATUS_CHAIN.filter(reachedAt), status]
    : STATUS_CHAIN;
  const current = steps.indexOf(status);
  const zoneNote = formats.zoneNote(booking.createdAt, booking);

  return (
    <Card testID="timeline">
      <View role="list">
        {steps.map((step, index) => {
          const at = reachedAt(step);
          const active = index === current;
          const activeIcon = stopped
            ? "close-circle"
            : isOpen(step)
              ? "record-circle"
              : "check-circle";
          const otherIcon = index < current ? "check-circle" : "circle-outline";
          return (
            <View key={step} role="listitem">
              {index > 0 && (
                <View
                  style={[
                    styles.link,
                    {
                      backgroundColor:
                        index <= current ? colors.brand : colors.line,
                    },
                  ]}
                />
              )}
              <Row gap={SPACE.md}>
                <Icon
                  name={active ? activeIcon : otherIcon}
                  size={20}
                  tone={active ? STATUS_TONES[step] : undefined}
                  color={
                    active
                      ? undefined
                      : index < current
                        ? colors.brand
                        : colors.outline
                  }
                />
                <Row grow wrap spread gap={2}>
                  <AppText
                    variant={active ? "row" : "body"}
                    muted={index > current}
                  >
                    {t(`common.status.${step}`)}
                  </AppText>
                  {at && (
                    <AppText variant="caption" muted>
                      {formats.dayAndTime(at, booking, now)}
                    </AppText>
                  )}
                </Row>
              </Row>
            </View>
          );
        })}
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
});

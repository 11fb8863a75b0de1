import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { CountBadge } from "@/components/ui/count-badge";
import { Icon } from "@/components/ui/icon";
import { Column } from "@/components/ui/layout";
import { RADIUS, SPACE } from "@/constants/theme";
import { useOpenBooking } from "@/hooks/operator/use-open-booking";
import { useOpenSection } from "@/hooks/operator/use-open-section";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { useAttention } from "@/lib/data/diary";
import { concernText } from "@/lib/diary/concern-wording";
import { bookingLine } from "@/lib/diary/entry-wording";
import { MINUTE } from "@/shared/durations";
import { CONCERN_MARKS, mainConcern } from "./concern-marks";

/** The most urgent bookings, above the diary, each one tap from its rescue. */
export function AttentionSummary({
  wide,
}: {
  wide: boolean;
}): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const openSection = useOpenSection();
  const { open, besideId } = useOpenBooking();
  const { items, total = 0 } = useAttention();
  if (!items?.length) return null;
  const room = !wide ? 1 : besideId ? 2 : 3;

  return (
    <View
      role="group"
      aria-label={t("operator.sections.Attention")}
      style={[styles.list, wide && styles.sideBySide]}
    >
      {items.slice(0, room).map((item) => {
        const { booking } = item;
        const { icon, tone } = CONCERN_MARKS[mainConcern(item)];
        return (
          <Card
            key={booking.id}
            tone={tone}
            onPress={() => open(booking.id)}
            style={[styles.item, wide && styles.grow]}
          >
            <Icon name={icon} tone={tone} />
            <Column grow gap={0}>
              <AppText variant="label" tone={tone} numberOfLines={wide ? 1 : 2}>
                {concernText(mainConcern(item), booking, formats, t)}
              </AppText>
              <AppText variant="caption" numberOfLines={1}>
                {bookingLine(booking, now, formats)}
              </AppText>
            </Column>
          </Card>
        );
      })}
      {total > room && (
        <Card onPress={() => openSection("Attention")} style={styles.item}>
          <CountBadge count={total} tone="bad" size={22} />
          <AppText variant="label" style={!wide && styles.grow}>
            {t(wide ? "diary.attention.all" : "operator.sections.Attention")}
          </AppText>
          <Icon name="chevron-right" size={20} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  sideBySide: { flexDirection: "row" },
  grow: { flex: 1 },
  item: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});

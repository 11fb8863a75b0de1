import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { firstDayOfWeek } from "@/lib/device/locale";
import { DAY } from "@/shared/durations";
import { weeksCovering } from "@/shared/slots";

type Props = {
  first: number;
  last: number;
  today: number;
  chosen: number;
  onChoose: (day: number) => void;
};

/** Every bookable day at once, so there is no month to page through. */
export function DayCalendar({
  first,
  last,
  today,
  chosen,
  onChoose,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { colors, tones } = useAppTheme();
  const weeks = weeksCovering(first, last, firstDayOfWeek());
  const months = new Set(
    [first, last].map((day) => formats.wall(day * DAY, "month")),
  );

  function cell(day: number): ReactElement {
    const date = new Date(day * DAY).getUTCDate();
    if (day < first || day > last)
      return (
        <View
          key={day}
          aria-hidden
          aria-disabled
          style={[styles.cell, styles.outOfRange]}
        >
          <AppText maxFontSizeMultiplier={1.4}>{date}</AppText>
        </View>
      );
    const selected = day === chosen;
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={selected}
        aria-label={formats.wall(day * DAY, "fullDay")}
        onPress={() => onChoose(day)}
        style={[
          styles.cell,
          selected && {
            borderColor: colors.brand,
            backgroundColor: tones.brand.tint,
          },
        ]}
      >
        <AppText
          variant={selected || day === today ? "strong" : "body"}
          tone={selected || day === today ? "brand" : undefined}
          maxFontSizeMultiplier={1.4}
        >
          {date}
        </AppText>
        {(date === 1 || day === first) && (
          <AppText
            variant="caption"
            tone="brand"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.month}
          >
            {formats.wall(day * DAY, "shortMonth")}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <AppText variant="row" align="center">
        {Array.from(months).join(" – ")}
      </AppText>
      <Row gap={0} aria-hidden>
        {weeks[0]?.map((day) => (
          <AppText
            key={day}
            variant="caption"
            muted
            align="center"
            style={styles.weekday}
          >
            {formats.wall(day * DAY, "weekdayInitial")}
          </AppText>
        ))}
      </Row>
      <View role="radiogroup" aria-label={t("booking.when.day")}>
        {weeks.map((week) => (
          <Row key={week[0]} gap={0}>
            {week.map(cell)}
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
  },
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: "transparent",
  },
  outOfRange: { opacity: 0.3 },
  month: { fontSize: 10, lineHeight: 13, marginTop: -3, fontWeight: "600" },
});

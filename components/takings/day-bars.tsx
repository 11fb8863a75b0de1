import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Column, Row } from "@/components/ui/layout";
import { SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFirmMoney } from "@/hooks/use-firm-money";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import type { FirmTakings } from "@/lib/data/takings";
import { DAY } from "@/shared/durations";
import { SHARES, totalOf } from "@/shared/takings";
import { SHARE_TONES } from "./share-figures";

const HEIGHT = 120;
const WEEK = 7;

/** A bar for each day, the tallest being the best day's. A month has room to name only one day a week. */
export function DayBars({
  days,
  firstDate,
}: Pick<FirmTakings, "days"> & { firstDate: number }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const money = useFirmMoney();
  const { colors, tones } = useAppTheme();
  const best = Math.max(...days.map(totalOf));
  const isMonth = days.length > WEEK;

  const dateOf = (index: number) => firstDate + index * DAY;

  function nameOf(index: number): string {
    if (!isMonth) return formats.wall(dateOf(index), "weekday");
    return index % WEEK === 0 ? formats.number(index + 1) : "";
  }

  return (
    <Column gap={SPACE.sm} style={[styles.chart, { borderColor: colors.line }]}>
      <AppText variant="caption" muted>
        {t("takings.bestDay", { amount: money(best) })}
      </AppText>
      <Row gap={0} style={styles.days}>
        {days.map((day, index) => (
          <View
            key={day.from}
            accessible
            role="img"
            aria-label={`${formats.wall(dateOf(index), "day")}: ${money(totalOf(day))}`}
            style={styles.day}
          >
            <View style={[styles.track, { backgroundColor: colors.page }]}>
              {SHARES.map((share) => (
                <View
                  key={share}
                  style={{
                    height: (HEIGHT * day[`${share}Minor`]) / (best || 1),
                    backgroundColor: tones[SHARE_TONES[share]].ink,
                  }}
                />
              ))}
            </View>
            <AppText
              variant="caption"
              muted
              align="center"
              maxFontSizeMultiplier={1.2}
              style={styles.name}
            >
              {nameOf(index)}
            </AppText>
          </View>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: SPACE.md, borderTopWidth: 1 },
  days: { alignItems: "flex-start" },
  day: { flex: 1, minWidth: 0, alignItems: "center", gap: SPACE.xs },
  track: {
    flexDirection: "column-reverse",
    width: "70%",
    maxWidth: 56,
    height: HEIGHT,
    borderRadius: 4,
    overflow: "hidden",
  },
  // Wider than a month's column, so that "15" does not break in two.
  name: { width: 48 },
});

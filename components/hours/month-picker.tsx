import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Grid } from "@/components/ui/grid";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { firstDayOfWeek } from "@/lib/device/week-start";
import { dateOfDay, monthAfter } from "@/lib/hours/dates";
import { DAY } from "@/shared/durations";
import { weeksCovering } from "@/shared/slots";

const MONTHS_AHEAD = 12;

type Props = {
  today: number;
  dates: readonly string[];
  onMark: (dates: string[], chosen: boolean) => void;
};

/** Ticks any number of dates in the year from today. */
export function MonthPicker({ today, dates, onMark }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { colors } = useAppTheme();
  const [ahead, setAhead] = useState(0);
  const { first, last } = monthAfter(today, ahead);
  const days = weeksCovering(first, last, firstDayOfWeek()).flat();

  function cell(day: number): ReactElement {
    if (day < first || day > last) return <View key={day} />;
    const date = dateOfDay(day);
    const past = day < today;
    const chosen = !past && dates.includes(date);
    return (
      <Touchable
        key={day}
        role="checkbox"
        aria-checked={chosen}
        aria-label={formats.wall(day * DAY, "fullDay")}
        disabled={past}
        onPress={() => onMark([date], !chosen)}
        style={[
          styles.cell,
          past && styles.past,
          chosen && { backgroundColor: colors.brand },
        ]}
      >
        <AppText
          variant={chosen || day === today ? "strong" : "body"}
          color={chosen ? colors.onBrand : undefined}
          maxFontSizeMultiplier={1.4}
        >
          {day - first + 1}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <Row spread>
        <IconButton
          icon="chevron-left"
          label={t("hours.previousMonth")}
          repeatable
          disabled={ahead === 0}
          onPress={() => setAhead(ahead - 1)}
        />
        <AppText variant="row">{formats.wall(first * DAY, "month")}</AppText>
        <IconButton
          icon="chevron-right"
          label={t("hours.nextMonth")}
          repeatable
          disabled={ahead === MONTHS_AHEAD}
          onPress={() => setAhead(ahead + 1)}
        />
      </Row>
      <Grid columns={7} gap={2}>
        {days.slice(0, 7).map((day) => (
          <AppText key={day} aria-hidden variant="caption" muted align="center">
            {formats.wall(day * DAY, "weekdayInitial")}
          </AppText>
        ))}
        {days.map(cell)}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.sm },
  cell: {
    minWidth: 0,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
  past: { opacity: 0.3 },
});

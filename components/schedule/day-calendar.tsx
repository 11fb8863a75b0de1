import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { SPACE } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useStableHandler } from "@/hooks/use-stable-handler";
import type { DayState } from "@/lib/booking/availability";
import { firstDayOfWeek } from "@/lib/device/week-start";
import { DAY } from "@/shared/durations";
import { weeksCovering } from "@/shared/slots";
import { DayCell, DayMark } from "./day-cell";

type Props = {
  first: number;
  last: number;
  today: number;
  chosen: number;
  stateOf: (day: number) => DayState;
  onChoose: (day: number) => void;
};

const DAY_STATES = ["free", "full", "closed"] as const;

/** Every bookable day at once, so there is no month to page through. */
export function DayCalendar({
  first,
  last,
  today,
  chosen,
  stateOf,
  onChoose,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const choose = useStableHandler(onChoose);
  const [weekStart] = useState(firstDayOfWeek);
  const weeks = weeksCovering(first, last, weekStart);
  const inRange = (day: number) => day >= first && day <= last;
  const states = new Set(weeks.flat().filter(inRange).map(stateOf));
  const months = new Set(
    [first, last].map((day) => formats.wall(day * DAY, "month")),
  );

  return (
    <Card style={styles.card}>
      <AppText variant="row" align="center">
        {Array.from(months).join(" – ")}
      </AppText>
      <Row gap={0} aria-hidden testID="weekdays">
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
          <Row key={week[0]} gap={0} style={styles.week}>
            {week.map((day) => (
              <DayCell
                key={day}
                day={day}
                state={inRange(day) ? stateOf(day) : undefined}
                selected={day === chosen}
                isToday={day === today}
                onChoose={choose}
              />
            ))}
          </Row>
        ))}
      </View>
      {(states.has("full") || states.has("closed")) && (
        <Row wrap gap={SPACE.gutter} aria-hidden style={styles.legend}>
          {DAY_STATES.filter((state) => states.has(state)).map((state) => (
            <Row key={state} gap={6}>
              <DayMark state={state} />
              <AppText variant="caption" muted>
                {t(`booking.day.${state}`)}
              </AppText>
            </Row>
          ))}
        </Row>
      )}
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
  week: { alignItems: "stretch" },
  legend: { justifyContent: "center" },
});

import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import type { DayState } from "@/lib/booking/availability";
import { firstDayOfWeek } from "@/lib/device/week-start";
import { DAY } from "@/shared/durations";
import { weeksCovering } from "@/shared/slots";

type Props = {
  first: number;
  last: number;
  today: number;
  chosen: number;
  stateOf: (day: number) => DayState;
  onChoose: (day: number) => void;
};

const DAY_STATES = ["free", "full", "closed"] as const;

const dateOf = (day: number): number => new Date(day * DAY).getUTCDate();

/** A dot, a ring or a dash, so that colour is not the only sign. */
function DayMark({ state }: { state: DayState }): ReactElement {
  const { colors, tones } = useAppTheme();
  const shape = {
    free: { backgroundColor: colors.brand },
    full: { borderWidth: 1.5, borderColor: tones.caution.ink },
    closed: { height: 2, marginVertical: 2, backgroundColor: colors.outline },
  }[state];
  return <View style={[styles.mark, shape]} />;
}

/** Memoised, so that a tap redraws two days and not thirty. */
const DayFace = memo(function DayFace({
  day,
  state,
  stressed,
}: {
  day: number;
  state: DayState;
  stressed: boolean;
}) {
  const formats = useFormats();
  return (
    <>
      {dateOf(day) === 1 && (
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
      <AppText
        variant={stressed ? "strong" : state === "free" ? "row" : "body"}
        tone={stressed && state === "free" ? "brand" : undefined}
        muted={state !== "free"}
        maxFontSizeMultiplier={1.4}
        style={styles.date}
      >
        {dateOf(day)}
      </AppText>
      <DayMark state={state} />
    </>
  );
});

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
  const { colors, tones } = useAppTheme();
  const [weekStart] = useState(firstDayOfWeek);
  const weeks = weeksCovering(first, last, weekStart);
  const inRange = (day: number) => day >= first && day <= last;
  const states = new Set(weeks.flat().filter(inRange).map(stateOf));
  const months = new Set(
    [first, last].map((day) => formats.wall(day * DAY, "month")),
  );

  function cell(day: number): ReactElement {
    if (!inRange(day))
      return (
        <View
          key={day}
          aria-hidden
          aria-disabled
          style={[styles.cell, styles.outOfRange]}
        >
          <AppText maxFontSizeMultiplier={1.4}>{dateOf(day)}</AppText>
        </View>
      );
    const selected = day === chosen;
    const state = stateOf(day);
    const name = formats.wall(day * DAY, "fullDay");
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={selected}
        aria-label={
          state === "free" ? name : `${name}, ${t(`booking.day.${state}`)}`
        }
        onPress={() => onChoose(day)}
        style={[
          styles.cell,
          { borderColor: selected ? colors.brand : colors.card },
          state === "free" && { backgroundColor: tones.brand.tint },
        ]}
      >
        <DayFace day={day} state={state} stressed={selected || day === today} />
      </Touchable>
    );
  }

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
            {week.map(cell)}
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
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: 5,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  outOfRange: { opacity: 0.3, paddingBottom: 12, borderColor: "transparent" },
  date: { lineHeight: 22 },
  month: { fontSize: 10, lineHeight: 13, marginBottom: -3, fontWeight: "600" },
  mark: { width: 6, height: 6, borderRadius: 3 },
  legend: { justifyContent: "center" },
});

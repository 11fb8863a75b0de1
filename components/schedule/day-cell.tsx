import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import type { DayState } from "@/lib/booking/availability";
import { DAY } from "@/shared/durations";

type Props = {
  day: number;
  /** Left out for a day outside the limits. */
  state?: DayState;
  selected: boolean;
  isToday: boolean;
  onChoose: (day: number) => void;
};

/** A dot, a ring or a dash, so that colour is not the only sign. */
export function DayMark({ state }: { state: DayState }): ReactElement {
  const { colors, tones } = useAppTheme();
  const shape = {
    free: { backgroundColor: colors.brand },
    full: { borderWidth: 1.5, borderColor: tones.caution.ink },
    closed: { height: 2, marginVertical: 2, backgroundColor: colors.outline },
  }[state];
  return <View style={[styles.mark, shape]} />;
}

/** Memoised, so that a tap redraws two days and not forty. */
export const DayCell = memo(function DayCell({
  day,
  state,
  selected,
  isToday,
  onChoose,
}: Props) {
  const t = useT();
  const formats = useFormats();
  const { colors, tones } = useAppTheme();
  const date = new Date(day * DAY).getUTCDate();
  if (!state)
    return (
      <View aria-hidden aria-disabled style={[styles.cell, styles.outOfRange]}>
        <AppText maxFontSizeMultiplier={1.4}>{date}</AppText>
      </View>
    );

  const name = formats.wall(day * DAY, "fullDay");
  const free = state === "free";
  const stressed = selected || isToday;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={free ? name : `${name}, ${t(`booking.day.${state}`)}`}
      onPress={() => onChoose(day)}
      style={[
        styles.cell,
        { borderColor: selected ? colors.brand : colors.card },
        free && { backgroundColor: tones.brand.tint },
      ]}
    >
      {date === 1 && (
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
        variant={stressed ? "strong" : free ? "row" : "body"}
        tone={stressed && free ? "brand" : undefined}
        muted={!free}
        maxFontSizeMultiplier={1.4}
        style={styles.date}
      >
        {date}
      </AppText>
      <DayMark state={state} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: 5,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  outOfRange: { opacity: 0.3, paddingBottom: 12, borderColor: "transparent" },
  date: { lineHeight: 22 },
  month: { fontSize: 10, lineHeight: 13, marginBottom: -4, fontWeight: "600" },
  mark: { width: 6, height: 6, borderRadius: 3 },
});

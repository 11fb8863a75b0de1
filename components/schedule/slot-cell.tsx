import { memo } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACE, type AppTheme } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";

type Props = {
  /** Among the day's slots. */
  place: number;
  time: string;
  /** Which of the two it is, where the clocks go back. */
  repeat?: string;
  free: boolean;
  selected: boolean;
  onChoose: (place: number) => void;
};

function paint(
  { colors, tones }: AppTheme,
  free: boolean,
  selected: boolean,
): [fill: string, edge: string, ink: string] {
  const { tint, ink } = tones.caution;
  if (selected)
    return free
      ? [colors.brand, colors.brand, colors.onBrand]
      : [tint, ink, ink];
  return free
    ? [colors.card, colors.line, colors.text]
    : [colors.page, colors.outline, colors.muted];
}

/** It knows no date, so another day with the same times redraws no cell. */
export const SlotCell = memo(function SlotCell({
  place,
  time,
  repeat,
  free,
  selected,
  onChoose,
}: Props) {
  const t = useT();
  const [backgroundColor, borderColor, color] = paint(
    useAppTheme(),
    free,
    selected,
  );
  const note = [repeat, !free && t("booking.notFree.label")]
    .filter(Boolean)
    .join(", ");
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={note ? t("common.time.noted", { time, note }) : time}
      onPress={() => onChoose(place)}
      style={[
        styles.slot,
        !free && styles.notFree,
        { backgroundColor, borderColor },
      ]}
    >
      <AppText variant="row" color={color} align="center">
        {time}
      </AppText>
      {note ? (
        <AppText variant="caption" color={color} align="center">
          {note}
        </AppText>
      ) : null}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  slot: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: 48,
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  notFree: { borderStyle: "dashed" },
});

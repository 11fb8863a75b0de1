import { Fragment, useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Grid } from "@/components/ui/grid";
import { GroupLabel } from "@/components/ui/group-label";
import { Column } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { LARGE_TEXT, RADIUS, SIZE, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import type { Zone } from "@/lib/format/time";
import { DAY_PARTS, dayPartOf } from "@/shared/slots";
import { toWallTime } from "@/shared/wall-clock";

type Props = {
  slots: number[];
  zone: Zone;
  chosen?: number;
  onChoose: (slot: number) => void;
};

export function SlotGrid({
  slots,
  zone,
  chosen,
  onChoose,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const [nightAsked, setNightAsked] = useState(false);
  const columns =
    (width >= SIZE.wide ? 6 : 3) - (fontScale > LARGE_TEXT ? 1 : 0);
  const partOf = (slot: number) => dayPartOf(toWallTime(zone.offsets, slot));
  // Few want the small hours, which would push the morning off the screen.
  const nightShown =
    nightAsked ||
    (chosen !== undefined &&
      slots.includes(chosen) &&
      partOf(chosen) === "night") ||
    slots.every((slot) => partOf(slot) === "night");

  function cell(slot: number): ReactElement {
    const selected = slot === chosen;
    const repeat = formats.repeat(slot, zone);
    const color = selected ? colors.onBrand : colors.text;
    return (
      <Touchable
        key={slot}
        role="radio"
        aria-checked={selected}
        aria-label={formats.time(slot, zone)}
        onPress={() => onChoose(slot)}
        style={[
          styles.slot,
          selected
            ? { backgroundColor: colors.brand, borderColor: colors.brand }
            : { backgroundColor: colors.card, borderColor: colors.line },
        ]}
      >
        <AppText variant="row" color={color} align="center">
          {formats.at(slot, zone, "time")}
        </AppText>
        {repeat && (
          <AppText variant="caption" color={color} align="center">
            {repeat}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <Column role="radiogroup" aria-label={t("booking.when.time")}>
      {DAY_PARTS.map((part) => {
        const inPart = slots.filter((slot) => partOf(slot) === part);
        if (inPart.length === 0) return null;
        if (part === "night" && !nightShown)
          return (
            <Button
              key={part}
              compact
              variant="plain"
              icon="weather-night"
              label={t("booking.when.showNight")}
              onPress={() => setNightAsked(true)}
            />
          );
        return (
          <Fragment key={part}>
            <GroupLabel label={t(`booking.when.${part}`)} hairline />
            <Grid columns={columns} gap={SPACE.sm}>
              {inPart.map(cell)}
            </Grid>
          </Fragment>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: 48,
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});

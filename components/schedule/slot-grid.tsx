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
import type { Slot } from "@/lib/booking/availability";
import type { Zone } from "@/lib/format/time";
import { DAY_PARTS, dayPartOf } from "@/shared/slots";
import { toWallTime } from "@/shared/wall-clock";

type Props = {
  slots: Slot[];
  zone: Zone;
  chosen?: number;
  onChoose: (time: number) => void;
};

/** One day's free times. The others show on request, or when there is nothing else. */
export function SlotGrid({
  slots,
  zone,
  chosen,
  onChoose,
}: Props): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const { colors, tones } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const [nightAsked, setNightAsked] = useState(false);
  const [takenAsked, setTakenAsked] = useState(false);
  if (slots.length === 0) return null;

  const columns =
    (width >= SIZE.wide ? 6 : 3) - (fontScale > LARGE_TEXT ? 1 : 0);
  const listed =
    takenAsked || !slots.some(({ free }) => free)
      ? slots
      : slots.filter(({ at, free }) => free || at === chosen);
  const parts = DAY_PARTS.map((part) => ({
    part,
    inPart: listed.filter(
      ({ at }) => dayPartOf(toWallTime(zone.offsets, at)) === part,
    ),
  })).filter(({ inPart }) => inPart.length > 0);
  // Few want the small hours, which would push the morning off the screen.
  const isFolded = ({ part, inPart }: (typeof parts)[number]) =>
    part === "night" &&
    !nightAsked &&
    parts.length > 1 &&
    !inPart.some(({ at }) => at === chosen);

  function paint({
    at,
    free,
  }: Slot): [fill: string, edge: string, ink: string] {
    const { tint, ink } = tones.caution;
    if (at === chosen)
      return free
        ? [colors.brand, colors.brand, colors.onBrand]
        : [tint, ink, ink];
    return free
      ? [colors.card, colors.line, colors.text]
      : [colors.page, colors.outline, colors.muted];
  }

  function cell(slot: Slot, place: number): ReactElement {
    const [backgroundColor, borderColor, color] = paint(slot);
    const notFree = !slot.free && t("booking.notFree.label");
    const caption = [formats.repeat(slot.at, zone), notFree]
      .filter(Boolean)
      .join(", ");
    const time = formats.at(slot.at, zone, "time");
    return (
      <Touchable
        // By place, so that another day reuses the cells.
        key={place}
        role="radio"
        aria-checked={slot.at === chosen}
        aria-label={
          caption ? t("common.time.noted", { time, note: caption }) : time
        }
        onPress={() => onChoose(slot.at)}
        style={[
          styles.slot,
          !slot.free && styles.notFree,
          { backgroundColor, borderColor },
        ]}
      >
        <AppText variant="row" color={color} align="center">
          {time}
        </AppText>
        {caption ? (
          <AppText variant="caption" color={color} align="center">
            {caption}
          </AppText>
        ) : null}
      </Touchable>
    );
  }

  return (
    <>
      <Column role="radiogroup" aria-label={t("booking.when.time")}>
        {parts.map((each) =>
          isFolded(each) ? (
            <Button
              key={each.part}
              compact
              variant="plain"
              icon="weather-night"
              label={t("booking.when.showNight")}
              onPress={() => setNightAsked(true)}
            />
          ) : (
            <Fragment key={each.part}>
              <GroupLabel label={t(`booking.when.${each.part}`)} hairline />
              <Grid columns={columns} gap={SPACE.sm}>
                {each.inPart.map(cell)}
              </Grid>
            </Fragment>
          ),
        )}
      </Column>
      {listed.length < slots.length && (
        <Button
          compact
          variant="plain"
          label={t("booking.notFree.show")}
          onPress={() => setTakenAsked(true)}
        />
      )}
    </>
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
  notFree: { borderStyle: "dashed" },
});

import { Fragment, useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { Button } from "@/components/ui/button";
import { Grid } from "@/components/ui/grid";
import { GroupLabel } from "@/components/ui/group-label";
import { Column } from "@/components/ui/layout";
import { LARGE_TEXT, SIZE, SPACE } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useStableHandler } from "@/hooks/use-stable-handler";
import type { Slot } from "@/lib/booking/availability";
import type { Zone } from "@/lib/format/time";
import { DAY_PARTS, dayPartOf } from "@/shared/slots";
import { toWallTime } from "@/shared/wall-clock";
import { SlotCell } from "./slot-cell";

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
  const chooseAt = useStableHandler((place: number) => {
    const slot = slots[place];
    if (slot) onChoose(slot.at);
  });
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

  const cell = (slot: Slot, index: number): ReactElement => (
    <SlotCell
      key={index}
      place={slots.indexOf(slot)}
      time={formats.at(slot.at, zone, "time")}
      repeat={formats.repeat(slot.at, zone)}
      free={slot.free}
      selected={slot.at === chosen}
      onChoose={chooseAt}
    />
  );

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

import { useState, type ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { WallTimePicker } from "@/lib/device/date-time-picker";
import type { Zone } from "@/lib/format/time";
import { instantsOfWallTime, toWallTime } from "@/shared/wall-clock";

type Props = {
  zone: Zone;
  /** The instant that the picker opens on. */
  initial: number;
  onChoose: (instant: number) => void;
  onClose: () => void;
};

export function OtherTimeSheet({
  zone,
  initial,
  onChoose,
  onClose,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const theme = useAppTheme();
  const [wallTime, setWallTime] = useState(toWallTime(zone.offsets, initial));
  const instants = instantsOfWallTime(zone.offsets, wallTime);
  const time = formats.wall(wallTime, "time");
  const zoneNote = formats.zoneNote(instants[0] ?? initial, zone);

  return (
    <Sheet
      title={t("booking.when.other")}
      onClose={onClose}
      footer={
        instants.length > 0 ? (
          instants.map((instant) => (
            <Button
              key={instant}
              label={
                instants.length > 1
                  ? formats.time(instant, zone)
                  : t("booking.when.useTime")
              }
              onPress={() => onChoose(instant)}
            />
          ))
        ) : (
          <Button disabled label={t("booking.needs.time")} onPress={onClose} />
        )
      }
    >
      <WallTimePicker
        value={wallTime}
        onChange={setWallTime}
        labels={{ date: t("booking.when.day"), time: t("booking.when.time") }}
        theme={theme}
      />
      {zoneNote && <AppText tone="info">{zoneNote}</AppText>}
      {instants.length === 0 && (
        <Banner tone="bad" message={t("booking.when.skipped", { time })} />
      )}
      {instants.length > 1 && (
        <Banner message={t("booking.when.repeated", { time })} />
      )}
    </Sheet>
  );
}

import type { ReactElement } from "react";
import { GroupLabel } from "@/components/ui/group-label";
import { Column } from "@/components/ui/layout";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import { WallTimePicker } from "@/lib/device/date-time-picker";
import { phoneZoneAt, type Zone } from "@/lib/format/time";
import { toIso } from "@/shared/durations";
import { instantsOfWallTime, toWallTime } from "@/shared/wall-clock";

type Props = {
  title: string;
  /** Of the period that it bounds. */
  end: "start" | "end";
  value: string;
  zone?: Zone;
  onChange: (instant: string) => void;
};

function instantOf(wallTime: number, zone: Zone | undefined): number {
  // Without its Z, an ISO date and time is read as local.
  const local = Date.parse(toIso(wallTime).slice(0, -1));
  return (zone && instantsOfWallTime(zone.offsets, wallTime)[0]) ?? local;
}

/** An instant, edited on a zone's clock or else the phone's. */
export function InstantField({
  title,
  end,
  value,
  zone,
  onChange,
}: Props): ReactElement {
  const t = useT();
  return (
    <Column>
      <GroupLabel label={title} hairline />
      <WallTimePicker
        value={toWallTime(
          (zone ?? phoneZoneAt(value)).offsets,
          Date.parse(value),
        )}
        onChange={(wallTime) => onChange(toIso(instantOf(wallTime, zone)))}
        labels={{
          date: t(`operator.period.${end}.date`),
          time: t(`operator.period.${end}.time`),
        }}
        theme={useAppTheme()}
      />
    </Column>
  );
}

import type { ReactElement } from "react";
import { GroupLabel } from "@/components/ui/group-label";
import { Column } from "@/components/ui/layout";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import { WallTimePicker } from "@/lib/device/date-time-picker";
import { phoneZoneAt } from "@/lib/format/time";
import { toIso } from "@/shared/durations";
import { toWallTime } from "@/shared/wall-clock";

type Props = {
  title: string;
  /** Of the period that it bounds. */
  end: "start" | "end";
  value: string;
  onChange: (instant: string) => void;
};

/** An instant, edited in the phone's time zone. */
export function InstantField({
  title,
  end,
  value,
  onChange,
}: Props): ReactElement {
  const t = useT();
  return (
    <Column>
      <GroupLabel label={title} hairline />
      <WallTimePicker
        value={toWallTime(phoneZoneAt(value).offsets, Date.parse(value))}
        // Without its Z, an ISO date and time is read as local.
        onChange={(wallTime) =>
          onChange(toIso(Date.parse(toIso(wallTime).slice(0, -1))))
        }
        labels={{
          date: t(`operator.period.${end}.date`),
          time: t(`operator.period.${end}.time`),
        }}
        theme={useAppTheme()}
      />
    </Column>
  );
}

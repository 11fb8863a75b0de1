import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { SettingsRow } from "@/components/ui/settings-row";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { dayNumber, phoneZoneAt } from "@/lib/format/time";
import { dateOfDay, runsOfDates } from "@/lib/hours/dates";
import { MINUTE } from "@/shared/durations";
import { MonthPicker } from "./month-picker";

type Props = {
  dates: readonly string[];
  onMark: (dates: string[], off: boolean) => void;
  addLabel: string;
};

export function DatesOff({ dates, onMark, addLabel }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const today = dayNumber(now, phoneZoneAt(now));
  const [picking, setPicking] = useState(false);

  function runRow(run: string[]): ReactElement {
    const [from = "", ...rest] = run.map((date) =>
      formats.wall(Date.parse(date), "day"),
    );
    const to = rest.at(-1);
    const what = to ? t("hours.range", { from, to }) : from;
    return (
      <SettingsRow
        key={run[0]}
        icon="calendar-remove-outline"
        tone="neutral"
        title={what}
        caption={t("common.units.days", { count: run.length })}
        trailing={
          <IconButton
            icon="close"
            label={t("hours.remove", { what })}
            onPress={() => onMark(run, false)}
          />
        }
      />
    );
  }

  // The list is below the calendar, which would otherwise move with each date ticked.
  return (
    <>
      {picking ? (
        <MonthPicker today={today} dates={dates} onMark={onMark} />
      ) : (
        <Button
          label={addLabel}
          icon="plus"
          variant="tinted"
          compact
          onPress={() => setPicking(true)}
        />
      )}
      {runsOfDates(dates.filter((date) => date >= dateOfDay(today))).map(
        runRow,
      )}
    </>
  );
}

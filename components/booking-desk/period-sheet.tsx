import { useState, type ReactElement } from "react";
import { InstantField } from "@/components/operator/instant-field";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { useT } from "@/hooks/use-language";
import { dayStart } from "@/lib/clock/day-start";
import { serverNow } from "@/lib/clock/server-clock";
import { dayNumber, type Zone } from "@/lib/format/time";
import { toIso } from "@/shared/durations";

/** Instants: `from` is included, and `to` is not. */
export type Period = { from: string; to: string };

/** In days from today: the first, and the one after the last. */
const PRESETS = {
  today: [0, 1],
  nextWeek: [0, 7],
  lastWeek: [-6, 1],
  lastMonth: [-29, 1],
} as const;

function daysFromToday(
  [first, end]: readonly [number, number],
  zone: Zone,
): Period {
  const today = dayNumber(serverNow(), zone);
  return {
    from: toIso(dayStart(today + first, zone)),
    // Just before midnight, so that the end date shown is one that counts.
    to: toIso(dayStart(today + end, zone) - 1),
  };
}

type Props = {
  period: Period | undefined;
  /** The firm's. */
  zone: Zone;
  onPick: (period: Period | undefined) => void;
  onClose: () => void;
};

export function PeriodSheet({
  period,
  zone,
  onPick,
  onClose,
}: Props): ReactElement {
  const t = useT();
  const [typed, setTyped] = useState(
    period ?? daysFromToday(PRESETS.lastWeek, zone),
  );
  const backwards = Date.parse(typed.to) < Date.parse(typed.from);

  return (
    <Sheet
      title={t("diary.find.dates")}
      onClose={onClose}
      footer={
        <Button
          label={t(
            backwards ? "operator.coupons.badDates" : "diary.find.useDates",
          )}
          disabled={backwards}
          onPress={() => onPick(typed)}
        />
      }
    >
      <Row wrap>
        <Chip
          label={t("diary.find.anyDate")}
          onPress={() => onPick(undefined)}
        />
        {Object.entries(PRESETS).map(([name, days]) => (
          <Chip
            key={name}
            label={t(`diary.find.periods.${name as keyof typeof PRESETS}`)}
            onPress={() => onPick(daysFromToday(days, zone))}
          />
        ))}
      </Row>
      <InstantField
        zone={zone}
        title={t("diary.find.from")}
        end="start"
        value={typed.from}
        onChange={(from) => setTyped({ ...typed, from })}
      />
      <InstantField
        zone={zone}
        title={t("diary.find.to")}
        end="end"
        value={typed.to}
        onChange={(to) => setTyped({ ...typed, to })}
      />
    </Sheet>
  );
}

import { useState, type ReactElement } from "react";
import { InstantField } from "@/components/operator/instant-field";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { useT } from "@/hooks/use-language";
import { serverNow } from "@/lib/clock/server-clock";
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

function midnight(daysAhead: number): number {
  const now = new Date(serverNow());
  return new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() + daysAhead,
  ).getTime();
}

const periodOf = ([from, to]: readonly [number, number]): Period => ({
  from: toIso(midnight(from)),
  // Just before midnight, so that the end date shown is one that counts.
  to: toIso(midnight(to) - 1),
});

type Props = {
  period: Period | undefined;
  onPick: (period: Period | undefined) => void;
  onClose: () => void;
};

export function PeriodSheet({ period, onPick, onClose }: Props): ReactElement {
  const t = useT();
  const [typed, setTyped] = useState(period ?? periodOf(PRESETS.lastWeek));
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
            onPress={() => onPick(periodOf(days))}
          />
        ))}
      </Row>
      <InstantField
        title={t("diary.find.from")}
        end="start"
        value={typed.from}
        onChange={(from) => setTyped({ ...typed, from })}
      />
      <InstantField
        title={t("diary.find.to")}
        end="end"
        value={typed.to}
        onChange={(to) => setTyped({ ...typed, to })}
      />
    </Sheet>
  );
}

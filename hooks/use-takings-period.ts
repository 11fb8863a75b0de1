import { useState } from "react";
import { firstDayOfWeek } from "@/lib/device/week-start";
import type { Zone } from "@/lib/format/time";
import {
  periodOf,
  type Period,
  type PeriodChoice,
} from "@/lib/takings/periods";
import { MINUTE } from "@/shared/durations";
import { useServerNow } from "./use-server-now";

export type ChosenPeriod = {
  choice: PeriodChoice;
  period: Period;
  choose: (choice: PeriodChoice) => void;
};

/** Starts as this week, and moves on at midnight. */
export function useTakingsPeriod(zone?: Zone): ChosenPeriod {
  const now = useServerNow(MINUTE);
  const [choice, choose] = useState<PeriodChoice>({
    kind: "thisWeek",
    monthsBack: 0,
  });
  return {
    choice,
    choose,
    period: periodOf(choice, now, firstDayOfWeek(), zone),
  };
}

import { toIso } from "@/shared/durations";

export const PERIOD_KINDS = ["today", "thisWeek", "lastWeek", "month"] as const;

export type PeriodChoice = {
  kind: (typeof PERIOD_KINDS)[number];
  /** Counts only for a month. */
  monthsBack: number;
};

/** Whole days on this device's calendar, some of which have 23 or 25 hours. It ends just before `to`. */
export type Period = { from: string; to: string; dayStarts: string[] };

/** `weekStart` 0 is Sunday. */
export function periodOf(
  { kind, monthsBack }: PeriodChoice,
  now: number,
  weekStart: number,
): Period {
  const today = new Date(now);
  const year = today.getFullYear();
  const month = today.getMonth() - (kind === "month" ? monthsBack : 0);
  const weekBegan = today.getDate() - ((today.getDay() - weekStart + 7) % 7);
  const { first, length } = {
    today: { first: today.getDate(), length: 1 },
    thisWeek: { first: weekBegan, length: 7 },
    lastWeek: { first: weekBegan - 7, length: 7 },
    month: { first: 1, length: new Date(year, month + 1, 0).getDate() },
  }[kind];

  const startOf = (day: number) =>
    toIso(new Date(year, month, first + day).getTime());
  return {
    from: startOf(0),
    to: startOf(length),
    dayStarts: Array.from({ length }, (_, day) => startOf(day)),
  };
}

import { dayStart } from "@/lib/clock/day-start";
import { dayNumber, phoneZoneAt, type Zone } from "@/lib/format/time";
import { DAY, toIso } from "@/shared/durations";

export const PERIOD_KINDS = ["today", "thisWeek", "lastWeek", "month"] as const;

export type PeriodChoice = {
  kind: (typeof PERIOD_KINDS)[number];
  /** Counts only for a month. */
  monthsBack: number;
};

/** Whole days, some of which have 23 or 25 hours. It ends just before `to`. */
export type Period = {
  from: string;
  to: string;
  dayStarts: string[];
  /** Wall times, for showing. */
  firstDate: number;
  lastDate: number;
};

/** On the zone's calendar, or else the device's. `weekStart` 0 is Sunday. */
export function periodOf(
  { kind, monthsBack }: PeriodChoice,
  now: number,
  weekStart: number,
  zone?: Zone,
): Period {
  const today = dayNumber(now, zone ?? phoneZoneAt(now));
  const date = new Date(today * DAY);
  const week = today - ((date.getUTCDay() - weekStart + 7) % 7);
  const month = (back: number) =>
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() - back) / DAY;
  const { first, end } = {
    today: { first: today, end: today + 1 },
    thisWeek: { first: week, end: week + 7 },
    lastWeek: { first: week - 7, end: week },
    month: { first: month(monthsBack), end: month(monthsBack - 1) },
  }[kind];

  const startOf = (day: number) => toIso(dayStart(day, zone));
  return {
    from: startOf(first),
    to: startOf(end),
    dayStarts: Array.from({ length: end - first }, (_, at) =>
      startOf(first + at),
    ),
    firstDate: first * DAY,
    lastDate: (end - 1) * DAY,
  };
}

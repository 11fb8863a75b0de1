import type { Formats } from "@/lib/format/formats";
import type { Translate } from "@/lib/i18n";
import type { Hours } from "@/shared/contract";
import { DAY, HOUR, toIso } from "@/shared/durations";

export type Week = NonNullable<Hours>;
export type Span = Omit<Week[number], "day">;

/** Monday is 1, as in the API. */
const DAYS = [1, 2, 3, 4, 5, 6, 7];
const USUAL_DAY: Span = { from: "08:00", to: "18:00" };
const NOON = 12 * HOUR;
const BREAK = HOUR;
export const MOST_SPANS_A_DAY = 6;

/** "08:30" as a wall time on the first day of 1970. */
export const wallTimeOf = (time: string): number =>
  Date.parse(`1970-01-01T${time === "24:00" ? "00:00" : time}:00Z`);

export const timeOfDay = (wallTime: number): string =>
  toIso(wallTime).slice(11, 16);

/** A wall time on that day of the week. 1970 began on a Thursday. */
export const wallDayOf = (day: number): number => (day + 3) * DAY;

/** `weekStart` 0 is Sunday. */
export const daysOfWeek = (weekStart: number): number[] =>
  DAYS.map((day) => ((day + weekStart + 5) % 7) + 1);

export const spansOn = (week: Week, day: number): Span[] =>
  week.filter((span) => span.day === day).map(({ from, to }) => ({ from, to }));

export const withSpans = (week: Week, days: number[], spans: Span[]): Week =>
  DAYS.flatMap((day) =>
    (days.includes(day) ? spans : spansOn(week, day)).map((span) => ({
      day,
      ...span,
    })),
  );

export const usualWeek = (): Week =>
  withSpans([], DAYS.slice(0, 5), [USUAL_DAY]);

export const workingDays = (week: Week): number[] =>
  DAYS.filter((day) => week.some((span) => span.day === day));

/** What a day starts with when it is switched on: the hours of another working day. */
export const typicalDay = ([first, ...rest]: Week): Span[] =>
  first ? spansOn([first, ...rest], first.day) : [USUAL_DAY];

const lengthOf = ({ from, to }: Span): number =>
  (wallTimeOf(to) - wallTimeOf(from) + DAY) % DAY || DAY;

export const endsNextDay = (span: Span): boolean =>
  wallTimeOf(span.from) + lengthOf(span) > DAY;

/** Takes an hour out of the last span, at noon if it can. One too short for that is followed by a new one. */
export function withBreak(spans: Span[]): Span[] {
  const last = spans.at(-1) ?? USUAL_DAY;
  const start = wallTimeOf(last.from);
  const end = start + lengthOf(last);
  if (end - start < 3 * BREAK)
    return [
      ...spans,
      { from: timeOfDay(end + BREAK), to: timeOfDay(end + 3 * BREAK) },
    ];
  const breakStart =
    start < NOON && NOON + BREAK < end
      ? NOON
      : start + Math.floor((end - start) / 2 / HOUR) * HOUR;
  return [
    ...spans.slice(0, -1),
    { from: last.from, to: timeOfDay(breakStart) },
    { from: timeOfDay(breakStart + BREAK), to: last.to },
  ];
}

const fingerprint = (hours: Hours): string | undefined =>
  hours
    ?.map(({ day, from, to }) => `${day} ${from} ${to}`)
    .sort()
    .join();

export const sameHours = (one: Hours, other: Hours): boolean =>
  fingerprint(one) === fingerprint(other);

export const describeSpans = (
  spans: Span[],
  formats: Formats,
  t: Translate,
): string =>
  spans
    .map(({ from, to }) =>
      t("hours.range", {
        from: formats.wall(wallTimeOf(from), "time"),
        to: formats.wall(wallTimeOf(to), "time"),
      }),
    )
    .join(t("hours.comma"));

/** One line, in which neighbouring days with the same hours are named together. */
export function describeHours(
  hours: Hours,
  formats: Formats,
  t: Translate,
): string {
  if (!hours) return t("hours.aroundTheClock");
  const runs: { first: number; last: number; times: string }[] = [];
  for (const day of workingDays(hours)) {
    const times = describeSpans(spansOn(hours, day), formats, t);
    const run = runs.at(-1);
    if (run?.last === day - 1 && run.times === times) run.last = day;
    else runs.push({ first: day, last: day, times });
  }
  const name = (day: number) => formats.wall(wallDayOf(day), "weekday");
  const lines = runs.map(({ first, last, times }) => {
    const days =
      first === last
        ? name(first)
        : t("hours.range", { from: name(first), to: name(last) });
    return `${days} ${times}`;
  });
  return lines.join(" · ") || t("hours.noHours");
}

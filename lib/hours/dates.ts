import { DAY, toIso } from "@/shared/durations";

/** Days are counted from 1970, and dates are written YYYY-MM-DD. */
export const dateOfDay = (day: number): string => toIso(day * DAY).slice(0, 10);

/** The list has a limit, so old dates go. Recent ones stay, since they excuse a provider's absence. */
export const recentDates = (dates: readonly string[], now: number): string[] =>
  dates.filter((date) => Date.parse(date) > now - 90 * DAY);

/** In order, with dates that follow each other in one run, as a holiday is. */
export function runsOfDates(dates: readonly string[]): string[][] {
  const runs: string[][] = [];
  for (const date of [...new Set(dates)].sort()) {
    const run = runs.at(-1);
    if (run?.at(-1) === dateOfDay(Date.parse(date) / DAY - 1)) run?.push(date);
    else runs.push([date]);
  }
  return runs;
}

/** The first and last day of the month that is `ahead` months after this day's. */
export function monthAfter(
  day: number,
  ahead: number,
): { first: number; last: number } {
  const date = new Date(day * DAY);
  const startOf = (months: number) =>
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + months) / DAY;
  return { first: startOf(ahead), last: startOf(ahead + 1) - 1 };
}

import { MINUTE, toIso } from "./durations";

/**
 * Times at an address, from the UTC offsets that the server sends, so the app needs no zone database.
 * A wall time is a local date and time held as milliseconds as though it were UTC.
 */
export type Offsets = readonly { from: string; minutes: number }[];

export function offsetAt(offsets: Offsets, instant: number): number {
  const latest = offsets.findLast(({ from }) => Date.parse(from) <= instant);
  return (latest ?? offsets[0])?.minutes ?? 0;
}

export function toWallTime(offsets: Offsets, instant: number): number {
  return instant + offsetAt(offsets, instant) * MINUTE;
}

/** As YYYY-MM-DD. */
export const dateAt = (offsets: Offsets, instant: number): string =>
  toIso(toWallTime(offsets, instant)).slice(0, 10);

/** Earliest first: none where the clocks skip this wall time, two where they repeat it. */
export function instantsOfWallTime(
  offsets: Offsets,
  wallTime: number,
): number[] {
  const candidates = new Set(
    offsets.map(({ minutes }) => wallTime - minutes * MINUTE),
  );
  return Array.from(candidates)
    .filter((instant) => toWallTime(offsets, instant) === wallTime)
    .sort((a, b) => a - b);
}

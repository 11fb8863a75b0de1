import type { Diary, DiaryEntry } from "@/shared/contract";
import { HOUR } from "@/shared/durations";

type Timed = { from: string; to: string };
export type Range = { start: number; end: number };

export type PlacedEntry = Range & {
  entry: DiaryEntry;
  /** Entries that overlap stand side by side: this is the `lane`th of `lanes`. */
  lane: number;
  lanes: number;
};

const USUAL_START = 8 * HOUR;
const USUAL_END = 18 * HOUR;

export const rangeWithin = ({ from, to }: Timed, limits: Range): Range => ({
  start: Math.max(Date.parse(from), limits.start),
  end: Math.min(Date.parse(to), limits.end),
});

/**
 * The whole hours that hold a usual day, everyone's working hours and every booking. They are counted
 * from the day's first instant, so a day on which the clocks change has 23 or 25.
 */
export function hoursToShow(
  diary: Pick<Diary, "from" | "to" | "providers" | "entries">,
): Range {
  const day = { start: Date.parse(diary.from), end: Date.parse(diary.to) };
  const used = [
    ...diary.entries,
    ...diary.providers.flatMap(({ working }) => working),
  ].map((timed) => rangeWithin(timed, day));
  const first = Math.min(
    USUAL_START,
    ...used.map(({ start }) => start - day.start),
  );
  const last = Math.max(USUAL_END, ...used.map(({ end }) => end - day.start));
  return {
    start: day.start + Math.floor(first / HOUR) * HOUR,
    end: day.start + Math.ceil(last / HOUR) * HOUR,
  };
}

/** One column's entries, each drawn at least `shortest` long and none over another. */
export function placeEntries(
  entries: readonly DiaryEntry[],
  shown: Range,
  shortest: number,
): PlacedEntry[] {
  const placed = entries
    .map((entry): PlacedEntry => {
      const range = rangeWithin(entry, shown);
      const start = Math.min(range.start, shown.end - shortest);
      const end = Math.max(range.end, start + shortest);
      return { entry, start, end, lane: 0, lanes: 1 };
    })
    .sort((a, b) => a.start - b.start);

  let overlapping: PlacedEntry[] = [];
  let laneEnds: number[] = [];
  for (const next of placed) {
    if (laneEnds.every((end) => end <= next.start))
      [overlapping, laneEnds] = [[], []];
    const free = laneEnds.findIndex((end) => end <= next.start);
    next.lane = free < 0 ? laneEnds.length : free;
    laneEnds[next.lane] = next.end;
    overlapping.push(next);
    for (const each of overlapping) each.lanes = laneEnds.length;
  }
  return placed;
}

/** Without a provider, the bookings that have nobody. */
export const entriesOf = (
  { entries }: Pick<Diary, "entries">,
  providerId: string | undefined,
): DiaryEntry[] => entries.filter((entry) => entry.providerId === providerId);

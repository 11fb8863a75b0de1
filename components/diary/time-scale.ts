import { SIZE } from "@/constants/theme";
import type { Range } from "@/lib/diary/day-layout";
import { HOUR } from "@/shared/durations";

const HOUR_HEIGHT = 60;

/** The time that a thumb-sized block covers. */
export const SHORTEST_BLOCK = (SIZE.target / HOUR_HEIGHT) * HOUR;

export const heightOf = (duration: number): number =>
  (duration / HOUR) * HOUR_HEIGHT;

export const boxOf = (
  { start, end }: Range,
  shown: Range,
): { top: number; height: number } => ({
  top: heightOf(start - shown.start),
  height: heightOf(end - start),
});

export const hoursOf = ({ start, end }: Range): number[] =>
  Array.from(
    { length: (end - start) / HOUR },
    (_, hour) => start + hour * HOUR,
  );

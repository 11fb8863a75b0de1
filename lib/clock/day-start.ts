import { DAY, HOUR } from "@/shared/durations";
import { instantsOfWallTime, type Offsets } from "@/shared/wall-clock";

/** When a day, counted from 1970, begins in a zone. Without one, on this device's own clock. */
export function dayStart(day: number, zone?: { offsets: Offsets }): number {
  if (!zone) return new Date(1970, 0, 1 + day).getTime();
  // Where the clocks skip midnight, the day begins at 01:00.
  return Math.min(
    ...instantsOfWallTime(zone.offsets, day * DAY),
    ...instantsOfWallTime(zone.offsets, day * DAY + HOUR),
  );
}

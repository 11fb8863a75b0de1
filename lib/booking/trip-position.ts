import type { Booking } from "@/shared/contract";
import { greatCircleKm, type Point } from "@/shared/distance";
import { MINUTE } from "@/shared/durations";

export type TripPosition = NonNullable<Booking["lastPosition"]>;

/** Six times the widest radius. A fix from further off, such as 0,0, is the phone's mistake. */
const BELIEVABLE_KM = 300;

/** An older position says too little about when the provider will come. */
export const ETA_HOLDS_FOR = 2 * MINUTE;

/** The latest of the positions that could be true of a trip to this pin. */
export function latestBelievable(
  pin: Point,
  ...positions: (TripPosition | undefined)[]
): TripPosition | undefined {
  return positions
    .filter((position) => position !== undefined)
    .filter((position) => greatCircleKm(position, pin) <= BELIEVABLE_KM)
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .at(-1);
}

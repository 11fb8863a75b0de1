import { greatCircleKm, roundPin, travelMinutes, type Point } from "./distance";
import { MINUTE } from "./durations";
import { TRAVEL_ALLOWANCE } from "./scheduling";

/** A job or a reservation in a provider's diary. Its span begins with the travel allowance. */
export type Visit = Point & { busyFrom: number; busyUntil: number };

/** The time to leave for a journey: the usual allowance, or what it takes if that is longer. */
export const travelGap = (km: number): number =>
  Math.max(TRAVEL_ALLOWANCE, travelMinutes(km) * MINUTE);

export const leaveBy = (scheduledFor: number, km: number): number =>
  scheduledFor - travelGap(km);

/** Jobs with this long between them never clash, so a diary is read only so far around a job. */
export const LONGEST_JOURNEY = travelGap(360);

/** The journey is between the rounded pins, so that the times left free locate no address. */
export function jobsClash(a: Visit, b: Visit): boolean {
  const gap =
    Math.max(a.busyFrom - b.busyUntil, b.busyFrom - a.busyUntil) +
    TRAVEL_ALLOWANCE;
  return (
    gap < LONGEST_JOURNEY &&
    gap < travelGap(greatCircleKm(roundPin(a), roundPin(b)))
  );
}

import { travelMinutes } from "./distance";
import { HOUR, MINUTE } from "./durations";
import type { JobTime } from "./scheduling";

const GRACE = 15 * MINUTE;
/** How far ahead a provider who is running late may put their arrival. */
export const LONGEST_DELAY = 12 * HOUR;

/** The scheduled time, or the end of the journey from where the provider accepted if that is later. */
export const dueAtDoor = (
  scheduledFor: JobTime,
  acceptedAt: number,
  distanceKm: number,
): number =>
  Math.max(scheduledFor ?? 0, acceptedAt + travelMinutes(distanceKm) * MINUTE);

/** From when a provider who has not set off is late. */
export const lateToLeaveAt = (
  scheduledFor: JobTime,
  acceptedAt: number,
): number => Math.max(scheduledFor ?? 0, acceptedAt + GRACE);

/** From when a trip is late. */
export const lateToArriveAt = (due: number): number => due + GRACE;

import { HOUR, MINUTE, SECOND } from "./durations";

const MIN_LEAD = HOUR;
const MAX_LEAD = 720 * HOUR;
export const OFFER_LEAD = 24 * HOUR;
const NOW_LIFETIME = 10 * MINUTE;
export const OFFER_LIFETIME = 60 * SECOND;
export const TRAVEL_ALLOWANCE = 30 * MINUTE;
const TRIP_LEAD = 2 * HOUR;
export const AT_RISK_LEAD = 2 * HOUR;
export const DEFAULT_DURATION_MINUTES = 60;

const MIN_PAUSE = 2 * MINUTE;
const MAX_PAUSE = 2 * HOUR;

/** An instant, or null for a Now booking. */
export type JobTime = number | null;
export type ScheduleFault = "schedule_too_soon" | "schedule_too_far";

/** Both ends are included. */
export function bookableSpan(now: number): {
  earliest: number;
  latest: number;
} {
  return { earliest: now + MIN_LEAD, latest: now + MAX_LEAD };
}

export function scheduleFault(
  scheduledFor: JobTime,
  now: number,
): ScheduleFault | undefined {
  if (scheduledFor === null) return undefined;
  const { earliest, latest } = bookableSpan(now);
  if (scheduledFor < earliest) return "schedule_too_soon";
  return scheduledFor > latest ? "schedule_too_far" : undefined;
}

export function searchWindow(
  scheduledFor: JobTime,
  createdAt: number,
): { offersOpenAt: number; expiresAt: number } {
  return scheduledFor === null
    ? { offersOpenAt: createdAt, expiresAt: createdAt + NOW_LIFETIME }
    : {
        offersOpenAt: Math.max(createdAt, scheduledFor - OFFER_LEAD),
        expiresAt: scheduledFor,
      };
}

/** The time for which a job takes up its provider. The end is excluded, so spans may touch. */
export function busySpan(
  scheduledFor: JobTime,
  durationMinutes: number,
  offeredAt: number,
): { busyFrom: number; busyUntil: number } {
  const busyFrom =
    scheduledFor === null ? offeredAt : scheduledFor - TRAVEL_ALLOWANCE;
  return {
    busyFrom,
    busyUntil: busyFrom + TRAVEL_ALLOWANCE + durationMinutes * MINUTE,
  };
}

/** When a provider whose offer lapsed or was withdrawn at `endedAt` may be asked again. */
export function askAgainAt(scheduledFor: JobTime, endedAt: number): number {
  const halfOfTimeLeft =
    scheduledFor === null ? 0 : Math.floor((scheduledFor - endedAt) / 2);
  return endedAt + Math.max(MIN_PAUSE, Math.min(MAX_PAUSE, halfOfTimeLeft));
}

/** When a customer is told that nobody has taken their job. The search gets a little time first. */
export const noProviderWarningAt = (
  scheduledFor: JobTime,
  createdAt: number,
): number =>
  Math.max((scheduledFor ?? Infinity) - AT_RISK_LEAD, createdAt + NOW_LIFETIME);

export const tripOpensAt = (scheduledFor: number): number =>
  scheduledFor - TRIP_LEAD;

/** The time of the booking that replaces one whose provider dropped out. */
export function timeAfterDropOut(scheduledFor: JobTime, now: number): JobTime {
  return scheduledFor !== null && scheduledFor - now >= NOW_LIFETIME
    ? scheduledFor
    : null;
}

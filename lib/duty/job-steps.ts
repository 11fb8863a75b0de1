import { bookingTime } from "@/lib/format/booking-time";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { tripOpensAt } from "@/shared/scheduling";
import { STARTED_STATUSES } from "@/shared/statuses";

const DELAYS_IN_MINUTES = [10, 20, 30, 45, 60, 90, 120, 180];
const ROUND_TO = 5 * MINUTE;

export const isUnderWay = ({ status }: Booking): boolean =>
  STARTED_STATUSES.includes(status);

/** When Start trip opens, or undefined once it has. */
export function tripLockedUntil(
  { status, scheduledFor }: Booking,
  now: number,
): number | undefined {
  if (status !== "accepted" || !scheduledFor) return undefined;
  const opensAt = tripOpensAt(Date.parse(scheduledFor));
  return now < opensAt ? opensAt : undefined;
}

const dueAt = (job: Booking): number =>
  job.dueAtDoor ? Date.parse(job.dueAtDoor) : bookingTime(job);

/** Never started, though by now it should have been finished. */
function isLeftOver(job: Booking, now: number): boolean {
  const start = job.expectedAt ? Date.parse(job.expectedAt) : dueAt(job);
  return !isUnderWay(job) && start + job.durationMinutes * MINUTE < now;
}

/**
 * Takes the upcoming jobs, soonest first. `active` is the one under way, or else the soonest that
 * could be started. One that is left over is active only when no other could be.
 */
export function sortJobs(
  jobs: readonly Booking[],
  now: number,
): { active?: Booking; next?: Booking; leftOver: Booking[] } {
  const leftOver = jobs.filter((job) => isLeftOver(job, now));
  const current = jobs.filter((job) => !leftOver.includes(job));
  const active =
    current.find(isUnderWay) ??
    current.find((job) => !tripLockedUntil(job, now)) ??
    leftOver.at(-1);
  return {
    active,
    next: current.find((job) => job !== active),
    leftOver: leftOver.filter((job) => job !== active),
  };
}

/** The times that Running late offers. */
export function laterArrivals(job: Booking, now: number): number[] {
  const from = Math.ceil(Math.max(dueAt(job), now) / ROUND_TO) * ROUND_TO;
  return DELAYS_IN_MINUTES.map((minutes) => from + minutes * MINUTE);
}

export const cashDueMinor = ({ paymentMethod, totalMinor }: Booking): number =>
  paymentMethod === "cash" ? totalMinor : 0;

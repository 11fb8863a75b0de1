import type { Booking } from "@/shared/contract";
import { tripOpensAt } from "@/shared/scheduling";
import { STARTED_STATUSES } from "@/shared/statuses";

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

/** The job under way, or else the soonest that could be started. */
export const activeJob = (
  upcoming: readonly Booking[],
  now: number,
): Booking | undefined =>
  upcoming.find(isUnderWay) ??
  upcoming.find((job) => !tripLockedUntil(job, now));

export const cashDueMinor = ({ paymentMethod, totalMinor }: Booking): number =>
  paymentMethod === "cash" ? totalMinor : 0;

import type { RouteReply } from "@/shared/contract";
import { toIso } from "@/shared/durations";
import type { JobTime } from "@/shared/scheduling";
import {
  clockTimeOf,
  instantOfClockTime,
  type ClockTime,
} from "@/shared/slots";

export type AddressZone = Pick<
  RouteReply<"GET /slots">,
  "timeZone" | "offsets"
>;

/** Kept as a clock time, so that it reads the same after the address moves to another zone. */
export type When = {
  scheduled: boolean;
  time?: ClockTime & { pickedIn: string };
};

export const whenAt = (zone: AddressZone, instant: number): When => ({
  scheduled: true,
  time: { ...clockTimeOf(zone.offsets, instant), pickedIn: zone.timeZone },
});

/** Undefined while no time is picked, the zone is unknown, or the time does not exist there. */
export function jobTimeOf(
  { scheduled, time }: When,
  zone: AddressZone | undefined,
): JobTime | undefined {
  if (!scheduled) return null;
  return time && zone && instantOfClockTime(zone.offsets, time);
}

export const jobTimeText = (time: JobTime): string | null =>
  time === null ? null : toIso(time);

/** Of a booking, or of a request for one. */
export const jobTimeIn = ({
  scheduledFor,
}: {
  scheduledFor?: string | null;
}): JobTime => (scheduledFor ? Date.parse(scheduledFor) : null);

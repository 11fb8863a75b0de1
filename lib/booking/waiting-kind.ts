import type { Booking } from "@/shared/contract";

/** What a scheduled booking without a provider can be promised. */
export function waitingKind(
  booking: Pick<Booking, "status" | "scheduledFor" | "reserved">,
  hoursAnswered: boolean,
): "reserved" | "waitingList" | undefined {
  if (!hoursAnswered || booking.status !== "requested" || !booking.scheduledFor)
    return undefined;
  return booking.reserved ? "reserved" : "waitingList";
}

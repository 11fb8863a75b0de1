import type { Booking } from "@/shared/contract";
import { lateAt } from "@/shared/scheduling";
import type { CancelCause } from "@/shared/vocabulary";

/** The server's cause, except that rescheduling a late booking is asking for someone else. */
export function whyCancelled({
  cancelCause,
  scheduledFor,
  acceptedAt,
  endedAt,
}: Booking): CancelCause | "late" | undefined {
  if (cancelCause !== "rescheduled" || !acceptedAt || !endedAt)
    return cancelCause;
  const lateFrom = lateAt(
    "accepted",
    scheduledFor ? Date.parse(scheduledFor) : null,
    Date.parse(acceptedAt),
  );
  return lateFrom && Date.parse(endedAt) >= lateFrom ? "late" : cancelCause;
}

import type { Booking } from "@/shared/contract";
import { isBeforeArrival, mayCancel } from "@/shared/statuses";
import type { Person } from "../accounts/sessions";
import { statusAt } from "../bookings/status";
import { Failure, invalidField } from "../failure";
import { lockLiveBooking, viewBooking } from "./booking-view";
import { cancelOutright, replaceDroppedJob } from "./end-booking";
import type { Runtime } from "./runtime";

export function cancelBooking(
  { transact }: Runtime,
  requester: Person,
  id: string,
  reason: string | null | undefined,
): Promise<Booking> {
  return transact(async (tx) => {
    const booking = await lockLiveBooking(tx, requester, id);
    const status = statusAt(booking, tx.now());
    if (status !== "cancelled") {
      if (!mayCancel(requester.role, status))
        throw new Failure("invalid_transition");
      if (requester.role !== "customer" && !reason)
        throw invalidField("reason", "say why the booking is cancelled");
      if (requester.role === "provider" && isBeforeArrival(status))
        await replaceDroppedJob(tx, booking, requester, reason);
      else
        await cancelOutright(tx, [booking], {
          by: requester,
          cancelCause: requester.role,
          cancelReason: reason,
        });
    }
    return viewBooking(tx.db, requester, booking.id, tx.now());
  });
}

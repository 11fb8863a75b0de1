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
  caller: Person,
  id: string,
  reason: string | null | undefined,
): Promise<Booking> {
  return transact(async (tx) => {
    const booking = await lockLiveBooking(tx, caller, id);
    const status = statusAt(booking, tx.now());
    if (status !== "cancelled") {
      if (!mayCancel(caller.role, status))
        throw new Failure("invalid_transition");
      if (caller.role !== "customer" && !reason)
        throw invalidField("reason", "say why the booking is cancelled");
      if (caller.role === "provider" && isBeforeArrival(status))
        await replaceDroppedJob(tx, booking, caller, reason);
      else
        await cancelOutright(tx, [booking], {
          by: caller,
          cancelCause: caller.role,
          cancelReason: reason,
        });
    }
    return viewBooking(tx.db, caller, booking.id, tx.now());
  });
}

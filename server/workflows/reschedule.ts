import type { Booking } from "@/shared/contract";
import { mayReschedule } from "@/shared/statuses";
import type { Person } from "../accounts/sessions";
import { findBooking } from "../bookings/rows";
import { isLate, statusAt } from "../bookings/status";
import { Failure } from "../failure";
import { lockOwnBooking, viewBooking } from "./booking-view";
import { replaceBooking } from "./end-booking";
import { parseJobTime, requireBookableTime } from "./open-booking";
import type { Runtime } from "./runtime";

export function rescheduleBooking(
  { transact }: Runtime,
  customer: Person,
  id: string,
  newTime: string | null,
): Promise<Booking> {
  const scheduledFor = parseJobTime(newTime);
  return transact(async (tx) => {
    const booking = await lockOwnBooking(tx, customer, id);
    const now = tx.now();

    const earlier =
      booking.cancelCause === "rescheduled" && booking.replacedById
        ? await findBooking(tx.db, booking.replacedById)
        : undefined;
    if (earlier?.scheduledFor === scheduledFor)
      return viewBooking(tx.db, customer, earlier.id, now);

    const late = isLate(booking, now);
    if (!mayReschedule(statusAt(booking, now), late))
      throw new Failure("invalid_transition");
    requireBookableTime(scheduledFor, now);
    const replacementId = await replaceBooking(tx, booking, {
      by: customer,
      cancelCause: "rescheduled",
      scheduledFor,
      excludeProvider: late,
    });
    return viewBooking(tx.db, customer, replacementId, now);
  });
}

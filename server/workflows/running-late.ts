import type { Booking } from "@/shared/contract";
import { LONGEST_DELAY } from "@/shared/lateness";
import { isBeforeArrival } from "@/shared/statuses";
import type { Person } from "../accounts/sessions";
import { announceBooking } from "../bookings/announce";
import { recordEvents } from "../bookings/history";
import { updateBookings } from "../bookings/rows";
import { Failure, invalidField } from "../failure";
import { lockOwnBooking, viewBooking } from "./booking-view";
import type { Runtime } from "./runtime";

/** The new time informs and excuses nothing: the job still becomes late, so its customer can still move it. */
export function reportRunningLate(
  { transact }: Runtime,
  provider: Person,
  bookingId: string,
  expectedAt: number,
): Promise<Booking> {
  return transact(async (tx) => {
    const booking = await lockOwnBooking(tx, provider, bookingId);
    if (!isBeforeArrival(booking.status))
      throw new Failure("invalid_transition");
    if (booking.expectedAt !== expectedAt) {
      const earliest = Math.max(tx.now(), booking.scheduledFor ?? 0);
      if (expectedAt <= earliest || expectedAt > earliest + LONGEST_DELAY)
        throw invalidField(
          "expectedAt",
          "must be after now and the job's time, by at most 12 hours",
        );
      await updateBookings(tx.db, [bookingId], { expectedAt });
      await recordEvents(tx, [
        { bookingId, kind: "running_late", by: provider, expectedAt },
      ]);
      tx.withdrawNotices({ bookingId, kinds: ["late"] });
      tx.notify({
        userId: booking.customerId,
        kind: "running_late",
        bookingId,
      });
      announceBooking(tx, booking);
    }
    return viewBooking(tx.db, provider, bookingId, tx.now());
  });
}

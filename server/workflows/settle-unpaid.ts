import type { Settlement } from "@/shared/contract";
import type { Person } from "../accounts/sessions";
import { clearConcerns } from "../bookings/concerns";
import { setPaymentStatus } from "../bookings/payment-status";
import { updateBookings } from "../bookings/rows";
import { announceStatus } from "../bookings/status";
import { Failure } from "../failure";
import { lockOwnBooking } from "./booking-view";
import type { Runtime } from "./runtime";

export function settleUnpaidJob(
  { transact }: Runtime,
  operator: Person,
  id: string,
  settlement: Settlement,
): Promise<void> {
  return transact(async (tx) => {
    const booking = await lockOwnBooking(tx, operator, id);
    const paidBy = settlement.paidBy ?? booking.paymentMethod;
    if (booking.settledAs === paidBy) return;
    if (booking.paymentStatus !== "unpaid")
      throw new Failure("invalid_transition", "This job is not unpaid.");
    await updateBookings(tx.db, [id], { settledAs: paidBy });
    await setPaymentStatus(tx, booking, { paidBy }, operator);
    await clearConcerns(tx, [id], ["unpaid"]);
    announceStatus(tx, booking);
  });
}

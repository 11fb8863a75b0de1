import type { BookingRow } from "@/drizzle/schema";
import type { Booking, ParsedInput } from "@/shared/contract";
import type { JobTime } from "@/shared/scheduling";
import { mayReschedule } from "@/shared/statuses";
import type { Person } from "../accounts/sessions";
import { lockAccount } from "../accounts/users";
import { findBooking, openTotalsOf } from "../bookings/rows";
import { isLate, statusAt } from "../bookings/status";
import type { Tx } from "../db/tx";
import { Failure } from "../failure";
import { lockLiveBooking, lockOwnBooking, viewBooking } from "./booking-view";
import { replaceBooking } from "./end-booking";
import {
  parseJobTime,
  requireBookableTime,
  requireRoomForNow,
} from "./open-booking";
import type { Runtime } from "./runtime";

type Move = ParsedInput<"POST /bookings/:id/reschedule">["body"];

async function wasMovedTo(
  tx: Tx,
  { cancelCause, replacedById }: BookingRow,
  scheduledFor: JobTime,
): Promise<boolean> {
  if (cancelCause !== "rescheduled" || !replacedById) return false;
  return (
    (await findBooking(tx.db, replacedById))?.scheduledFor === scheduledFor
  );
}

/** Gives the booking that stands afterwards. */
async function move(
  tx: Tx,
  by: Person,
  id: string,
  request: Move,
): Promise<BookingRow> {
  const scheduledFor = parseJobTime(request.scheduledFor);
  const booking = await lockOwnBooking(tx, by, id);
  if (await wasMovedTo(tx, booking, scheduledFor))
    return lockLiveBooking(tx, by, id);

  const now = tx.now();
  const late = isLate(booking, now);
  if (!mayReschedule(statusAt(booking, now), late))
    throw new Failure("invalid_transition");
  // It has a provider who is on time for just what is asked.
  if (booking.providerId && !late && booking.scheduledFor === scheduledFor)
    return booking;

  requireBookableTime(scheduledFor, now);
  if (scheduledFor === null && booking.scheduledFor !== null) {
    await lockAccount(tx, booking.customerId);
    requireRoomForNow(await openTotalsOf(tx.db, booking.customerId, now));
  }
  const customersCause = late ? "late" : "rescheduled";
  return replaceBooking(tx, booking, {
    by,
    cause: by.role === "operator" ? "moved" : customersCause,
    scheduledFor,
    onlyIfFree: request.onlyIfFree,
  });
}

export function rescheduleBooking(
  { transact }: Runtime,
  by: Person,
  id: string,
  request: Move,
): Promise<Booking> {
  return transact(async (tx) => {
    const live = await move(tx, by, id, request);
    return viewBooking(tx.db, by, live.id, tx.now());
  });
}

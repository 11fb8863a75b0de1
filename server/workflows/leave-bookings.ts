import { isBeforeArrival } from "@/shared/statuses";
import { announcePerson } from "../bookings/announce";
import type { Actor } from "../bookings/history";
import { lockOpenOfCustomer, lockOverdueOfCustomer } from "../bookings/rows";
import type { Tx } from "../db/tx";
import { cancelOutright, expireBookings } from "./end-booking";

/* What becomes of the bookings of someone who leaves. `lockBookingsOf` comes before the user's lock. */

export async function expireOverdueOf(
  tx: Tx,
  customerId: string,
): Promise<void> {
  await expireBookings(tx, await lockOverdueOfCustomer(tx, customerId));
}

/** Cancels those that the provider has not reached. */
export async function cancelBookingsOfBlocked(
  tx: Tx,
  userId: string,
  operator: Actor,
): Promise<void> {
  const booked = await lockOpenOfCustomer(tx, userId, { noWait: true });
  await cancelOutright(
    tx,
    booked.filter(({ status }) => isBeforeArrival(status)),
    { by: operator, cancelCause: "operator" },
  );
  await announcePerson(tx, userId);
}

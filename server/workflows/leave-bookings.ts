import { isBeforeArrival } from "@/shared/statuses";
import { announcePerson } from "../bookings/announce";
import type { Actor } from "../bookings/history";
import {
  lockJobsOfProvider,
  lockOpenOfCustomer,
  lockOverdueOfCustomer,
} from "../bookings/rows";
import type { Tx } from "../db/tx";
import {
  cancelOutright,
  expireBookings,
  replaceDroppedJob,
} from "./end-booking";

/* What becomes of the bookings of someone who leaves. `lockBookingsOf` comes before the user's lock. */

export async function expireOverdueOf(
  tx: Tx,
  customerId: string,
): Promise<void> {
  await expireBookings(tx, await lockOverdueOfCustomer(tx, customerId));
}

/** Before `arrived`, a customer's bookings are cancelled and a provider's jobs handed back. */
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
  for (const job of await lockJobsOfProvider(tx, userId, { noWait: true })) {
    if (isBeforeArrival(job.status))
      await replaceDroppedJob(tx, job, operator, null, "provider_withdrawn");
  }
  await announcePerson(tx, userId);
}

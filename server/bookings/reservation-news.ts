import type { BookingRow } from "@/drizzle/schema";
import type { Tx } from "../db/tx";
import { announceBooking } from "./announce";
import { clearConcerns, raiseConcern } from "./concerns";
import { recordEvents } from "./history";

type Waiting = Pick<BookingRow, "id" | "customerId">;

async function report(
  tx: Tx,
  { id: bookingId, customerId }: Waiting,
  kind: "reserved" | "reservation_lost",
  providerId?: string,
): Promise<void> {
  await recordEvents(tx, [{ bookingId, kind, providerId }]);
  tx.notify({ userId: customerId, kind, bookingId });
  announceBooking(tx, { customerId, providerId: null });
}

/** For a booking that was on the waiting list. */
export async function reportReserved(
  tx: Tx,
  booking: Waiting,
  providerId: string,
): Promise<void> {
  await report(tx, booking, "reserved", providerId);
  await clearConcerns(tx, [booking.id], ["unreserved"]);
}

/** For a booking whose reservation no colleague could take over. */
export async function reportReservationLost(
  tx: Tx,
  booking: Waiting,
): Promise<void> {
  await report(tx, booking, "reservation_lost");
  await raiseConcern(tx, [booking.id], "unreserved");
}

import type { BookingRow } from "@/drizzle/schema";
import type { SettlementMethod } from "@/shared/vocabulary";
import type { Tx } from "../db/tx";
import { announceBooking } from "./announce";
import { raiseConcern } from "./concerns";
import { paymentEvent, recordEvents, SYSTEM, type Actor } from "./history";
import { updateBookings } from "./rows";

/** Records how a completed job's payment came out. A job that cost nothing is paid by no means. */
export async function setPaymentStatus(
  tx: Tx,
  booking: BookingRow,
  outcome: "unpaid" | { paidBy: SettlementMethod | undefined },
  by: Actor = SYSTEM,
): Promise<void> {
  const paymentStatus = outcome === "unpaid" ? outcome : "paid";
  await updateBookings(tx.db, [booking.id], { paymentStatus });
  await recordEvents(tx, [
    {
      ...paymentEvent(booking.id, paymentStatus),
      ...(outcome !== "unpaid" && outcome),
      by,
    },
  ]);
  if (outcome === "unpaid") await raiseConcern(tx, [booking.id], "unpaid");
  announceBooking(tx, booking, "takings");
}

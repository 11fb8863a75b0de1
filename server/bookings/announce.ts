import { bookings, type BookingRow } from "@/drizzle/schema";
import type { Resource } from "@/shared/resources";
import { involves } from "../db/booking-filters";
import type { Tx } from "../db/tx";

/** Tells everyone who can see a booking that something other than its status has changed. */
export function announceBooking(
  tx: Tx,
  { customerId, providerId }: Pick<BookingRow, "customerId" | "providerId">,
  ...also: Resource[]
): void {
  tx.announceChange({ userId: customerId }, "bookings", ...also);
  if (providerId)
    tx.announceChange({ userId: providerId }, "bookings", ...also);
  tx.announceChange("operators", "bookings", "diary", ...also);
}

/** For a change in what others may see of a person: a deletion, a block, a withdrawal, a new name or number. */
export async function announcePerson(tx: Tx, userId: string): Promise<void> {
  const pairs = await tx.db
    .selectDistinct({
      customerId: bookings.customerId,
      providerId: bookings.providerId,
    })
    .from(bookings)
    .where(involves(userId));
  for (const pair of pairs) announceBooking(tx, pair, "messages", "notices");
}

import { and, eq, gt, inArray, isNotNull, or } from "drizzle-orm";
import { bookings, messages, ratings } from "@/drizzle/schema";
import { CONTACT_AFTERLIFE } from "@/shared/scheduling";
import type { Tx } from "../db/tx";

/** Threads, comments and reasons go whoever wrote them, since the other side may have used the person's name or address. */
export async function eraseFromBookings(tx: Tx, userId: string): Promise<void> {
  const theirs = or(
    eq(bookings.customerId, userId),
    eq(bookings.providerId, userId),
  );
  const theirIds = tx.db
    .select({ id: bookings.id })
    .from(bookings)
    .where(theirs);
  // A message being sent holds its booking's lock, and must not outlive the deletion that it raced.
  await tx.db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(theirs, gt(bookings.endedAt, tx.now() - CONTACT_AFTERLIFE)))
    .for("no key update");
  await tx.db
    .update(bookings)
    .set({ cancelReason: null })
    .where(and(theirs, isNotNull(bookings.cancelReason)));
  await tx.db
    .update(bookings)
    .set({
      lat: 0,
      lng: 0,
      addressLabel: "",
      countryCode: "",
      note: "",
      idempotencyKey: null,
    })
    .where(eq(bookings.customerId, userId));
  await tx.db.delete(messages).where(inArray(messages.bookingId, theirIds));
  await tx.db
    .update(ratings)
    .set({ comment: null })
    .where(
      and(inArray(ratings.bookingId, theirIds), isNotNull(ratings.comment)),
    );
}

import { and, eq, inArray, isNotNull } from "drizzle-orm";
import {
  bookingEvents,
  bookings,
  messages,
  notices,
  ratings,
} from "@/drizzle/schema";
import { involves } from "../db/booking-filters";
import type { Tx } from "../db/tx";
import { storedAddress } from "./address";
import { announcePerson } from "./announce";

const ERASED = {
  ...storedAddress({ lat: 0, lng: 0, label: "", countryCode: "" }),
  confirmedLat: null,
  confirmedLng: null,
  note: "",
  cardBrand: null,
  cardLast4: null,
  cancelReason: null,
  idempotencyKey: null,
};

/** Threads, comments and reasons go whoever wrote them, since they may hold the customer's name or address. */
async function eraseAsCustomer({ db }: Tx, userId: string): Promise<void> {
  const theirs = eq(bookings.customerId, userId);
  const ids = db.select({ id: bookings.id }).from(bookings).where(theirs);
  await db.update(bookings).set(ERASED).where(theirs);
  await db.delete(messages).where(inArray(messages.bookingId, ids));
  await db
    .update(bookingEvents)
    .set({ reason: null })
    .where(
      and(
        inArray(bookingEvents.bookingId, ids),
        isNotNull(bookingEvents.reason),
      ),
    );
  await db
    .update(ratings)
    .set({ comment: null })
    .where(and(inArray(ratings.bookingId, ids), isNotNull(ratings.comment)));
}

/** Only what the provider wrote. The customer's messages and complaint are the customer's. */
async function eraseAsProvider({ db }: Tx, userId: string): Promise<void> {
  const theirs = eq(bookings.providerId, userId);
  const ids = db.select({ id: bookings.id }).from(bookings).where(theirs);
  await db
    .update(bookings)
    .set({ cancelReason: null })
    .where(
      and(
        theirs,
        inArray(bookings.cancelCause, ["provider", "provider_dropped"]),
      ),
    );
  await db
    .delete(messages)
    .where(
      and(inArray(messages.bookingId, ids), eq(messages.senderId, userId)),
    );
  await db
    .update(bookingEvents)
    .set({ reason: null })
    .where(
      and(
        inArray(bookingEvents.bookingId, ids),
        eq(bookingEvents.byUserId, userId),
        isNotNull(bookingEvents.reason),
      ),
    );
}

/** The user's bookings must be locked, so that no message or rating outlives the deletion that it raced. */
export async function eraseFromBookings(tx: Tx, userId: string): Promise<void> {
  await eraseAsCustomer(tx, userId);
  await eraseAsProvider(tx, userId);
  await tx.db.delete(notices).where(eq(notices.userId, userId));
  const shared = tx.db
    .select({ id: bookings.id })
    .from(bookings)
    .where(involves(userId));
  await tx.db
    .delete(notices)
    .where(
      and(inArray(notices.bookingId, shared), eq(notices.kind, "message")),
    );
  await announcePerson(tx, userId);
}

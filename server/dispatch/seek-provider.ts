import type { BookingRow, OfferRow } from "@/drizzle/schema";
import type { ServiceLabel } from "@/shared/contract";
import { readDetails } from "../bookings/details";
import { updateBookings } from "../bookings/rows";
import type { Tx } from "../db/tx";
import { found } from "../failure";
import { claimNearest } from "./claim";
import { offersOfBookings, presentOffer } from "./job-cards";
import { lapseOffersOf } from "./offer-endings";

type NextLook = { dueAt: number; waiting: boolean };

async function look(
  tx: Tx,
  booking: BookingRow,
  service: ServiceLabel,
  earlier: OfferRow[],
  now: number,
): Promise<NextLook> {
  if (now < booking.offersOpenAt)
    return { dueAt: booking.offersOpenAt, waiting: false };
  if (now >= booking.expiresAt || booking.needsFreshHold)
    return { dueAt: booking.expiresAt, waiting: false };

  const open = earlier.find(({ outcome }) => outcome === null);
  if (open && now < open.expiresAt)
    return { dueAt: open.expiresAt, waiting: false };
  if (open) await lapseOffersOf(tx, open.providerId, now);

  const unanswered = earlier.filter(({ outcome }) => outcome !== "declined");
  const offer = await claimNearest(
    tx,
    booking,
    unanswered
      .filter(({ askAgainAt }) => askAgainAt <= now)
      .map(({ providerId }) => providerId),
    now,
  );
  if (offer) {
    tx.announce(offer.providerId, {
      type: "offer.made",
      ...presentOffer(offer, booking, service),
    });
    return { dueAt: offer.expiresAt, waiting: false };
  }

  // A provider who became offerable during this search could not see the booking waiting, so their
  // nudge may miss it. One more search, after `waiting` is committed, closes that gap.
  if (!booking.waiting) return { dueAt: now, waiting: true };
  const pauseEnds = unanswered
    .map(({ askAgainAt }) => askAgainAt)
    .filter((at) => at > now);
  return { dueAt: Math.min(booking.expiresAt, ...pauseEnds), waiting: true };
}

/** Makes the next offer of a locked, `requested` booking if one is due, and stores when to look again. */
export async function seekProvider(
  tx: Tx,
  booking: BookingRow,
  service: ServiceLabel,
  earlier: OfferRow[],
): Promise<void> {
  const now = tx.now();
  const next = await look(tx, booking, service, earlier, now);
  const storedWillDo =
    booking.waiting === next.waiting &&
    booking.dueAt !== null &&
    now < booking.dueAt &&
    booking.dueAt <= next.dueAt;
  if (!storedWillDo) await updateBookings(tx.db, [booking.id], next);
}

/** The same, for a caller that has only the lock. */
export async function resumeSearch(tx: Tx, bookingId: string): Promise<void> {
  const { booking, service } = found(await readDetails(tx.db, bookingId));
  await seekProvider(
    tx,
    booking,
    service,
    await offersOfBookings(tx.db, [bookingId]),
  );
}

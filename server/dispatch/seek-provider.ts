import { sql } from "drizzle-orm";
import type { BookingRow, OfferRow } from "@/drizzle/schema";
import type { ServiceLabel } from "@/shared/contract";
import { readDetails } from "../bookings/details";
import { arg, preparedSql } from "../db/prepared";
import type { Tx } from "../db/tx";
import { found } from "../failure";
import { claimNearest } from "./claim";
import { offersOfBookings, presentOffer } from "./job-cards";
import { lapseOffersOf } from "./offer-endings";

type NextLook = { dueAt: number; waiting: boolean };
export type BookingLook = {
  id: string;
  dueAt: number | null;
  waiting: boolean;
};

/** Makes the next offer of a locked, `requested` booking if one is due, and says when to look again. */
export async function makeNextOffer(
  tx: Tx,
  booking: BookingRow,
  service: ServiceLabel,
  earlier: OfferRow[],
): Promise<NextLook> {
  const now = tx.now();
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

const updateLooks = preparedSql(sql`
  update bookings set (due_at, waiting) = (
    select look.due_at, look.waiting
    from unnest(${arg("ids")}::uuid[], ${arg("dueAts")}::bigint[], ${arg("waitings")}::boolean[]) look(id, due_at, waiting)
    where look.id = bookings.id
  )
  where id = any(${arg("ids")})`);

export async function storeLooks(tx: Tx, looks: BookingLook[]): Promise<void> {
  if (looks.length > 0)
    await updateLooks(tx.db, {
      ids: looks.map(({ id }) => id),
      dueAts: looks.map(({ dueAt }) => dueAt),
      waitings: looks.map(({ waiting }) => waiting),
    });
}

/** Both steps, for one booking. A stored look that is merely early is left as it is. */
export async function seekProvider(
  tx: Tx,
  booking: BookingRow,
  service: ServiceLabel,
  earlier: OfferRow[],
): Promise<void> {
  const next = await makeNextOffer(tx, booking, service, earlier);
  const storedWillDo =
    booking.waiting === next.waiting &&
    booking.dueAt !== null &&
    tx.now() < booking.dueAt &&
    booking.dueAt <= next.dueAt;
  if (!storedWillDo) await storeLooks(tx, [{ id: booking.id, ...next }]);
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

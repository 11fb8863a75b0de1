import { sql } from "drizzle-orm";
import { SECOND } from "@/shared/durations";
import { OFFER_LEAD } from "@/shared/scheduling";
import { arg, constant, preparedSql } from "../db/prepared";
import type { Tx } from "../db/tx";
import { lockDispatch } from "./lock";
import { AT_ONCE, recheck } from "./rechecks";

/** Servers' clocks may differ by this much. */
export const CLOCK_TOLERANCE = SECOND;

const now = sql`${arg("now")}::bigint`;
const isAhead = (stamp: string) =>
  sql`${sql.raw(stamp)} > ${now} + ${constant(CLOCK_TOLERANCE)}`;

/** How far the clock went back: by all that was seen, and at least enough to bring the stamp to the present. */
const setBackSince = (stamp: string) =>
  sql`(greatest(${sql.raw(stamp)}, ${arg("lastReading")}::bigint) - ${now})`;

const OFFER_STAMP = "coalesce(ended_at, made_at)";
const offerShift = setBackSince(OFFER_STAMP);
const bookingShift = setBackSince("offers_open_at");
const shiftIfNow = sql`case when scheduled_for is null then ${bookingShift} else 0 end`;

/** A booking made just before the change would otherwise not be offered until its own time came round again. */
const rewindBookings = preparedSql<{ customerId: string }>(sql`
  update bookings set due_at = ${constant(AT_ONCE)},
    offers_open_at = greatest(offers_open_at - ${bookingShift}, scheduled_for - ${constant(OFFER_LEAD)}),
    expires_at = expires_at - ${shiftIfNow},
    busy_from = busy_from - ${shiftIfNow}, busy_until = busy_until - ${shiftIfNow}
  where id = any(array(
    select id from bookings
    where due_at is not null and ${isAhead("offers_open_at")}
      and offers_open_at is distinct from scheduled_for - ${constant(OFFER_LEAD)}
    order by id for no key update))
  returning customer_id as "customerId"`);

const rewindOffers = preparedSql<{ bookingId: string; providerId: string }>(sql`
  update offers set made_at = made_at - ${offerShift}, expires_at = expires_at - ${offerShift},
    ended_at = ended_at - ${offerShift}, ask_again_at = ask_again_at - ${offerShift}
  where booking_id = any(array(select id from bookings where due_at is not null)) and ${isAhead(OFFER_STAMP)}
  returning booking_id as "bookingId", provider_id as "providerId"`);

/**
 * Moves back the searches, offers and pauses that seem to have begun in the future, so that none
 * outlasts its own length. `lastReading` is the latest time that this server saw before.
 */
export async function followClockBack(
  tx: Tx,
  lastReading: number | null,
): Promise<void> {
  for (const { customerId } of await rewindBookings(tx.db, {
    now: tx.now(),
    lastReading,
  }))
    tx.announceChange({ userId: customerId }, "bookings");
  await lockDispatch(tx);
  const offers = await rewindOffers(tx.db, { now: tx.now(), lastReading });
  for (const { providerId } of offers)
    tx.announceChange({ userId: providerId }, "offers");
  await recheck(tx, {
    bookingIds: [...new Set(offers.map(({ bookingId }) => bookingId))],
  });
}

import { and, eq, lte, sql, type SQL } from "drizzle-orm";
import { offers, openOffer, type OfferRow } from "@/drizzle/schema";
import { askAgainAt } from "@/shared/scheduling";
import type { OfferOutcome } from "@/shared/vocabulary";
import { arg, isAnyOf, prepared, preparedSql } from "../db/prepared";
import type { Tx } from "../db/tx";
import { nudge } from "./nudges";
import { isFree, now } from "./offerable";

const LAPSES_AT_ONCE = 500;

const isOverdue = lte(offers.expiresAt, now);
const heldByProvider = and(
  openOffer.byProvider,
  eq(offers.providerId, arg("providerId")),
);

/** An offer past its time has lapsed, whatever else was about to end it. */
function endingWhere(condition: SQL | undefined) {
  const update = prepared((db) =>
    db
      .update(offers)
      .set({
        outcome: sql`case when ${isOverdue} then 'lapsed' else ${arg("outcome")} end`,
        endedAt: sql`least(${offers.expiresAt}, ${now})`,
      })
      .where(condition)
      .returning(),
  );
  return async (
    tx: Tx,
    outcome: OfferOutcome,
    values: Record<string, unknown>,
  ): Promise<OfferRow[]> => {
    const ended = await update(tx.db, { now: tx.now(), outcome, ...values });
    for (const offer of ended)
      tx.announce(offer.providerId, {
        type: "offer.ended",
        bookingId: offer.bookingId,
        outcome: offer.outcome ?? outcome,
      });
    await nudge(tx, {
      providerIds: ended.map(({ providerId }) => providerId),
      bookingIds: ended
        .filter((offer) => offer.outcome === "withdrawn")
        .map(({ bookingId }) => bookingId),
    });
    return ended;
  };
}

const endOwn = endingWhere(
  and(heldByProvider, eq(offers.bookingId, arg("bookingId"))),
);
const endOfBookings = endingWhere(
  and(openOffer.byBooking, isAnyOf(offers.bookingId, "bookingIds")),
);
const endOverdueOfProvider = endingWhere(and(heldByProvider, isOverdue));
const endOverdue = endingWhere(sql`${offers.id} = any(array(
  select id from offers where ${openOffer.byExpiry} and expires_at <= ${now}
  limit ${sql.raw(String(LAPSES_AT_ONCE))} for no key update skip locked
))`);

/** Gives the offer only if the provider still held it. */
export async function answerOffer(
  tx: Tx,
  bookingId: string,
  providerId: string,
  answer: "accepted" | "declined",
): Promise<OfferRow | undefined> {
  return (await endOwn(tx, answer, { bookingId, providerId })).find(
    ({ outcome }) => outcome === answer,
  );
}

export const closeOffers = (
  tx: Tx,
  bookingIds: string[],
): Promise<OfferRow[]> => endOfBookings(tx, "closed", { bookingIds });

export const lapseOffersOf = (
  tx: Tx,
  providerId: string,
  at: number,
): Promise<OfferRow[]> =>
  endOverdueOfProvider(tx, "lapsed", { providerId, now: at });

export const lapseOverdueOffers = (tx: Tx): Promise<OfferRow[]> =>
  endOverdue(tx, "lapsed", {});

const selectUntenable = preparedSql<{
  bookingId: string;
  scheduledFor: number | null;
}>(sql`
  select job.id as "bookingId", job.scheduled_for::float8 as "scheduledFor"
  from offers card
  join bookings job on job.id = card.booking_id
  join provider_profiles provider on provider.user_id = card.provider_id
  where card.provider_id = ${arg("providerId")} and ${openOffer.byProvider}
    and not (provider.online and provider.approved and ${isFree(sql`card.made_at`)})`);

/** Takes back the cards that a locked provider can no longer accept. */
export async function withdrawUntenableOffers(
  tx: Tx,
  providerId: string,
): Promise<void> {
  for (const { bookingId, scheduledFor } of await selectUntenable(tx.db, {
    providerId,
  })) {
    const [offer] = await endOwn(tx, "withdrawn", { bookingId, providerId });
    if (!offer) continue;
    await tx.db
      .update(offers)
      .set({ askAgainAt: askAgainAt(scheduledFor, offer.endedAt ?? tx.now()) })
      .where(eq(offers.id, offer.id));
  }
}

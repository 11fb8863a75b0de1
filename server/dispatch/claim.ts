import { sql, type SQL } from "drizzle-orm";
import { openOffer, type BookingRow, type OfferRow } from "@/drizzle/schema";
import { askAgainAt, OFFER_LIFETIME } from "@/shared/scheduling";
import { arg, preparedSql } from "../db/prepared";
import type { Tx } from "../db/tx";
import {
  boundJob,
  isOfferable,
  isOfferableAndUntried,
  isRecent,
  kmBetween,
  now,
} from "./offerable";
import { lapseOffersOf } from "./offer-endings";
import { nearestFirst, ringsAround } from "./rings";

export type NewOffer = Pick<
  OfferRow,
  "providerId" | "distanceKm" | "madeAt" | "expiresAt"
>;

/**
 * Picks the first fit among the candidates and stores the offer. The pick reads a snapshot, so the
 * offer is stored only if the provider's row, once locked, still has the version that was read, and
 * the unique index finds them holding no such card.
 */
const claimAmong = (candidates: SQL, condition: SQL) =>
  preparedSql<{ providerId: string; distanceKm: number; claimed: boolean }>(sql`
    with job as not materialized ${boundJob},
    pick as materialized (
      select near.provider_id, round(near.km * 10) / 10 as distance_km, fit.version
      from ${candidates} near
      cross join lateral (
        select provider.version from job, provider_profiles provider
        where provider.user_id = near.provider_id and ${condition}
        offset 0
      ) fit
      limit 1
    ),
    unchanged as materialized (
      select pick.* from pick cross join lateral (
        select from provider_profiles where user_id = pick.provider_id and version = pick.version
        for share
      ) locked
    ),
    made as (
      insert into offers (booking_id, provider_id, is_now, distance_km, made_at, expires_at, ask_again_at)
      select job.id, provider_id, job.scheduled_for is null, distance_km, ${now}, ${arg("expiresAt")}, ${arg("askAgainAt")}
      from job, unchanged
      on conflict (provider_id, is_now) where ${openOffer.byProvider} do nothing
      returning id
    )
    select provider_id as "providerId", distance_km as "distanceKm", exists (select from made) as claimed from pick`);

const claimUntried = claimAmong(
  nearestFirst(isRecent(sql`spot.reported_at`)),
  isOfferableAndUntried,
);

const claimAskedBefore = claimAmong(
  sql`(
    select spot.provider_id, spot.reported_at, ${kmBetween("job", "spot")} as km
    from job, provider_positions spot
    where spot.provider_id = any(${arg("askedIds")})
    order by km, spot.provider_id
  )`,
  isOfferable,
);

export const offerEndsAt = (bookingExpiresAt: number, madeAt: number): number =>
  Math.min(madeAt + OFFER_LIFETIME, bookingExpiresAt);

/** Offers a locked booking to the nearest offerable provider, the untried before those in `askedIds`. */
export async function claimNearest(
  tx: Tx,
  booking: BookingRow,
  askedIds: string[],
  madeAt: number,
): Promise<NewOffer | undefined> {
  const expiresAt = offerEndsAt(booking.expiresAt, madeAt);
  const values = {
    id: booking.id,
    serviceTypeId: booking.serviceTypeId,
    lat: booking.lat,
    lng: booking.lng,
    scheduledFor: booking.scheduledFor,
    busyFrom: booking.busyFrom,
    busyUntil: booking.busyUntil,
    excludedProviderIds: booking.excludedProviderIds,
    rings: ringsAround(booking),
    askedIds,
    now: madeAt,
    expiresAt,
    askAgainAt: askAgainAt(booking.scheduledFor, expiresAt),
  };
  for (;;) {
    let [pick] = await claimUntried(tx.db, values);
    if (!pick && askedIds.length > 0)
      [pick] = await claimAskedBefore(tx.db, values);
    if (!pick) return undefined;
    if (pick.claimed)
      return {
        providerId: pick.providerId,
        distanceKm: pick.distanceKm,
        madeAt,
        expiresAt,
      };
    // Either someone else got there first, or a lapsed card is still in the way.
    await lapseOffersOf(tx, pick.providerId, madeAt);
  }
}

import { eq, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import {
  bookings,
  callers,
  providerProfiles,
  ratings,
  serviceTypes,
  tripPositions,
  users,
  type BookingRow,
} from "@/drizzle/schema";
import type { ServiceLabel } from "@/shared/contract";
import type { ReplacementCause } from "@/shared/vocabulary";
import { isReserved } from "../db/booking-filters";
import type { Db } from "../db/database";
import { arg, constant, isAnyOf, prepared } from "../db/prepared";

/** `phone` is the account's: null for a caller, and once deleted. */
type Party = { name: string; phone: string | null; blockedAt: number | null };

type Predecessor = {
  cause: ReplacementCause;
  reason: string | null;
  provider: { id: string; name: string } | null;
};

/** A booking with everything that anyone might be shown of it. */
export type BookingDetails = {
  booking: BookingRow;
  service: ServiceLabel;
  reserved: boolean;
  customer?: Party;
  caller?: { userId: string; phone: string | null } | null;
  provider?: Party | null;
  profile?: {
    approved: boolean;
    starsTotal: number;
    ratingCount: number;
    photoId: string | null;
  } | null;
  position?: { lat: number; lng: number; at: number } | null;
  rating?: { stars: number; comment: string | null } | null;
  unreadSenderIds?: string[];
  predecessor?: Predecessor | null;
  liveId?: string | null;
};

export const serviceLabel = {
  nameByLang: serviceTypes.nameByLang,
  icon: serviceTypes.icon,
};

const customer = alias(users, "customer");
const provider = alias(users, "provider");

/** Without a bound, one very long chat has the planner read every message for each booking of a list. */
const MOST_UNREAD = 1000;

const unreadSenderIds = sql<string[]>`array(
  select sender_id from messages where booking_id = ${bookings.id} and not read
  order by position desc limit ${constant(MOST_UNREAD)})`;

const predecessor = sql<Predecessor | null>`(
  select json_build_object(
    'cause', earlier.replacement_cause,
    'reason', earlier.cancel_reason,
    'provider', (select json_build_object('id', id, 'name', name) from users where id = earlier.provider_id))
  from bookings earlier where earlier.id = ${bookings.replacesId})`;

const liveId = sql<string | null>`(
  select live.id from bookings live
  where ${bookings.replacedById} is not null and live.reference = ${bookings.reference} and live.replaced_by_id is null)`;

const selectWhere = (condition: SQL) =>
  prepared((db) =>
    db
      .select({
        booking: bookings,
        service: serviceLabel,
        reserved: isReserved,
        unreadSenderIds,
        predecessor,
        liveId,
        customer: {
          name: customer.name,
          phone: customer.phone,
          blockedAt: customer.blockedAt,
        },
        // Drizzle takes a joined group as absent when its first column is null, so each leads with a required one.
        provider: {
          name: provider.name,
          phone: provider.phone,
          blockedAt: provider.blockedAt,
        },
        caller: { userId: callers.userId, phone: callers.phone },
        profile: {
          approved: providerProfiles.approved,
          starsTotal: providerProfiles.starsTotal,
          ratingCount: providerProfiles.ratingCount,
          photoId: providerProfiles.photoId,
        },
        position: {
          lat: tripPositions.lat,
          lng: tripPositions.lng,
          at: tripPositions.at,
        },
        rating: { stars: ratings.stars, comment: ratings.comment },
      })
      .from(bookings)
      .innerJoin(serviceTypes, eq(serviceTypes.id, bookings.serviceTypeId))
      .innerJoin(customer, eq(customer.id, bookings.customerId))
      .leftJoin(callers, eq(callers.userId, bookings.customerId))
      .leftJoin(provider, eq(provider.id, bookings.providerId))
      .leftJoin(
        providerProfiles,
        eq(providerProfiles.userId, bookings.providerId),
      )
      .leftJoin(tripPositions, eq(tripPositions.bookingId, bookings.id))
      .leftJoin(ratings, eq(ratings.bookingId, bookings.id))
      .where(condition),
  );

const selectOne = selectWhere(sql`${bookings.id} = ${arg("id")}`);
const selectMany = selectWhere(isAnyOf(bookings.id, "ids"));

export const readDetails = async (
  db: Db,
  id: string,
): Promise<BookingDetails | undefined> => (await selectOne(db, { id }))[0];

/** In the order of `ids`. */
export async function readManyDetails(
  db: Db,
  ids: string[],
): Promise<BookingDetails[]> {
  const byId = new Map(
    (await selectMany(db, { ids })).map((details) => [
      details.booking.id,
      details,
    ]),
  );
  return ids.flatMap((id) => byId.get(id) ?? []);
}

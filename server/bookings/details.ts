import { eq, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import {
  bookings,
  providerProfiles,
  ratings,
  serviceTypes,
  tripPositions,
  users,
  type BookingRow,
} from "@/drizzle/schema";
import type { ServiceLabel } from "@/shared/contract";
import type { Db } from "../db/database";
import { arg, isAnyOf, prepared } from "../db/prepared";

type Contact = { name: string; phone: string | null };

/** A booking with everything that anyone might be shown of it. */
export type BookingDetails = {
  booking: BookingRow;
  service: ServiceLabel;
  customer?: Contact;
  provider?: Contact | null;
  reputation?: {
    starsTotal: number;
    ratingCount: number;
    photoId: string | null;
  } | null;
  position?: { lat: number; lng: number; at: number } | null;
  rating?: { stars: number; comment: string | null } | null;
};

export const serviceLabel = {
  nameByLang: serviceTypes.nameByLang,
  icon: serviceTypes.icon,
};

const customer = alias(users, "customer");
const provider = alias(users, "provider");

const selectWhere = (condition: SQL) =>
  prepared((db) =>
    db
      .select({
        booking: bookings,
        service: serviceLabel,
        customer: { name: customer.name, phone: customer.phone },
        // Drizzle takes a joined group as absent when its first column is null, so each leads with a required one.
        provider: { name: provider.name, phone: provider.phone },
        reputation: {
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
